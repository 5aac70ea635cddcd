package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"netloft/server/internal/domain"
)

// Throttle allows each subject MaxAttemptCount attempts at Action in a Window that starts with the
// first of them.
type Throttle struct {
	Action          string
	MaxAttemptCount int
	Window          time.Duration
}

// CountAttempt returns domain.CodeRateLimited when this attempt exceeds the throttle.
func (tx *Tx) CountAttempt(ctx context.Context, throttle Throttle, subject string, now time.Time) error {
	var attemptCount int
	tx.queue(`
		INSERT INTO throttles AS stored (action, subject, attempt_count, expires_at) VALUES ($1, $2, 1, $4)
		ON CONFLICT (action, subject) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > $3 THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > $3 THEN stored.expires_at ELSE $4 END
		RETURNING attempt_count`,
		throttle.Action, subject, now, now.Add(throttle.Window),
	).QueryRow(func(row pgx.Row) error { return row.Scan(&attemptCount) })
	if err := tx.flush(ctx); err != nil {
		return err
	}
	if attemptCount > throttle.MaxAttemptCount {
		return domain.Errorf(domain.CodeRateLimited, "the limit for action=%s is %d attempts in %s",
			throttle.Action, throttle.MaxAttemptCount, throttle.Window)
	}
	return nil
}

func (tx *Tx) ResetAttempts(throttle Throttle, subject string) {
	tx.queue(`DELETE FROM throttles WHERE action = $1 AND subject = $2`, throttle.Action, subject)
}
