package tests

import (
	"fmt"
	"math/rand/v2"
	"path"
	"slices"
	"strings"
	"testing"

	"netloft/server/internal/apitest"
	"netloft/server/internal/domain"
	"netloft/server/internal/expect"
)

// payloadBuilder returns a valid payload, after creating the records that it refers to.
type payloadBuilder func(f fixture) object

// fixture creates records in Farm for an operation that owner is going to send.
type fixture struct {
	apitest.Farm
	t     *testing.T
	owner apitest.Client
}

// operationCase is one kind of operation. Events have one case per type and status action.
type operationCase struct {
	op         string
	variant    string
	schemaName string
	// crewRoles may send the operation, besides managers.
	crewRoles    []domain.Role
	buildPayload payloadBuilder
}

func (c operationCase) getName() string {
	return strings.TrimSpace(c.op + " " + c.variant)
}

var (
	divers        = []domain.Role{domain.RoleDiver}
	workshopStaff = []domain.Role{domain.RoleWorkshop}
	logisticsCrew = []domain.Role{domain.RoleLogistics}
	allCrewRoles  = slices.Concat(divers, workshopStaff, logisticsCrew)
)

var operationCases = []operationCase{
	{"site.create", "", "SiteCreatePayload", nil, func(fixture) object {
		return object{"id": apitest.NewID(), "name": "South site", "licenceNumber": "ST-F-0001"}
	}},
	{"site.update", "", "SiteUpdatePayload", nil, func(f fixture) object {
		return object{"id": f.SiteID, "name": "Renamed site", "licenceNumber": "ST-F-0002"}
	}},
	{"site.delete", "", "IdPayload", nil, func(f fixture) object {
		return object{"id": f.Manager.Create(f.t, "site.create", object{"name": "Empty site"})}
	}},
	{"location.create", "", "LocationCreatePayload", nil, func(f fixture) object {
		return object{"id": apitest.NewID(), "siteId": f.SiteID, "name": "Cage 2", "kind": "cage"}
	}},
	{"location.update", "", "LocationUpdatePayload", nil, func(f fixture) object {
		return object{"id": f.AddLocation(f.t, domain.LocationCage), "name": "Washer", "kind": "washing_station"}
	}},
	{"location.delete", "", "IdPayload", nil, func(f fixture) object {
		return object{"id": f.AddLocation(f.t, domain.LocationCage)}
	}},
	{"net.create", "", "NetCreatePayload", nil, func(f fixture) object {
		return buildNetForm(f, apitest.NewID()).With(object{"status": "storage"})
	}},
	{"net.update", "", "NetUpdatePayload", nil, func(f fixture) object { return buildNetForm(f, f.AddNet(f.t, nil)) }},
	{"net.link_tag", "", "NetLinkTagPayload", nil, func(f fixture) object {
		return object{"id": f.AddNet(f.t, nil), "tagUid": fmt.Sprintf("%016X", rand.Uint64())}
	}},
	{"net.unlink_tag", "", "IdPayload", nil, buildNetReference},
	{"net.archive", "", "IdPayload", nil, buildNetReference},
	{"net.restore", "", "IdPayload", nil, func(f fixture) object {
		payload := buildNetReference(f)
		f.Manager.Apply(f.t, apitest.NewOperation("net.archive", payload))
		return payload
	}},

	{"event.create", "scan", "ScanPayload", allCrewRoles, buildEvent(domain.EventScan, nil)},
	{"event.create", "wash", "WashPayload", workshopStaff, buildEvent(domain.EventWash, object{"note": "Mussels"})},
	{"event.create", "history only", "WashPayload", workshopStaff, buildEvent(domain.EventWash, object{"isHistoryOnly": true})},
	{"event.create", "treatment", "TreatmentPayload", workshopStaff,
		buildEvent(domain.EventTreatment, object{"chemical": "Copper oxide", "dosage": "1 l/kg"})},
	{"event.create", "repair", "RepairPayload", workshopStaff,
		buildEvent(domain.EventRepair, object{"repairNote": "Patched", "holesFound": 2, "repairFinished": false})},
	{"event.create", "strength_test", "StrengthTestPayload", workshopStaff,
		buildEvent(domain.EventStrengthTest, object{"breakingStrengthKg": 0})},
	{"event.create", "inspection", "InspectionPayload", divers, buildEvent(domain.EventInspection, object{"holesFound": 0})},
	{"event.create", "move", "MovePayload", logisticsCrew, withWarehouse(buildEvent(domain.EventMove, nil))},
	{"event.create", "deploy", "StatusChangePayload", divers, buildStatusChange(domain.StatusClean, domain.ActionDeploy)},
	{"event.create", "recover", "StatusChangePayload", divers, buildStatusChange(domain.StatusDeployed, domain.ActionRecover)},
	{"event.create", "mark_dirty", "StatusChangePayload", workshopStaff,
		buildStatusChange(domain.StatusInRepair, domain.ActionMarkDirty)},
	{"event.create", "move_to_storage", "StatusChangePayload", logisticsCrew,
		withWarehouse(buildStatusChange(domain.StatusDirty, domain.ActionMoveToStorage))},
	{"event.create", "retrieve_clean", "StatusChangePayload", logisticsCrew,
		buildStatusChange(domain.StatusStorage, domain.ActionRetrieveClean)},
	{"event.create", "retrieve_dirty", "StatusChangePayload", logisticsCrew,
		buildStatusChange(domain.StatusStorage, domain.ActionRetrieveDirty)},
	{"event.void", "", "EventVoidPayload", nil, func(f fixture) object {
		return object{"id": f.Manager.Create(f.t, "event.create", buildEvent(domain.EventWash, nil)(f)), "voidReason": "Wrong net"}
	}},

	{"task.create", "", "TaskCreatePayload", nil, func(f fixture) object {
		return apitest.NewTaskPayload(f.AddNet(f.t, nil), domain.EventWash, f.Manager).With(object{"note": "Before Friday"})
	}},
	{"task.update", "of a manager's task", "TaskUpdatePayload", nil, func(f fixture) object {
		return object{"id": f.AddTask(f.t, f.AddNet(f.t, nil), domain.EventWash, f.Manager), "status": "in_progress"}
	}},
	{"shift.clock_in", "", "ClockPayload", allCrewRoles, func(f fixture) object {
		closeOpenShift(f)
		return apitest.NewClockPayload(apitest.NewID())
	}},
	{"shift.clock_out", "", "ClockPayload", allCrewRoles, func(f fixture) object {
		closeOpenShift(f)
		return apitest.NewClockPayload(f.owner.ClockIn(f.t))
	}},
	{"shift.correct", "", "ShiftCorrectPayload", nil, func(f fixture) object {
		closeOpenShift(f)
		return object{"id": f.owner.ClockIn(f.t), "inAt": pastTimestamp, "outAt": pastTimestamp, "correctionReason": "Forgot"}
	}},
	{"member.update", "of their own name", "MemberUpdatePayload", allCrewRoles, func(f fixture) object {
		return object{"id": f.owner.MemberID, "name": "Ola Nordmann"}
	}},
	{"member.update", "of their own role", "MemberUpdatePayload", nil, func(f fixture) object {
		return object{"id": f.owner.MemberID, "role": "manager"}
	}},
	{"member.update", "of a manager's name", "MemberUpdatePayload", nil, func(f fixture) object {
		return object{"id": f.Manager.MemberID, "name": "Ola Nordmann"}
	}},
}

