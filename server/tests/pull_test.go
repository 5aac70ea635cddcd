package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
	"netloft/server/internal/pull"
)

func TestAPull(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager := farm.Manager
	netID := farm.AddNet(t, nil)
	manager.PushBatch(t, generateItems(10, func(int) object { return apitest.NewEvent(netID, domain.EventScan, nil) })...)

	t.Run("with no changes is empty and keeps its cursor", func(t *testing.T) {
		cursor := manager.Pull(t, "").Cursor

		page := manager.Pull(t, cursor)

		expect.Equal(t, pull.Page{Cursor: cursor, ServerTime: page.ServerTime}, page)
	})

	t.Run("with no changes is under 1 KB", func(t *testing.T) {
		body := manager.Get(t, "/sync?since="+manager.Pull(t, "").Cursor).Body

		expect.Equal(t, true, len(body) < 1000)
	})

	t.Run("in small pages returns each row of one transaction once", func(t *testing.T) {
		var eventIDs []string
		pageCount := 0

		for page := (pull.Page{HasMore: true}); page.HasMore; pageCount++ {
			page = apitest.Decode[pull.Page](t, manager.Get(t, "/sync?limit=3&since="+page.Cursor))
			eventIDs = append(eventIDs, listEventIDs(page.Records)...)
		}

		// The setup, 2 locations, the net and 10 scans are 14 revisions.
		expect.Equal(t, 5, pageCount)
		expect.Equal(t, listEventIDs(manager.PullRecords(t)), eventIDs)
	})

	t.Run("is compressed", func(t *testing.T) {
		expect.Equal(t, true, manager.Get(t, "/sync").WasGzipped)
	})

	t.Run("refuses a malformed cursor", func(t *testing.T) {
		manager.Get(t, "/sync?since=%00").ExpectError(t, 400, domain.CodeInvalidCursor)
	})

	t.Run("refuses a malformed query", func(t *testing.T) {
		manager.Get(t, "/sync?since=%zz").ExpectError(t, 400, domain.CodeMalformedRequest)
	})

	t.Run("names the range of a refused limit", func(t *testing.T) {
		for _, limit := range []string{"0", "5001", "all"} {
			expect.Contains(t, expectFieldError(t, manager.Get(t, "/sync?limit="+limit), "limit"), "1 to 5000")
		}
	})
}

func TestVisibility(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager, diver := farm.Manager.EnableAlerts(t), farm.AddMember(t, domain.RoleDiver).EnableAlerts(t)
	managerShiftID, diverShiftID := manager.ClockIn(t), diver.ClockIn(t)

	t.Run("a diver receives only their own shifts", func(t *testing.T) {
		expect.Equal(t, []string{diverShiftID}, listShiftIDs(diver.PullRecords(t)))
	})

	t.Run("a manager's cursor gives a diver no other shift", func(t *testing.T) {
		cursor := apitest.Decode[pull.Page](t, manager.Get(t, "/sync?limit=1")).Cursor

		expect.Equal(t, []string{diverShiftID}, listShiftIDs(diver.Pull(t, cursor).Records))
	})

	t.Run("a diver receives no invitations", func(t *testing.T) {
		manager.Invite(t, apitest.NewEmail(), domain.RoleDiver)

		expect.Equal(t, nil, diver.PullRecords(t).Invitations)
	})

	t.Run("a pull has only the caller's push token", func(t *testing.T) {
		body := string(manager.Get(t, "/sync").Body)

		expect.Contains(t, body, "local:"+manager.MemberID)
		expect.NotContains(t, body, "local:"+diver.MemberID)
	})

	t.Run("a member update does not return that member's push token", func(t *testing.T) {
		changes := manager.Apply(t, apitest.NewOperation("member.update", object{"id": diver.MemberID, "name": "Ola"}))

		expect.Equal(t, nil, changes.Members[0].PushToken)
	})

	t.Run("a demotion resets the cache, without the others' shifts", func(t *testing.T) {
		member := farm.AddMember(t, domain.RoleManager)
		cursor := member.Pull(t, "").Cursor
		farm.UpdateMember(t, member, object{"role": "diver"})

		page := member.Pull(t, cursor)

		expect.Equal(t, true, page.IsCacheReset)
		expect.Equal(t, nil, page.Records.Shifts)
	})

	t.Run("a promotion resets the cache, with every shift", func(t *testing.T) {
		member := farm.AddMember(t, domain.RoleDiver)
		cursor := member.Pull(t, "").Cursor
		farm.UpdateMember(t, member, object{"role": "manager"})

		page := member.Pull(t, cursor)

		expect.Equal(t, true, page.IsCacheReset)
		expect.Equal(t, []string{managerShiftID, diverShiftID}, listShiftIDs(page.Records))
	})

	t.Run("another organisation's cursor gives only the caller's own records", func(t *testing.T) {
		outsider := farm.Server.CreateFarm(t).Manager
		cursor := apitest.Decode[pull.Page](t, manager.Get(t, "/sync?limit=1")).Cursor

		body := string(outsider.Get(t, "/sync?since="+cursor).ExpectStatus(t, 200).Body)

		for _, id := range []string{manager.OrgID, manager.MemberID, farm.CageID} {
			expect.NotContains(t, body, id)
		}
	})
}
