type FieldChanges<Row> = {
  [Name in keyof Row]?: undefined extends Row[Name] ? Row[Name] | null : Row[Name];
};

/**
 * Copies `row` with `changes` applied as the API defines an update: an undefined value leaves the
 * field alone, text is trimmed, and null or blank text removes the field.
 */
export function updateFields<Row extends object>(row: Row, changes: FieldChanges<Row>): Row {
  const updated = { ...row };
  for (const [name, rawValue] of Object.entries<unknown>(changes)) {
    const value = typeof rawValue === 'string' ? rawValue.trim() : rawValue;
    if (value === null || value === '') Reflect.deleteProperty(updated, name);
    else if (value !== undefined) Reflect.set(updated, name, value);
  }
  return updated;
}
