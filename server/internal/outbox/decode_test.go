package outbox

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"testing"
	"time"

	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

const seedID = "0b8f3c1e-6f0a-4c52-9d57-3a1f5e7c9b21"

// seedPayloads are the fields that follow the payload's id. Each $id stands for seedID.
var seedPayloads = [][2]string{
	{"site.update", `,"name":"Frøya","licenceNumber":null`},
	{"site.create", `,"name":"a\u0000b"`},
	{"site.delete", ``},
	{"location.create", `,"siteId":"$id","name":"\ud800","kind":"cage"`},
	{"net.create", `,"code":"N-1","locationId":"$id","status":"storage","meshMm":1e999`},
	{"net.update", `,"note":"Torn","purchaseDate":"2024-02-29","initialTestAt":"2026-01-01T00:00:00+01:00","testIntervalDays":null`},
	{"net.link_tag", `,"tagUid":"04aabbcc"`},
	{"event.create", `,"netId":"$id","type":"wash","at":"99999-01-01T00:00:00Z"`},
	{"event.create", `,"netId":"$id","type":"scan","at":"0000-01-01T00:00:00+01:00"`},
	{"event.create", `,"netId":"$id","type":"strength_test","at":"2026-01-01T00:00:00Z","breakingStrengthKg":0`},
	{"event.create", `,"netId":"$id","type":"status_change","at":"2026-01-01T00:00:00Z","statusAction":"deploy","toLocationId":"$id"`},
	{"event.void", `,"voidReason":"Wrong net"`},
	{"task.create", `,"netId":"$id","type":"wash","assigneeId":"$id","dueDate":"2027-03-15"`},
	{"shift.clock_in", `,"at":"2026-01-01T00:00:00Z","locationDenied":false,"lat":63.7,"lon":-0`},
	{"shift.correct", `,"inAt":"2026-01-01T00:00:00Z","outAt":null,"correctionReason":" "`},
	{"member.update", `,"name":"Kari","role":"manager","active":true`},
}

// createSeedFarm has one record of each kind that the seeds refer to, all with the id seedID.
func createSeedFarm() *domain.Farm {
	return domain.NewFarm(domain.Records{
		Members:   []domain.Member{{ID: seedID, Role: domain.RoleManager, Active: true}},
		Sites:     []domain.Site{{ID: seedID}},
		Locations: []domain.Location{{ID: seedID, SiteID: seedID, Kind: domain.LocationCage}},
		Nets:      []domain.Net{{ID: seedID, Status: domain.StatusClean, LocationID: seedID, MinimumStrengthKg: 60, Version: 1}},
	})
}

// FuzzDecodeOperation checks that no input leads to a 500: each is rejected with a client error, or
// produces records that PostgreSQL can store and a pull can encode.
func FuzzDecodeOperation(f *testing.F) {
	for _, seed := range seedPayloads {
		operation := fmt.Sprintf(`{"id":"$id","op":%q,"createdAt":"2027-01-15T12:00:00Z","version":1,"payload":{"id":"$id"%s}}`, seed[0], seed[1])
		f.Add([]byte(strings.ReplaceAll(operation, "$id", seedID)))
	}
	f.Add([]byte(`null`))

	f.Fuzz(func(t *testing.T, data []byte) {
		var effects domain.Effects
		operation, err := decodeOperation(data)
		if err == nil {
			effects, err = createSeedFarm().Apply(operation, seedID, time.Date(2027, time.January, 15, 12, 0, 0, 0, time.UTC))
		}
		if _, isClientError := errors.AsType[*domain.Error](err); isClientError {
			return
		}
		expect.NoError(t, err)

		encoded, err := json.Marshal(effects.Changes)
		expect.NoError(t, err)
		expect.NotContains(t, strings.ReplaceAll(string(encoded), `\\`, ""), `\u0000`)
	})
}
