package domain

import (
	"testing"
	"time"

	"netloft/server/internal/expect"
)

func TestStatusActionsMakeOnlyTheirOwnTransitions(t *testing.T) {
	expected := map[StatusAction]map[NetStatus]NetStatus{
		ActionDeploy:        {StatusClean: StatusDeployed},
		ActionRecover:       {StatusDeployed: StatusDirty},
		ActionMarkDirty:     {StatusInRepair: StatusDirty},
		ActionMoveToStorage: {StatusClean: StatusStorage, StatusDirty: StatusStorage},
		ActionRetrieveClean: {StatusStorage: StatusClean},
		ActionRetrieveDirty: {StatusStorage: StatusDirty},
	}

	actual := map[StatusAction]map[NetStatus]NetStatus{}
	for action := range transitions {
		actual[action] = map[NetStatus]NetStatus{}
		for _, status := range []NetStatus{StatusDeployed, StatusClean, StatusDirty, StatusInRepair, StatusStorage} {
			if farm := createTestFarm(status); sendAs(farm, RoleManager, newStatusChange(action, now)) != CodeInvalidTransition {
				actual[action][status] = farm.nets[netID].Status
			}
		}
	}

	expect.Equal(t, expected, actual)
}

func TestTheStatusOfADirtyNetAfterAnEvent(t *testing.T) {
	finishedRepair := newEvent(EventRepair, now)
	finishedRepair.RepairFinished = new(true)
	cases := map[string]struct {
		event    *EventCreate
		expected NetStatus
	}{
		"wash":                {newEvent(EventWash, now), StatusClean},
		"repair":              {newEvent(EventRepair, now), StatusInRepair},
		"finished repair":     {finishedRepair, StatusClean},
		"failed test":         {newStrengthTest(45.5, now), StatusInRepair},
		"test at the minimum": {newStrengthTest(60, now), StatusDirty},
		"treatment":           {newEvent(EventTreatment, now), StatusDirty},
		"inspection":          {newEvent(EventInspection, now), StatusDirty},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusDirty)

			applyAll(t, farm, testCase.event)

			expect.Equal(t, testCase.expected, farm.nets[netID].Status)
		})
	}
}

func TestEventPreconditions(t *testing.T) {
	deployToWarehouse := newStatusChange(ActionDeploy, now)
	deployToWarehouse.ToLocationID = new("warehouse")
	cases := map[string]struct {
		status   NetStatus
		event    *EventCreate
		expected ErrorCode
	}{
		"wash while deployed":         {StatusDeployed, newEvent(EventWash, now), CodeNetDeployed},
		"move while deployed":         {StatusDeployed, newMove("warehouse", now), CodeNetDeployed},
		"test while deployed":         {StatusDeployed, newStrengthTest(70, now), accepted},
		"deploy to a warehouse":       {StatusClean, deployToWarehouse, CodeCageRequired},
		"move a stored net to a cage": {StatusStorage, newMove("cage", now), CodeWarehouseRequired},
		"move to an unknown location": {StatusClean, newMove("unknown", now), CodeLocationNotFound},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			expect.Equal(t, testCase.expected, sendAs(createTestFarm(testCase.status), RoleManager, testCase.event))
		})
	}
}

func TestAMoveAlsoChangesTheSite(t *testing.T) {
	farm := createTestFarm(StatusClean)

	applyAll(t, farm, newMove("warehouse", now))

	expect.Equal(t, "shore", farm.nets[netID].SiteID)
}

func TestDeployAfterAFailedTestAndAWash(t *testing.T) {
	cases := map[string]struct {
		sender   Role
		note     string
		expected ErrorCode
	}{
		"is refused for a diver":                       {RoleDiver, "Urgent", CodeFailedTest},
		"is refused for a manager with a blank reason": {RoleManager, " ", CodeFailedTest},
		"is an override for a manager with a reason":   {RoleManager, "Bird net only", accepted},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusDirty)
			applyAll(t, farm, newStrengthTest(45.5, now), newEvent(EventWash, now))
			deploy := newStatusChange(ActionDeploy, now)
			deploy.Note = newNullable(testCase.note)

			expect.Equal(t, testCase.expected, sendAs(farm, testCase.sender, deploy))
			expect.Equal(t, testCase.expected == accepted, farm.events[deploy.ID].IsFailedTestOverride)
		})
	}
}

