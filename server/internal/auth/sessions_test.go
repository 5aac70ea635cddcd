package auth

import (
	"testing"

	"golang.org/x/crypto/bcrypt"

	"netloft/server/internal/expect"
)

// bcrypt refuses a malformed hash at once, and its cost decides how long a comparison takes.
func TestAnUnknownEmailIsComparedWithAHashOfTheSameCost(t *testing.T) {
	expected := bcrypt.MinCost + 1
	service, err := NewService(nil, Config{BcryptCost: expected})
	expect.NoError(t, err)

	actual, err := bcrypt.Cost(service.getPasswordHash(nil))

	expect.NoError(t, err)
	expect.Equal(t, expected, actual)
}
