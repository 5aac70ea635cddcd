package domain

import (
	"testing"

	"netloft/server/internal/expect"
)

func getOnlyNotification(t *testing.T, farm *Farm, payload Payload) Notification {
	t.Helper()
	effects, err := farm.Apply(Operation{Payload: payload}, string(RoleManager), now)
	expect.NoError(t, err)
	expect.Equal(t, 1, len(effects.Notifications))
	return effects.Notifications[0]
}

func TestALateDeployOfAFailedNetWarnsThatItMayBeInTheWater(t *testing.T) {
	farm := createTestFarm(StatusClean)
	applyAll(t, farm, newStrengthTest(45.5, now))

	actual := getOnlyNotification(t, farm, newStatusChange(ActionDeploy, subtractHours(1)))

	expect.Contains(t, actual.Text, "may be in the water")
}

func TestALateFailureOfADeployedNetIsReported(t *testing.T) {
	farm := createTestFarm(StatusClean)
	applyAll(t, farm, newStatusChange(ActionDeploy, now))

	actual := getOnlyNotification(t, farm, newStrengthTest(45.5, subtractHours(1)))

	expect.Equal(t, AlertTestFailed, actual.Kind)
}

func TestAFailureThatWasNotAppliedIsStillReported(t *testing.T) {
	test := newStrengthTest(45.5, now)
	test.IsHistoryOnly = true

	actual := getOnlyNotification(t, createTestFarm(StatusClean), test)

	expect.Contains(t, actual.Text, "It failed that test.")
}

func TestADeactivatedMemberReceivesNoAlert(t *testing.T) {
	active := Member{ID: "active", Role: RoleManager, Active: true, PushToken: new("token")}
	deactivated := Member{ID: "deactivated", Role: RoleManager, PushToken: new("token")}

	actual := Notification{Kind: AlertTestFailed}.ListRecipients([]Member{active, deactivated})

	expect.Equal(t, []Member{active}, actual)
}
