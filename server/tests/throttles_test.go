package tests

import (
	"fmt"
	"net/netip"
	"testing"
	"time"

	"netloft/server/internal/apitest"
	"netloft/server/internal/app"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func exhaustLoginAttempts(t *testing.T, server *apitest.Server, email string) {
	t.Helper()
	for range 10 {
		server.Login(t, email, "wrong-password").ExpectStatus(t, 401)
	}
}

func TestLoginThrottle(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("refuses the right password after 10 failures, on every instance", func(t *testing.T) {
		email := server.Register(t).Email

		exhaustLoginAttempts(t, server, email)

		server.StartInstance(t).Login(t, email, apitest.Password).ExpectError(t, 429, domain.CodeRateLimited)
	})

	t.Run("holds for concurrent attempts", func(t *testing.T) {
		request := object{"email": server.Register(t).Email, "password": "wrong-password"}

		actual := countStatuses(12, func(int) func() apitest.Response { return server.StartPost(t, "/auth/login", request) })

		expect.Equal(t, map[int]int{401: 10, 429: 2}, actual)
	})

	t.Run("does not count successful sign-ins", func(t *testing.T) {
		email := server.Register(t).Email

		for range 11 {
			server.Login(t, email, apitest.Password).ExpectStatus(t, 200)
		}
	})

	t.Run("is lifted by a password reset", func(t *testing.T) {
		email := server.Register(t).Email
		exhaustLoginAttempts(t, server, email)

		resetPassword(t, server, email, server.RequestCode(t, email)).ExpectStatus(t, 200)

		server.Login(t, email, newPassword).ExpectStatus(t, 200)
	})

	t.Run("ends after 15 minutes", func(t *testing.T) {
		email := server.Register(t).Email
		exhaustLoginAttempts(t, server, email)

		server.Clock.Advance(15 * time.Minute)

		server.Login(t, email, apitest.Password).ExpectStatus(t, 200)
	})
}

func TestTheSixthCodeRequestForAnEmailIsThrottled(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := apitest.NewEmail()
	for range 5 {
		server.RequestCode(t, email)
	}

	server.Post(t, "/auth/email-codes", object{"email": email}).ExpectError(t, 429, domain.CodeRateLimited)
}

func TestThe101stInvitationOfAnOrganisationIsThrottled(t *testing.T) {
	t.Parallel()
	manager, email := apitest.StartFarm(t).Manager, apitest.NewEmail()
	for range 100 {
		manager.Invite(t, email, domain.RoleDiver)
	}

	response := manager.Post(t, "/invitations", object{"email": apitest.NewEmail(), "role": "diver"})

	response.ExpectError(t, 429, domain.CodeRateLimited)
}

func TestResponsesDoNotRevealWhichEmailsHaveAccounts(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	deactivated := farm.AddMember(t, domain.RoleDiver)
	farm.UpdateMember(t, deactivated, object{"active": false})
	// The manager's registration started a throttle window.
	farm.Server.Clock.Advance(15 * time.Minute)
	requests := []struct {
		path string
		body object
	}{
		{"/auth/login", object{"password": "wrong-password"}},
		{"/auth/register", apitest.NewRegistration("", "00000000")},
		{"/auth/accept-invitation", apitest.NewRegistration("", "00000000")},
		{"/auth/reset-password", object{"verificationCode": "00000000", "password": newPassword}},
		{"/auth/email-codes", object{}},
	}
	for _, request := range requests {
		t.Run(request.path, func(t *testing.T) {
			// 11 requests reach every throttle.
			listResponses := func(email string) []string {
				return generateItems(11, func(int) string {
					response := farm.Server.Post(t, request.path, request.body.With(object{"email": email}))
					return fmt.Sprintf("%d %s", response.Status, response.Body)
				})
			}

			expected := listResponses(apitest.NewEmail())

			expect.Equal(t, expected, listResponses(farm.Manager.Email))
			expect.Equal(t, expected, listResponses(deactivated.Email))
		})
	}
}

func TestAddressThrottle(t *testing.T) {
	t.Parallel()
	environment := apitest.NewEnvironment(t)
	loopback := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	cases := map[string]struct {
		trustedProxies []netip.Prefix
		// forwardedForFormat takes the request's index.
		forwardedForFormat string
		expectedLastStatus int
	}{
		"ignores X-Forwarded-For from an untrusted peer":    {nil, "192.0.2.%d", 429},
		"counts each client of a trusted proxy separately":  {loopback, "192.0.2.%d", 401},
		"ignores entries that the proxy's client prepended": {loopback, "192.0.2.%d, 198.51.100.1", 429},
		"counts an IPv6 /64 as one address":                 {loopback, "2001:db8::%d", 429},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := environment.StartInstance(t, func(config *app.Config) {
				config.AuthRateLimit = 2
				config.TrustedProxies = testCase.trustedProxies
			})

			actual := generateItems(3, func(index int) int {
				client := server.WithHeaders(map[string]string{"X-Forwarded-For": fmt.Sprintf(testCase.forwardedForFormat, index)})
				return client.Post(t, "/auth/login", object{"email": apitest.NewEmail(), "password": "wrong-password"}).Status
			})

			expect.Equal(t, []int{401, 401, testCase.expectedLastStatus}, actual)
		})
	}
}
