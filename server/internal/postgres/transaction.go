package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// transactionTimeout is below the app's 15 s request timeout, so that the app receives the 503.
const transactionTimeout = 10 * time.Second

// Tx pipelines statements to save round trips. A method without a context only queues its
// statement; the queue is sent, in order, with the next method that takes one, or with the commit.
type Tx struct {
	conn    *pgx.Conn
	pending *pgx.Batch
	// messages are published after the commit.
	messages []Message
}

func (tx *Tx) queue(sql string, args ...any) *pgx.QueuedQuery {
	return tx.pending.Queue(sql, args...)
}

// lockKey takes an advisory lock until the transaction ends.
func (tx *Tx) lockKey(key string) {
	tx.queue(`SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, key)
}

func (tx *Tx) flush(ctx context.Context) error {
	if tx.pending.Len() == 0 {
		return nil
	}
	batch := tx.pending
	tx.pending = &pgx.Batch{}
	switch err := tx.conn.SendBatch(ctx, batch).Close(); {
	case err == nil:
		return nil
	case isTransient(err):
		return markUnavailable(err)
	default:
		return fmt.Errorf("execute %d statements: %w", batch.Len(), err)
	}
}

// WithConnection runs use outside a transaction, for work that is one statement.
func (s *Store) WithConnection(ctx context.Context, use func(context.Context, *Tx) error) error {
	ctx, cancel := context.WithTimeout(ctx, transactionTimeout)
	defer cancel()
	conn, err := s.pool.Acquire(ctx)
	if err != nil {
		return markUnavailable(err)
	}
	defer conn.Release()

	tx := &Tx{conn: conn.Conn(), pending: &pgx.Batch{}}
	if err = use(ctx, tx); err == nil {
		err = tx.flush(ctx)
	}
	const idleStatus = 'I'
	if tx.conn.PgConn().TxStatus() != idleStatus {
		// If this fails, Release closes the connection, which also rolls back.
		_, _ = conn.Exec(ctx, "ROLLBACK")
	}
	return err
}

// WithTransaction commits when use returns nil, and rolls back otherwise.
func (s *Store) WithTransaction(ctx context.Context, use func(context.Context, *Tx) error) error {
	return s.runTransaction(ctx, "BEGIN ISOLATION LEVEL READ COMMITTED", use)
}

// WithSnapshot runs use in a read-only transaction whose queries all see the same data.
func (s *Store) WithSnapshot(ctx context.Context, use func(context.Context, *Tx) error) error {
	return s.runTransaction(ctx, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", use)
}

func (s *Store) runTransaction(ctx context.Context, beginSQL string, use func(context.Context, *Tx) error) error {
	return s.WithConnection(ctx, func(ctx context.Context, tx *Tx) error {
		tx.queue(beginSQL)
		if err := use(ctx, tx); err != nil {
			return err
		}
		tx.queue("COMMIT")
		// NOTIFY holds a global lock until its transaction ends. Before the COMMIT, it would
		// serialize the disk flushes of all organisations.
		for _, message := range tx.messages {
			tx.queue("SELECT pg_notify($1, $2)", message.Channel, message.ID)
		}
		return nil
	})
}

// queueRows queues a query. Once it has run, its rows are appended to destination.
func queueRows[Row any](tx *Tx, destination *[]Row, listFields func(*Row) []any, sql string, args ...any) {
	tx.queue(sql, args...).Query(func(rows pgx.Rows) error {
		var row Row
		_, err := pgx.ForEachRow(rows, listFields(&row), func() error {
			*destination = append(*destination, row)
			// Without this, the next scan could write through a pointer in the appended copy.
			row = *new(Row)
			return nil
		})
		return err
	})
}

func queryRows[Row any](ctx context.Context, tx *Tx, listFields func(*Row) []any, sql string, args ...any) ([]Row, error) {
	var rows []Row
	queueRows(tx, &rows, listFields, sql, args...)
	err := tx.flush(ctx)
	return rows, err
}

// findRow returns nil when the query has no row.
func findRow[Row any](ctx context.Context, tx *Tx, listFields func(*Row) []any, sql string, args ...any) (*Row, error) {
	rows, err := queryRows(ctx, tx, listFields, sql, args...)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}
