package main

import (
	"fmt"
	"maps"
	"strings"
	"testing"

	"netloft/server/internal/app"
	"netloft/server/internal/expect"
)

func parseTestConfig(overrides map[string]string) (app.Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://netloft@db.example.test/netloft",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"SMTP_URL":     "smtp://mail.example.test",
		"MAIL_FROM":    "netloft@example.test",
	}
	maps.Copy(environment, overrides)
	return parseConfig(func(name string) string { return environment[name] })
}

func TestTheDefaultsAreClosed(t *testing.T) {
	config, err := parseTestConfig(nil)

	expect.NoError(t, err)
	expect.Equal(t, "127.0.0.1:8080", config.ListenAddress)
	expect.Equal(t, false, config.AllowNewOrganisations)
	expect.Equal(t, 60, config.AuthRateLimit)
	expect.Equal(t, 0, len(config.AllowedOrigins)+len(config.TrustedProxies))
}

func TestTrustedProxiesAreAddressesOrRanges(t *testing.T) {
	config, err := parseTestConfig(map[string]string{"TRUSTED_PROXIES": "127.0.0.1, 10.0.0.0/8,::1,"})

	expect.NoError(t, err)
	expect.Equal(t, "[127.0.0.1/32 10.0.0.0/8 ::1/128]", fmt.Sprint(config.TrustedProxies))
}

func TestAnInvalidValueNamesItsVariable(t *testing.T) {
	for _, assignment := range []string{
		"DATABASE_URL=", "SMTP_URL=", "MAIL_FROM=", "JWT_SECRET=", "JWT_SECRET=" + strings.Repeat("s", 31),
		"JOB_INTERVAL=0s", "JOB_INTERVAL=60", "AUTH_RATE_LIMIT=0", "AUTH_RATE_LIMIT=many",
		"ALLOW_NEW_ORGANISATIONS=yes", "TRUSTED_PROXIES=proxy.example.test",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")

			_, err := parseTestConfig(map[string]string{name: value})

			expect.ErrorContains(t, err, name)
		})
	}
}
