package apitest

import (
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"

	"netloft/server/internal/expect"
)

// RunCommand fails the test with the command's output unless it succeeds.
func RunCommand(t *testing.T, name string, args ...string) {
	t.Helper()
	if output, err := exec.CommandContext(t.Context(), name, args...).CombinedOutput(); err != nil {
		t.Fatalf("run %s: %v\n%s", name, err, output)
	}
}

// BuildBinary compiles cmd/netloft and returns the executable's path.
func BuildBinary(t *testing.T) string {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "netloft")
	RunCommand(t, "go", "build", "-o", binaryPath, "netloft/server/cmd/netloft")
	return binaryPath
}

// StartProcess runs the executable as an instance on the real clock. Server.Stop sends it SIGTERM.
func (e Environment) StartProcess(t *testing.T, binaryPath string) (*Server, *os.Process) {
	t.Helper()
	log := newLogBuffer(t)
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Env = []string{
		"DATABASE_URL=" + e.getInstanceDatabaseURL(t),
		"JWT_SECRET=" + Secret,
		"SMTP_URL=" + e.Mail.URL,
		"MAIL_FROM=" + mailFrom,
		"LISTEN_ADDRESS=127.0.0.1:0",
	}
	command.Stdout, command.Stderr = log, log
	expect.NoError(t, command.Start())

	result := make(chan error, 1)
	go func() { result <- command.Wait() }()
	client := newClient(log.waitForStart(t, result))
	stop := sync.OnceValue(func() error {
		// Signal fails only for a process that has already ended, and result tells how.
		_ = command.Process.Signal(syscall.SIGTERM)
		return <-result
	})
	// The end of t.Context kills the process, so this only waits for it.
	t.Cleanup(func() { _ = stop() })
	return &Server{Environment: e, Client: client, Log: log, Stop: stop}, command.Process
}
