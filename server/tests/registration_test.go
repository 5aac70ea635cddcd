package tests

import (
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/app"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestRegistrationCreatesAnAccountWithNoOrganisation(t *testing.T) {
	t.Parallel()
	account := apitest.StartServer(t).Register(t)

	account.Get(t, "/sync").ExpectError(t, 403, domain.CodeOrganisationRequired)
}

func TestSetupCreatesASiteAndMakesTheCallerAManager(t *testing.T) {
	t.Parallel()
	account := apitest.StartServer(t).Register(t)

	response := account.Post(t, "/organisations", apitest.NewSetup()).ExpectStatus(t, 201)

	records := account.PullRecords(t)
	expect.Equal(t, []domain.Organisation{apitest.Decode[domain.Organisation](t, response)}, records.Organisations)
	expect.Equal(t, "North site", records.Sites[0].Name)
	expect.Equal(t, domain.RoleManager, records.Members[0].Role)
}

func TestSetupRefusesATimeZoneThatIsNotAnIANAName(t *testing.T) {
	t.Parallel()
	account := apitest.StartServer(t).Register(t)

	for _, timeZone := range []string{"", "Local", "GMT+01:00", "Europe/\x00"} {
		response := account.Post(t, "/organisations", apitest.NewSetup().With(object{"timeZone": timeZone}))

		expectFieldError(t, response, "timeZone")
	}
}

func withOneOrganisation(config *app.Config) {
	config.AllowNewOrganisations = false
}

func TestRegistrationClosesAfterTheFirstOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.StartFarm(t, withOneOrganisation).Server
	email := apitest.NewEmail()

	response := server.Post(t, "/auth/register", apitest.NewRegistration(email, server.RequestCode(t, email)))

	response.ExpectError(t, 403, domain.CodeRegistrationClosed)
}

func TestOnlyOneOfSeveralConcurrentSetupsIsTheFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withOneOrganisation)
	accounts := []apitest.Client{server.Register(t), server.Register(t), server.Register(t), server.Register(t)}

	actual := countStatuses(len(accounts), func(index int) func() apitest.Response {
		return accounts[index].StartPost(t, "/organisations", apitest.NewSetup())
	})

	expect.Equal(t, map[int]int{201: 1, 403: 3}, actual)
}

func TestRegisteringATakenEmailKeepsTheCodeForAPasswordReset(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.Register(t).Email
	code := server.RequestCode(t, email)

	server.Post(t, "/auth/register", apitest.NewRegistration(email, code)).ExpectError(t, 422, domain.CodeEmailTaken)

	resetPassword(t, server, email, code).ExpectStatus(t, 200)
}

func TestPasswordsAreEightCharactersTo72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	cases := map[string]struct {
		password       string
		expectedStatus int
	}{
		"7 characters in 14 bytes":  {strings.Repeat("ø", 7), 422},
		"8 characters":              {"12345678", 200},
		"72 bytes":                  {strings.Repeat("ø", 36), 200},
		"37 characters in 73 bytes": {strings.Repeat("ø", 36) + "a", 422},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			email := apitest.NewEmail()
			request := apitest.NewRegistration(email, server.RequestCode(t, email)).With(object{"password": testCase.password})

			server.Post(t, "/auth/register", request).ExpectStatus(t, testCase.expectedStatus)
		})
	}
}
