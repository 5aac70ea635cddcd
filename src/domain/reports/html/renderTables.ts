import { markup, type Content, type Markup } from './markup';

interface Column<Row> {
  heading: string;
  /** Columns without a width share what is left. */
  widthPercent?: number;
  renderCell: (row: Row) => Content;
}

export interface TableLayout<Row> {
  columns: readonly Column<Row>[];
  /** Printed under the row at full width, for text that would make a cell taller than a page. */
  renderNote?: (row: Row) => Markup | undefined;
}

// A table moves to the next page as a whole, so these limits bound the gap that it leaves. The
// length of its HTML stands in for the height of its text.
const MAX_TABLE_ROW_COUNT = 8;
const MAX_TABLE_LENGTH = 2000;

function groupRows(rows: readonly Markup[]): Markup[][] {
  const groups: Markup[][] = [];
  let groupLength = 0;
  for (const row of rows) {
    const rowLength = row.toString().length;
    const group = groups.at(-1);
    groupLength += rowLength;
    if (group && group.length < MAX_TABLE_ROW_COUNT && groupLength <= MAX_TABLE_LENGTH) {
      group.push(row);
    } else {
      groups.push([row]);
      groupLength = rowLength;
    }
  }
  return groups;
}

function renderRow<Row>({ columns, renderNote }: TableLayout<Row>, row: Row): Markup {
  const cells = columns.map(({ renderCell }) => markup`<td>${renderCell(row)}</td>`);
  const note = renderNote?.(row);
  const noteRow =
    note && markup`<tr class="note"><td colspan="${columns.length}">${note}</td></tr>`;
  return markup`<tr>${cells}</tr>${noteRow}`;
}

function renderHeading<Row>({ heading, widthPercent }: Column<Row>): Markup {
  const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
  return markup`<th style="width: ${width}">${heading}</th>`;
}

/** Several short tables, each with the headings, because WebKit may not repeat `<thead>`. */
export function renderTables<Row>(layout: TableLayout<Row>, rows: readonly Row[]): Markup[] {
  const head = markup`<thead><tr>${layout.columns.map(renderHeading)}</tr></thead>`;
  return groupRows(rows.map((row) => renderRow(layout, row))).map(
    (group) => markup`<table>${head}<tbody>${group}</tbody></table>`,
  );
}
