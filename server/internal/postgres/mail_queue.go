package postgres

import (
	"context"
	"time"

	"netloft/server/internal/domain"
)

// QueuedMail is what the mail for one verification code has to say.
type QueuedMail struct {
	CodeID     string
	Email      domain.Email
	HasAccount bool

	// The remaining fields are set when IsInvitation is true.
	IsInvitation     bool
	OrganisationName string
	InviterName      string
	Role             domain.Role
}

// ClaimMail returns the oldest mail that is due at now, and hides it from other senders until
// claimedUntil. It returns nil when no mail is due.
func (tx *Tx) ClaimMail(ctx context.Context, now, claimedUntil time.Time) (*QueuedMail, error) {
	listFields := func(mail *QueuedMail) []any {
		return []any{
			&mail.CodeID, &mail.Email, &mail.HasAccount,
			&mail.IsInvitation, &mail.OrganisationName, &mail.InviterName, &mail.Role,
		}
	}
	return findRow(ctx, tx, listFields, `
		WITH claimed AS (
			UPDATE mail_queue SET send_after = $2
			WHERE code_id = (
				SELECT code_id FROM mail_queue JOIN verification_codes ON id = code_id
				WHERE send_after <= $1 AND expires_at > $1
				ORDER BY send_after LIMIT 1 FOR UPDATE OF mail_queue SKIP LOCKED
			)
			RETURNING code_id
		)
		SELECT code.id, code.email, EXISTS (SELECT FROM members WHERE email = code.email),
			invitation.id IS NOT NULL, coalesce(organisation.name, ''), coalesce(inviter.name, ''),
			coalesce(invitation.role, '')
		FROM claimed
		JOIN verification_codes code ON code.id = claimed.code_id
		LEFT JOIN invitations invitation ON (invitation.id, invitation.org_id) = (code.invitation_id, code.org_id)
		LEFT JOIN organisations organisation ON organisation.id = invitation.org_id
		LEFT JOIN members inviter ON inviter.id = invitation.invited_by`,
		now, claimedUntil)
}

func (tx *Tx) RescheduleMail(codeID string, sendAfter time.Time) {
	tx.queue(`UPDATE mail_queue SET send_after = $2 WHERE code_id = $1`, codeID, sendAfter)
}

func (tx *Tx) DeleteMail(codeID string) {
	tx.queue(`DELETE FROM mail_queue WHERE code_id = $1`, codeID)
}
