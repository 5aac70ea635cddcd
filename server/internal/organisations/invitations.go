package organisations

import (
	"context"
	"time"

	"github.com/google/uuid"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

const invitationLifetime = 7 * 24 * time.Hour

// invitationThrottle counts by organisation.
var invitationThrottle = postgres.Throttle{Action: "invitation", MaxAttemptCount: 100, Window: 15 * time.Minute}

type InvitationRequest struct {
	Email domain.Email `json:"email" validate:"required,email_address"`
	Role  domain.Role  `json:"role" validate:"required,role"`
}

// CreateInvitation queues an invitation mail, replacing the pending invitation for that email.
func (s *Service) CreateInvitation(ctx context.Context, caller domain.Member, request InvitationRequest) (domain.Invitation, error) {
	now := s.config.Clock.Now()
	invitation := domain.Invitation{
		ID:        uuid.NewString(),
		OrgID:     caller.OrgID,
		Email:     request.Email,
		Role:      request.Role,
		InvitedBy: caller.ID,
		ExpiresAt: now.Add(invitationLifetime),
	}
	code := postgres.VerificationCode{
		ID:           uuid.NewString(),
		Email:        invitation.Email,
		InvitationID: &invitation.ID,
		OrgID:        &invitation.OrgID,
		ExpiresAt:    invitation.ExpiresAt,
	}
	err := s.withManagerLock(ctx, caller, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		if err := checkNotMember(ctx, tx, invitation); err != nil {
			return err
		}
		if err := tx.CountAttempt(ctx, invitationThrottle, caller.OrgID, now); err != nil {
			return err
		}
		isReplaced := func(pending domain.Invitation) bool { return pending.Email == invitation.Email }
		if _, err := tx.DeleteInvitations(ctx, isReplaced); err != nil {
			return err
		}
		if err := tx.SaveRecords(ctx, domain.Records{Invitations: []domain.Invitation{invitation}}); err != nil {
			return err
		}
		tx.InsertVerificationCode(code, now)
		return nil
	})
	if err != nil {
		return domain.Invitation{}, err
	}
	s.config.OnMailQueued()
	return invitation, nil
}

// checkNotMember accepts a member of another organisation: an error would reveal that account.
func checkNotMember(ctx context.Context, tx *postgres.OrganisationTx, invitation domain.Invitation) error {
	account, err := tx.FindAccountByEmail(ctx, invitation.Email)
	if account != nil && account.OrgID == invitation.OrgID {
		return domain.FieldErrorf(domain.CodeAlreadyInOrganisation, "email", "email belongs to member id=%s", account.ID)
	}
	return err
}

func (s *Service) RevokeInvitation(ctx context.Context, caller domain.Member, invitationID string) error {
	return s.withManagerLock(ctx, caller, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		revoked, err := tx.DeleteInvitations(ctx, func(pending domain.Invitation) bool { return pending.ID == invitationID })
		if err == nil && len(revoked) == 0 {
			return domain.Errorf(domain.CodeNotFound, "no pending invitation has id=%.40q", invitationID)
		}
		return err
	})
}

func (s *Service) withManagerLock(
	ctx context.Context, caller domain.Member, use func(context.Context, *postgres.OrganisationTx) error,
) error {
	return s.store.WithOrganisationLock(ctx, caller.OrgID, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		member, err := reloadMember(ctx, tx, caller)
		if err != nil {
			return err
		}
		if member.Role != domain.RoleManager {
			return domain.Errorf(domain.CodeForbidden, "role=%s may not manage invitations", member.Role)
		}
		return use(ctx, tx)
	})
}
