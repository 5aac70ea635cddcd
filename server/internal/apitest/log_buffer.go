package apitest

import (
	"encoding/json"
	"strings"
	"sync"
	"testing"

	"netloft/server/internal/expect"
)

// LogBuffer collects a server's log, and prints it if the test fails.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func newLogBuffer(t *testing.T) *LogBuffer {
	t.Helper()
	log := &LogBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", log)
		}
	})
	return log
}

func (l *LogBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(data)
}

func (l *LogBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

func (l *LogBuffer) WaitForMessage(t *testing.T, message string) {
	t.Helper()
	expect.WaitUntil(t, "the server logs: "+message, func() bool { return strings.Contains(l.String(), message) })
}

// waitForStart returns the address in the "listening" line. It fails if exit delivers first.
func (l *LogBuffer) waitForStart(t *testing.T, exit <-chan error) string {
	t.Helper()
	expect.WaitUntil(t, "the server listens", func() bool {
		if len(exit) > 0 {
			t.Fatalf("server ended before listening: %v", <-exit)
		}
		return strings.Contains(l.String(), `"msg":"listening"`)
	})
	// The feed signals every socket as it connects, which a test would mistake for a change.
	l.WaitForMessage(t, "change feed connected")

	var firstEntry struct{ Address string }
	expect.NoError(t, json.NewDecoder(strings.NewReader(l.String())).Decode(&firstEntry))
	return firstEntry.Address
}
