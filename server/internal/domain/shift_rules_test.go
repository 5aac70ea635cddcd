package domain

import (
	"testing"
	"time"

	"netloft/server/internal/expect"
)

func createFarmWithOpenShift(t *testing.T) *Farm {
	t.Helper()
	farm := createTestFarm(StatusClean)
	clockIn := &ShiftClockIn{ClockFields{ID: "shift", At: subtractHours(8), LocationDenied: new(true)}}
	expect.Equal(t, accepted, sendAs(farm, RoleDiver, clockIn))
	return farm
}

func newClockOut(at time.Time) *ShiftClockOut {
	return &ShiftClockOut{ClockFields{ID: "shift", At: at, LocationDenied: new(false)}}
}

func TestTheFinishTimeLiesBetweenTheStartAndNow(t *testing.T) {
	for at, expected := range map[time.Time]time.Time{
		subtractHours(9):   subtractHours(8),
		subtractHours(1):   subtractHours(1),
		now.Add(time.Hour): now,
	} {
		farm := createFarmWithOpenShift(t)

		sendAs(farm, RoleDiver, newClockOut(at))

		expect.Equal(t, &expected, farm.shifts["shift"].OutAt)
	}
}

func TestClockingOutKeepsALocationDenialFromTheClockIn(t *testing.T) {
	farm := createFarmWithOpenShift(t)

	expect.Equal(t, accepted, sendAs(farm, RoleDiver, newClockOut(now)))

	expect.Equal(t, true, farm.shifts["shift"].LocationDenied)
}

func TestAShiftCannotBeClosedTwice(t *testing.T) {
	farm := createFarmWithOpenShift(t)
	sendAs(farm, RoleDiver, newClockOut(now))

	expect.Equal(t, CodeShiftAlreadyClosed, sendAs(farm, RoleDiver, newClockOut(now)))
}

func TestClockingInCannotOverwriteAnotherMembersShift(t *testing.T) {
	clockIn := &ShiftClockIn{ClockFields{ID: "shift", At: now, LocationDenied: new(true)}}

	expect.Equal(t, CodeDuplicateID, sendAs(createFarmWithOpenShift(t), RoleWorkshop, clockIn))
}

func TestAManagerCannotClockOutAnotherMember(t *testing.T) {
	expect.Equal(t, CodeForbidden, sendAs(createFarmWithOpenShift(t), RoleManager, newClockOut(now)))
}

func TestASecondCorrectionKeepsTheOriginalTimes(t *testing.T) {
	farm := createFarmWithOpenShift(t)
	sendAs(farm, RoleDiver, newClockOut(now))

	applyAll(t, farm,
		&ShiftCorrect{ID: "shift", InAt: subtractHours(7), OutAt: new(subtractHours(1)), CorrectionReason: "Left early"},
		&ShiftCorrect{ID: "shift", InAt: subtractHours(6), CorrectionReason: "Came late"})

	expected := Shift{
		ID: "shift", MemberID: "diver", InAt: subtractHours(6), OutAt: new(subtractHours(1)), LocationDenied: true,
		OriginalInAt: new(subtractHours(8)), OriginalOutAt: &now,
		CorrectedAt: &now, CorrectedBy: new("manager"), CorrectionReason: new("Came late"),
	}
	expect.Equal(t, expected, farm.shifts["shift"])
}
