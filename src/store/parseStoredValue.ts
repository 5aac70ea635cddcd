import type * as z from 'zod';

/** Undefined when `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
