package tests

import (
	"fmt"
	"testing"
	"time"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestVerificationCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("works once, even for concurrent requests", func(t *testing.T) {
		email := server.Register(t).Email
		request := object{"email": email, "verificationCode": server.RequestCode(t, email), "password": newPassword}

		actual := countStatuses(4, func(int) func() apitest.Response {
			return server.StartPost(t, "/auth/reset-password", request)
		})

		expect.Equal(t, map[int]int{200: 1, 422: 3}, actual)
	})

	for failureCount, expectedStatus := range map[int]int{4: 200, 5: 422} {
		t.Run(fmt.Sprintf("gives %d after %d failed attempts", expectedStatus, failureCount), func(t *testing.T) {
			email := server.Register(t).Email
			code := server.RequestCode(t, email)
			for range failureCount {
				resetPassword(t, server, email, getWrongCode(code)).ExpectError(t, 422, domain.CodeInvalidVerificationCode)
			}

			resetPassword(t, server, email, code).ExpectStatus(t, expectedStatus)
		})
	}

	t.Run("is replaced by a newer one", func(t *testing.T) {
		email := server.Register(t).Email
		firstCode := server.RequestCode(t, email)

		server.RequestCode(t, email)

		resetPassword(t, server, email, firstCode).ExpectError(t, 422, domain.CodeInvalidVerificationCode)
	})

	t.Run("does not work for another email", func(t *testing.T) {
		email := server.Register(t).Email
		server.RequestCode(t, email)

		response := resetPassword(t, server, email, server.RequestCode(t, apitest.NewEmail()))

		response.ExpectError(t, 422, domain.CodeInvalidVerificationCode)
	})

	t.Run("of an invitation does not reset a password", func(t *testing.T) {
		email := server.Register(t).Email
		server.CreateFarm(t).Manager.Invite(t, email, domain.RoleDiver)

		response := resetPassword(t, server, email, server.Mail.WaitForCode(t, email))

		response.ExpectError(t, 422, domain.CodeInvalidVerificationCode)
	})
}

func TestEmailCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.Register(t).Email
	code := server.RequestCode(t, email)

	server.Clock.Advance(15 * time.Minute)

	resetPassword(t, server, email, code).ExpectError(t, 422, domain.CodeInvalidVerificationCode)
}

func TestExpiredRowsAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.WithFrequentJobs)
	server.RequestCode(t, server.Register(t).Email)
	const countSQL = `SELECT (SELECT count(*) FROM verification_codes) + (SELECT count(*) FROM throttles)
		+ (SELECT count(*) FROM refresh_tokens)`
	server.WaitForCount(t, 3, countSQL)

	server.Clock.Advance(90 * day)

	server.WaitForCount(t, 0, countSQL)
}