const pastTimestamp = "2025-06-01T10:30:00.123Z"

func buildNetReference(f fixture) object {
	return object{"id": f.AddNet(f.t, nil)}
}

func buildNetForm(f fixture, netID string) object {
	return object{
		"id": netID, "code": apitest.NewID(), "locationId": f.WarehouseID, "name": "Smolt net", "material": "Nylon",
		"meshMm": 22.5, "circumferenceM": 160, "depthM": 20, "testIntervalDays": 200, "treatmentIntervalDays": nil,
		"minimumStrengthKg": 60, "initialTestAt": pastTimestamp, "initialTestResultKg": 75,
		"initialTreatmentAt": "2025-05-01T12:00:00Z", "manufacturer": "Net works", "supplier": "Net shop",
		"serialNumber": "007", "purchaseDate": "2024-02-29", "note": `'; DROP TABLE nets; <b>"Frøya"</b>`,
	}
}

func buildEvent(eventType domain.EventType, fields object) payloadBuilder {
	return func(f fixture) object {
		return apitest.NewEventPayload(f.AddNet(f.t, nil), eventType, fields).With(object{"at": pastTimestamp})
	}
}

func buildStatusChange(fromStatus domain.NetStatus, action domain.StatusAction) payloadBuilder {
	return func(f fixture) object {
		netFields := object{"status": fromStatus}
		if fromStatus == domain.StatusStorage {
			netFields["locationId"] = f.WarehouseID
		}
		fields := object{"statusAction": action, "at": pastTimestamp}
		return apitest.NewEventPayload(f.AddNet(f.t, netFields), domain.EventStatusChange, fields)
	}
}

func withWarehouse(buildPayload payloadBuilder) payloadBuilder {
	return func(f fixture) object { return buildPayload(f).With(object{"toLocationId": f.WarehouseID}) }
}

func closeOpenShift(f fixture) {
	var shiftIDs []string
	const query = "SELECT array_agg(id::text) FROM shifts WHERE member_id = $1 AND out_at IS NULL"
	expect.NoError(f.t, apitest.Connect(f.t, f.Server.DatabaseURL).QueryRow(f.t.Context(), query, f.owner.MemberID).Scan(&shiftIDs))
	for _, shiftID := range shiftIDs {
		f.owner.Apply(f.t, apitest.NewOperation("shift.clock_out", apitest.NewClockPayload(shiftID)))
	}
}

func TestTheOperationCasesCoverTheContract(t *testing.T) {
	t.Parallel()
	schemas := apitest.GetContract(t).Components.Schemas
	names := strings.Join(apitest.MapSlice(operationCases, operationCase.getName), "\n")
	schemaNames := strings.Join(apitest.MapSlice(operationCases, func(c operationCase) string { return c.schemaName }), "\n")

	for op := range schemas["Operation"].Value.Discriminator.Mapping {
		expect.Contains(t, names, op)
	}
	for _, eventSchema := range schemas["EventPayload"].Value.OneOf {
		expect.Contains(t, schemaNames, path.Base(eventSchema.Ref))
	}
}
