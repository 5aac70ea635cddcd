package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"slices"
	"time"

	"github.com/google/uuid"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

const (
	emailCodeLifetime   = 15 * time.Minute
	maxCodeAttemptCount = 5
)

type EmailCodeRequest struct {
	Email domain.Email `json:"email" validate:"required,email_address"`
}

// RequestEmailCode queues a mail with a code for registration or a password reset, replacing any
// earlier one. It does not look the account up, so its duration reveals nothing.
func (s *Service) RequestEmailCode(ctx context.Context, request EmailCodeRequest) error {
	now := s.config.Clock.Now()
	code := postgres.VerificationCode{ID: uuid.NewString(), Email: request.Email, ExpiresAt: now.Add(emailCodeLifetime)}
	err := s.store.WithTransaction(ctx, func(ctx context.Context, tx *postgres.Tx) error {
		tx.LockAccount(request.Email)
		if err := tx.CountAttempt(ctx, emailCodeThrottle, string(request.Email), now); err != nil {
			return err
		}
		tx.DeleteEmailCodes(request.Email)
		tx.InsertVerificationCode(code, now)
		return nil
	})
	if err != nil {
		return err
	}
	s.config.OnMailQueued()
	return nil
}

// IssueCode generates the digits of verification code codeID. Their hash is committed before it
// returns, so the code works as soon as its mail arrives.
func (s *Service) IssueCode(ctx context.Context, codeID string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", fmt.Errorf("generate verification code id=%s: %w", codeID, err)
	}
	digits := fmt.Sprintf("%08d", number)
	err = s.store.WithConnection(ctx, func(_ context.Context, tx *postgres.Tx) error {
		tx.SetCodeHash(codeID, s.hashCode(codeID, digits))
		return nil
	})
	return digits, err
}

// hashCode is keyed, because a plain hash of 8 digits could be reversed from a database dump.
func (s *Service) hashCode(codeID, digits string) []byte {
	mac := hmac.New(sha256.New, s.config.Secret)
	mac.Write([]byte("verification code " + codeID + " " + digits))
	return mac.Sum(nil)
}

type codeKind int

const (
	emailCode codeKind = iota
	invitationCode
)

func getCodeKind(code postgres.VerificationCode) codeKind {
	if code.InvitationID != nil {
		return invitationCode
	}
	return emailCode
}

// verifyCode returns the code of email that matches digits, without consuming it. It has its own
// transaction so that a failed attempt is committed.
func (s *Service) verifyCode(ctx context.Context, kind codeKind, email domain.Email, digits string) (*postgres.VerificationCode, error) {
	var match *postgres.VerificationCode
	err := s.store.WithTransaction(ctx, func(ctx context.Context, tx *postgres.Tx) error {
		tx.LockAccount(email)
		codes, err := tx.ListUsableCodes(ctx, email, maxCodeAttemptCount, s.config.Clock.Now())
		if err != nil {
			return err
		}
		codes = slices.DeleteFunc(codes, func(code postgres.VerificationCode) bool { return getCodeKind(code) != kind })
		for _, code := range codes {
			if hmac.Equal(code.CodeHash, s.hashCode(code.ID, digits)) {
				match = &code
				return nil
			}
		}
		for _, code := range codes {
			tx.CountFailedAttempt(code.ID)
		}
		return nil
	})
	if err == nil && match == nil {
		return nil, newInvalidCodeError()
	}
	return match, err
}

// consumeCode deletes code, and returns the locked account of its email, or nil if there is none.
func consumeCode(ctx context.Context, tx *postgres.Tx, code *postgres.VerificationCode) (*domain.Account, error) {
	tx.LockAccount(code.Email)
	wasUnused, err := tx.DeleteVerificationCode(ctx, code.ID)
	if err != nil {
		return nil, err
	}
	if !wasUnused {
		return nil, newInvalidCodeError()
	}
	return tx.FindAccountByEmail(ctx, code.Email)
}

func newInvalidCodeError() error {
	return domain.FieldErrorf(domain.CodeInvalidVerificationCode, "verificationCode",
		"verificationCode is wrong, expired or used, or has had %d failed attempts", maxCodeAttemptCount)
}
