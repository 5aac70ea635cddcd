package tests

import (
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

func TestABatch(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	manager := farm.Manager

	t.Run("stops after the first conflict, and keeps what came before it", func(t *testing.T) {
		netID := farm.AddNet(t, nil)
		cursor := manager.Pull(t, "").Cursor

		results := manager.PushBatch(t, newWash(netID, 1), newWash(netID, 2), newWash(netID, 2), newWash(netID, 3))

		expect.Equal(t, []int{200, 200, 409}, results.ListStatuses())
		expect.Equal(t, []domain.Net{*results[2].Net}, manager.Pull(t, cursor).Records.Nets)
	})

	t.Run("continues after a move to a deleted location", func(t *testing.T) {
		netID, locationID := farm.AddNet(t, nil), farm.AddLocation(t, domain.LocationWarehouse)
		manager.Apply(t, apitest.NewOperation("location.delete", object{"id": locationID}))

		results := manager.PushBatch(t, apitest.NewEvent(netID, domain.EventMove, object{"toLocationId": locationID}), newWash(netID, 1))

		expect.Equal(t, []int{422, 200}, results.ListStatuses())
		expect.Equal(t, domain.CodeLocationNotFound, results[0].Code)
		expect.Contains(t, results[0].FieldErrors["toLocationId"], locationID)
	})

	t.Run("continues after operations that cannot be decoded", func(t *testing.T) {
		results := manager.PushBatch(t, nil, object{"id": 7}, apitest.NewOperation("net.sink", object{}), newSiteOperation("A"))

		expect.Equal(t, []int{422, 422, 422, 200}, results.ListStatuses())
	})

	t.Run("applies an operation that it holds twice only once", func(t *testing.T) {
		wash := newWash(farm.AddNet(t, nil), 1)

		expect.Equal(t, []int{200, 200}, manager.PushBatch(t, wash, wash).ListStatuses())
	})

	t.Run("sees the sender's own demotion", func(t *testing.T) {
		sender := farm.AddMember(t, domain.RoleManager)
		demotion := apitest.NewOperation("member.update", object{"id": sender.MemberID, "role": "diver"})

		expect.Equal(t, []int{200, 403}, sender.PushBatch(t, demotion, newSiteOperation("A")).ListStatuses())
	})

	t.Run("leaves the work after the sender's own deactivation for a later attempt", func(t *testing.T) {
		sender, operation := farm.AddMember(t, domain.RoleManager), newSiteOperation("A")
		deactivation := apitest.NewOperation("member.update", object{"id": sender.MemberID, "active": false})
		expect.Equal(t, domain.CodeMemberDeactivated, sender.PushBatch(t, deactivation, operation)[1].Code)

		farm.UpdateMember(t, sender, object{"active": true})

		expect.Equal(t, 1, len(sender.Apply(t, operation).Sites))
	})

	t.Run("can swap two nets' codes", func(t *testing.T) {
		firstID, secondID := farm.AddNet(t, object{"code": "A"}), farm.AddNet(t, object{"code": "B"})

		results := manager.PushBatch(t,
			apitest.NewOperation("net.update", object{"id": firstID, "code": "temporary"}),
			apitest.NewOperation("net.update", object{"id": secondID, "code": "A"}),
			apitest.NewOperation("net.update", object{"id": firstID, "code": "B"}))

		expect.Equal(t, []int{200, 200, 200}, results.ListStatuses())
	})
}

func TestAnInternalErrorRollsTheWholeBatchBack(t *testing.T) {
	t.Parallel()
	farm := apitest.StartFarm(t)
	_, err := apitest.Connect(t, farm.Server.DatabaseURL).Exec(t.Context(), "ALTER TABLE sites ADD CHECK (name <> 'Faulty')")
	expect.NoError(t, err)
	validOperation := newSiteOperation("Valid")

	response := farm.Manager.Post(t, "/outbox/batch", object{"operations": []object{validOperation, newSiteOperation("Faulty")}})

	response.ExpectError(t, 500, domain.CodeInternalError)
	expect.Equal(t, 1, len(farm.Manager.Apply(t, validOperation).Sites))
}
