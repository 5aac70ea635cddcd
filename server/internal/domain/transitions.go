package domain

type transition struct {
	// role is the crew role that may make the transition.
	role          Role
	fromStatuses  []NetStatus
	toStatus      NetStatus
	takesLocation bool
}

var transitions = map[StatusAction]transition{
	ActionDeploy:        {RoleDiver, []NetStatus{StatusClean}, StatusDeployed, true},
	ActionRecover:       {RoleDiver, []NetStatus{StatusDeployed}, StatusDirty, true},
	ActionMarkDirty:     {RoleWorkshop, []NetStatus{StatusInRepair}, StatusDirty, false},
	ActionMoveToStorage: {RoleLogistics, []NetStatus{StatusClean, StatusDirty}, StatusStorage, true},
	ActionRetrieveClean: {RoleLogistics, []NetStatus{StatusStorage}, StatusClean, false},
	ActionRetrieveDirty: {RoleLogistics, []NetStatus{StatusStorage}, StatusDirty, false},
}

type loggedEventRule struct {
	// role is the crew role that may log the event.
	role                   Role
	isAllowedWhileDeployed bool
}

// loggedEventRules covers every event type but status_change and scan.
var loggedEventRules = map[EventType]loggedEventRule{
	EventWash:         {role: RoleWorkshop},
	EventRepair:       {role: RoleWorkshop},
	EventTreatment:    {role: RoleWorkshop, isAllowedWhileDeployed: true},
	EventStrengthTest: {role: RoleWorkshop, isAllowedWhileDeployed: true},
	EventInspection:   {role: RoleDiver, isAllowedWhileDeployed: true},
	EventMove:         {role: RoleLogistics},
}

type locationRequirement struct {
	kind      LocationKind
	errorCode ErrorCode
}

var locationRequirements = map[NetStatus]locationRequirement{
	StatusDeployed: {LocationCage, CodeCageRequired},
	StatusStorage:  {LocationWarehouse, CodeWarehouseRequired},
}

// canActAs reports whether r has the permissions of crewRole. A manager has them all.
func (r Role) canActAs(crewRole Role) bool {
	return r == RoleManager || r == crewRole
}

func (r Role) canLogEvent(eventType EventType) bool {
	return r.canActAs(loggedEventRules[eventType].role)
}

func (l Location) allowsStatus(status NetStatus) bool {
	requirement, hasRequirement := locationRequirements[status]
	return !hasRequirement || requirement.kind == l.Kind
}

func checkLocationKind(location Location, status NetStatus, fieldName string) error {
	if location.allowsStatus(status) {
		return nil
	}
	requirement := locationRequirements[status]
	return FieldErrorf(requirement.errorCode, fieldName, "status=%s requires kind=%s, but location id=%s has kind=%s",
		status, requirement.kind, location.ID, location.Kind)
}
