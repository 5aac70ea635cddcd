package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// ErrUnavailable marks a failure that a later retry can overcome. The transaction may have committed.
var ErrUnavailable = errors.New("database unavailable")

// transientCodePrefixes are SQLSTATE classes and codes.
var transientCodePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, after a failover
	"25P03", // idle_in_transaction_session_timeout
	"40",    // serialization failure or deadlock
	"53",    // insufficient resources
	"55P03", // lock_timeout
	"57",    // cancellation or shutdown
	"58",    // I/O error
}

func markUnavailable(err error) error {
	return fmt.Errorf("%w: %w", ErrUnavailable, err)
}

func isTransient(err error) bool {
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return slices.ContainsFunc(transientCodePrefixes, func(prefix string) bool {
			return strings.HasPrefix(serverError.Code, prefix)
		})
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	connectionErrors := []error{io.EOF, io.ErrUnexpectedEOF, pgconn.ErrConnClosed, context.Canceled}
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool {
		return errors.Is(err, target)
	})
}
