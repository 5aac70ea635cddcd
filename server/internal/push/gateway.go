// Package push delivers alerts to members.
package push

import (
	"context"
	"time"

	"github.com/google/uuid"

	"netloft/server/internal/domain"
	"netloft/server/internal/postgres"
)

// Gateway sends an alert to one member. It takes the transaction of the alert's cause, so that both
// commit or neither does.
type Gateway interface {
	Send(ctx context.Context, tx *postgres.OrganisationTx, recipient domain.Member, notification domain.Notification, at time.Time) error
}

// SyncGateway needs no push vendor: it stores the alert as a record that syncs to the recipient, whose
// app shows it as a local notification.
type SyncGateway struct{}

func (SyncGateway) Send(
	ctx context.Context, tx *postgres.OrganisationTx, recipient domain.Member, notification domain.Notification, at time.Time,
) error {
	alert := domain.Alert{
		ID:       uuid.NewString(),
		OrgID:    recipient.OrgID,
		MemberID: recipient.ID,
		Kind:     notification.Kind,
		At:       at,
		Text:     notification.Text,
	}
	return tx.SaveRecords(ctx, domain.Records{Alerts: []domain.Alert{alert}})
}
