package domain

import (
	"testing"

	"netloft/server/internal/expect"
)

var netReference = NetReference{ID: netID}

func newNetUpdate(fields NetFields) *NetUpdate {
	return &NetUpdate{NetReference: netReference, NetFields: fields}
}

func TestANewNetGetsTheDefaults(t *testing.T) {
	farm := createTestFarm(StatusClean)

	applyAll(t, farm, &NetCreate{ID: "new", Code: " 007 ", LocationID: "cage"})

	expected := Net{
		ID: "new", Code: "007", Status: StatusClean, SiteID: "sea", LocationID: "cage",
		TestIntervalDays: new(365), TreatmentIntervalDays: new(180), Version: 1, CreatedAt: now, UpdatedAt: now,
	}
	expect.Equal(t, expected, farm.nets["new"])
}

func TestAnUpdateOfOptionalText(t *testing.T) {
	cases := map[string]struct {
		change   Nullable[string]
		expected *string
	}{
		"keeps it when absent": {Nullable[string]{}, new("Smolt net")},
		"clears it when null":  {Nullable[string]{IsSet: true}, nil},
		"clears it when blank": {newNullable(" "), nil},
		"trims a new value":    {newNullable(" Bird net "), new("Bird net")},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusClean)
			applyAll(t, farm, newNetUpdate(NetFields{Name: newNullable("Smolt net")}))

			applyAll(t, farm, newNetUpdate(NetFields{Name: testCase.change}))

			expect.Equal(t, testCase.expected, farm.nets[netID].Name)
		})
	}
}

func TestAnInitialResultBelowTheMinimumBlocksDeploy(t *testing.T) {
	farm := createTestFarm(StatusClean)

	applyAll(t, farm, newNetUpdate(NetFields{InitialTestResultKg: newNullable(45.5)}))

	expect.Equal(t, CodeFailedTest, sendAs(farm, RoleDiver, newStatusChange(ActionDeploy, now)))
}

func TestAFailedTestStillBlocksDeploy(t *testing.T) {
	treatment := newEvent(EventTreatment, now)
	historyOnlyPass := newStrengthTest(70, now)
	historyOnlyPass.IsHistoryOnly = true
	cases := map[string][]Payload{
		"after archive and restore":     {&NetArchive{netReference}, &NetRestore{netReference}},
		"after storage":                 {newStatusChange(ActionMoveToStorage, now), newStatusChange(ActionRetrieveClean, now), newMove("cage", now)},
		"after the minimum is removed":  {newNetUpdate(NetFields{MinimumStrengthKg: new(0.0)})},
		"after an undated initial pass": {newNetUpdate(NetFields{InitialTestResultKg: newNullable(70.0)})},
		"after a backdated pass":        {newStrengthTest(70, subtractHours(2))},
		"after a history-only pass, even when a void recomputes the result": {historyOnlyPass, treatment, newVoid(treatment)},
	}
	for name, payloads := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusDirty)
			applyAll(t, farm, newStrengthTest(45.5, subtractHours(1)), newEvent(EventWash, now))

			applyAll(t, farm, payloads...)

			expect.Equal(t, CodeFailedTest, sendAs(farm, RoleDiver, newStatusChange(ActionDeploy, now)))
		})
	}
}

func TestUpdatingTheLocationRecordsAMoveWithTheOperationsID(t *testing.T) {
	farm := createTestFarm(StatusClean)

	applyAll(t, farm, &NetUpdate{NetReference: netReference, LocationID: new("warehouse")})

	expected := Event{
		ID: "operation", NetID: netID, Type: EventMove, ByMemberID: "manager", At: now, ReceivedAt: now,
		NetVersion: new(2), FromLocationID: new("cage"), ToLocationID: new("warehouse"),
	}
	expect.Equal(t, expected, farm.events["operation"])
}

func TestNetPreconditions(t *testing.T) {
	cases := map[ErrorCode]Payload{
		CodeDuplicateID:       &NetCreate{ID: netID, Code: "N-2", LocationID: "cage"},
		CodeWarehouseRequired: &NetCreate{ID: "new", Code: "N-2", LocationID: "cage", Status: new(StatusStorage)},
		CodeRandomTagUID:      &NetLinkTag{NetReference: netReference, TagUID: "08AABBCC"},
		CodeNetDeployed:       &NetArchive{netReference},
		CodeNetNotArchived:    &NetRestore{netReference},
	}
	for expected, payload := range cases {
		t.Run(string(expected), func(t *testing.T) {
			expect.Equal(t, expected, sendAs(createTestFarm(StatusDeployed), RoleManager, payload))
		})
	}
}

func TestAnArchivedNet(t *testing.T) {
	cases := map[string]struct {
		payload  Payload
		expected ErrorCode
	}{
		"can be scanned":      {newEvent(EventScan, now), accepted},
		"can give up its tag": {&NetUnlinkTag{netReference}, accepted},
		"cannot be washed":    {newEvent(EventWash, now), CodeNetArchived},
		"cannot be edited":    {&NetUpdate{NetReference: netReference}, CodeNetArchived},
		"keeps its code":      {&NetCreate{ID: "new", Code: "n-1", LocationID: "cage"}, CodeDuplicateCode},
		"keeps its location":  {&LocationDelete{ID: "cage"}, CodeLocationHasNets},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			farm := createTestFarm(StatusDirty)
			applyAll(t, farm, &NetArchive{netReference})

			expect.Equal(t, testCase.expected, sendAs(farm, RoleManager, testCase.payload))
		})
	}
}

func TestDeletingASiteDeletesItsLocations(t *testing.T) {
	farm := createTestFarm(StatusClean)

	applyAll(t, farm, &SiteDelete{ID: "shore"})

	expect.Equal(t, CodeLocationNotFound, sendAs(farm, RoleManager, newMove("warehouse", now)))
}

func TestNormalizeKeyAgreesWithJavaScript(t *testing.T) {
	for code, expected := range map[string]string{
		"Ø-01":            "ø-01",
		"İ":               "i\u0307",
		"ΟΔΟΣ":            "οδος",
		"\uFEFFN-1\u0085": "n-1\u0085",
	} {
		expect.Equal(t, expected, NormalizeKey(code))
	}
}
