// A spreadsheet writes month names, weekdays and times in the computer's language, whatever the
// language of the headings. These patterns cover English, Norwegian and Spanish.

const MONTH_NAMES = [
  ['january', 'januar', 'enero'],
  ['february', 'februar', 'febrero'],
  ['march', 'mars', 'marzo'],
  ['april', 'abril'],
  ['may', 'mai', 'mayo'],
  ['june', 'juni', 'junio'],
  ['july', 'juli', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'oktober', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'desember', 'diciembre'],
];

const WEEKDAYS = [
  '(mon|tue|wed|thu|fri|sat|sun)[a-z]*',
  '(man|tirs|ons|tors|fre|lør|søn)dag',
  'lunes|martes|miércoles|jueves|viernes|sábado|domingo',
];
const WEEKDAY_PATTERN = new RegExp(`^(${WEEKDAYS.join('|')})[.,]* `);

const TIME_PREFIX = String.raw`t|,? | at | kl\.? `;
const CLOCK_TIME = String.raw`\d\d?(:\d\d(:\d\d([.,]\d+)?)?|\.\d\d(\.\d\d)?)`;
const DAY_PERIOD = String.raw`[ap]\.? ?m\.?`;
const TIME_ZONE = String.raw`(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?`;
const TIME_PATTERN = new RegExp(`(${TIME_PREFIX})${CLOCK_TIME} ?(${DAY_PERIOD})? ?${TIME_ZONE}$`);

const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const PREPOSITION_PATTERN = / (of|del?) /g;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const PART_PATTERN = /\d+|[^\d\s,./'–-]+/g;
/** Spreadsheets count days from 30 December 1899. A fraction is the time of day. */
const SERIAL_NUMBER_PATTERN = /^(\d{5})([.,]\d+)?$/;

/** The cell's numbers and month name, without a weekday or a time. */
export function splitDateParts(cell: string): string[] {
  const serialNumber = SERIAL_NUMBER_PATTERN.exec(cell)?.[1];
  const text = serialNumber
    ? new Date(Date.UTC(1899, 11, 30 + Number(serialNumber))).toISOString()
    : cell;
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(PREPOSITION_PATTERN, ' ')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  return dateText.match(PART_PATTERN) ?? [];
}

/** From 1 to 12, for a month's name or its first 3 or more letters, in lower case. */
export function findMonthNumber(text: string): number | undefined {
  if (text.length < 3) return undefined;
  const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text)));
  return index === -1 ? undefined : index + 1;
}
