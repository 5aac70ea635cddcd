package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"golang.org/x/crypto/bcrypt"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// refreshTokenLifetime counts from the token's last use.
const refreshTokenLifetime = 90 * 24 * time.Hour

type Tokens struct {
	AccessToken  string `json:"accessToken"`
	RefreshToken string `json:"refreshToken"`
	MemberID     string `json:"memberId"`
	OrgID        string `json:"orgId,omitempty"`
}

type LoginRequest struct {
	Email    domain.Email `json:"email" validate:"required,email_address"`
	Password string       `json:"password" validate:"required,bcrypt_length"`
}

type RefreshTokenRequest struct {
	RefreshToken string `json:"refreshToken" validate:"required,max=200"`
}

type RefreshResponse struct {
	AccessToken string `json:"accessToken"`
}

func (s *Service) Login(ctx context.Context, request LoginRequest) (Tokens, error) {
	var account *domain.Account
	// The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
	err := s.store.WithTransaction(ctx, func(ctx context.Context, tx *postgres.Tx) (err error) {
		if err := tx.CountAttempt(ctx, loginThrottle, string(request.Email), s.config.Clock.Now()); err != nil {
			return err
		}
		account, err = tx.FindAccountByEmail(ctx, request.Email)
		return err
	})
	if err != nil {
		return Tokens{}, err
	}

	if bcrypt.CompareHashAndPassword(s.getPasswordHash(account), []byte(request.Password)) != nil || account == nil {
		return Tokens{}, domain.Errorf(domain.CodeInvalidCredentials, "email or password is wrong")
	}
	if err := account.CheckActive(); err != nil {
		return Tokens{}, err
	}

	var tokens Tokens
	err = s.store.WithTransaction(ctx, func(_ context.Context, tx *postgres.Tx) (err error) {
		tokens, err = s.startSession(tx, *account)
		return err
	})
	return tokens, err
}

// getPasswordHash returns a dummy for a nil account, so that an unknown email takes as long to refuse
// as a wrong password.
func (s *Service) getPasswordHash(account *domain.Account) []byte {
	if account == nil {
		return []byte(s.dummyPasswordHash)
	}
	return []byte(account.PasswordHash)
}

func (s *Service) startSession(tx *postgres.Tx, account domain.Account) (Tokens, error) {
	refreshToken := rand.Text()
	tx.InsertRefreshToken(hashRefreshToken(refreshToken), account, s.config.Clock.Now().Add(refreshTokenLifetime))
	tx.ResetAttempts(loginThrottle, string(account.Email))
	accessToken, err := s.signAccessToken(account)
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken, MemberID: account.ID, OrgID: account.OrgID}, err
}

// Refresh does not rotate the refresh token: a lost response would sign a crew out at sea.
func (s *Service) Refresh(ctx context.Context, request RefreshTokenRequest) (RefreshResponse, error) {
	now := s.config.Clock.Now()
	var account *domain.Account
	err := s.store.WithConnection(ctx, func(ctx context.Context, tx *postgres.Tx) (err error) {
		account, err = tx.ExtendRefreshToken(ctx, hashRefreshToken(request.RefreshToken), now, now.Add(refreshTokenLifetime))
		return err
	})
	if err != nil {
		return RefreshResponse{}, err
	}
	if account == nil {
		return RefreshResponse{}, domain.Errorf(domain.CodeUnauthorized, "refreshToken is unknown, expired or revoked")
	}
	if err := account.CheckActive(); err != nil {
		return RefreshResponse{}, err
	}
	accessToken, err := s.signAccessToken(*account)
	return RefreshResponse{AccessToken: accessToken}, err
}

func (s *Service) Logout(ctx context.Context, request RefreshTokenRequest) error {
	return s.store.WithConnection(ctx, func(_ context.Context, tx *postgres.Tx) error {
		tx.DeleteRefreshToken(hashRefreshToken(request.RefreshToken))
		return nil
	})
}

// hashRefreshToken is not keyed, so sessions survive a change of the secret.
func hashRefreshToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
