package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestARepeatedOperation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("is accepted without a second event, although its version is now stale", func(t *testing.T) {
		farm := server.CreateFarm(t)
		wash := newWash(farm.AddNet(t, nil), 1)
		expected := farm.Manager.Apply(t, wash).Events

		response := farm.Manager.Push(t, wash).ExpectStatus(t, 200)

		expect.Equal(t, "{}", string(response.Body))
		expect.Equal(t, expected, farm.Manager.PullRecords(t).Events)
	})

	t.Run("followed by a rename leaves one net with the new name", func(t *testing.T) {
		farm, netID := server.CreateFarm(t), apitest.NewID()
		creation := apitest.NewOperation("net.create", object{"id": netID, "code": "N-1", "name": "Old", "locationId": farm.CageID})
		rename := apitest.NewOperation("net.update", object{"id": netID, "name": "New"}).With(object{"version": 1})
		farm.Manager.Apply(t, creation)

		results := farm.Manager.PushBatch(t, creation, rename)

		expect.Equal(t, []int{200, 200}, results.ListStatuses())
		names := apitest.MapSlice(farm.Manager.PullRecords(t).Nets, func(net domain.Net) string { return *net.Name })
		expect.Equal(t, []string{"New"}, names)
	})

	t.Run("keeps its rejection after the cause is gone", func(t *testing.T) {
		farm := server.CreateFarm(t)
		diver, operation := farm.AddMember(t, domain.RoleDiver), newSiteOperation("South site")
		expected := diver.Push(t, operation).ExpectError(t, 403, domain.CodeForbidden)
		farm.UpdateMember(t, diver, object{"role": "manager"})

		actual := diver.Push(t, operation).ExpectError(t, 403, domain.CodeForbidden)

		expect.Equal(t, expected, actual)
	})

	t.Run("from another member does not get the first one's outcome", func(t *testing.T) {
		farm, operation := server.CreateFarm(t), newSiteOperation("South site")
		farm.AddMember(t, domain.RoleDiver).Push(t, operation).ExpectStatus(t, 403)

		expect.Equal(t, 1, len(farm.Manager.Apply(t, operation).Sites))
	})

	t.Run("gets its stored outcome before validation", func(t *testing.T) {
		manager, operation := server.CreateFarm(t).Manager, newSiteOperation("South site")
		manager.Apply(t, operation)

		manager.Push(t, operation.With(object{"createdAt": "yesterday"})).ExpectStatus(t, 200)
	})

	t.Run("is applied once when its attempts overlap", func(t *testing.T) {
		farm := server.CreateFarm(t)
		wash := newWash(farm.AddNet(t, nil), 1)

		actual := countStatuses(8, func(int) func() apitest.Response { return farm.Manager.StartPost(t, "/outbox", wash) })

		expect.Equal(t, map[int]int{200: 8}, actual)
		expect.Equal(t, 2, farm.Manager.PullRecords(t).Nets[0].Version)
	})
}

func TestAStaleVersion(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("gets the current net and changes nothing", func(t *testing.T) {
		farm := server.CreateFarm(t)
		netID := farm.AddNet(t, nil)
		farm.Manager.Apply(t, newWash(netID, 1))
		page := farm.Manager.Pull(t, "")

		conflict := farm.Manager.Push(t, newWash(netID, 1)).ExpectError(t, 409, domain.CodeVersionConflict)

		expect.Equal(t, &page.Records.Nets[0], conflict.Net)
		expect.Equal(t, page.Cursor, farm.Manager.Pull(t, "").Cursor)
	})

	t.Run("leaves the operation id free for a new attempt", func(t *testing.T) {
		farm := server.CreateFarm(t)
		wash := newWash(farm.AddNet(t, nil), 7)
		farm.Manager.Push(t, wash).ExpectStatus(t, 409)

		changes := farm.Manager.Apply(t, wash.With(object{"version": 1}))

		expect.Equal(t, 2, changes.Nets[0].Version)
	})
}
