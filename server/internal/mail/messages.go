package mail

import (
	"fmt"
	"strings"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// Each code stands on its own line, where quoted-printable wrapping cannot split it.

const invitationBody = `%s has invited you to join %s on Netloft as %s.

Your invitation code is:

%s

1. Open the Netloft app and tap "Join with an invitation".
2. Enter your email address, %s, and the code.
3. Enter your name and choose a password.

The invitation lasts 7 days. If it has expired, ask for a new one.
`

const registrationBody = `Your code to create a Netloft account is:

%s

Go back to "Create account" in the Netloft app, and enter the code, your
name and a password. The code lasts 15 minutes.

This address has no account yet, so there is no password to reset.
If your farm already uses Netloft, ask a site manager for an invitation,
then tap "Join with an invitation".

If you did not ask for this code, you can ignore this email.
`

const passwordResetBody = `Your code to choose a new Netloft password is:

%s

Go to "Forgot password?" on the Netloft app's sign-in screen, and enter
the code and a new password. The code lasts 15 minutes.

This address already has an account, so you do not need to create one.

If you did not ask for this code, you can ignore this email. Your password
stays the same.
`

var roleTitles = map[domain.Role]string{
	domain.RoleManager:   "a site manager",
	domain.RoleDiver:     "a diver",
	domain.RoleWorkshop:  "workshop staff",
	domain.RoleLogistics: "logistics crew",
}

// ComposeMessage returns the mail that delivers code.
func ComposeMessage(queued postgres.QueuedMail, code string) Message {
	message := Message{To: queued.Email}
	switch {
	case queued.IsInvitation:
		organisationName := joinLines(queued.OrganisationName)
		message.Subject = fmt.Sprintf("Join %s on Netloft", organisationName)
		message.Body = fmt.Sprintf(invitationBody,
			joinLines(queued.InviterName), organisationName, roleTitles[queued.Role], code, queued.Email)
	case queued.HasAccount:
		message.Subject = "Reset your Netloft password"
		message.Body = fmt.Sprintf(passwordResetBody, code)
	default:
		message.Subject = "Create your Netloft account"
		message.Body = fmt.Sprintf(registrationBody, code)
	}
	return message
}

// joinLines keeps a name from adding a header, or a line that looks like the code.
func joinLines(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
