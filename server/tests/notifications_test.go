package tests

import (
	"testing"
	"time"

	"github.com/coder/websocket"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
)

func TestASocket(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	otherInstance := farm.Server.StartInstance(t)

	t.Run("announces a change made on another instance", func(t *testing.T) {
		socket := farm.Manager.WithServer(otherInstance).Subscribe(t)

		farm.AddNet(t, nil)

		socket.ExpectChange(t)
	})

	t.Run("closes when its member is deactivated on another instance", func(t *testing.T) {
		diver := farm.AddMember(t, domain.RoleDiver)
		socket := diver.WithServer(otherInstance).Subscribe(t)

		farm.UpdateMember(t, diver, object{"active": false})

		socket.ExpectClose(t, 4401)
	})

	t.Run("closes when the server shuts down", func(t *testing.T) {
		instance := farm.Server.StartInstance(t)
		socket := farm.Manager.WithServer(instance).Subscribe(t)

		// The test's cleanup checks the result.
		go func() { _ = instance.Stop() }()

		socket.ExpectClose(t, websocket.StatusGoingAway)
	})
}

func TestASocketIsRefused(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	deactivated := farm.AddMember(t, domain.RoleDiver)
	farm.UpdateMember(t, deactivated, object{"active": false})
	firstMessages := map[string]any{
		"with no token":                        object{},
		"with an invalid token":                object{"accessToken": "invalid"},
		"with a message that is not an object": 7,
		"for a deactivated member":             object{"accessToken": deactivated.AccessToken},
		"for an account with no organisation":  object{"accessToken": farm.Server.Register(t).AccessToken},
	}
	for name, message := range firstMessages {
		t.Run(name, func(t *testing.T) {
			socket := farm.Server.OpenSocket(t)

			socket.Send(t, message)

			socket.ExpectClose(t, 4401)
		})
	}
}

func TestASocketClosesWhenItsTokenIsLate(t *testing.T) {
	t.Parallel()

	apitest.StartServer(t).OpenSocket(t).ExpectClose(t, 4401)
}

func TestASocketClosesWhenItsTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Clock.Set(time.Now().Truncate(time.Second))
	manager := server.CreateFarm(t).Manager
	server.Clock.Advance(15*time.Minute - time.Second)

	manager.Subscribe(t).ExpectClose(t, 4401)
}
