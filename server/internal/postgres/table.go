package postgres

import (
	"fmt"
	"strings"
)

// column pairs a column with a pointer to the struct field that holds its value.
type column struct {
	name  string
	field any
}

// table reads and writes synced records whose primary key is (id, org_id).
type table[Row any] struct {
	listColumns func(*Row) []column
	selectSQL   string
	upsertSQL   string
}

func newTable[Row any](name string, listColumns func(*Row) []column) table[Row] {
	var names, placeholders, assignments []string
	for index, column := range listColumns(new(Row)) {
		names = append(names, column.name)
		// $1 is the revision.
		placeholders = append(placeholders, fmt.Sprintf("$%d", index+2))
		if column.name != "id" && column.name != "org_id" {
			assignments = append(assignments, column.name+" = excluded."+column.name)
		}
	}
	nameList := strings.Join(names, ", ")
	return table[Row]{
		listColumns: listColumns,
		selectSQL:   fmt.Sprintf("SELECT %s FROM %s WHERE org_id = $1 AND ", nameList, name),
		upsertSQL: fmt.Sprintf(
			"INSERT INTO %s (revision, %s) VALUES ($1, %s) ON CONFLICT (id, org_id) DO UPDATE SET revision = $1, %s",
			name, nameList, strings.Join(placeholders, ", "), strings.Join(assignments, ", ")),
	}
}

func (t table[Row]) listFields(row *Row) []any {
	columns := t.listColumns(row)
	fields := make([]any, len(columns))
	for index, column := range columns {
		fields[index] = column.field
	}
	return fields
}

// queueSelect appends the rows that match condition to destination. The first argument is org_id.
func (t table[Row]) queueSelect(tx *Tx, destination *[]Row, condition string, args ...any) {
	queueRows(tx, destination, t.listFields, t.selectSQL+condition, args...)
}

// queueLookup is queueSelect with keys as $2. It queues nothing when there are no keys.
func (t table[Row]) queueLookup(tx *OrganisationTx, destination *[]Row, condition string, keys []string) {
	if len(keys) > 0 {
		t.queueSelect(tx.Tx, destination, condition, tx.orgID, keys)
	}
}

func (t table[Row]) queueUpserts(tx *OrganisationTx, rows []Row) {
	for _, row := range rows {
		tx.queue(t.upsertSQL, append([]any{*tx.revision}, t.listFields(&row)...)...)
	}
}
