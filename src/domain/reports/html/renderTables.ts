import { markup, type Content, type Markup } from './markup';

export interface Column<Row> {
  heading: string;
  /** Columns without a width share what is left. */
  widthPercent?: number;
  renderCell: (row: Row) => Content;
}

// The length of a table's HTML stands in for its height. This is about a quarter of a page.
const MAX_TABLE_LENGTH = 2000;

function groupRows(rows: readonly Markup[]): Markup[][] {
  const groups: Markup[][] = [];
  let groupLength = 0;
  for (const row of rows) {
    const rowLength = row.toString().length;
    const group = groups.at(-1);
    if (group && groupLength + rowLength <= MAX_TABLE_LENGTH) {
      group.push(row);
      groupLength += rowLength;
    } else {
      groups.push([row]);
      groupLength = rowLength;
    }
  }
  return groups;
}

/** Several short tables, each with the headings, because WebKit may not repeat `<thead>`. */
export function renderTables<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): Markup[] {
  const headings = markup`${columns.map(({ heading, widthPercent }) => {
    const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
    return markup`<th style="width: ${width}">${heading}</th>`;
  })}`;
  const renderRow = (row: Row) =>
    markup`<tr>${columns.map(({ renderCell }) => markup`<td>${renderCell(row)}</td>`)}</tr>`;
  return groupRows(rows.map(renderRow)).map(
    (group) => markup`<table><thead><tr>${headings}</tr></thead><tbody>${group}</tbody></table>`,
  );
}
