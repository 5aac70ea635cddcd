package tests

import (
	"testing"

	"golang.org/x/sync/errgroup"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
	"netloft/server/internal/postgres"
)

func migrateDatabase(t *testing.T, databaseURL string) error {
	t.Helper()
	store, err := postgres.Open(t.Context(), databaseURL)
	if err == nil {
		store.Close()
	}
	return err
}

func TestSeveralInstancesCanMigrateAnEmptyDatabaseAtOnce(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateDatabase(t)
	var instances errgroup.Group

	for range 3 {
		instances.Go(func() error { return migrateDatabase(t, databaseURL) })
	}

	expect.NoError(t, instances.Wait())
}

func TestADatabaseFromANewerServerIsRefused(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateDatabase(t)
	expect.NoError(t, migrateDatabase(t, databaseURL))
	_, err := apitest.Connect(t, databaseURL).Exec(t.Context(), "INSERT INTO goose_db_version (version_id, is_applied) VALUES (999, true)")
	expect.NoError(t, err)

	expect.ErrorContains(t, migrateDatabase(t, databaseURL), "version=999 is newer")
}

func TestTheDatabaseItselfRefuses(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	conn := apitest.Connect(t, farm.Server.DatabaseURL)

	t.Run("a second open shift", func(t *testing.T) {
		farm.Manager.Apply(t, apitest.NewOperation("shift.clock_out", apitest.NewClockPayload(farm.Manager.ClockIn(t))))
		farm.Manager.ClockIn(t)

		_, err := conn.Exec(t.Context(), "UPDATE shifts SET out_at = NULL")

		expect.ErrorContains(t, err, "shifts_open")
	})

	t.Run("a reference to another organisation's record", func(t *testing.T) {
		farm.AddNet(t, nil)

		_, err := conn.Exec(t.Context(), "UPDATE nets SET location_id = $1", farm.Server.CreateFarm(t).CageID)

		expect.ErrorContains(t, err, "nets_location_id_org_id_fkey")
	})
}

func TestWritesDoNotScanTheHistory(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	netID := farm.AddNet(t, nil)

	for range 3 {
		farm.Manager.PushBatch(t, generateItems(100, func(int) object { return apitest.NewEvent(netID, domain.EventScan, nil) })...)
	}

	// A connection reports its statistics when it closes.
	expect.NoError(t, farm.Server.Stop())
	farm.Server.WaitForCount(t, 2, `SELECT count(*) FROM pg_stat_user_tables
		WHERE relname IN ('events', 'outcomes') AND n_tup_ins >= 300 AND seq_tup_read = 0`)
}
