package tests

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"netloft/server/internal/apitest"
	"netloft/server/internal/auth"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestLogin(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	server, email := farm.Server, farm.Manager.Email

	t.Run("returns the member and the organisation", func(t *testing.T) {
		session := server.NewSession(t, email, server.Login(t, email, apitest.Password))

		expect.Equal(t, farm.Manager.MemberID, session.MemberID)
		expect.Equal(t, farm.Manager.OrgID, session.OrgID)
	})

	t.Run("ignores the email's case and surrounding spaces", func(t *testing.T) {
		server.Login(t, " "+strings.ToUpper(email)+" ", apitest.Password).ExpectStatus(t, 200)
	})

	t.Run("refuses a wrong password", func(t *testing.T) {
		server.Login(t, email, "wrong-password").ExpectError(t, 401, domain.CodeInvalidCredentials)
	})

	t.Run("refuses a password over 72 bytes, which bcrypt would truncate", func(t *testing.T) {
		expectFieldError(t, server.Login(t, email, strings.Repeat("ø", 37)), "password")
	})

	t.Run("works again after reactivation", func(t *testing.T) {
		diver := farm.AddMember(t, domain.RoleDiver)
		farm.UpdateMember(t, diver, object{"active": false})

		farm.UpdateMember(t, diver, object{"active": true})

		server.Login(t, diver.Email, apitest.Password).ExpectStatus(t, 200)
	})
}

func TestRefreshToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("replaces an expired access token", func(t *testing.T) {
		manager := server.CreateFarm(t).Manager
		server.Clock.Advance(15 * time.Minute)
		manager.Get(t, "/sync").ExpectError(t, 401, domain.CodeUnauthorized)

		refreshed := apitest.Decode[auth.RefreshResponse](t, manager.Refresh(t))

		manager.WithAccessToken(refreshed.AccessToken).Get(t, "/sync").ExpectStatus(t, 200)
	})

	t.Run("is extended by each use", func(t *testing.T) {
		account := server.Register(t)
		for range 2 {
			server.Clock.Advance(89 * day)

			account.Refresh(t).ExpectStatus(t, 200)
		}
	})

	t.Run("expires after 90 days without use", func(t *testing.T) {
		account := server.Register(t)

		server.Clock.Advance(90 * day)

		account.Refresh(t).ExpectError(t, 401, domain.CodeUnauthorized)
	})

	t.Run("is the only one that its sign-out revokes", func(t *testing.T) {
		account := server.Register(t)
		otherSession := server.NewSession(t, account.Email, server.Login(t, account.Email, apitest.Password))

		server.Post(t, "/auth/logout", object{"refreshToken": account.RefreshToken}).ExpectStatus(t, 204)

		account.Refresh(t).ExpectError(t, 401, domain.CodeUnauthorized)
		otherSession.Refresh(t).ExpectStatus(t, 200)
	})
}

func TestPasswordReset(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	// With a stopped clock, the old and the new tokens have the same issue time.
	server.Clock.Set(time.Now())
	oldSession := server.CreateFarm(t).Manager
	email := oldSession.Email
	socket := oldSession.Subscribe(t)

	newSession := server.NewSession(t, email, resetPassword(t, server, email, server.RequestCode(t, email)))

	t.Run("replaces the password", func(t *testing.T) {
		server.Login(t, email, apitest.Password).ExpectStatus(t, 401)
		server.Login(t, email, newPassword).ExpectStatus(t, 200)
	})
	t.Run("signs the member in", func(t *testing.T) {
		newSession.Get(t, "/sync").ExpectStatus(t, 200)
		newSession.Refresh(t).ExpectStatus(t, 200)
	})
	t.Run("revokes earlier access tokens", func(t *testing.T) {
		oldSession.Get(t, "/sync").ExpectError(t, 401, domain.CodeUnauthorized)
	})
	t.Run("revokes earlier refresh tokens", func(t *testing.T) {
		oldSession.Refresh(t).ExpectError(t, 401, domain.CodeUnauthorized)
	})
	t.Run("closes earlier sockets", func(t *testing.T) {
		socket.ExpectClose(t, 4401)
	})
}

func TestAccessToken(t *testing.T) {
	t.Parallel()
	manager := apitest.StartFarm(t).Manager
	memberID, secret, expiry := manager.MemberID, []byte(apitest.Secret), time.Now().Add(time.Hour).Unix()
	validClaims := jwt.MapClaims{"sub": memberID, "exp": expiry}
	cases := map[string]struct {
		method         jwt.SigningMethod
		key            any
		claims         jwt.MapClaims
		expectedStatus int
	}{
		"valid":             {jwt.SigningMethodHS256, secret, validClaims, 200},
		"unsigned":          {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims, 401},
		"another key":       {jwt.SigningMethodHS256, []byte(strings.Repeat("k", 32)), validClaims, 401},
		"another algorithm": {jwt.SigningMethodHS512, secret, validClaims, 401},
		"expired":           {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": memberID, "exp": time.Now().Unix() - 1}, 401},
		"no expiry":         {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": memberID}, 401},
		"unknown subject":   {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": apitest.NewID(), "exp": expiry}, 401},
		"malformed subject": {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": "manager", "exp": expiry}, 401},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			accessToken, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			expect.NoError(t, err)

			manager.WithAccessToken(accessToken).Get(t, "/sync").ExpectStatus(t, testCase.expectedStatus)
		})
	}
}
