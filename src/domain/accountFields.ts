import * as z from 'zod';

import { createTextField } from './fieldSchemas';
import { zEmail, zName, zVerificationCode } from '../generated/zod.gen';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 72;

// z.email() refuses addresses that the server accepts, such as bjørn@example.no and a&b@example.no.
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

export const emailField = createTextField(zEmail, 'Enter an email address.').pipe(
  z.string().regex(EMAIL_PATTERN, 'Enter an email address like name@example.com.'),
);

export const memberNameField = createTextField(zName, 'Enter your name.');

/** A code that is copied from a mail can bring spaces and line breaks with it. */
export const verificationCodeField = z
  .string()
  .transform((text) => text.replace(/\s/g, ''))
  .refine(
    (code) => zVerificationCode.safeParse(code).success,
    'Enter the 8 digits from the email.',
  );

// Never trimmed: a space is part of a password.
const passwordText = z
  .string()
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Use at most ${MAX_PASSWORD_BYTES} characters. Letters like ø count as two or more.`,
  );

export const currentPasswordField = passwordText.min(1, 'Enter your password.');

// The server counts code points, whereas String.length counts UTF-16 code units.
export const newPasswordField = passwordText.refine(
  (password) => Array.from(password).length >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);
