package domain

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"

	"netloft/server/internal/expect"
)

const netID = "net"

// now is 13:00 in the test organisation's time zone.
var now = time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC)

func subtractHours(hourCount int) time.Time {
	return now.Add(-time.Duration(hourCount) * time.Hour)
}

// createTestFarm has one net with a minimum of 60 kg, and one member per role whose id is that role.
func createTestFarm(status NetStatus) *Farm {
	net := Net{ID: netID, Code: "N-1", Status: status, SiteID: "sea", LocationID: "cage", MinimumStrengthKg: 60, Version: 1}
	if status == StatusStorage {
		net.SiteID, net.LocationID = "shore", "warehouse"
	}
	records := Records{
		Organisations: []Organisation{{TimeZone: "Europe/Oslo"}},
		Sites:         []Site{{ID: "sea"}, {ID: "shore"}},
		Locations: []Location{
			{ID: "cage", SiteID: "sea", Kind: LocationCage},
			{ID: "warehouse", SiteID: "shore", Kind: LocationWarehouse},
		},
		Nets: []Net{net},
	}
	for _, role := range []Role{RoleManager, RoleDiver, RoleWorkshop, RoleLogistics} {
		records.Members = append(records.Members, Member{ID: string(role), Role: role, Active: true})
	}
	return NewFarm(records)
}

// accepted is the code that getOutcome returns when there is no error.
const accepted ErrorCode = ""

func getOutcome(farm *Farm, sender Role, operation Operation) ErrorCode {
	_, err := farm.Apply(operation, string(sender), now)
	if err == nil {
		return accepted
	}
	if rejection, isRejection := errors.AsType[*Error](err); isRejection {
		return rejection.Code
	}
	return CodeInternalError
}

func sendAs(farm *Farm, sender Role, payload Payload) ErrorCode {
	return getOutcome(farm, sender, Operation{ID: "operation", Payload: payload, CreatedAt: now})
}

// applyAll sends payloads as the manager, and expects each to be accepted.
func applyAll(t *testing.T, farm *Farm, payloads ...Payload) {
	t.Helper()
	for _, payload := range payloads {
		expect.Equal(t, accepted, sendAs(farm, RoleManager, payload))
	}
}

func newEvent(eventType EventType, at time.Time) *EventCreate {
	return &EventCreate{ID: uuid.NewString(), NetID: netID, Type: eventType, At: at}
}

func newStrengthTest(resultKg float64, at time.Time) *EventCreate {
	event := newEvent(EventStrengthTest, at)
	event.BreakingStrengthKg = &resultKg
	return event
}

func newStatusChange(action StatusAction, at time.Time) *EventCreate {
	event := newEvent(EventStatusChange, at)
	event.StatusAction = &action
	if action == ActionMoveToStorage {
		event.ToLocationID = new("warehouse")
	}
	return event
}

func newMove(toLocationID string, at time.Time) *EventCreate {
	event := newEvent(EventMove, at)
	event.ToLocationID = &toLocationID
	return event
}

func newNullable[T any](value T) Nullable[T] {
	return Nullable[T]{IsSet: true, Value: &value}
}
