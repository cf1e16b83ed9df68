import { z } from 'zod';
import { defineFormat } from './storedFormat.js';

/** What the platform answers to a sign-in. */
export const signInAnswer = z.object({
  accessToken: z.string().min(1),
  userDisplay: z.string(),
  expiresAt: z.iso.datetime({ offset: true }),
});

export const sessionFormat = defineFormat({
  version: 1,
  schema: signInAnswer.extend({ signedIn: z.literal(true) }),
});
