package tests

import (
	"encoding/hex"
	"os"
	"path/filepath"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// useEverySecret takes an account through successful and failed requests, and returns its secrets.
func useEverySecret(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	manager := server.CreateFarm(t).Manager
	invitedEmail := apitest.NewEmail()
	server.Mail.SetRejectionCode(451)
	manager.Invite(t, invitedEmail, domain.RoleDiver)
	server.Log.WaitForMessage(t, "mail not sent")
	server.Mail.SetRejectionCode(0)
	invitationCode := server.Mail.WaitForCode(t, invitedEmail)

	manager.Subscribe(t)
	manager.Refresh(t).ExpectStatus(t, 200)
	manager.Get(t, "/sync?since="+manager.AccessToken).ExpectStatus(t, 400)
	manager.Get(t, "/"+manager.RefreshToken).ExpectStatus(t, 404)
	server.Login(t, manager.Email, newPassword).ExpectStatus(t, 401)
	server.Login(t, apitest.Password, manager.Email).ExpectStatus(t, 422)
	server.Post(t, "/auth/login", apitest.RawBody(apitest.Password)).ExpectStatus(t, 400)
	resetPassword(t, server, manager.Email, invitationCode).ExpectStatus(t, 422)

	resetCode := server.RequestCode(t, manager.Email)
	session := server.NewSession(t, manager.Email, resetPassword(t, server, manager.Email, resetCode))
	manager.Refresh(t).ExpectStatus(t, 401)
	manager.Get(t, "/sync").ExpectStatus(t, 401)

	return []string{
		apitest.Password, newPassword, apitest.Secret, apitest.SMTPPassword, invitationCode, resetCode,
		manager.AccessToken, manager.RefreshToken, session.AccessToken, session.RefreshToken,
	}
}

func TestTheLogHoldsNoSecret(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.WithFrequentJobs)

	secrets := useEverySecret(t, server)

	expect.Contains(t, server.Log.String(), `"errorCode":"invalid_credentials"`)
	for _, secret := range secrets {
		expect.NotContains(t, server.Log.String(), secret)
	}
}

func TestTheDatabaseHoldsNoSecret(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.WithFrequentJobs)
	secrets := useEverySecret(t, server)
	dumpPath := filepath.Join(t.TempDir(), "netloft.sql")

	apitest.RunCommand(t, "pg_dump", "--file", dumpPath, server.DatabaseURL)

	dump, err := os.ReadFile(dumpPath)
	expect.NoError(t, err)
	expect.Contains(t, string(dump), "Kari Nordmann")
	for _, secret := range secrets {
		expect.NotContains(t, string(dump), secret)
		expect.NotContains(t, string(dump), hex.EncodeToString([]byte(secret)))
	}
}
