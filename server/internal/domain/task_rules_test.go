package domain

import (
	"testing"
	"time"

	"netloft/server/internal/expect"
)

func assignInspection(t *testing.T, farm *Farm, taskID string, createdAt time.Time) {
	t.Helper()
	payload := &TaskCreate{ID: taskID, NetID: netID, Type: EventInspection, AssigneeID: string(RoleDiver), DueDate: "2027-03-15"}
	expect.Equal(t, accepted, getOutcome(farm, RoleManager, Operation{Payload: payload, CreatedAt: createdAt}))
}

func TestTheStatusOfATaskAfterAnEvent(t *testing.T) {
	localMidnight := subtractHours(13)
	cases := map[string]struct {
		sender   Role
		event    *EventCreate
		expected TaskStatus
	}{
		"the assignee's inspection":   {RoleDiver, newEvent(EventInspection, now), TaskDone},
		"earlier on the creation day": {RoleDiver, newEvent(EventInspection, localMidnight), TaskDone},
		"on the day before":           {RoleDiver, newEvent(EventInspection, localMidnight.Add(-time.Second)), TaskOpen},
		"another member's inspection": {RoleManager, newEvent(EventInspection, now), TaskOpen},
		"another type of event":       {RoleDiver, newEvent(EventScan, now), TaskOpen},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusDeployed)
			assignInspection(t, farm, "task", now)

			expect.Equal(t, accepted, sendAs(farm, testCase.sender, testCase.event))

			expect.Equal(t, testCase.expected, farm.tasks["task"].Status)
		})
	}
}

func TestAnEventCompletesOnlyTheOldestTask(t *testing.T) {
	farm := createTestFarm(StatusDeployed)
	assignInspection(t, farm, "newer", subtractHours(1))
	assignInspection(t, farm, "older", subtractHours(2))

	sendAs(farm, RoleDiver, newEvent(EventInspection, now))

	expect.Equal(t, TaskDone, farm.tasks["older"].Status)
	expect.Equal(t, TaskOpen, farm.tasks["newer"].Status)
}

func TestTaskUpdates(t *testing.T) {
	cases := map[string]struct {
		sender   Role
		update   TaskUpdate
		expected ErrorCode
	}{
		"the assignee starts it":    {RoleDiver, TaskUpdate{Status: new(TaskInProgress)}, accepted},
		"the assignee cancels it":   {RoleDiver, TaskUpdate{Status: new(TaskCancelled)}, CodeForbidden},
		"the assignee postpones it": {RoleDiver, TaskUpdate{Status: new(TaskInProgress), DueDate: new("2028-01-01")}, CodeForbidden},
		"a manager takes it over":   {RoleManager, TaskUpdate{AssigneeID: new("manager")}, accepted},
		"it goes to the wrong role": {RoleManager, TaskUpdate{AssigneeID: new("workshop")}, CodeInvalidAssignee},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusDeployed)
			assignInspection(t, farm, "task", now)
			testCase.update.ID = "task"

			expect.Equal(t, testCase.expected, sendAs(farm, testCase.sender, &testCase.update))
		})
	}
}

func TestACancelledTaskCannotBeStarted(t *testing.T) {
	farm := createTestFarm(StatusDeployed)
	assignInspection(t, farm, "task", now)
	applyAll(t, farm, &TaskUpdate{ID: "task", Status: new(TaskCancelled)})

	expect.Equal(t, CodeTaskClosed, sendAs(farm, RoleDiver, &TaskUpdate{ID: "task", Status: new(TaskInProgress)}))
}

func TestADeactivatedMemberCannotBeAssigned(t *testing.T) {
	farm := createTestFarm(StatusDeployed)
	applyAll(t, farm, &MemberUpdate{ID: "diver", Active: new(false)})

	actual := sendAs(farm, RoleManager, &TaskCreate{ID: "task", NetID: netID, Type: EventInspection, AssigneeID: "diver"})

	expect.Equal(t, CodeInvalidAssignee, actual)
}
