package tests

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestMalformedRequests(t *testing.T) {
	t.Parallel()
	manager := apitest.StartFarm(t).Manager

	t.Run("a body that is not JSON gets 400", func(t *testing.T) {
		for _, body := range []string{"", "{", "{} {}", "<html>", strings.Repeat("[", 20_000)} {
			manager.Push(t, apitest.RawBody(body)).ExpectError(t, 400, domain.CodeMalformedRequest)
		}
	})

	t.Run("JSON that is not an object gets 422", func(t *testing.T) {
		for _, body := range []apitest.RawBody{"null", "[]", "7"} {
			manager.Push(t, body).ExpectError(t, 422, domain.CodeValidationFailed)
		}
	})

	t.Run("a body that was cut off gets 503, so that the app keeps the operation", func(t *testing.T) {
		address, err := net.ResolveTCPAddr("tcp", manager.Address)
		expect.NoError(t, err)
		conn, err := net.DialTCP("tcp", nil, address)
		expect.NoError(t, err)

		_, err = fmt.Fprintf(conn, "POST /outbox HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: 99\r\n\r\n{",
			manager.AccessToken)
		expect.NoError(t, errors.Join(err, conn.CloseWrite()))

		response, err := io.ReadAll(conn)
		expect.NoError(t, errors.Join(err, conn.Close()))
		expect.Contains(t, string(response), "HTTP/1.1 503")
	})

	t.Run("invalid Unicode is stored as U+FFFD", func(t *testing.T) {
		payload := object{"id": apitest.NewID(), "name": json.RawMessage("\"a\\ud800b\xff\"")}

		expect.Equal(t, "a\uFFFDb\uFFFD", manager.Apply(t, apitest.NewOperation("site.create", payload)).Sites[0].Name)
	})

	t.Run("an unknown path gets 404", func(t *testing.T) {
		manager.Get(t, "/nets").ExpectError(t, 404, domain.CodeNotFound)
	})

	t.Run("a malformed invitation id gets 404", func(t *testing.T) {
		manager.Send(t, "DELETE", "/invitations/%00", nil).ExpectError(t, 404, domain.CodeNotFound)
	})

	t.Run("a wrong method gets 405", func(t *testing.T) {
		manager.Get(t, "/outbox").ExpectError(t, 405, domain.CodeMethodNotAllowed)
	})
}

func TestNULInARequestFieldNeverCausesAServerError(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	for _, route := range routeCases {
		if route.buildBody == nil {
			continue
		}
		t.Run(route.path, func(t *testing.T) {
			anonymousFixture := fixture{farm, t, farm.Server.Client}
			for fieldName := range route.buildBody(anonymousFixture) {
				body := route.buildBody(anonymousFixture).With(object{fieldName: "nul\x00@example.test"})

				response := farm.Manager.Send(t, route.method, route.path, body)

				// Passwords and refresh tokens are only hashed, so they may hold any character.
				if fieldName == "password" || fieldName == "refreshToken" {
					expect.Equal(t, true, response.Status < 500)
				} else {
					expectFieldError(t, response, fieldName)
				}
			}
		})
	}
}
