import * as z from 'zod';

import {
  currentPasswordField,
  emailField,
  memberNameField,
  newPasswordField,
  verificationCodeField,
} from '../../domain/accountFields';
import { createTextField } from '../../domain/fieldSchemas';
import { zName } from '../../generated/zod.gen';

export const emailSchema = z.object({ email: emailField });

export const signInSchema = emailSchema.extend({ password: currentPasswordField });

export const passwordResetSchema = z.object({
  verificationCode: verificationCodeField,
  password: newPasswordField,
});

export const registrationSchema = passwordResetSchema.extend({ name: memberNameField });

export const invitationAcceptanceSchema = registrationSchema.extend(emailSchema.shape);

export const organisationSchema = z.object({
  name: createTextField(zName, "Enter your organisation's name."),
  siteName: createTextField(zName, 'Enter a name for your first site.'),
});
