package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// The rules are tested in internal/domain. These tests check that the server loads each stored record
// that a rule depends on, although the payload does not name it.

func TestRejectionsByStoredRecords(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	netID, otherNetID := farm.AddNet(t, object{"code": "Ø-1"}), farm.AddNet(t, nil)
	farm.Manager.Apply(t, apitest.NewOperation("net.link_tag", object{"id": netID, "tagUid": "04AABBCC"}))
	eventID := farm.Manager.Create(t, "event.create", apitest.NewEventPayload(netID, domain.EventScan, nil))
	farm.Manager.ClockIn(t)

	cases := []struct {
		op       string
		payload  object
		expected domain.ErrorCode
	}{
		{"net.create", object{"id": apitest.NewID(), "code": " ø-1 ", "locationId": farm.CageID}, domain.CodeDuplicateCode},
		{"net.update", object{"id": otherNetID, "code": "ø-1"}, domain.CodeDuplicateCode},
		{"net.link_tag", object{"id": otherNetID, "tagUid": "04aabbcc"}, domain.CodeDuplicateTag},
		{"event.create", apitest.NewEventPayload(otherNetID, domain.EventScan, object{"id": eventID}), domain.CodeDuplicateID},
		{"site.delete", object{"id": farm.SiteID}, domain.CodeSiteHasNets},
		{"location.delete", object{"id": farm.CageID}, domain.CodeLocationHasNets},
		{"location.update", object{"id": farm.CageID, "kind": "warehouse"}, domain.CodeLocationHasNets},
		{"shift.clock_in", apitest.NewClockPayload(apitest.NewID()), domain.CodeShiftAlreadyOpen},
		{"member.update", object{"id": farm.Manager.MemberID, "role": "diver"}, domain.CodeLastManager},
	}
	for _, testCase := range cases {
		t.Run(testCase.op, func(t *testing.T) {
			farm.Manager.Push(t, apitest.NewOperation(testCase.op, testCase.payload)).ExpectError(t, 422, testCase.expected)
		})
	}

	t.Run("net.update whose move would overwrite an event", func(t *testing.T) {
		update := apitest.NewOperation("net.update", object{"id": netID, "locationId": farm.WarehouseID})

		farm.Manager.Push(t, update.With(object{"id": eventID})).ExpectError(t, 422, domain.CodeDuplicateID)
	})
}

func TestEffectsOnStoredRecords(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager := farm.Manager
	newTest := func(netID, eventID string, resultKg float64) object {
		return apitest.NewEvent(netID, domain.EventStrengthTest, object{"id": eventID, "breakingStrengthKg": resultKg})
	}
	newVoid := func(eventID string) object {
		return apitest.NewOperation("event.void", object{"id": eventID, "voidReason": "Wrong net"})
	}

	t.Run("an event completes a task", func(t *testing.T) {
		netID := farm.AddNet(t, nil)
		farm.AddTask(t, netID, domain.EventInspection, manager)

		changes := manager.Apply(t, apitest.NewEvent(netID, domain.EventInspection, nil))

		expect.Equal(t, &changes.Events[0].ID, changes.Tasks[0].DoneEventID)
	})

	t.Run("archiving cancels a task", func(t *testing.T) {
		netID := farm.AddNet(t, nil)
		farm.AddTask(t, netID, domain.EventWash, manager)

		changes := manager.Apply(t, apitest.NewOperation("net.archive", object{"id": netID}))

		expect.Equal(t, domain.TaskCancelled, changes.Tasks[0].Status)
	})

	t.Run("a void reopens a task", func(t *testing.T) {
		netID := farm.AddNet(t, nil)
		farm.AddTask(t, netID, domain.EventInspection, manager)
		inspection := manager.Apply(t, apitest.NewEvent(netID, domain.EventInspection, nil)).Events[0]

		expect.Equal(t, domain.TaskOpen, manager.Apply(t, newVoid(inspection.ID)).Tasks[0].Status)
	})

	t.Run("a void restores the previous location", func(t *testing.T) {
		move := manager.Apply(t, apitest.NewEvent(farm.AddNet(t, nil), domain.EventMove, object{"toLocationId": farm.WarehouseID}))

		expect.Equal(t, farm.CageID, manager.Apply(t, newVoid(move.Events[0].ID)).Nets[0].LocationID)
	})

	t.Run("a void restores the previous test", func(t *testing.T) {
		netID, eventID := farm.AddNet(t, nil), apitest.NewID()
		manager.PushBatch(t, newTest(netID, apitest.NewID(), 70), newTest(netID, eventID, 80))

		expect.Equal(t, new(70.0), manager.Apply(t, newVoid(eventID)).Nets[0].TestResultKg)
	})

	t.Run("a void in the same batch as its event restores the previous test", func(t *testing.T) {
		netID, eventID := farm.AddNet(t, nil), apitest.NewID()
		manager.Apply(t, newTest(netID, apitest.NewID(), 70))
		cursor := manager.Pull(t, "").Cursor

		manager.PushBatch(t, newTest(netID, eventID, 80), newVoid(eventID))

		expect.Equal(t, new(70.0), manager.Pull(t, cursor).Records.Nets[0].TestResultKg)
	})

	t.Run("editing the minimum keeps a failed test", func(t *testing.T) {
		netID := farm.AddNet(t, object{"minimumStrengthKg": 60})
		manager.Apply(t, newTest(netID, apitest.NewID(), 45.5))

		changes := manager.Apply(t, apitest.NewOperation("net.update", object{"id": netID, "minimumStrengthKg": 40}))

		expect.Equal(t, new(false), changes.Nets[0].TestPassed)
	})
}
