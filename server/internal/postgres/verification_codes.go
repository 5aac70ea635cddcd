package postgres

import (
	"context"
	"time"

	"netloft/server/internal/domain"
)

// VerificationCode proves control of Email. InvitationID and OrgID are set for an invitation's code.
type VerificationCode struct {
	ID           string
	Email        domain.Email
	InvitationID *string
	OrgID        *string
	// CodeHash is nil until the code's mail is sent.
	CodeHash  []byte
	ExpiresAt time.Time
}

// InsertVerificationCode also queues the code's mail.
func (tx *Tx) InsertVerificationCode(code VerificationCode, now time.Time) {
	tx.queue(`INSERT INTO verification_codes (id, email, invitation_id, org_id, expires_at) VALUES ($1, $2, $3, $4, $5)`,
		code.ID, code.Email, code.InvitationID, code.OrgID, code.ExpiresAt)
	tx.queue(`INSERT INTO mail_queue (code_id, send_after) VALUES ($1, $2)`, code.ID, now)
}

// ListUsableCodes returns the unexpired codes that were mailed to email and have attempts left.
func (tx *Tx) ListUsableCodes(
	ctx context.Context, email domain.Email, maxAttemptCount int, now time.Time,
) ([]VerificationCode, error) {
	listFields := func(code *VerificationCode) []any {
		return []any{&code.ID, &code.Email, &code.InvitationID, &code.OrgID, &code.CodeHash, &code.ExpiresAt}
	}
	return queryRows(ctx, tx, listFields, `
		SELECT id, email, invitation_id, org_id, code_hash, expires_at FROM verification_codes
		WHERE email = $1 AND code_hash IS NOT NULL AND failed_attempt_count < $2 AND expires_at > $3`,
		email, maxAttemptCount, now)
}

func (tx *Tx) SetCodeHash(codeID string, codeHash []byte) {
	tx.queue(`UPDATE verification_codes SET code_hash = $2 WHERE id = $1`, codeID, codeHash)
}

func (tx *Tx) CountFailedAttempt(codeID string) {
	tx.queue(`UPDATE verification_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = $1`, codeID)
}

// DeleteVerificationCode reports whether the code still existed.
func (tx *Tx) DeleteVerificationCode(ctx context.Context, codeID string) (bool, error) {
	deletedID, err := findRow(ctx, tx, func(id *string) []any { return []any{id} },
		`DELETE FROM verification_codes WHERE id = $1 RETURNING id`, codeID)
	return deletedID != nil, err
}

// DeleteEmailCodes removes the codes of email that belong to no invitation, with their unsent mail.
func (tx *Tx) DeleteEmailCodes(email domain.Email) {
	tx.queue(`DELETE FROM verification_codes WHERE email = $1 AND invitation_id IS NULL`, email)
}
