package postgres

import (
	"context"
	"time"

	"netloft/server/internal/domain"
)

func (tx *Tx) InsertRefreshToken(tokenHash []byte, account domain.Account, expiresAt time.Time) {
	tx.queue(`INSERT INTO refresh_tokens (token_hash, member_id, token_version, expires_at) VALUES ($1, $2, $3, $4)`,
		tokenHash, account.ID, account.TokenVersion, expiresAt)
}

// ExtendRefreshToken moves a valid token's expiry to expiresAt and returns its account. It returns
// nil for a token that is unknown, expired or revoked.
func (tx *Tx) ExtendRefreshToken(ctx context.Context, tokenHash []byte, now, expiresAt time.Time) (*domain.Account, error) {
	return findRow(ctx, tx, listAccountFields, `
		UPDATE refresh_tokens SET expires_at = $3 FROM members
		WHERE token_hash = $1 AND expires_at > $2
			AND members.id = member_id AND members.token_version = refresh_tokens.token_version
		RETURNING `+accountColumns,
		tokenHash, now, expiresAt)
}

func (tx *Tx) DeleteRefreshToken(tokenHash []byte) {
	tx.queue(`DELETE FROM refresh_tokens WHERE token_hash = $1`, tokenHash)
}
