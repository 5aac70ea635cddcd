package tests

import (
	"strconv"
	"testing"
	"time"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// waitForDueSummaryRun returns once the job has visited every existing organisation. It visits them
// oldest first, so a summary for a new organisation marks the end of such a run.
func waitForDueSummaryRun(t *testing.T, server *apitest.Server) {
	t.Helper()
	farm := server.CreateFarm(t)
	farm.AddNet(t, nil)
	farm.Manager.EnableAlerts(t)
	expect.WaitUntil(t, "the job has run", func() bool { return len(farm.Manager.PullRecords(t).Alerts) > 0 })
}

// These times are in the farm's time zone, which is UTC+1.
var (
	midnight       = time.Date(2027, time.January, 15, 23, 0, 0, 0, time.UTC)
	beforeMidnight = midnight.Add(-5 * time.Minute)
	morning        = midnight.Add(7 * time.Hour)
)

func startFarmAt(t *testing.T, now time.Time) apitest.Farm {
	t.Helper()
	environment := apitest.NewEnvironment(t)
	environment.Clock.Set(now)
	return environment.StartInstance(t, apitest.WithFrequentJobs).CreateFarm(t)
}

func addTestedNet(t *testing.T, farm apitest.Farm, daysSinceTest int) {
	t.Helper()
	farm.AddNet(t, object{"initialTestAt": farm.Server.Clock.Now().AddDate(0, 0, -daysSinceTest), "treatmentIntervalDays": nil})
}

// pullSummariesAt runs the job at now. It signs the manager in again, because the token expires.
func pullSummariesAt(t *testing.T, farm apitest.Farm, now time.Time) []string {
	t.Helper()
	server, email := farm.Server, farm.Manager.Email
	server.Clock.Set(now)
	waitForDueSummaryRun(t, server)
	return pullAlertTexts(t, server.NewSession(t, email, server.Login(t, email, apitest.Password)), domain.AlertDueSummary)
}

func TestManyDueNetsMakeOneSummaryForEachManagerAndWorkshopMember(t *testing.T) {
	t.Parallel()
	farm := startFarmAt(t, beforeMidnight)
	farm.AddNet(t, object{"initialTestAt": "2025-01-01T12:00:00Z"})
	farm.Manager.PushBatch(t, generateItems(300, func(index int) object {
		return apitest.NewOperation("net.create", object{"id": apitest.NewID(), "code": strconv.Itoa(index), "locationId": farm.CageID})
	})...)
	// A run before anyone has a push token must not use up the day's summary.
	waitForDueSummaryRun(t, farm.Server)
	manager := farm.Manager.EnableAlerts(t)
	workshop := farm.AddMember(t, domain.RoleWorkshop).EnableAlerts(t)
	diver := farm.AddMember(t, domain.RoleDiver).EnableAlerts(t)

	waitForDueSummaryRun(t, farm.Server)

	expected := []string{"1 net is overdue and 300 are due soon."}
	expect.Equal(t, expected, pullAlertTexts(t, manager, domain.AlertDueSummary))
	expect.Equal(t, expected, pullAlertTexts(t, workshop, domain.AlertDueSummary))
	expect.Equal(t, nil, pullAlertTexts(t, diver, domain.AlertDueSummary))
}

func TestAddingADueNetSendsTheDaysOnlySummaryAtOnce(t *testing.T) {
	t.Parallel()
	farm := startFarmAt(t, midnight)
	farm.Manager.EnableAlerts(t)
	waitForDueSummaryRun(t, farm.Server)

	addTestedNet(t, farm, 360)

	expected := []string{"1 net is due soon."}
	expect.Equal(t, expected, pullSummariesAt(t, farm, midnight))
	expect.Equal(t, expected, pullSummariesAt(t, farm, morning))
}

func TestTheNextDaysSummaryWaitsUntil0700(t *testing.T) {
	t.Parallel()
	farm := startFarmAt(t, beforeMidnight)
	addTestedNet(t, farm, 365)
	farm.Manager.EnableAlerts(t)
	waitForDueSummaryRun(t, farm.Server)

	expect.Equal(t, []string{"1 net is due soon."}, pullSummariesAt(t, farm, morning.Add(-time.Minute)))
	expect.Equal(t, []string{"1 net is due soon.", "1 net is overdue."}, pullSummariesAt(t, farm, morning))
}

func TestANetThatBecomesDueAtMidnightWaitsUntil0700(t *testing.T) {
	t.Parallel()
	farm := startFarmAt(t, beforeMidnight)
	addTestedNet(t, farm, 357)
	farm.Manager.EnableAlerts(t)

	expect.Equal(t, nil, pullSummariesAt(t, farm, morning.Add(-time.Minute)))
	expect.Equal(t, []string{"1 net is due soon."}, pullSummariesAt(t, farm, morning))
}

func TestTheSummaryIsNotRepeatedAfterARestart(t *testing.T) {
	t.Parallel()
	farm := startFarmAt(t, beforeMidnight)
	farm.AddNet(t, nil)
	manager := farm.Manager.EnableAlerts(t)
	waitForDueSummaryRun(t, farm.Server)

	expect.NoError(t, farm.Server.Stop())
	restarted := farm.Server.StartInstance(t, apitest.WithFrequentJobs)
	waitForDueSummaryRun(t, restarted)

	expect.Equal(t, 1, len(pullAlertTexts(t, manager.WithServer(restarted), domain.AlertDueSummary)))
}

func TestTwoInstancesThatFindTheSameDueNetSendOneSummary(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	farm.Server.Clock.Set(time.Now())
	netID := farm.AddNet(t, nil)
	manager := farm.Manager.EnableAlerts(t)
	// A stalled write holds the organisation's lock until both jobs have decided to send.
	release := farm.Server.LockNet(t, netID)
	waitForWash := manager.StartPost(t, "/outbox", newWash(netID, 1))
	farm.Server.WaitForBlockedWrites(t, 1)
	farm.Server.StartInstance(t)
	farm.Server.StartInstance(t)
	farm.Server.WaitForBlockedWrites(t, 3)

	release()
	waitForWash().ExpectStatus(t, 200)
	farm.Server.WaitForBlockedWrites(t, 0)
	// This write waits for the last job's transaction.
	manager.Apply(t, newWash(netID, 2))

	expect.Equal(t, []string{"1 net is due soon."}, pullAlertTexts(t, manager, domain.AlertDueSummary))
}
