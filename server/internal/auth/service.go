// Package auth manages accounts, their verification codes and their tokens.
package auth

import (
	"crypto/rand"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// Both throttles count by email, whether or not it has an account, so a 429 reveals nothing.
var (
	loginThrottle     = postgres.Throttle{Action: "login", MaxAttemptCount: 10, Window: 15 * time.Minute}
	emailCodeThrottle = postgres.Throttle{Action: "email_code", MaxAttemptCount: 5, Window: 15 * time.Minute}
)

type Config struct {
	// Secret signs access tokens and keys the hashes of verification codes.
	Secret                []byte
	BcryptCost            int
	AllowNewOrganisations bool
	Clock                 domain.Clock
	// OnMailQueued is called after a transaction that queued mail has committed.
	OnMailQueued func()
}

type Service struct {
	store             *postgres.Store
	config            Config
	dummyPasswordHash string
}

func NewService(store *postgres.Store, config Config) (*Service, error) {
	dummyPasswordHash, err := hashPassword(rand.Text(), config.BcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{store: store, config: config, dummyPasswordHash: dummyPasswordHash}, nil
}

func hashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password with cost=%d: %w", cost, err)
	}
	return string(hash), nil
}
