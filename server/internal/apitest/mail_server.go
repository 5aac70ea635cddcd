package apitest

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"netloft/server/internal/expect"
)

const (
	mailFrom     = "Netloft <netloft@example.test>"
	smtpUsername = "netloft"
	// SMTPPassword is required by every MailServer.
	SMTPPassword = "smtp-password"
)

var codeLinePattern = regexp.MustCompile(`(?m)^([0-9]{8})\r?$`)

type Mail struct {
	Header mail.Header
	Body   string
}

// MailServer is an SMTP server that keeps what it receives.
type MailServer struct {
	URL string

	mutex         sync.Mutex
	unreadMail    map[string][]Mail
	rejectionCode int
}

func StartMailServer(t *testing.T) *MailServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	expect.NoError(t, err)
	mailServer := &MailServer{
		URL:        "smtp://" + smtpUsername + ":" + SMTPPassword + "@" + listener.Addr().String(),
		unreadMail: map[string][]Mail{},
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: mailServer}, nil
	}))
	server.AllowInsecureAuth = true
	// Serve ends with an error when the listener closes.
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { expect.NoError(t, listener.Close()) })
	return mailServer
}

// SetRejectionCode refuses every recipient with an SMTP reply code, or accepts them again for 0.
func (m *MailServer) SetRejectionCode(code int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.rejectionCode = code
}

func (m *MailServer) CountUnreadMail(recipient string) int {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return len(m.unreadMail[recipient])
}

// WaitForMail returns the oldest unread mail to recipient.
func (m *MailServer) WaitForMail(t *testing.T, recipient string) Mail {
	t.Helper()
	expect.WaitUntil(t, "mail arrives for "+recipient, func() bool { return m.CountUnreadMail(recipient) > 0 })
	m.mutex.Lock()
	defer m.mutex.Unlock()
	oldest := m.unreadMail[recipient][0]
	m.unreadMail[recipient] = m.unreadMail[recipient][1:]
	return oldest
}

// WaitForCode returns the code in the oldest unread mail, which must have exactly one 8-digit line.
func (m *MailServer) WaitForCode(t *testing.T, recipient string) string {
	t.Helper()
	matches := codeLinePattern.FindAllStringSubmatch(m.WaitForMail(t, recipient).Body, -1)
	expect.Equal(t, 1, len(matches))
	return matches[0][1]
}

type smtpSession struct {
	server          *MailServer
	isAuthenticated bool
	recipient       string
}

func (s *smtpSession) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != SMTPPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if s.server.rejectionCode != 0 {
		return &smtp.SMTPError{Code: s.server.rejectionCode, Message: "rejected by the test"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.unreadMail[s.recipient] = append(s.server.unreadMail[s.recipient], Mail{Header: message.Header, Body: string(body)})
	return nil
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error {
	return nil
}
