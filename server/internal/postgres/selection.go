package postgres

import (
	"context"

	"netloft/server/internal/domain"
)

const (
	byID = "id = ANY($2)"
	// allRows is written as a range so that the partial (org_id, revision) index applies.
	allRows = "revision > 0"

	locationIDsOfNets  = "ARRAY(SELECT location_id FROM nets WHERE org_id = $1 AND id = ANY($2))"
	locationIDsOfSites = "ARRAY(SELECT id FROM locations WHERE org_id = $1 AND " + allRows + " AND site_id = ANY($2))"
	netIDsOfEvents     = "ARRAY(SELECT net_id FROM events WHERE org_id = $1 AND id = ANY($2))"
	netIDsOfTasks      = "ARRAY(SELECT net_id FROM tasks WHERE org_id = $1 AND id = ANY($2))"
)

// BatchState is the stored state that a batch of operations depends on.
type BatchState struct {
	// Records can hold a row more than once.
	Records  domain.Records
	Outcomes []Outcome
}

// LoadBatchState reads, in one round trip, the records that selection names and the outcomes that
// senderID has for operationIDs.
func (tx *OrganisationTx) LoadBatchState(
	ctx context.Context, selection domain.Selection, senderID string, operationIDs []string,
) (BatchState, error) {
	var state BatchState
	tx.queueOutcomeLookup(&state.Outcomes, senderID, operationIDs)
	tx.queueSelection(&state.Records, selection)
	err := tx.flush(ctx)
	return state, err
}

func (tx *OrganisationTx) queueSelection(records *domain.Records, s domain.Selection) {
	membersTable.queueLookup(tx, &records.Members, byID, s.MemberIDs)
	if s.HasAllMembers {
		membersTable.queueSelect(tx.Tx, &records.Members, allRows, tx.orgID)
	}

	sitesTable.queueLookup(tx, &records.Sites, byID, s.SiteIDs)
	locationsTable.queueLookup(tx, &records.Locations, byID, s.LocationIDs)
	locationsTable.queueLookup(tx, &records.Locations, "id = ANY("+locationIDsOfNets+")", s.NetIDs)
	if s.HasAllLocations {
		locationsTable.queueSelect(tx.Tx, &records.Locations, allRows, tx.orgID)
	}

	netsTable.queueLookup(tx, &records.Nets, byID, s.NetIDs)
	netsTable.queueLookup(tx, &records.Nets, "normalized_code = ANY($2)", s.NetCodes)
	netsTable.queueLookup(tx, &records.Nets, "tag_uid = ANY($2)", s.NetTagUIDs)
	netsTable.queueLookup(tx, &records.Nets, "location_id = ANY($2)", s.NetLocationIDs)
	netsTable.queueLookup(tx, &records.Nets, "location_id = ANY("+locationIDsOfSites+")", s.NetSiteIDs)
	netsTable.queueLookup(tx, &records.Nets, "id = ANY("+netIDsOfEvents+")", s.VoidedEventIDs)
	netsTable.queueLookup(tx, &records.Nets, "id = ANY("+netIDsOfTasks+")", s.TaskIDs)

	eventsTable.queueLookup(tx, &records.Events, byID, s.EventIDs)
	eventsTable.queueLookup(tx, &records.Events, "net_version IS NOT NULL AND net_id = ANY($2)", s.HistoryNetIDs)
	eventsTable.queueLookup(tx, &records.Events, "net_version IS NOT NULL AND net_id = ANY("+netIDsOfEvents+")", s.VoidedEventIDs)

	tasksTable.queueLookup(tx, &records.Tasks, byID, s.TaskIDs)
	tasksTable.queueLookup(tx, &records.Tasks, "status IN ('open', 'in_progress') AND net_id = ANY($2)", s.OpenTaskNetIDs)
	tasksTable.queueLookup(tx, &records.Tasks, "done_event_id = ANY($2) AND net_id = ANY("+netIDsOfEvents+")", s.VoidedEventIDs)
	if len(s.OpenTaskNetIDs) > 0 {
		tx.queueOrganisationSelect(&records.Organisations, "id = $1", tx.orgID)
	}

	shiftsTable.queueLookup(tx, &records.Shifts, byID, s.ShiftIDs)
	if s.HasOpenShifts {
		shiftsTable.queueLookup(tx, &records.Shifts, "out_at IS NULL AND member_id = ANY($2)", s.MemberIDs)
	}
}
