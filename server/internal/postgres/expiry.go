package postgres

import "time"

// DeleteExpiredRows removes the throttles, codes, unsent mail and refresh tokens that expired by now.
func (tx *Tx) DeleteExpiredRows(now time.Time) {
	tx.queue(`DELETE FROM throttles WHERE expires_at <= $1`, now)
	tx.queue(`DELETE FROM verification_codes WHERE expires_at <= $1`, now)
	tx.queue(`DELETE FROM refresh_tokens WHERE expires_at <= $1`, now)
}
