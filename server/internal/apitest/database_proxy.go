package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"

	"netloft/server/internal/app"
	"netloft/server/internal/expect"
)

// DatabaseProxy forwards connections to PostgreSQL, so that a test can break them.
type DatabaseProxy struct {
	mutex       sync.Mutex
	isOffline   bool
	connections []net.Conn
}

// StartProxiedInstance starts an instance that reaches the database through the returned proxy.
func (e Environment) StartProxiedInstance(t *testing.T) (*Server, *DatabaseProxy) {
	t.Helper()
	target, err := pgconn.ParseConfig(e.DatabaseURL)
	expect.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	expect.NoError(t, err)

	proxy := &DatabaseProxy{}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client, target)
		}
	}()
	t.Cleanup(func() {
		expect.NoError(t, listener.Close())
		proxy.SetOffline(true)
	})

	proxyURL := editURL(t, e.DatabaseURL, func(address *url.URL) { address.Host = listener.Addr().String() })
	return e.StartInstance(t, func(config *app.Config) { config.DatabaseURL = proxyURL }), proxy
}

func (p *DatabaseProxy) forward(client net.Conn, target *pgconn.Config) {
	defer func() { _ = client.Close() }()
	if !p.admit(client) {
		return
	}
	database, err := net.Dial(pgconn.NetworkAddress(target.Host, target.Port))
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(database, client)
		_ = database.Close()
	}()
	_, _ = io.Copy(client, database)
}

func (p *DatabaseProxy) admit(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isOffline
}

// SetOffline(true) drops the open connections and refuses new ones.
func (p *DatabaseProxy) SetOffline(isOffline bool) {
	p.mutex.Lock()
	p.isOffline = isOffline
	p.mutex.Unlock()
	if isOffline {
		p.DropConnections()
	}
}

func (p *DatabaseProxy) DropConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}
