package mail

import (
	"testing"

	gomail "github.com/wneessen/go-mail"

	"netloft/server/internal/expect"
)

func TestSMTPURLsSetThePortAndTheTLSPolicy(t *testing.T) {
	for smtpURL, expected := range map[string]string{
		"smtp://mail.example.test":    "mail.example.test:587 TLSMandatory",
		"smtp://mail.example.test:25": "mail.example.test:25 TLSMandatory",
		"smtps://mail.example.test":   "mail.example.test:465 TLSMandatory",
		"smtp://127.0.0.1:2525":       "127.0.0.1:2525 NoTLS",
		"smtp://localhost:2525":       "localhost:2525 NoTLS",
	} {
		t.Run(smtpURL, func(t *testing.T) {
			sender, err := NewSender(smtpURL, "netloft@example.test")
			expect.NoError(t, err)

			// NewClient does not connect.
			client, err := gomail.NewClient(sender.host, sender.options...)

			expect.NoError(t, err)
			expect.Equal(t, expected, client.ServerAddr()+" "+client.TLSPolicy())
		})
	}
}

func TestAnInvalidSMTPURLIsReportedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{
		"https://user:hunter2@mail.example.test",
		"smtp://user:hunter2%@mail.example.test",
		"smtp://user:hunter2@mail.example.test:99999",
		"smtp://user:#hunter2@mail.example.test",
		"smtp://user:?hunter2@mail.example.test",
		"smtp://user:25/hunter2@mail.example.test",
	} {
		_, err := NewSender(smtpURL, "netloft@example.test")

		expect.ErrorContains(t, err, "SMTP_URL")
		expect.NotContains(t, err.Error(), "hunter2")
	}
}

func TestAnInvalidSenderNamesItsVariable(t *testing.T) {
	_, err := NewSender("smtp://mail.example.test", "Netloft")

	expect.ErrorContains(t, err, "MAIL_FROM")
}
