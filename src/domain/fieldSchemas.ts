import * as z from 'zod';

// Schemas for text that a user typed into a form. Each takes its limits from a generated API
// schema, so that work recorded offline is never refused for them later.

function describeIssue(issue: z.core.$ZodIssue | undefined): string {
  switch (issue?.code) {
    case 'too_big':
      return issue.origin === 'string'
        ? `Use at most ${issue.maximum} characters.`
        : `Enter ${issue.maximum} or less.`;
    case 'too_small':
      return issue.origin === 'string'
        ? `Use at least ${issue.minimum} characters.`
        : `Enter ${issue.minimum} or more.`;
    case 'invalid_type':
      return 'Enter a whole number.';
    default:
      return 'This has a character that cannot be saved. Type it again.';
  }
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

function checkLimits<Value>(limits: z.ZodType, value: Value, context: z.RefinementCtx): Value {
  const { error } = limits.safeParse(value);
  return error ? rejectInput(context, describeIssue(error.issues[0])) : value;
}

function parseNumber(limits: z.ZodType, text: string, context: z.RefinementCtx): number {
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return rejectInput(context, 'Enter a number.');
  // "1,200" is 1200 to some readers and 1.2 to others.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    const alternatives = `${text.replace(',', '')} or ${Number(text.replace(',', '.'))}`;
    return rejectInput(context, `Enter this as ${alternatives}.`);
  }
  return checkLimits(limits, Number(text.replace(',', '.')), context);
}

const trimmedText = z.string().trim();

export function createTextField(limits: z.ZodType, emptyMessage: string) {
  return trimmedText
    .min(1, emptyMessage)
    .transform((text, context) => checkLimits(limits, text, context));
}

/** Blank text becomes null. */
export function createOptionalTextField(limits: z.ZodType) {
  return trimmedText.transform((text, context) =>
    text === '' ? null : checkLimits(limits, text, context),
  );
}

/** Accepts a decimal comma: "45,5" is 45.5. */
export function createNumberField(limits: z.ZodType, emptyMessage: string) {
  return trimmedText
    .min(1, emptyMessage)
    .transform((text, context) => parseNumber(limits, text, context));
}

/** Accepts a decimal comma. Blank text becomes null. */
export function createOptionalNumberField(limits: z.ZodType) {
  return trimmedText.transform((text, context) =>
    text === '' ? null : parseNumber(limits, text, context),
  );
}
