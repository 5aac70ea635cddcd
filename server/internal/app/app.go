// Package app wires the server together, and runs it until a graceful shutdown.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"sync"
	"time"
	// Organisations' time zones must load on a host without a zoneinfo directory.
	_ "time/tzdata"

	"netloft/server/internal/domain"
	"netloft/server/internal/mail"
	"netloft/server/internal/postgres"
)

// shutdownTimeout exceeds a transaction's timeout.
const shutdownTimeout = 15 * time.Second

// Config is described in docs/server.md.
type Config struct {
	DatabaseURL           string
	JWTSecret             string
	SMTPURL               string
	MailFrom              string
	ListenAddress         string
	AllowNewOrganisations bool
	JobInterval           time.Duration
	AuthRateLimit         int
	AllowedOrigins        []string
	TrustedProxies        []netip.Prefix

	BcryptCost int
	Clock      domain.Clock
	Logger     *slog.Logger
}

// Run migrates the database and serves until ctx ends. It then lets the requests in progress finish.
func Run(ctx context.Context, config Config) error {
	sender, err := mail.NewSender(config.SMTPURL, config.MailFrom)
	if err != nil {
		return err
	}
	store, err := postgres.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	components, err := wireComponents(config, store, sender)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	config.Logger.Info("listening", "address", listener.Addr().String())

	// The workers outlive ctx, so that they keep running while the last requests finish.
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { components.feed.Run(workerCtx) })
	for _, job := range components.jobs {
		workers.Go(func() { job.Repeat(workerCtx, config.JobInterval, config.Logger) })
	}

	err = serveHTTP(ctx, listener, components.api, config.Logger)
	stopWorkers()
	components.api.CloseSockets()
	workers.Wait()
	return err
}

func newHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      60 * time.Second,
		IdleTimeout:       120 * time.Second,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := newHTTPServer(handler, logger)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return errors.Join(fmt.Errorf("serve HTTP: %w", err), server.Close())
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
