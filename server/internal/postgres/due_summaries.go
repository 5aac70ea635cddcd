package postgres

import (
	"context"
	"time"

	"netloft/server/internal/domain"
)

// ListMembersWithoutDueSummary returns the members who were sent no due summary on localDay or later.
func (tx *Tx) ListMembersWithoutDueSummary(ctx context.Context, orgID string, localDay time.Time) ([]domain.Member, error) {
	return queryRows(ctx, tx, membersTable.listFields, membersTable.selectSQL+allRows+`
		AND NOT EXISTS (SELECT FROM due_summaries WHERE member_id = members.id AND sent_date >= $2)`,
		orgID, localDay.Format(time.DateOnly))
}

func (tx *Tx) ListUnarchivedNets(ctx context.Context, orgID string) ([]domain.Net, error) {
	return queryRows(ctx, tx, netsTable.listFields, netsTable.selectSQL+allRows+" AND NOT archived", orgID)
}

func (tx *OrganisationTx) RecordDueSummary(memberID string, localDay time.Time) {
	tx.queue(`
		INSERT INTO due_summaries (member_id, sent_date) VALUES ($1, $2)
		ON CONFLICT (member_id) DO UPDATE SET sent_date = $2`,
		memberID, localDay.Format(time.DateOnly))
}
