// Package organisations handles the writes that need a connection and so bypass the outbox: setup,
// invitations and push tokens.
package organisations

import (
	"context"

	"github.com/google/uuid"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

type Config struct {
	Clock domain.Clock
	// CheckRegistrationOpen returns an error when the server takes no further organisation.
	CheckRegistrationOpen func(context.Context, *postgres.Tx) error
	// OnMailQueued is called after a transaction that queued mail has committed.
	OnMailQueued func()
}

type Service struct {
	store  *postgres.Store
	config Config
}

func NewService(store *postgres.Store, config Config) *Service {
	return &Service{store: store, config: config}
}

type SetupRequest struct {
	Name     string `json:"name" validate:"required,name"`
	SiteName string `json:"siteName" validate:"required,name"`
	TimeZone string `json:"timeZone" validate:"required,max=100,timezone"`
}

// CreateOrganisation creates an organisation and its first site, with caller as its manager.
func (s *Service) CreateOrganisation(ctx context.Context, caller domain.Member, request SetupRequest) (domain.Organisation, error) {
	organisation := domain.Organisation{
		ID:        uuid.NewString(),
		Name:      domain.TrimText(request.Name),
		TimeZone:  request.TimeZone,
		CreatedAt: s.config.Clock.Now(),
	}
	site := domain.Site{ID: uuid.NewString(), OrgID: organisation.ID, Name: domain.TrimText(request.SiteName)}

	err := s.store.WithOrganisationLock(ctx, organisation.ID, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		tx.LockAccount(caller.Email)
		founder, err := reloadMember(ctx, tx, caller)
		if err != nil {
			return err
		}
		if err := founder.CheckCanJoin(); err != nil {
			return err
		}
		tx.LockOrganisationSetup()
		if err := s.config.CheckRegistrationOpen(ctx, tx.Tx); err != nil {
			return err
		}
		founder.OrgID, founder.Role = organisation.ID, domain.RoleManager
		return tx.SaveRecords(ctx, domain.Records{
			Organisations: []domain.Organisation{organisation},
			Members:       []domain.Member{founder},
			Sites:         []domain.Site{site},
		})
	})
	return organisation, err
}

// reloadMember reads caller again, because the record can change while a request waits for the lock.
func reloadMember(ctx context.Context, tx *postgres.OrganisationTx, caller domain.Member) (domain.Member, error) {
	account, err := tx.FindAccount(ctx, caller.ID)
	if err != nil {
		return domain.Member{}, err
	}
	if account == nil {
		return domain.Member{}, domain.Errorf(domain.CodeUnauthorized, "member id=%s does not exist", caller.ID)
	}
	return account.Member, account.CheckActive()
}
