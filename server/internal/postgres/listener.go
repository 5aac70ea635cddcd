package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Channel is a LISTEN/NOTIFY channel, which reaches every instance of the server.
type Channel string

const (
	// ChannelOrganisationChanged carries the id of an organisation whose revision was raised.
	ChannelOrganisationChanged Channel = "organisation_changed"
	// ChannelAccessRevoked carries the id of a member whose access tokens may no longer be valid.
	ChannelAccessRevoked Channel = "access_revoked"
)

// listenerPingInterval bounds how long a silently dropped connection goes unnoticed.
const listenerPingInterval = 30 * time.Second

type Message struct {
	Channel Channel
	ID      string
}

func (tx *Tx) publish(channel Channel, id string) {
	tx.messages = append(tx.messages, Message{Channel: channel, ID: id})
}

// Listen passes each published message to onMessage until ctx ends or the connection fails. Messages
// published before it calls onConnect are lost.
func (s *Store) Listen(ctx context.Context, onConnect func(), onMessage func(Message)) error {
	conn, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer func() { _ = conn.Close(ctx) }()

	if _, err := conn.Exec(ctx, fmt.Sprintf("LISTEN %s; LISTEN %s", ChannelOrganisationChanged, ChannelAccessRevoked)); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	onConnect()
	for {
		if err := receiveMessage(ctx, conn, onMessage); err != nil {
			// The pool's connections have probably failed too, and each would fail one request.
			s.pool.Reset()
			return fmt.Errorf("receive notification: %w", err)
		}
	}
}

func receiveMessage(ctx context.Context, conn *pgx.Conn, onMessage func(Message)) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if err == nil {
		onMessage(Message{Channel: Channel(notification.Channel), ID: notification.Payload})
		return nil
	}
	if !pgconn.Timeout(err) {
		return err
	}
	pingCtx, cancelPing := context.WithTimeout(ctx, transactionTimeout)
	defer cancelPing()
	return conn.Ping(pingCtx)
}
