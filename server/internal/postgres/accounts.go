package postgres

import (
	"context"

	"netloft/server/internal/domain"
)

// LockAccount serializes changes to the account and the verification codes of email, whether or not
// the account exists. Take it after an organisation's lock, never before.
func (tx *Tx) LockAccount(email domain.Email) {
	tx.lockKey("account " + string(email))
}

// FindAccount returns nil when there is no such account.
func (tx *Tx) FindAccount(ctx context.Context, id string) (*domain.Account, error) {
	return findRow(ctx, tx, listAccountFields, `SELECT `+accountColumns+` FROM members WHERE id = $1`, id)
}

// FindAccountByEmail returns nil when there is no such account.
func (tx *Tx) FindAccountByEmail(ctx context.Context, email domain.Email) (*domain.Account, error) {
	return findRow(ctx, tx, listAccountFields, `SELECT `+accountColumns+` FROM members WHERE email = $1`, email)
}

const accountColumns = `id, coalesce(org_id::text, ''), name, email, coalesce(role, ''), active, push_token,
	password_hash, members.token_version`

func listAccountFields(account *domain.Account) []any {
	return append(membersTable.listFields(&account.Member), &account.PasswordHash, &account.TokenVersion)
}

// SaveAccount creates an account with no organisation, or replaces an existing one's credentials.
func (tx *Tx) SaveAccount(account domain.Account) {
	tx.queue(`
		INSERT INTO members (id, name, email, password_hash, token_version) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO UPDATE SET password_hash = $4, token_version = $5`,
		account.ID, account.Name, account.Email, account.PasswordHash, account.TokenVersion)
	tx.publish(ChannelAccessRevoked, account.ID)
}

// SetUnsyncedPushToken is for an account with no organisation, whose row has no revision.
func (tx *Tx) SetUnsyncedPushToken(accountID string, pushToken *string) {
	tx.queue(`UPDATE members SET push_token = $2 WHERE id = $1`, accountID, pushToken)
}
