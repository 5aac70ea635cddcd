package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/expect"
)

func TestAPushToken(t *testing.T) {
	t.Parallel()
	manager := apitest.StartFarm(t).Manager.EnableAlerts(t)

	t.Run("that is unchanged raises no revision", func(t *testing.T) {
		cursor := manager.Pull(t, "").Cursor

		manager.EnableAlerts(t)

		expect.Equal(t, cursor, manager.Pull(t, cursor).Cursor)
	})

	t.Run("is not cleared by an empty request", func(t *testing.T) {
		expectFieldError(t, manager.Send(t, "PUT", "/me/push-token", object{}), "pushToken")
	})
}
