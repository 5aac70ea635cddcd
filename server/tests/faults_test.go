package tests

import (
	"path/filepath"
	"slices"
	"testing"

	"github.com/coder/websocket"

	"netloft/server/internal/apitest"
	"netloft/server/internal/app"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestTheServerProcess(t *testing.T) {
	t.Parallel()
	binaryPath := apitest.BuildBinary(t)

	t.Run("loses no acknowledged write to SIGKILL", func(t *testing.T) {
		server, process := apitest.NewEnvironment(t).StartProcess(t, binaryPath)
		farm := server.CreateFarm(t)
		writers := startWriters(t, farm.AddNet(t, nil), slices.Repeat([]apitest.Client{farm.Manager}, 8))
		writers.waitForWrites(t, 100)

		expect.NoError(t, process.Kill())
		expect.ErrorContains(t, server.Stop(), "killed")
		writers.stop()

		restarted, _ := server.StartProcess(t, binaryPath)
		writers.expectEachWriteOnce(t, farm.Manager.WithServer(restarted))
	})

	t.Run("finishes a write in progress on SIGTERM, and exits with status 0", func(t *testing.T) {
		server, _ := apitest.NewEnvironment(t).StartProcess(t, binaryPath)
		farm := server.CreateFarm(t)
		netID := farm.AddNet(t, nil)
		release := server.LockNet(t, netID)
		waitForWash := farm.Manager.StartPost(t, "/outbox", newWash(netID, 1))
		server.WaitForBlockedWrites(t, 1)

		exit := make(chan error, 1)
		go func() { exit <- server.Stop() }()
		server.Log.WaitForMessage(t, "shutting down")
		release()

		waitForWash().ExpectStatus(t, 200)
		expect.NoError(t, <-exit)
	})
}

func TestDroppedDatabaseConnectionsLoseNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	proxied, proxy := farm.Server.StartProxiedInstance(t)
	writers := startWriters(t, farm.AddNet(t, nil), slices.Repeat([]apitest.Client{farm.Manager.WithServer(proxied)}, 4))

	for range 10 {
		writers.waitForWrites(t, 5)
		proxy.DropConnections()
	}

	writers.expectEachWriteOnce(t, farm.Manager)
}

func TestADatabaseOutage(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)

	t.Run("gives 503 to 50 attempts, and then accepts the operation", func(t *testing.T) {
		proxied, proxy := farm.Server.StartProxiedInstance(t)
		manager, wash := farm.Manager.WithServer(proxied), newWash(farm.AddNet(t, nil), 1)

		proxy.SetOffline(true)
		for range 50 {
			manager.Push(t, wash).ExpectError(t, 503, domain.CodeServiceUnavailable)
		}
		proxy.SetOffline(false)

		pushUntilAvailable(t, manager, wash).ExpectStatus(t, 200)
	})

	t.Run("signs nobody out", func(t *testing.T) {
		proxied, proxy := farm.Server.StartProxiedInstance(t)
		manager := farm.Manager.WithServer(proxied)
		socket := manager.OpenSocket(t)

		proxy.SetOffline(true)

		socket.Send(t, object{"accessToken": manager.AccessToken})
		socket.ExpectClose(t, websocket.StatusTryAgainLater)
		manager.Refresh(t).ExpectError(t, 503, domain.CodeServiceUnavailable)
	})

	t.Run("fails the health check", func(t *testing.T) {
		proxied, proxy := farm.Server.StartProxiedInstance(t)

		proxy.SetOffline(true)

		proxied.Get(t, "/healthz").ExpectError(t, 503, domain.CodeServiceUnavailable)
	})

	t.Run("ends with a message to each socket, which may have missed a change", func(t *testing.T) {
		proxied, proxy := farm.Server.StartProxiedInstance(t)
		socket := farm.Manager.WithServer(proxied).Subscribe(t)

		proxy.SetOffline(true)
		farm.AddNet(t, nil)
		proxy.SetOffline(false)

		socket.ExpectChange(t)
	})
}

func TestALockTimeoutGives503(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	netID := farm.AddNet(t, nil)
	instance := farm.Server.StartInstance(t, func(config *app.Config) {
		config.DatabaseURL = apitest.SetURLParameter(t, config.DatabaseURL, "lock_timeout", "100ms")
	})

	farm.Server.LockNet(t, netID)

	farm.Manager.WithServer(instance).Push(t, newWash(netID, 1)).ExpectError(t, 503, domain.CodeServiceUnavailable)
}

func TestADatabaseRestore(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	netID := farm.AddNet(t, nil)
	cursorAtBackup := farm.Manager.Pull(t, "").Cursor
	dumpPath := filepath.Join(t.TempDir(), "netloft.dump")
	apitest.RunCommand(t, "pg_dump", "--format=custom", "--file", dumpPath, farm.Server.DatabaseURL)
	farm.Manager.Apply(t, newWash(netID, 1))
	cursorAfterBackup := farm.Manager.Pull(t, "").Cursor

	restored := apitest.NewEnvironment(t)
	apitest.RunCommand(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname", restored.DatabaseURL, dumpPath)
	manager := farm.Manager.WithServer(restored.StartInstance(t))
	// This write reuses the revision in cursorAfterBackup.
	changes := manager.Apply(t, newWash(netID, 1))

	t.Run("resets a cache that is ahead of the backup", func(t *testing.T) {
		page := manager.Pull(t, cursorAfterBackup)

		expect.Equal(t, true, page.IsCacheReset)
		expect.Equal(t, manager.PullRecords(t), page.Records)
	})

	t.Run("keeps a cache that the backup covers", func(t *testing.T) {
		page := manager.Pull(t, cursorAtBackup)

		expect.Equal(t, false, page.IsCacheReset)
		expect.Equal(t, changes, page.Records)
	})
}
