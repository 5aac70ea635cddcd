// Package domain holds the records and the pure rules that change them. The app implements the same
// rules in src/domain, and the contract tests keep the two in agreement.
package domain

// Role decides which operations a member may send.
type Role string

const (
	RoleManager   Role = "manager"
	RoleDiver     Role = "diver"
	RoleWorkshop  Role = "workshop"
	RoleLogistics Role = "logistics"
)

type LocationKind string

const (
	LocationCage           LocationKind = "cage"
	LocationWarehouse      LocationKind = "warehouse"
	LocationWashingStation LocationKind = "washing_station"
)

type NetStatus string

const (
	StatusDeployed NetStatus = "deployed"
	StatusClean    NetStatus = "clean"
	StatusDirty    NetStatus = "dirty"
	StatusInRepair NetStatus = "in_repair"
	StatusStorage  NetStatus = "storage"
)

type EventType string

const (
	EventWash         EventType = "wash"
	EventTreatment    EventType = "treatment"
	EventRepair       EventType = "repair"
	EventInspection   EventType = "inspection"
	EventStrengthTest EventType = "strength_test"
	EventMove         EventType = "move"
	EventStatusChange EventType = "status_change"
	EventScan         EventType = "scan"
)

// StatusAction names the transition that a status_change event makes.
type StatusAction string

const (
	ActionDeploy        StatusAction = "deploy"
	ActionRecover       StatusAction = "recover"
	ActionMarkDirty     StatusAction = "mark_dirty"
	ActionMoveToStorage StatusAction = "move_to_storage"
	ActionRetrieveClean StatusAction = "retrieve_clean"
	ActionRetrieveDirty StatusAction = "retrieve_dirty"
)

type TaskStatus string

const (
	TaskOpen       TaskStatus = "open"
	TaskInProgress TaskStatus = "in_progress"
	TaskDone       TaskStatus = "done"
	TaskCancelled  TaskStatus = "cancelled"
)

type AlertKind string

const (
	AlertDueSummary      AlertKind = "due_summary"
	AlertTaskAssigned    AlertKind = "task_assigned"
	AlertTestFailed      AlertKind = "test_failed"
	AlertEventNotApplied AlertKind = "event_not_applied"
)
