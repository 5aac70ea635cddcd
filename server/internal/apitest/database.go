package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"netloft/server/internal/expect"
)

const defaultDatabaseURL = "postgres://postgres:postgres@127.0.0.1:5432/netloft_dev"

// CreateDatabase returns the URL of an empty database on the server that DATABASE_URL names. It is
// dropped when the test ends.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	name := "netloft_test_" + strings.ToLower(rand.Text())
	// The database that DATABASE_URL names may not exist yet.
	conn := Connect(t, getDatabaseURL(t, "postgres"))
	_, err := conn.Exec(t.Context(), "CREATE DATABASE "+name)
	expect.NoError(t, err)
	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		// WITH (FORCE) fails for an ordinary role while an autovacuum worker is in the database.
		_, err := conn.Exec(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
		expect.NoError(t, err)
		_, err = conn.Exec(ctx, "DROP DATABASE "+name)
		expect.NoError(t, err)
	})
	return getDatabaseURL(t, name)
}

func getDatabaseURL(t *testing.T, databaseName string) string {
	t.Helper()
	return editURL(t, cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL), func(address *url.URL) {
		address.Path = "/" + databaseName
	})
}

// SetURLParameter returns rawURL with the query parameter name set to value.
func SetURLParameter(t *testing.T, rawURL, name, value string) string {
	t.Helper()
	return editURL(t, rawURL, func(address *url.URL) {
		query := address.Query()
		query.Set(name, value)
		address.RawQuery = query.Encode()
	})
}

func editURL(t *testing.T, rawURL string, edit func(*url.URL)) string {
	t.Helper()
	address, err := url.Parse(rawURL)
	expect.NoError(t, err)
	edit(address)
	return address.String()
}

// Connect opens a connection that is closed when the test ends.
func Connect(t *testing.T, databaseURL string) *pgx.Conn {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), databaseURL)
	if err != nil {
		t.Fatalf("cannot reach PostgreSQL; start it or set DATABASE_URL: %v", err)
	}
	t.Cleanup(func() { expect.NoError(t, conn.Close(context.WithoutCancel(t.Context()))) })
	return conn
}

// getInstanceDatabaseURL lifts the lock timeout, which a write under LockNet could reach on a busy machine.
func (e Environment) getInstanceDatabaseURL(t *testing.T) string {
	t.Helper()
	return SetURLParameter(t, e.DatabaseURL, "lock_timeout", "0")
}

// LockNet stalls any write to net netID in the middle of its transaction, until release is called.
func (e Environment) LockNet(t *testing.T, netID string) (release func()) {
	t.Helper()
	tx, err := Connect(t, e.DatabaseURL).Begin(t.Context())
	expect.NoError(t, err)
	_, err = tx.Exec(t.Context(), "SELECT FROM nets WHERE id = $1 FOR UPDATE", netID)
	expect.NoError(t, err)
	return func() { expect.NoError(t, tx.Rollback(t.Context())) }
}

// WaitForCount waits until countSQL returns expected.
func (e Environment) WaitForCount(t *testing.T, expected int, countSQL string) {
	t.Helper()
	conn := Connect(t, e.DatabaseURL)
	expect.WaitUntil(t, "the expected result of: "+countSQL, func() bool {
		var actual int
		expect.NoError(t, conn.QueryRow(t.Context(), countSQL).Scan(&actual))
		return actual == expected
	})
}

func (e Environment) WaitForBlockedWrites(t *testing.T, expected int) {
	t.Helper()
	e.WaitForCount(t, expected,
		"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
}
