package postgres

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

func applyMigrations(ctx context.Context, pool *pgxpool.Pool) error {
	const lockRetrySeconds, lockRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return err
	}
	files, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err = provider.Up(ctx); err == nil {
		err = checkSchemaVersion(ctx, provider)
	}
	return errors.Join(err, provider.Close())
}

// checkSchemaVersion keeps an older server from writing records under rules that a newer one replaced.
func checkSchemaVersion(ctx context.Context, provider *goose.Provider) error {
	databaseVersion, serverVersion, err := provider.GetVersions(ctx)
	if err == nil && databaseVersion > serverVersion {
		return fmt.Errorf("schema version=%d is newer than this server's version=%d; run the newer server or restore a backup",
			databaseVersion, serverVersion)
	}
	return err
}
