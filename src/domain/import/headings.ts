import { normalizeKeyword } from './cellText';
import { REGISTER_FIELDS, type RegisterField } from './registerFields';
import { FIELD_UNITS, findUnit } from './units';

/** Where two columns name one field, the earlier spelling wins: "Net code" before "ID". */
const HEADING_SPELLINGS: Record<RegisterField, string> = {
  code: `code, net code, net id, net number, net no, net nr, net #, net ref, net reference, net,
    id number, id no, asset id, asset number, asset no, tag number, tag no, reference, ref,
    identifier, id`,
  name: 'name, net name, description, net description',
  status: 'status, net status, current status, state, condition',
  siteName: 'site, site name, current site, farm, farm name, farm site, fish farm, locality',
  locationName: `location, location name, current location, cage, pen, cage/pen, pen/cage,
    cage number, cage no, cage id, pen number, pen no, pen id, position`,
  locationKind: 'location type, location kind',
  material: 'material, net material, netting material, netting, twine material',
  meshMm: 'mesh, mesh size, net mesh, mesh width, mesh opening',
  circumferenceM: 'circumference, net circumference, circ, circum, perimeter',
  depthM: 'depth, net depth, total depth',
  minimumStrengthKg: `minimum strength, min strength, minimum breaking strength,
    min breaking strength, minimum breaking load, min breaking load, mbl, required strength,
    strength limit`,
  initialTestAt: `last test, last test date, last tested, date of last test, last strength test,
    last strength test date, strength test date, test date, date tested, tested on, tested,
    last test at, initial test at`,
  initialTestResultKg: `test result, last test result, strength test result, last result,
    last test kg, last test lb, last test lbs, tested strength, measured strength,
    breaking strength, result, initial test result`,
  testIntervalDays: 'test interval, strength test interval, test frequency, test every',
  initialTreatmentAt: `last treatment, last treatment date, last treated, date of last treatment,
    treatment date, date treated, treated on, last antifouling, last antifouled, antifouling date,
    last coating, last coated, coating date, last treatment at, initial treatment at`,
  treatmentIntervalDays: `treatment interval, antifouling interval, treatment frequency,
    treat every`,
  manufacturer: 'manufacturer, maker, made by, make, producer, brand',
  supplier: 'supplier, supplied by, vendor',
  serialNumber: 'serial number, serial no, serial nr, serial #, serial, s/n',
  purchaseDate: 'purchase date, date of purchase, date purchased, purchased, purchased on, bought',
  // Not "Tag" or "RFID": a number printed on a tag can look like a UID without being one.
  tagUid: 'tag uid, nfc uid, nfc tag uid',
  archived: 'archived',
  note: 'note, notes, comment, comments, remark, remarks',
};

const MATCHES_BY_KEYWORD = new Map(
  REGISTER_FIELDS.flatMap((field) =>
    HEADING_SPELLINGS[field]
      .split(',')
      .map((spelling, rank) => [normalizeKeyword(spelling), { field, rank }] as const),
  ),
);

const BRACKETS_PATTERN = /[([（]([^()[\]（）]*)[)\]）]/;
// Rows of data are tried as headings too, and a long cell is not worth splitting into words.
const MAX_HEADING_LENGTH = 100;

/** Splits "Depth in feet", "depth_ft" and "depthFt" alike, but keeps "kN" and "daN" whole. */
function splitWords(heading: string): string[] {
  return heading
    .normalize('NFKC')
    .replace(/([a-z]{3})([A-Z])/g, '$1 $2')
    .split(/[\s_\-,/()[\]]+/)
    .filter((word) => word !== '');
}

function matchHeading(heading: string) {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const findMatch = (text: string) => MATCHES_BY_KEYWORD.get(normalizeKeyword(text));
  const title = heading.replace(BRACKETS_PATTERN, ' ');
  const exactMatch = findMatch(heading) ?? findMatch(title);
  if (exactMatch) return exactMatch;

  const wordsWithoutUnit = splitWords(title).filter((word) => !findUnit(word));
  const match = findMatch(wordsWithoutUnit.join(''));
  return match && FIELD_UNITS[match.field] ? match : undefined;
}

/** The field of each heading. No field is given to two columns. */
export function matchHeadings(headings: readonly string[]): (RegisterField | undefined)[] {
  const matches = headings.map(matchHeading);
  return matches.map((match, index) => {
    const isBestMatch =
      match !== undefined &&
      matches.indexOf(match) === index &&
      !matches.some((other) => other?.field === match.field && other.rank < match.rank);
    return isBestMatch ? match.field : undefined;
  });
}

/** A known unit in `heading`, or else its bracketed text, which may be an unknown unit. */
export function getHeadingUnit(heading: string): string | undefined {
  const words = splitWords(heading).slice(1);
  // "in" means inches only as the last word: compare "Mesh (in)" and "Depth in metres".
  const unitWord = words.find(
    (word, index) => findUnit(word) && (word.toLowerCase() !== 'in' || index === words.length - 1),
  );
  return unitWord ?? BRACKETS_PATTERN.exec(heading)?.[1];
}
