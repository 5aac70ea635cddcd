package main

import (
	"cmp"
	"errors"
	"fmt"
	"net/netip"
	"strconv"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"

	"netloft/server/internal/app"
)

const minSecretBytes = 32

// parseConfig reports every invalid variable at once.
func parseConfig(getenv func(name string) string) (app.Config, error) {
	config := app.Config{
		DatabaseURL:    getenv("DATABASE_URL"),
		JWTSecret:      getenv("JWT_SECRET"),
		SMTPURL:        getenv("SMTP_URL"),
		MailFrom:       getenv("MAIL_FROM"),
		ListenAddress:  cmp.Or(getenv("LISTEN_ADDRESS"), "127.0.0.1:8080"),
		AllowedOrigins: splitList(getenv("ALLOWED_ORIGINS")),
		BcryptCost:     bcrypt.DefaultCost,
		Clock:          time.Now,
	}

	var failures []error
	for _, name := range []string{"DATABASE_URL", "SMTP_URL", "MAIL_FROM"} {
		if getenv(name) == "" {
			failures = append(failures, fmt.Errorf("%s is required", name))
		}
	}
	if len(config.JWTSecret) < minSecretBytes {
		failures = append(failures, fmt.Errorf("JWT_SECRET must have at least %d bytes", minSecretBytes))
	}

	var err error
	config.AllowNewOrganisations, err = strconv.ParseBool(cmp.Or(getenv("ALLOW_NEW_ORGANISATIONS"), "false"))
	if err != nil {
		failures = append(failures, errors.New("ALLOW_NEW_ORGANISATIONS must be true or false"))
	}
	config.JobInterval, err = time.ParseDuration(cmp.Or(getenv("JOB_INTERVAL"), "1m"))
	if err != nil || config.JobInterval <= 0 {
		failures = append(failures, errors.New("JOB_INTERVAL must be a positive duration, such as 30s or 1m"))
	}
	config.AuthRateLimit, err = strconv.Atoi(cmp.Or(getenv("AUTH_RATE_LIMIT"), "60"))
	if err != nil || config.AuthRateLimit <= 0 {
		failures = append(failures, errors.New("AUTH_RATE_LIMIT must be a positive integer"))
	}
	config.TrustedProxies, err = parseTrustedProxies(getenv("TRUSTED_PROXIES"))
	if err != nil {
		failures = append(failures, err)
	}
	return config, errors.Join(failures...)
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
