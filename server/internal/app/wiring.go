package app

import (
	"netloft/server/internal/auth"
	"netloft/server/internal/changefeed"
	"netloft/server/internal/httpapi"
	"netloft/server/internal/jobs"
	"netloft/server/internal/mail"
	"netloft/server/internal/organisations"
	"netloft/server/internal/outbox"
	"netloft/server/internal/postgres"
	"netloft/server/internal/pull"
	"netloft/server/internal/push"
)

// mailWorkerCount keeps one slow SMTP exchange from delaying everyone's codes.
const mailWorkerCount = 2

type serverComponents struct {
	api  *httpapi.API
	feed *changefeed.Feed
	jobs []jobs.Job
}

func wireComponents(config Config, store *postgres.Store, sender *mail.Sender) (serverComponents, error) {
	gateway := push.SyncGateway{}
	feed := changefeed.NewFeed(store, config.Logger)
	mailTrigger := jobs.NewTrigger()

	authService, err := auth.NewService(store, auth.Config{
		Secret:                []byte(config.JWTSecret),
		BcryptCost:            config.BcryptCost,
		AllowNewOrganisations: config.AllowNewOrganisations,
		Clock:                 config.Clock,
		OnMailQueued:          mailTrigger.Fire,
	})
	if err != nil {
		return serverComponents{}, err
	}
	api, err := httpapi.New(httpapi.Config{
		Store: store,
		Auth:  authService,
		Organisations: organisations.NewService(store, organisations.Config{
			Clock:                 config.Clock,
			CheckRegistrationOpen: authService.CheckRegistrationOpen,
			OnMailQueued:          mailTrigger.Fire,
		}),
		Outbox:         outbox.NewService(store, gateway, config.Clock),
		Pull:           pull.NewService(store, config.Clock),
		Feed:           feed,
		Logger:         config.Logger,
		AuthRateLimit:  config.AuthRateLimit,
		AllowedOrigins: config.AllowedOrigins,
		TrustedProxies: config.TrustedProxies,
	})
	if err != nil {
		return serverComponents{}, err
	}

	mailer := jobs.Mailer{
		Store:      store,
		Auth:       authService,
		Sender:     sender,
		Clock:      config.Clock,
		Logger:     config.Logger,
		RetryDelay: config.JobInterval,
	}
	scheduledJobs := []jobs.Job{
		{Name: "due summaries", Run: jobs.DueNotifier{Store: store, Gateway: gateway, Clock: config.Clock}.SendSummaries},
		{Name: "cleanup", Run: jobs.Cleaner{Store: store, Clock: config.Clock}.DeleteExpiredRows},
	}
	for range mailWorkerCount {
		scheduledJobs = append(scheduledJobs, jobs.Job{Name: "mail", Run: mailer.SendQueuedMail, Trigger: mailTrigger})
	}
	return serverComponents{api: api, feed: feed, jobs: scheduledJobs}, nil
}
