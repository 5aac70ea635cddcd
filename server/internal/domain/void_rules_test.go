package domain

import (
	"testing"

	"netloft/server/internal/expect"
)

func newVoid(event *EventCreate) *EventVoid {
	return &EventVoid{ID: event.ID, VoidReason: "Wrong net"}
}

func TestVoidingTheLastEventRestoresTheNet(t *testing.T) {
	for _, event := range []*EventCreate{
		newStatusChange(ActionMoveToStorage, now),
		newMove("warehouse", now),
		newStrengthTest(45.5, now),
		newEvent(EventTreatment, now),
	} {
		t.Run(string(event.Type), func(t *testing.T) {
			farm := createTestFarm(StatusDirty)
			applyAll(t, farm,
				newEvent(EventWash, subtractHours(3)), newStrengthTest(70, subtractHours(2)), newEvent(EventTreatment, subtractHours(1)))
			expected := farm.nets[netID]
			expected.Version += 2

			applyAll(t, farm, event, newVoid(event))

			expect.Equal(t, expected, farm.nets[netID])
		})
	}
}

func TestVoidingKeepsAStatusThatALaterEventSet(t *testing.T) {
	farm, wash := createTestFarm(StatusDirty), newEvent(EventWash, subtractHours(1))

	applyAll(t, farm, wash, newEvent(EventWash, now), newVoid(wash))

	expect.Equal(t, StatusClean, farm.nets[netID].Status)
}

func TestVoidingDoesNotReturnANetToADeletedLocation(t *testing.T) {
	farm, move := createTestFarm(StatusClean), newMove("warehouse", now)

	applyAll(t, farm, move, &LocationDelete{ID: "cage"}, newVoid(move))

	expect.Equal(t, "warehouse", farm.nets[netID].LocationID)
}

func TestVoidingAPassRevealsTheFailureBeforeIt(t *testing.T) {
	farm, pass := createTestFarm(StatusClean), newStrengthTest(70, now)

	applyAll(t, farm, newStrengthTest(45.5, subtractHours(1)), pass, newVoid(pass))

	expect.Equal(t, new(false), farm.nets[netID].TestPassed)
}

func TestAScanCannotBeVoided(t *testing.T) {
	farm, scan := createTestFarm(StatusClean), newEvent(EventScan, now)
	applyAll(t, farm, scan)

	expect.Equal(t, CodeEventNotVoidable, sendAs(farm, RoleManager, newVoid(scan)))
}

func TestAnEventCannotBeVoidedTwice(t *testing.T) {
	farm, wash := createTestFarm(StatusDirty), newEvent(EventWash, now)
	applyAll(t, farm, wash, newVoid(wash))

	expect.Equal(t, CodeEventNotVoidable, sendAs(farm, RoleManager, newVoid(wash)))
}

func TestAnArchivedNetsEventCannotBeVoided(t *testing.T) {
	farm, wash := createTestFarm(StatusDirty), newEvent(EventWash, now)
	applyAll(t, farm, wash, &NetArchive{netReference})

	expect.Equal(t, CodeNetArchived, sendAs(farm, RoleManager, newVoid(wash)))
}
