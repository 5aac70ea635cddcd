package auth

import (
	"context"

	"github.com/google/uuid"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// PasswordRequest sets the password of Email, whose owner received VerificationCode.
type PasswordRequest struct {
	Email            domain.Email `json:"email" validate:"required,email_address"`
	VerificationCode string       `json:"verificationCode" validate:"required,verification_code"`
	Password         string       `json:"password" validate:"required,new_password"`
}

type RegistrationRequest struct {
	PasswordRequest
	Name string `json:"name" validate:"required,name"`
}

// CheckRegistrationOpen returns domain.CodeRegistrationClosed when the server takes no further
// organisation.
func (s *Service) CheckRegistrationOpen(ctx context.Context, tx *postgres.Tx) error {
	if s.config.AllowNewOrganisations {
		return nil
	}
	hasOrganisations, err := tx.HasOrganisations(ctx)
	if err == nil && hasOrganisations {
		return domain.Errorf(domain.CodeRegistrationClosed,
			"the server already has an organisation, and ALLOW_NEW_ORGANISATIONS is false")
	}
	return err
}

// Register creates an account with no organisation.
func (s *Service) Register(ctx context.Context, request RegistrationRequest) (Tokens, error) {
	if err := s.store.WithConnection(ctx, s.CheckRegistrationOpen); err != nil {
		return Tokens{}, err
	}
	code, passwordHash, err := s.verifyPasswordRequest(ctx, emailCode, request.PasswordRequest)
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.store.WithTransaction(ctx, func(ctx context.Context, tx *postgres.Tx) error {
		existing, err := consumeCode(ctx, tx, code)
		if err != nil {
			return err
		}
		if existing != nil {
			// The rollback keeps the code usable for a password reset.
			return domain.FieldErrorf(domain.CodeEmailTaken, "email", "email already has an account")
		}
		tokens, err = s.saveAccount(tx, newAccount(request, passwordHash))
		return err
	})
	return tokens, err
}

// ResetPassword also revokes every earlier token of the account.
func (s *Service) ResetPassword(ctx context.Context, request PasswordRequest) (Tokens, error) {
	code, passwordHash, err := s.verifyPasswordRequest(ctx, emailCode, request)
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.store.WithTransaction(ctx, func(ctx context.Context, tx *postgres.Tx) error {
		account, err := consumeCode(ctx, tx, code)
		if err != nil {
			return err
		}
		if account == nil {
			return newInvalidCodeError()
		}
		if err := account.CheckActive(); err != nil {
			return err
		}
		tokens, err = s.saveAccount(tx, replacePassword(*account, passwordHash))
		return err
	})
	return tokens, err
}

// AcceptInvitation joins the inviting organisation. An existing account with no organisation takes
// the new name and password.
func (s *Service) AcceptInvitation(ctx context.Context, request RegistrationRequest) (Tokens, error) {
	code, passwordHash, err := s.verifyPasswordRequest(ctx, invitationCode, request.PasswordRequest)
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.store.WithOrganisationLock(ctx, *code.OrgID, func(ctx context.Context, tx *postgres.OrganisationTx) error {
		existing, err := consumeCode(ctx, tx.Tx, code)
		if err != nil {
			return err
		}
		account := newAccount(request, passwordHash)
		if existing != nil {
			if err := existing.CheckCanJoin(); err != nil {
				return err
			}
			existing.Name = account.Name
			account = replacePassword(*existing, passwordHash)
		}

		invitations, err := tx.DeleteInvitations(ctx, func(invitation domain.Invitation) bool {
			return invitation.ID == *code.InvitationID
		})
		if err != nil {
			return err
		}
		if len(invitations) == 0 {
			return newInvalidCodeError()
		}
		account.OrgID, account.Role = invitations[0].OrgID, invitations[0].Role
		if tokens, err = s.saveAccount(tx.Tx, account); err != nil {
			return err
		}
		return tx.SaveRecords(ctx, domain.Records{Members: []domain.Member{account.Member}})
	})
	return tokens, err
}

// verifyPasswordRequest hashes the password outside any transaction, and only for a correct code.
func (s *Service) verifyPasswordRequest(
	ctx context.Context, kind codeKind, request PasswordRequest,
) (code *postgres.VerificationCode, passwordHash string, err error) {
	code, err = s.verifyCode(ctx, kind, request.Email, request.VerificationCode)
	if err != nil {
		return nil, "", err
	}
	passwordHash, err = hashPassword(request.Password, s.config.BcryptCost)
	return code, passwordHash, err
}

func newAccount(request RegistrationRequest, passwordHash string) domain.Account {
	member := domain.Member{ID: uuid.NewString(), Name: domain.TrimText(request.Name), Email: request.Email, Active: true}
	return domain.Account{Member: member, PasswordHash: passwordHash}
}

func replacePassword(account domain.Account, passwordHash string) domain.Account {
	account.PasswordHash = passwordHash
	account.TokenVersion++
	return account
}

// saveAccount stores new credentials and signs the account in.
func (s *Service) saveAccount(tx *postgres.Tx, account domain.Account) (Tokens, error) {
	tx.SaveAccount(account)
	return s.startSession(tx, account)
}
