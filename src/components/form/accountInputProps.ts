import { MIN_PASSWORD_LENGTH } from '../../domain/accountFields';
import type { LabeledInputProps } from '../ui';

// The keyboard and the autofill hint of each account field.

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies LabeledInputProps;

/** iOS pairs a saved password with the `username` field, not with an `emailAddress` one. */
export const OWN_EMAIL_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  autoComplete: 'email',
  textContentType: 'username',
} as const satisfies LabeledInputProps;

export const NAME_INPUT_PROPS = {
  label: 'Your name',
  hint: 'Shown beside the work you log.',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} as const satisfies LabeledInputProps;

/** No `maxLength`: it would truncate a pasted code that has spaces. */
export const CODE_INPUT_PROPS = {
  label: 'Code',
  placeholder: '8 digits',
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
} as const satisfies LabeledInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  label: 'Choose a password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  isPassword: true,
  autoComplete: 'new-password',
  returnKeyType: 'done',
} as const satisfies LabeledInputProps;
