// Package outbox applies the operations that the app queues.
package outbox

import (
	"context"
	"encoding/json"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
	"netloft/server/internal/push"
)

// Result is the answer to one operation.
type Result struct {
	// Error is nil for an accepted operation.
	Error *domain.Error
	// Changes is set when the operation was applied by this request, and not by an earlier attempt.
	Changes *domain.Records
}

type Service struct {
	store   *postgres.Store
	gateway push.Gateway
	clock   domain.Clock
}

func NewService(store *postgres.Store, gateway push.Gateway, clock domain.Clock) *Service {
	return &Service{store: store, gateway: gateway, clock: clock}
}

type entry struct {
	operation   domain.Operation
	decodeError error
}

// Apply applies the JSON operations in order in one transaction, and stops after the first version
// conflict. It loads what they read, applies them in memory, and saves the changes with the commit,
// so the number of round trips does not depend on the number of operations.
func (s *Service) Apply(ctx context.Context, sender domain.Member, operations []json.RawMessage) ([]Result, error) {
	entries := make([]entry, len(operations))
	for index, data := range operations {
		entries[index].operation, entries[index].decodeError = decodeOperation(data)
	}

	results := make([]Result, 0, len(entries))
	err := s.store.WithOrganisationLock(ctx, sender.OrgID, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		current, err := loadBatch(ctx, tx, sender.ID, entries, s.clock)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			result, err := current.applyEntry(ctx, entry)
			if err != nil {
				return err
			}
			results = append(results, result)
			if result.Error != nil && result.Error.Code == domain.CodeVersionConflict {
				break
			}
		}
		tx.InsertOutcomes(sender.ID, current.newOutcomes)
		if err := current.revokeInvitations(ctx); err != nil {
			return err
		}
		return current.sendAlerts(ctx, s.gateway)
	})
	if err != nil {
		return nil, err
	}
	return results, nil
}
