// Package apitest runs the real server for tests, each on its own database and SMTP server.
package apitest

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"golang.org/x/crypto/bcrypt"

	"netloft/server/internal/app"
	"netloft/server/internal/expect"
)

// Secret is the JWT_SECRET of every test server.
const Secret = "a secret that only the tests use!"

// Environment is what the instances of one deployment share.
type Environment struct {
	DatabaseURL string
	Mail        *MailServer
	Clock       *Clock
}

func NewEnvironment(t *testing.T) Environment {
	t.Helper()
	return Environment{DatabaseURL: CreateDatabase(t), Mail: StartMailServer(t), Clock: &Clock{}}
}

// Server is one instance. Its embedded Client has no token.
type Server struct {
	Environment
	Client
	Log *LogBuffer
	// Stop shuts the instance down gracefully, and returns the error that it ended with.
	Stop func() error
}

// Option changes the tests' default configuration.
type Option func(*app.Config)

// WithFrequentJobs is for tests that wait for a background job.
func WithFrequentJobs(config *app.Config) {
	config.JobInterval = 50 * time.Millisecond
}

// StartServer starts an instance in a new Environment.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	return NewEnvironment(t).StartInstance(t, options...)
}

// StartInstance runs a server in this process until the test ends.
func (e Environment) StartInstance(t *testing.T, options ...Option) *Server {
	t.Helper()
	log := newLogBuffer(t)
	config := app.Config{
		DatabaseURL:           e.getInstanceDatabaseURL(t),
		JWTSecret:             Secret,
		SMTPURL:               e.Mail.URL,
		MailFrom:              mailFrom,
		ListenAddress:         "127.0.0.1:0",
		AllowNewOrganisations: true,
		JobInterval:           time.Hour,
		AuthRateLimit:         10_000,
		BcryptCost:            bcrypt.MinCost,
		Clock:                 e.Clock.Now,
		Logger:                slog.New(slog.NewJSONHandler(log, nil)),
	}
	for _, applyOption := range options {
		applyOption(&config)
	}

	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- app.Run(ctx, config) }()
	client := newClient(log.waitForStart(t, result))
	stop := sync.OnceValue(func() error {
		// http.Server.Shutdown waits 5 s for a connection that was opened but never used.
		client.httpClient.CloseIdleConnections()
		cancel()
		return <-result
	})
	t.Cleanup(func() { expect.NoError(t, stop()) })
	return &Server{Environment: e, Client: client, Log: log, Stop: stop}
}

// Clock follows the real time until Set or Advance stops it.
type Clock struct {
	fixedTime atomic.Pointer[time.Time]
}

func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return time.Now()
}

func (c *Clock) Set(now time.Time) {
	c.fixedTime.Store(&now)
}

func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
