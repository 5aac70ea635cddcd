package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// Commit identifies a transaction that raised an organisation's counter to Revision. Its ID is
// random, so a restored database never repeats it.
type Commit struct {
	Revision int64
	ID       string
}

func (tx *OrganisationTx) queueCommitRecord() {
	tx.queue(`
		WITH counter AS (
			INSERT INTO revision_counters (org_id, revision) VALUES ($1, $2)
			ON CONFLICT (org_id) DO UPDATE SET revision = excluded.revision
		)
		INSERT INTO commits (org_id, revision) VALUES ($1, $2)`,
		tx.orgID, *tx.revision)
}

// GetLatestCommit returns the organisation's newest commit, and whether earlier is still one of its
// commits. earlier may be the zero value.
func (tx *Tx) GetLatestCommit(ctx context.Context, orgID string, earlier Commit) (latest Commit, hasEarlier bool, err error) {
	tx.queue(`
		SELECT revision, id, EXISTS (SELECT FROM commits WHERE org_id = $1 AND revision = $2 AND id::text = $3)
		FROM commits WHERE org_id = $1 ORDER BY revision DESC LIMIT 1`,
		orgID, earlier.Revision, earlier.ID,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&latest.Revision, &latest.ID, &hasEarlier) })
	err = tx.flush(ctx)
	return latest, hasEarlier, err
}
