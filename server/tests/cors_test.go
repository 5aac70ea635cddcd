package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/app"
	"netloft/server/internal/expect"
)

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
