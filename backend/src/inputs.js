// The rules for everything a client sends. The app shows these messages beside its fields.
import { z } from 'zod';
import { Refusal } from './errors.js';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits.js';

const atMost = (length, what) => z.maxLength(length, `${what} can have up to ${length} characters`);

// Text copied from a contact or a web page often brings along marks that take no space.
const withoutInvisibleMarks = (text) => text.replace(/\p{Cf}/gu, '');

// PostgreSQL cannot store a NUL, and no other control character has a place in a name.
const oneLine = (missing) =>
  z
    .string(missing)
    .overwrite((text) => text.replace(/\p{Cc}+/gu, ' '))
    .trim()
    .refine((text) => withoutInvisibleMarks(text).trim() !== '', missing);

const email = z
  .string('Enter your email address')
  .overwrite(withoutInvisibleMarks)
  .trim()
  .toLowerCase()
  .normalize()
  .min(1, 'Enter your email address')
  .check(atMost(MAX_EMAIL_LENGTH, 'An email address'))
  .pipe(
    z.email({
      pattern: /^[^\s@\p{Cc}]+@[^\s@\p{Cc}]+\.[^\s@.\p{Cc}]+$/u,
      error: 'That is not an email address',
    })
  );

const password = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .check(atMost(MAX_PASSWORD_LENGTH, 'A password'));

const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `A password needs at least ${MIN_PASSWORD_LENGTH} characters`
);

const displayName = oneLine('Enter an artist name').check(
  atMost(MAX_DISPLAY_NAME_LENGTH, 'An artist name')
);

const jsonBody = (fields) => z.object(fields, 'Send a JSON object');

export const credentialsInput = jsonBody({ email, password });

// Only the first field at fault is named, so they are listed as the app's form shows them.
export const registrationInput = jsonBody({ displayName, email, password: newPassword });

export const songInput = z.object({
  title: oneLine('Enter a title').check(atMost(MAX_TITLE_LENGTH, 'A title')),
  description: z
    .string('A description is text')
    // Browsers send each line break in a form as two characters.
    .overwrite((text) => text.replace(/\r\n?/g, '\n').replaceAll('\0', ''))
    .trim()
    .check(atMost(MAX_DESCRIPTION_LENGTH, 'A description'))
    .default(''),
  visibility: z
    .string('Visibility must be public or private')
    .trim()
    .toLowerCase()
    .pipe(z.enum(['public', 'private'], 'Visibility must be public or private')),
});

export const isSongId = (text) => z.uuid().safeParse(text).success;

export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const [{ message, path }] = error.issues;
  throw new Refusal(400, message, path[0]);
}
