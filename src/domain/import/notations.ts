// 03/04/2026 and 1,200 each have two readings. A file is written in one notation, so its other
// cells, such as 25/04/2026 or 22.5, can rule a reading out.

/** A cell's value in each notation that can read it. */
export type Readings<Notation extends string, Value> = Partial<Record<Notation, Value>>;

/** The notations that fit every readable cell, or all of them when the cells contradict each other. */
export function findPossibleNotations<Notation extends string>(
  notations: readonly Notation[],
  cellReadings: readonly Readings<Notation, unknown>[],
): readonly Notation[] {
  const readableCells = cellReadings.filter((readings) =>
    notations.some((notation) => readings[notation] !== undefined),
  );
  const possibleNotations = notations.filter((notation) =>
    readableCells.every((readings) => readings[notation] !== undefined),
  );
  return possibleNotations.length > 0 ? possibleNotations : notations;
}

/** More than one value means that the cell is ambiguous. */
export function listDistinctValues<Notation extends string, Value>(
  readings: Readings<Notation, Value>,
  notations: readonly Notation[],
): Value[] {
  const values: Value[] = [];
  for (const notation of notations) {
    const value = readings[notation];
    if (value !== undefined && !values.includes(value)) values.push(value);
  }
  return values;
}
