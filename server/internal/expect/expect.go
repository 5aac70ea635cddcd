// Package expect holds the assertions that the tests share. Each stops the test when it fails.
package expect

import (
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
)

// Timeout bounds every wait in a test. It is generous, because only a failing test reaches it.
const Timeout = 30 * time.Second

// Equal treats nil and empty slices and maps as equal.
func Equal[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); difference != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", difference)
	}
}

// SameElements ignores order, but not repeats.
func SameElements(t *testing.T, expected, actual []string) {
	t.Helper()
	if difference := cmp.Diff(expected, actual, cmpopts.EquateEmpty(), cmpopts.SortSlices(strings.Compare)); difference != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", difference)
	}
}

func Contains(t *testing.T, text, substring string) {
	t.Helper()
	if !strings.Contains(text, substring) {
		t.Fatalf("expected %q in:\n%s", substring, text)
	}
}

func NotContains(t *testing.T, text, substring string) {
	t.Helper()
	if strings.Contains(text, substring) {
		t.Fatalf("expected no %q in:\n%s", substring, text)
	}
}

func NoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}

func ErrorContains(t *testing.T, err error, substring string) {
	t.Helper()
	if err == nil {
		t.Fatalf("expected an error that contains %q", substring)
	}
	Contains(t, err.Error(), substring)
}

// WaitUntil polls isMet. description completes the sentence "timed out waiting until".
func WaitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(Timeout); !isMet(); time.Sleep(5 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timed out waiting until %s", description)
		}
	}
}
