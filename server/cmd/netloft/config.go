package main

import (
	"fmt"
	"net/netip"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"netloft/server/internal/app"
)

const minSecretBytes = 32

type variables struct {
	DatabaseURL           string        `env:"DATABASE_URL,notEmpty"`
	JWTSecret             string        `env:"JWT_SECRET,notEmpty"`
	SMTPURL               string        `env:"SMTP_URL,notEmpty"`
	MailFrom              string        `env:"MAIL_FROM,notEmpty"`
	ListenAddress         string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	AllowNewOrganisations bool          `env:"ALLOW_NEW_ORGANISATIONS"`
	JobInterval           time.Duration `env:"JOB_INTERVAL" envDefault:"1m"`
	AuthRateLimit         int           `env:"AUTH_RATE_LIMIT" envDefault:"60"`
	AllowedOrigins        string        `env:"ALLOWED_ORIGINS"`
	TrustedProxies        string        `env:"TRUSTED_PROXIES"`
}

func parseConfig(environment map[string]string) (app.Config, error) {
	values, err := env.ParseAsWithOptions[variables](env.Options{Environment: environment})
	if err != nil {
		return app.Config{}, err
	}
	switch {
	case len(values.JWTSecret) < minSecretBytes:
		return app.Config{}, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(values.JWTSecret), minSecretBytes)
	case values.JobInterval <= 0:
		return app.Config{}, fmt.Errorf("JOB_INTERVAL=%s must be positive", values.JobInterval)
	case values.AuthRateLimit <= 0:
		return app.Config{}, fmt.Errorf("AUTH_RATE_LIMIT=%d must be positive", values.AuthRateLimit)
	}
	trustedProxies, err := parseTrustedProxies(values.TrustedProxies)
	if err != nil {
		return app.Config{}, err
	}
	return app.Config{
		DatabaseURL:           values.DatabaseURL,
		JWTSecret:             values.JWTSecret,
		SMTPURL:               values.SMTPURL,
		MailFrom:              values.MailFrom,
		ListenAddress:         values.ListenAddress,
		AllowNewOrganisations: values.AllowNewOrganisations,
		JobInterval:           values.JobInterval,
		AuthRateLimit:         values.AuthRateLimit,
		AllowedOrigins:        splitList(values.AllowedOrigins),
		TrustedProxies:        trustedProxies,
		BcryptCost:            bcrypt.DefaultCost,
		Clock:                 time.Now,
	}, nil
}

// splitList splits on commas, and ignores spaces and empty entries.
func splitList(list string) []string {
	return strings.Fields(strings.ReplaceAll(list, ",", " "))
}

func parseTrustedProxies(list string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, entry := range splitList(list) {
		if address, err := netip.ParseAddr(entry); err == nil {
			prefixes = append(prefixes, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR range", entry)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
