package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
	"netloft/server/internal/validation"
)

const accessTokenLifetime = 15 * time.Minute

// accessClaims hold no role or organisation, so a change to either applies to the next request.
type accessClaims struct {
	jwt.RegisteredClaims
	TokenVersion int `json:"ver,omitempty"`
}

// Session is the result of a valid access token.
type Session struct {
	Member domain.Member
	// ExpiresIn is the token's remaining lifetime.
	ExpiresIn time.Duration
}

func (s *Service) signAccessToken(account domain.Account) (string, error) {
	now := s.config.Clock.Now()
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   account.ID,
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
		},
		TokenVersion: account.TokenVersion,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.config.Secret)
	if err != nil {
		return "", fmt.Errorf("sign access token for member id=%s: %w", account.ID, err)
	}
	return token, nil
}

// Authenticate returns the current record of the active member whom accessToken names.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Session, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.config.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.config.Clock))
	if err != nil || !validation.IsID(claims.Subject) {
		return Session{}, domain.Errorf(domain.CodeUnauthorized, "access token is missing, invalid or expired")
	}

	var account *domain.Account
	err = s.store.WithConnection(ctx, func(ctx context.Context, tx *postgres.Tx) (err error) {
		account, err = tx.FindAccount(ctx, claims.Subject)
		return err
	})
	if err != nil {
		return Session{}, err
	}
	if account == nil || account.TokenVersion != claims.TokenVersion {
		return Session{}, domain.Errorf(domain.CodeUnauthorized, "access token is revoked")
	}
	if err := account.CheckActive(); err != nil {
		return Session{}, err
	}
	return Session{Member: account.Member, ExpiresIn: claims.ExpiresAt.Sub(s.config.Clock.Now())}, nil
}
