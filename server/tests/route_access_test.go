package tests

import (
	"cmp"
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

type routeCase struct {
	method, path string
	// buildBody is nil for a request with no body. The fixture's owner is the caller.
	buildBody payloadBuilder
	expected  outcomes
}

func withBody(body object) payloadBuilder {
	return func(fixture) object { return body }
}

func withEmailCode(fields object) payloadBuilder {
	return func(f fixture) object {
		email := cmp.Or(f.owner.Email, apitest.NewEmail())
		return fields.With(object{"email": email, "verificationCode": f.Server.RequestCode(f.t, email), "password": newPassword})
	}
}

func withNewEmail(fixture) object {
	return object{"email": apitest.NewEmail()}
}

func withCredentials(f fixture) object {
	return object{"email": cmp.Or(f.owner.Email, apitest.NewEmail()), "password": apitest.Password}
}

func withRefreshToken(f fixture) object {
	return object{"refreshToken": cmp.Or(f.owner.RefreshToken, "unknown")}
}

// routeCases ends with the requests that change the callers' own access.
var routeCases = []routeCase{
	{"GET", "/healthz", nil, outcomes{everyoneElse: "200"}},
	// TestASocketIsRefused covers the token, which is not part of the handshake.
	{"GET", "/sync/notifications", nil, outcomes{everyoneElse: "400 malformed_request"}},
	{"GET", "/sync", nil, requireMember(outcomes{everyoneElse: "200"})},
	{"POST", "/outbox", func(fixture) object { return newSiteOperation("South site") },
		requireMember(outcomes{"manager": "200", outsider: "200", everyoneElse: "403 forbidden"})},
	{"POST", "/outbox/batch", withBody(object{"operations": []object{}}), requireMember(outcomes{everyoneElse: "200"})},
	{"POST", "/invitations", withBody(object{"email": apitest.NewEmail(), "role": "manager"}),
		requireMember(outcomes{"manager": "201", outsider: "201", everyoneElse: "403 forbidden"})},
	{"DELETE", "/invitations/{id}", nil,
		requireMember(outcomes{"manager": "204", outsider: "404 not_found", everyoneElse: "403 forbidden"})},
	{"PUT", "/me/push-token", withBody(object{"pushToken": "local:1"}),
		requireMember(outcomes{unaffiliated: "204", everyoneElse: "204"})},
	{"POST", "/auth/email-codes", withNewEmail, outcomes{everyoneElse: "202"}},
	{"POST", "/auth/accept-invitation", withEmailCode(object{"name": "Ola"}), outcomes{everyoneElse: "422 invalid_verification_code"}},
	{"POST", "/auth/register", withEmailCode(object{"name": "Ola"}), outcomes{anonymous: "200", everyoneElse: "422 email_taken"}},
	{"POST", "/auth/login", withCredentials,
		outcomes{anonymous: "401 invalid_credentials", deactivatedManager: "403 member_deactivated", everyoneElse: "200"}},
	{"POST", "/auth/refresh", withRefreshToken,
		outcomes{anonymous: "401 unauthorized", deactivatedManager: "403 member_deactivated", everyoneElse: "200"}},
	{"POST", "/organisations", withBody(apitest.NewSetup()),
		requireMember(outcomes{unaffiliated: "201", everyoneElse: "422 already_in_organisation"})},
	{"POST", "/auth/logout", withRefreshToken, outcomes{everyoneElse: "204"}},
	{"POST", "/auth/reset-password", withEmailCode(object{}),
		outcomes{anonymous: "422 invalid_verification_code", deactivatedManager: "403 member_deactivated", everyoneElse: "200"}},
}

func TestRouteAccess(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	callers := createCallers(t, farm)

	for _, route := range routeCases {
		for callerName, caller := range callers {
			t.Run(route.path+"/"+callerName, func(t *testing.T) {
				requestPath, hasID := strings.CutSuffix(route.path, "{id}")
				if hasID {
					requestPath += farm.Manager.Invite(t, apitest.NewEmail(), domain.RoleDiver).ID
				}
				var body any
				if route.buildBody != nil {
					body = route.buildBody(fixture{farm, t, caller})
				}

				response := caller.Send(t, route.method, requestPath, body)

				expect.Equal(t, route.expected.getExpected(callerName), describeOutcome(t, response))
			})
		}
	}
}

func TestTheRouteCasesCoverTheContract(t *testing.T) {
	t.Parallel()

	actual := apitest.MapSlice(routeCases, func(route routeCase) string { return route.path })

	expect.SameElements(t, apitest.GetContract(t).Paths.InMatchingOrder(), actual)
}
