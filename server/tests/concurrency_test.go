package tests

import (
	"slices"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestOnlyOneOf16WritersWithTheSameVersionIsAccepted(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	clients := []apitest.Client{farm.Manager, farm.Manager.WithServer(farm.Server.StartInstance(t))}
	netID := farm.AddNet(t, nil)

	actual := countStatuses(16, func(index int) func() apitest.Response {
		return clients[index%2].StartPost(t, "/outbox", newWash(netID, 1))
	})

	expect.Equal(t, map[int]int{200: 1, 409: 15}, actual)
}

func TestSixteenWritersOnTwoInstances(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	clients := []apitest.Client{farm.Manager, farm.Manager.WithServer(farm.Server.StartInstance(t))}
	writers := startWriters(t, farm.AddNet(t, nil), slices.Repeat(clients, 8))
	var pulledIDs []string
	cursor := ""
	pullChanges := func() {
		for _, client := range clients {
			page := client.Pull(t, cursor)
			cursor, pulledIDs = page.Cursor, append(pulledIDs, listEventIDs(page.Records)...)
		}
	}

	expect.WaitUntil(t, "200 writes are acknowledged", func() bool {
		pullChanges()
		return writers.countAcknowledged() >= 200
	})
	writers.stop()
	pullChanges()

	t.Run("make no concurrent pull skip or repeat a row", func(t *testing.T) {
		expect.SameElements(t, listEventIDs(farm.Manager.PullRecords(t)), pulledIDs)
	})
	t.Run("lose no write", func(t *testing.T) {
		writers.expectEachWriteOnce(t, farm.Manager)
	})
}

func TestAPullDuringASlowWriteDoesNotSkipIt(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	otherClient := farm.Manager.WithServer(farm.Server.StartInstance(t))
	slowNetID, fastNetID := farm.AddNet(t, nil), farm.AddNet(t, nil)
	release := farm.Server.LockNet(t, slowNetID)
	waitForSlowWrite := farm.Manager.StartPost(t, "/outbox", newWash(slowNetID, 1))
	farm.Server.WaitForBlockedWrites(t, 1)
	// If this later write could commit first, the cursor would move past the slow one.
	waitForFastWrite := otherClient.StartPost(t, "/outbox", newWash(fastNetID, 1))
	farm.Server.WaitForBlockedWrites(t, 2)

	cursor := farm.Manager.Pull(t, "").Cursor
	release()
	waitForSlowWrite().ExpectStatus(t, 200)
	waitForFastWrite().ExpectStatus(t, 200)

	actual := apitest.MapSlice(farm.Manager.Pull(t, cursor).Records.Events, func(event domain.Event) string { return event.NetID })
	expect.Equal(t, []string{slowNetID, fastNetID}, actual)
}

func TestADeactivationAppliesToAWriteThatWasWaitingForTheLock(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	sender := farm.AddMember(t, domain.RoleManager).WithServer(farm.Server.StartInstance(t))
	netID := farm.AddNet(t, nil)
	deactivation := apitest.NewOperation("member.update", object{"id": sender.MemberID, "active": false})
	release := farm.Server.LockNet(t, netID)
	waitForDeactivation := farm.Manager.StartPost(t, "/outbox/batch", object{"operations": []object{newWash(netID, 1), deactivation}})
	farm.Server.WaitForBlockedWrites(t, 1)
	waitForWrite := sender.StartPost(t, "/outbox/batch", object{"operations": []object{newSiteOperation("South site")}})
	farm.Server.WaitForBlockedWrites(t, 2)

	release()

	waitForDeactivation().ExpectStatus(t, 200)
	waitForWrite().ExpectError(t, 403, domain.CodeMemberDeactivated)
}

func TestAnOperationSentToTwoInstancesAlertsOnce(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	clients := []apitest.Client{farm.Manager.EnableAlerts(t), farm.Manager.WithServer(farm.Server.StartInstance(t))}
	failedTest := newFailedTest(addNetWithMinimum(t, farm))

	actual := countStatuses(8, func(index int) func() apitest.Response {
		return clients[index%2].StartPost(t, "/outbox", failedTest)
	})

	expect.Equal(t, map[int]int{200: 8}, actual)
	expect.Equal(t, 1, len(pullAlertTexts(t, farm.Manager, domain.AlertTestFailed)))
}

func TestTwoInstancesSendEachMailOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, apitest.WithFrequentJobs)
	server.StartInstance(t, apitest.WithFrequentJobs)
	emails := generateItems(10, func(int) string { return apitest.NewEmail() })
	server.Mail.SetRejectionCode(451)
	for _, email := range emails {
		server.Post(t, "/auth/email-codes", object{"email": email}).ExpectStatus(t, 202)
	}

	server.Mail.SetRejectionCode(0)
	server.WaitForCount(t, 0, "SELECT count(*) FROM mail_queue")

	expect.Equal(t, slices.Repeat([]int{1}, len(emails)), apitest.MapSlice(emails, server.Mail.CountUnreadMail))
}

func TestAStalledOrganisationDoesNotBlockAnother(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	otherFarm := farm.Server.CreateFarm(t)
	netID := farm.AddNet(t, nil)
	release := farm.Server.LockNet(t, netID)
	// These are more writes than the pool has connections.
	stalledWrites := generateItems(20, func(int) func() apitest.Response {
		return farm.Manager.StartPost(t, "/outbox", apitest.NewEvent(netID, domain.EventWash, nil))
	})
	farm.Server.WaitForBlockedWrites(t, 1)

	otherFarm.Manager.Push(t, newSiteOperation("South site")).ExpectStatus(t, 200)

	release()
	for _, wait := range stalledWrites {
		wait().ExpectStatus(t, 200)
	}
}
