package domain

import (
	"testing"
	"time"

	"netloft/server/internal/expect"
)

var nextYear = now.AddDate(1, 0, 0)

func newInitialTestUpdate(at time.Time) *NetUpdate {
	return newNetUpdate(NetFields{InitialTestAt: newNullable(at)})
}

func TestInitialDatesInTheFutureAreClamped(t *testing.T) {
	fields := NetFields{InitialTestAt: newNullable(nextYear), InitialTreatmentAt: newNullable(nextYear)}
	payloadsByNetID := map[string]Payload{
		"new": &NetCreate{ID: "new", Code: "N-2", LocationID: "cage", NetFields: fields},
		netID: newNetUpdate(fields),
	}
	for id, payload := range payloadsByNetID {
		farm := createTestFarm(StatusClean)

		applyAll(t, farm, payload)

		expect.Equal(t, &now, farm.nets[id].InitialTestAt)
		expect.Equal(t, &now, farm.nets[id].InitialTreatmentAt)
	}
}

func TestAFutureInitialTestDoesNotHideAFailureLoggedBeforeTheEditArrived(t *testing.T) {
	farm := createTestFarm(StatusClean)
	edit := Operation{Payload: newInitialTestUpdate(nextYear), CreatedAt: subtractHours(2)}
	expect.Equal(t, accepted, getOutcome(farm, RoleManager, edit))

	applyAll(t, farm, newStrengthTest(45.5, subtractHours(1)))

	expect.Equal(t, new(false), farm.nets[netID].TestPassed)
}

func TestAnOlderEditOfAnotherFieldKeepsTheInitialTest(t *testing.T) {
	farm := createTestFarm(StatusClean)
	applyAll(t, farm, newInitialTestUpdate(now))
	edit := Operation{Payload: newNetUpdate(NetFields{MinimumStrengthKg: new(70.0)}), CreatedAt: subtractHours(2)}

	expect.Equal(t, accepted, getOutcome(farm, RoleManager, edit))

	expect.Equal(t, &now, farm.nets[netID].InitialTestAt)
}

func TestEditingTheInitialTestOfANetWithALoggedTest(t *testing.T) {
	before, testAt, after := subtractHours(3), subtractHours(2), subtractHours(1)
	cases := map[string]struct {
		resultKg          float64
		previousAt, newAt time.Time
		expected          ErrorCode
	}{
		"past a failure":          {45.5, before, after, CodeFailedTest},
		"up to a failure":         {45.5, before, testAt, accepted},
		"already after a failure": {45.5, after, now, accepted},
		"past a pass":             {70, before, after, accepted},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusClean)
			applyAll(t, farm, newInitialTestUpdate(testCase.previousAt), newStrengthTest(testCase.resultKg, testAt))

			expect.Equal(t, testCase.expected, sendAs(farm, RoleManager, newInitialTestUpdate(testCase.newAt)))
		})
	}
}
