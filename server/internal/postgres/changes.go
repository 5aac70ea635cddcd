package postgres

import "netloft/server/internal/domain"

// QueueChanges reads the rows with since < revision <= maxRevision that viewer may see. records is
// filled when the transaction commits.
func (tx *Tx) QueueChanges(records *domain.Records, viewer domain.Member, since, maxRevision int64) {
	const inRange = "revision > $2 AND revision <= $3 ORDER BY revision"
	const ownInRange = "member_id = $4 AND " + inRange
	rangeArgs := []any{viewer.OrgID, since, maxRevision}
	ownRangeArgs := []any{viewer.OrgID, since, maxRevision, viewer.ID}

	tx.queueOrganisationSelect(&records.Organisations, "id = $1 AND "+inRange, rangeArgs...)
	membersTable.queueSelect(tx, &records.Members, inRange, rangeArgs...)
	sitesTable.queueSelect(tx, &records.Sites, inRange, rangeArgs...)
	locationsTable.queueSelect(tx, &records.Locations, inRange, rangeArgs...)
	netsTable.queueSelect(tx, &records.Nets, inRange, rangeArgs...)
	eventsTable.queueSelect(tx, &records.Events, inRange, rangeArgs...)
	tasksTable.queueSelect(tx, &records.Tasks, inRange, rangeArgs...)
	alertsTable.queueSelect(tx, &records.Alerts, ownInRange, ownRangeArgs...)
	if viewer.Role == domain.RoleManager {
		invitationsTable.queueSelect(tx, &records.Invitations, inRange, rangeArgs...)
		shiftsTable.queueSelect(tx, &records.Shifts, inRange, rangeArgs...)
	} else {
		shiftsTable.queueSelect(tx, &records.Shifts, ownInRange, ownRangeArgs...)
	}
}
