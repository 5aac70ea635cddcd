package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func newFailedTest(netID string) object {
	return apitest.NewEvent(netID, domain.EventStrengthTest, object{"breakingStrengthKg": 45.5})
}

func addNetWithMinimum(t *testing.T, farm apitest.Farm) string {
	t.Helper()
	return farm.AddNet(t, object{"code": "N-1", "minimumStrengthKg": 60})
}

func TestATaskAlert(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("goes to the assignee alone", func(t *testing.T) {
		farm := server.CreateFarm(t)
		manager, diver := farm.Manager.EnableAlerts(t), farm.AddMember(t, domain.RoleDiver).EnableAlerts(t)

		farm.AddTask(t, farm.AddNet(t, object{"code": "N-1"}), domain.EventInspection, diver)

		expect.Equal(t, []string{"New task: inspect net N-1."}, pullAlertTexts(t, diver, domain.AlertTaskAssigned))
		expect.Equal(t, nil, pullAlertTexts(t, manager, domain.AlertTaskAssigned))
	})

	t.Run("goes to the new assignee of a reassigned task", func(t *testing.T) {
		farm := server.CreateFarm(t)
		workshop := farm.AddMember(t, domain.RoleWorkshop).EnableAlerts(t)
		taskID := farm.AddTask(t, farm.AddNet(t, object{"code": "N-1"}), domain.EventWash, farm.Manager)

		farm.Manager.Apply(t, apitest.NewOperation("task.update", object{"id": taskID, "assigneeId": workshop.MemberID}))

		expect.Equal(t, []string{"New task: wash net N-1."}, pullAlertTexts(t, workshop, domain.AlertTaskAssigned))
	})

	t.Run("is not repeated when the task is started", func(t *testing.T) {
		farm := server.CreateFarm(t)
		manager := farm.Manager.EnableAlerts(t)
		taskID := farm.AddTask(t, farm.AddNet(t, nil), domain.EventWash, manager)

		manager.Apply(t, apitest.NewOperation("task.update", object{"id": taskID, "status": "in_progress"}))

		expect.Equal(t, 1, len(pullAlertTexts(t, manager, domain.AlertTaskAssigned)))
	})
}

func TestAFailedTestAlert(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := []string{"Net N-1 failed its strength test: 45.5 kg against a minimum of 60 kg."}

	t.Run("goes to managers alone", func(t *testing.T) {
		farm := server.CreateFarm(t)
		manager, workshop := farm.Manager.EnableAlerts(t), farm.AddMember(t, domain.RoleWorkshop).EnableAlerts(t)

		workshop.Apply(t, newFailedTest(addNetWithMinimum(t, farm)))

		expect.Equal(t, expected, pullAlertTexts(t, manager, domain.AlertTestFailed))
		expect.Equal(t, nil, pullAlertTexts(t, workshop, domain.AlertTestFailed))
	})

	t.Run("is not repeated when the test is voided", func(t *testing.T) {
		farm := server.CreateFarm(t)
		manager := farm.Manager.EnableAlerts(t)
		test := manager.Apply(t, newFailedTest(addNetWithMinimum(t, farm))).Events[0]

		manager.Apply(t, apitest.NewOperation("event.void", object{"id": test.ID, "voidReason": "Wrong net"}))

		expect.Equal(t, expected, pullAlertTexts(t, manager, domain.AlertTestFailed))
	})

	t.Run("skips a manager who cleared their push token", func(t *testing.T) {
		farm := server.CreateFarm(t)
		manager := farm.Manager.EnableAlerts(t)
		manager.Send(t, "PUT", "/me/push-token", object{"pushToken": nil}).ExpectStatus(t, 204)

		manager.Apply(t, newFailedTest(addNetWithMinimum(t, farm)))

		expect.Equal(t, nil, pullAlertTexts(t, manager, domain.AlertTestFailed))
	})

	t.Run("uses a push token from before the manager joined", func(t *testing.T) {
		farm, account := server.CreateFarm(t), server.Register(t).EnableAlerts(t)
		farm.Manager.Invite(t, account.Email, domain.RoleManager)
		manager := server.AcceptInvitation(t, account.Email)

		farm.Manager.Apply(t, newFailedTest(addNetWithMinimum(t, farm)))

		expect.Equal(t, expected, pullAlertTexts(t, manager, domain.AlertTestFailed))
	})
}

func TestManagersLearnThatAFailedNetWasDeployedOffline(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager, diver, netID := farm.Manager.EnableAlerts(t), farm.AddMember(t, domain.RoleDiver), addNetWithMinimum(t, farm)
	manager.Apply(t, newFailedTest(netID))

	diver.Apply(t, apitest.NewEvent(netID, domain.EventStatusChange, object{"statusAction": "deploy", "isHistoryOnly": true}))

	expected := "Not applied: Kari Nordmann deployed net N-1, but the net had changed in the meantime. " +
		"It failed its strength test and may be in the water."
	expect.Equal(t, []string{expected}, pullAlertTexts(t, manager, domain.AlertEventNotApplied))
}
