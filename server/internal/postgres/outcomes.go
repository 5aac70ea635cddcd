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

func (tx *Tx) InsertOutcome(memberID string, outcome Outcome) {
	tx.queue(`INSERT INTO outcomes (operation_id, member_id, error) VALUES ($1, $2, $3)`,
		outcome.OperationID, memberID, outcome.Error)
}
