package postgres

import (
	"testing"

	"netloft/server/internal/expect"
)

func TestAnInvalidDatabaseURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := Open(t.Context(), "postgres://netloft:hunter2@127.0.0.1:port/netloft")

	expect.ErrorContains(t, err, "DATABASE_URL")
	expect.NotContains(t, err.Error(), "hunter2")
}
