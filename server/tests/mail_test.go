package tests

import (
	"testing"
	"time"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestMail(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	server := farm.Server

	t.Run("for a new email points to Create account", func(t *testing.T) {
		email := apitest.NewEmail()

		server.Post(t, "/auth/email-codes", object{"email": email})

		expect.Contains(t, server.Mail.WaitForMail(t, email).Body, `"Create account"`)
	})

	t.Run("for an existing account points to Forgot password", func(t *testing.T) {
		server.Post(t, "/auth/email-codes", object{"email": farm.Manager.Email})

		expect.Contains(t, server.Mail.WaitForMail(t, farm.Manager.Email).Body, `"Forgot password?"`)
	})

	t.Run("for an invitation says who invites, and how to join", func(t *testing.T) {
		email := apitest.NewEmail()

		farm.Manager.Invite(t, email, domain.RoleDiver)

		body := server.Mail.WaitForMail(t, email).Body
		expect.Contains(t, body, "Kari Nordmann has invited you to join Frøya Havbruk on Netloft as a diver.")
		expect.Contains(t, body, `"Join with an invitation"`)
	})

	t.Run("keeps a name with markup and line breaks as one line of plain text", func(t *testing.T) {
		manager, email := server.Register(t), apitest.NewEmail()
		manager.Post(t, "/organisations", apitest.NewSetup().With(object{"name": "<b>Farm</b>\r\nX-Extra: 1"}))

		manager.Invite(t, email, domain.RoleDiver)

		received := server.Mail.WaitForMail(t, email)
		expect.Contains(t, received.Header.Get("Content-Type"), "text/plain")
		expect.Equal(t, "Join <b>Farm</b> X-Extra: 1 on Netloft", received.Header.Get("Subject"))
		expect.Contains(t, received.Body, "join <b>Farm</b> X-Extra: 1 on Netloft")
	})
}

func TestAnInvitationSurvivesAnSMTPOutageAndARestart(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t, apitest.WithFrequentJobs)
	email := apitest.NewEmail()
	farm.Server.Mail.SetRejectionCode(451)
	farm.Manager.Invite(t, email, domain.RoleDiver)
	farm.Server.Log.WaitForMessage(t, "mail not sent")
	expect.NoError(t, farm.Server.Stop())

	restarted := farm.Server.StartInstance(t, apitest.WithFrequentJobs)
	restarted.Mail.SetRejectionCode(0)

	expect.Equal(t, farm.Manager.OrgID, restarted.AcceptInvitation(t, email).OrgID)
}

func TestARejectedRecipientIsRetriedAfterAnHour(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t, apitest.WithFrequentJobs)
	email := apitest.NewEmail()
	farm.Server.Mail.SetRejectionCode(550)
	farm.Manager.Invite(t, email, domain.RoleDiver)
	farm.Server.WaitForCount(t, 1, "SELECT count(*) FROM mail_queue WHERE send_after > now() + interval '50 minutes'")
	farm.Server.Mail.SetRejectionCode(0)

	farm.Server.Clock.Advance(time.Hour)

	expect.Equal(t, farm.Manager.OrgID, farm.Server.AcceptInvitation(t, email).OrgID)
}
