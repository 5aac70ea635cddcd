package tests

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strconv"
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/app"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestRequestLimits(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager := farm.Manager

	for requestPath, maxBytes := range map[string]int{"/auth/login": 64 << 10, "/outbox": 64 << 10, "/outbox/batch": 2 << 20} {
		t.Run("an oversized body gets the limit of "+requestPath, func(t *testing.T) {
			response := manager.Post(t, requestPath, apitest.RawBody(strings.Repeat(" ", maxBytes+1)))

			expect.Contains(t, response.ExpectError(t, 413, domain.CodeRequestTooLarge).Message, strconv.Itoa(maxBytes))
		})
	}

	t.Run("a batch holds 500 nets with every field and a full note", func(t *testing.T) {
		operations := generateItems(500, func(int) object {
			payload := buildNetForm(fixture{farm, t, manager}, apitest.NewID())
			return apitest.NewOperation("net.create", payload.With(object{"note": strings.Repeat("n", 2000)}))
		})

		expect.Equal(t, slices.Repeat([]int{200}, 500), manager.PushBatch(t, operations...).ListStatuses())
	})

	t.Run("a batch of 501 gets the limit", func(t *testing.T) {
		response := manager.Post(t, "/outbox/batch", object{"operations": make([]object, 501)})

		expect.Equal(t, "operations must be at most 500 items", expectFieldError(t, response, "operations"))
	})

	t.Run("long text gets the limit", func(t *testing.T) {
		response := manager.Push(t, newSiteOperation(strings.Repeat("n", 101)))

		expect.Equal(t, "name must be at most 100 characters", expectFieldError(t, response, "name"))
	})
}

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

func TestCrossOriginRequests(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	const origin = "http://localhost:8081"
	cases := map[string]struct {
		allowedOrigins []string
		expectedHeader string
	}{
		"are refused by default":              {nil, ""},
		"are refused from an unlisted origin": {[]string{"http://localhost:9000"}, ""},
		"are allowed from a listed origin":    {[]string{origin}, origin},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := environment.StartInstance(t, func(config *app.Config) { config.AllowedOrigins = testCase.allowedOrigins })
			browser := server.WithHeaders(map[string]string{
				"Origin":                         origin,
				"Access-Control-Request-Method":  "PUT",
				"Access-Control-Request-Headers": "authorization,content-type",
			})

			response := browser.Send(t, "OPTIONS", "/me/push-token", nil)

			expect.Equal(t, testCase.expectedHeader, response.Header.Get("Access-Control-Allow-Origin"))
		})
	}
}
