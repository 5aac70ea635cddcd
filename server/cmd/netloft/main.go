// Command netloft runs the Netloft API server. It is configured by environment variables, which
// docs/server.md lists.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"netloft/server/internal/app"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	config, err := parseConfig(os.Getenv)
	if err != nil {
		return err
	}
	config.Logger = logger

	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stopSignals()
	// A second signal gets the default handling, which ends the process at once.
	context.AfterFunc(ctx, stopSignals)
	return app.Run(ctx, config)
}
