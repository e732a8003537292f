import { z } from 'zod/v3';
import { identifier, optionalText, trimmedText } from './fields.js';
import { MAX_PASSWORD_LENGTH, MAX_USER_CODE_LENGTH } from './limits.js';

export const ROLES = ['student', 'parent'];

/** The rules of the Add account form and of `POST /auth/login`, with the messages both give. */
export const credentialsSchema = z.object({
  schoolCode: z
    .string()
    .trim()
    .min(1, 'Enter the school code')
    .regex(/^[A-Za-z0-9]{4,12}$/, 'The school code is 4–12 letters or digits')
    .toUpperCase(),
  userCode: z
    .string()
    .trim()
    .min(1, 'Enter the user code')
    .max(MAX_USER_CODE_LENGTH, `A user code has at most ${MAX_USER_CODE_LENGTH} characters`),
  password: z
    .string()
    .min(1, 'Enter the password')
    .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters`),
  role: z.enum(ROLES, { message: 'Choose Student or Parent' }),
});

export const sessionSchema = z.object({
  token: z.string().min(1),
  students: z.array(
    z.object({
      remoteStudentId: identifier,
      name: trimmedText,
      class: optionalText,
      school: optionalText,
      year: optionalText.transform((year) => year?.trim() ?? null),
    }),
  ),
});
