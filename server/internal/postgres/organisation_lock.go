package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/semaphore"

	"netloft/server/internal/domain"
)

// OrganisationTx holds the lock on an organisation's revision counter. Revisions therefore commit in
// order, and a pull never skips one. It is the only way to write synced records.
type OrganisationTx struct {
	*Tx
	orgID string
	// revision is nil until the queued lock statement has run.
	revision   *int64
	hasChanges bool
}

// WithOrganisationLock commits when use returns nil, and rolls back otherwise. The organisation
// orgID may be one that use creates.
func (s *Store) WithOrganisationLock(ctx context.Context, orgID string, use func(context.Context, *OrganisationTx) error) error {
	ctx, cancel := context.WithTimeout(ctx, transactionTimeout)
	defer cancel()
	// Writers wait here without a connection, so one busy organisation cannot exhaust the pool.
	writerSemaphore := s.getSemaphore(orgID)
	if err := writerSemaphore.Acquire(ctx, 1); err != nil {
		return markUnavailable(err)
	}
	defer writerSemaphore.Release(1)

	return s.WithTransaction(ctx, func(ctx context.Context, baseTx *Tx) error {
		tx := &OrganisationTx{Tx: baseTx, orgID: orgID}
		tx.queue(`SELECT coalesce((SELECT revision FROM revision_counters WHERE org_id = $1 FOR UPDATE), 0)`, orgID).
			QueryRow(func(row pgx.Row) error { return row.Scan(&tx.revision) })
		if err := use(ctx, tx); err != nil {
			return err
		}
		if tx.hasChanges {
			tx.queueCommitRecord()
			tx.publish(ChannelOrganisationChanged, orgID)
		}
		return nil
	})
}

func (s *Store) getSemaphore(orgID string) *semaphore.Weighted {
	s.semaphoresMutex.Lock()
	defer s.semaphoresMutex.Unlock()
	if s.semaphoresByOrgID[orgID] == nil {
		s.semaphoresByOrgID[orgID] = semaphore.NewWeighted(1)
	}
	return s.semaphoresByOrgID[orgID]
}

// SaveRecords raises the revision by one, and inserts or updates records stamped with it.
func (tx *OrganisationTx) SaveRecords(ctx context.Context, records domain.Records) error {
	if tx.revision == nil {
		if err := tx.flush(ctx); err != nil {
			return err
		}
	}
	*tx.revision++
	tx.hasChanges = true

	// Referenced tables come first.
	tx.queueOrganisationInserts(records.Organisations)
	tx.queueMemberUpdates(records.Members)
	tx.queueInvitationUpserts(records.Invitations)
	sitesTable.queueUpserts(tx, records.Sites)
	locationsTable.queueUpserts(tx, records.Locations)
	netsTable.queueUpserts(tx, records.Nets)
	eventsTable.queueUpserts(tx, records.Events)
	tasksTable.queueUpserts(tx, records.Tasks)
	shiftsTable.queueUpserts(tx, records.Shifts)
	alertsTable.queueUpserts(tx, records.Alerts)
	return nil
}
