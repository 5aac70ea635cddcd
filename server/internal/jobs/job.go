// Package jobs holds the background work. Every job is safe to run on several instances at once.
package jobs

import (
	"context"
	"log/slog"
	"time"
)

type Job struct {
	Name string
	Run  func(context.Context) error
	// Trigger, if set, starts a run before the next tick.
	Trigger Trigger
}

// Trigger requests an immediate run. A request made during a run causes one more.
type Trigger chan struct{}

func NewTrigger() Trigger {
	return make(Trigger, 1)
}

func (t Trigger) Fire() {
	select {
	case t <- struct{}{}:
	default:
	}
}

// Repeat runs the job now, and again interval after each run ends, until ctx ends.
func (j Job) Repeat(ctx context.Context, interval time.Duration, logger *slog.Logger) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := j.Run(ctx); err != nil && ctx.Err() == nil {
			logger.Error("job failed", "job", j.Name, "error", err)
		}
		// Work that the run postponed by one interval is then due at the next tick.
		ticker.Reset(interval)
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		case <-j.Trigger:
		}
	}
}