func TestALateEventOnlyRaisesTheVersion(t *testing.T) {
	cases := map[string]struct {
		newer, late           *EventCreate
		expectedIsHistoryOnly bool
	}{
		"a failed test before a pass":   {newStrengthTest(70, now), newStrengthTest(45.5, subtractHours(1)), false},
		"a treatment before another":    {newEvent(EventTreatment, now), newEvent(EventTreatment, subtractHours(1)), false},
		"a wash before a deploy":        {newStatusChange(ActionDeploy, now), newEvent(EventWash, subtractHours(1)), false},
		"a deploy before a failed test": {newStrengthTest(45.5, now), newStatusChange(ActionDeploy, subtractHours(1)), true},
		"a move before another":         {newMove("warehouse", now), newMove("cage", subtractHours(1)), true},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusClean)
			applyAll(t, farm, testCase.newer)
			expected := incrementVersion(farm.nets[netID], now)

			applyAll(t, farm, testCase.late)

			expect.Equal(t, expected, farm.nets[netID])
			expect.Equal(t, testCase.expectedIsHistoryOnly, farm.events[testCase.late.ID].IsHistoryOnly)
		})
	}
}

func TestATieBetweenTestsGoesToTheLaterArrival(t *testing.T) {
	farm := createTestFarm(StatusClean)

	applyAll(t, farm, newStrengthTest(70, now), newStrengthTest(80, now))

	expect.Equal(t, new(80.0), farm.nets[netID].TestResultKg)
}

func TestAnUnversionedEventIgnoresTheVersionAndLeavesTheNetAlone(t *testing.T) {
	historyOnly := newStatusChange(ActionDeploy, now)
	historyOnly.IsHistoryOnly = true
	for _, event := range []*EventCreate{newEvent(EventScan, now), newEvent(EventInspection, now), historyOnly} {
		farm := createTestFarm(StatusDirty)
		expected := farm.nets[netID]

		expect.Equal(t, accepted, getOutcome(farm, RoleDiver, Operation{Payload: event, Version: new(7)}))

		expect.Equal(t, expected, farm.nets[netID])
	}
}

func TestTheRoleIsCheckedBeforeTheVersion(t *testing.T) {
	staleWash := Operation{Payload: newEvent(EventWash, now), Version: new(7)}

	expect.Equal(t, CodeForbidden, getOutcome(createTestFarm(StatusDirty), RoleDiver, staleWash))
}

func TestTheVersionIsCheckedBeforeTheRules(t *testing.T) {
	staleWash := Operation{Payload: newEvent(EventWash, now), Version: new(7)}

	expect.Equal(t, CodeVersionConflict, getOutcome(createTestFarm(StatusDeployed), RoleWorkshop, staleWash))
}

func TestAHistoryOnlyMoveNeedsALocationThatOnceExisted(t *testing.T) {
	for locationID, expected := range map[string]ErrorCode{"warehouse": accepted, "unknown": CodeLocationNotFound} {
		farm, move := createTestFarm(StatusClean), newMove(locationID, now)
		move.IsHistoryOnly = true
		applyAll(t, farm, &LocationDelete{ID: "warehouse"})

		expect.Equal(t, expected, sendAs(farm, RoleLogistics, move))
	}
}

func TestTheStoredEventTime(t *testing.T) {
	cases := map[string]struct{ at, expected time.Time }{
		"is never in the future": {now.Add(time.Hour), now},
		"has whole milliseconds": {subtractHours(1).Add(999 * time.Microsecond), subtractHours(1)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm, scan := createTestFarm(StatusClean), newEvent(EventScan, testCase.at)

			applyAll(t, farm, scan)

			expect.Equal(t, testCase.expected, farm.events[scan.ID].At)
		})
	}
}
