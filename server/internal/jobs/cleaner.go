package jobs

import (
	"context"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// Cleaner deletes the rows that have expired.
type Cleaner struct {
	Store *postgres.Store
	Clock domain.Clock
}

func (c Cleaner) DeleteExpiredRows(ctx context.Context) error {
	return c.Store.WithTransaction(ctx, func(_ context.Context, tx *postgres.Tx) error {
		tx.DeleteExpiredRows(c.Clock.Now())
		return nil
	})
}
