package organisations

import (
	"context"
	"reflect"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

type PushTokenRequest struct {
	PushToken domain.Nullable[string] `json:"pushToken" validate:"omitnil,min=1,max=4096,no_nul"`
}

// Validate requires the field to be present, so that only an explicit null clears the token.
func (r *PushTokenRequest) Validate() error {
	if !r.PushToken.IsSet {
		return domain.FieldErrorf(domain.CodeValidationFailed, "pushToken", "pushToken is required")
	}
	return nil
}

func (s *Service) SetPushToken(ctx context.Context, caller domain.Member, request PushTokenRequest) error {
	pushToken := request.PushToken.Value
	// An unchanged token raises no revision, which would make every phone pull.
	if reflect.DeepEqual(caller.PushToken, pushToken) {
		return nil
	}
	if caller.OrgID == "" {
		return s.store.WithTransaction(ctx, func(_ context.Context, tx *postgres.Tx) error {
			tx.LockAccount(caller.Email)
			tx.SetUnsyncedPushToken(caller.ID, pushToken)
			return nil
		})
	}
	return s.store.WithOrganisationLock(ctx, caller.OrgID, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		member, err := reloadMember(ctx, tx, caller)
		if err != nil {
			return err
		}
		member.PushToken = pushToken
		return tx.SaveRecords(ctx, domain.Records{Members: []domain.Member{member}})
	})
}
