package postgres

import "netloft/server/internal/domain"

// Outcome is the stored result of an operation. Error is nil when it was accepted.
type Outcome struct {
	OperationID string
	Error       *domain.Error
}

func (tx *Tx) queueOutcomeLookup(destination *[]Outcome, memberID string, operationIDs []string) {
	listFields := func(outcome *Outcome) []any { return []any{&outcome.OperationID, &outcome.Error} }
	queueRows(tx, destination, listFields,
		`SELECT operation_id, error FROM outcomes WHERE member_id = $1 AND operation_id = ANY($2)`,
		memberID, operationIDs)
}

func (tx *Tx) InsertOutcomes(memberID string, outcomes []Outcome) {
	var operationIDs []string
	var rejections []*domain.Error
	for _, outcome := range outcomes {
		operationIDs = append(operationIDs, outcome.OperationID)
		rejections = append(rejections, outcome.Error)
	}
	tx.queue(`INSERT INTO outcomes (member_id, operation_id, error) SELECT $1, * FROM unnest($2::uuid[], $3::json[])`,
		memberID, operationIDs, rejections)
}
