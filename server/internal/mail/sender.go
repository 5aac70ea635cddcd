// Package mail composes the server's mail and delivers it over SMTP.
package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"netloft/server/internal/domain"
)

const smtpTimeout = 10 * time.Second

// ErrRecipientRejected marks a failure that an early retry will not overcome.
var ErrRecipientRejected = errors.New("recipient rejected")

// errInvalidURL leaves the cause out, because that can quote the password.
var errInvalidURL = errors.New(
	"SMTP_URL must have the form smtp[s]://[user:password@]host[:port], with the user and password percent-encoded")

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// Message is a plain-text mail.
type Message struct {
	To      domain.Email
	Subject string
	Body    string
}

type Sender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSender parses smtpURL, which is smtp[s]://[user:password@]host[:port]. TLS is mandatory, except
// for smtp:// on a loopback address.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM=%q is not a mail address: %w", from, err)
	}
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || defaultPorts[address.Scheme] == "" {
		return nil, errInvalidURL
	}
	// After an unencoded "/", "?" or "#" in the password, the user would be dialed as the host.
	if len(address.Path) > len("/") || address.RawQuery != "" || address.Fragment != "" {
		return nil, errInvalidURL
	}
	port, err := strconv.ParseUint(cmp.Or(address.Port(), defaultPorts[address.Scheme]), 10, 16)
	if err != nil {
		return nil, errInvalidURL
	}

	options := []gomail.Option{getTLSOption(address), gomail.WithPort(int(port)), gomail.WithTimeout(smtpTimeout)}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options,
			gomail.WithUsername(address.User.Username()),
			gomail.WithPassword(password),
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin))
	}
	return &Sender{host: address.Hostname(), options: options, from: from}, nil
}

func getTLSOption(address *url.URL) gomail.Option {
	switch host := address.Hostname(); {
	case address.Scheme == "smtps":
		return gomail.WithSSL()
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		return gomail.WithTLSPolicy(gomail.NoTLS)
	default:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	}
}

// Send returns nil once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(string(message.To)); err != nil {
		return fmt.Errorf("%w: %w", ErrRecipientRejected, err)
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, envelope)
	// An error can follow the delivery, such as a failed QUIT. A retry would replace the mailed code.
	if err == nil || envelope.IsDelivered() {
		return nil
	}
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if isSendError && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w: %w", ErrRecipientRejected, err)
	}
	return fmt.Errorf("send mail through host=%s: %w", s.host, err)
}
