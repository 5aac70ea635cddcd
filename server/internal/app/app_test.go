package app

import (
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"netloft/server/internal/expect"
)

// pipeListener accepts in-memory connections, whose deadlines follow synctest's clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	conn, isOpen := <-l
	if !isOpen {
		return nil, net.ErrClosed
	}
	return conn, nil
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr {
	return &net.TCPAddr{}
}

// measureConnectionLifetime sends request, and then neither writes nor reads.
func measureConnectionLifetime(t *testing.T, request string) time.Duration {
	t.Helper()
	server := newHTTPServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		if _, err := io.ReadAll(r.Body); err != nil {
			panic(http.ErrAbortHandler)
		}
	}), slog.New(slog.DiscardHandler))
	closeTime := make(chan time.Time, 1)
	server.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateClosed {
			closeTime <- time.Now()
		}
	}
	listener := make(pipeListener)
	// Serve ends with an error when the server closes.
	go func() { _ = server.Serve(listener) }()

	startTime := time.Now()
	clientConn, serverConn := net.Pipe()
	listener <- serverConn
	_, err := io.WriteString(clientConn, request)
	lifetime := (<-closeTime).Sub(startTime)

	expect.NoError(t, errors.Join(err, server.Close()))
	return lifetime
}

func TestAStalledClientIsDisconnected(t *testing.T) {
	cases := map[string]struct {
		request  string
		expected time.Duration
	}{
		"in the headers":  {"GET / HTTP/1.1\r\n", 10 * time.Second},
		"in the body":     {"POST / HTTP/1.1\r\nHost: test\r\nContent-Length: 99\r\n\r\n{", 30 * time.Second},
		"in the response": {"GET / HTTP/1.1\r\nHost: test\r\n\r\n", 60 * time.Second},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				expect.Equal(t, testCase.expected, measureConnectionLifetime(t, testCase.request))
			})
		})
	}
}
