/** What the app and the server agree on for signing in. */
import { z } from 'zod';

import { rowSchemas, timestampSchema } from './rows';

export const APP_REDIRECT_URI = 'pitchtracker://signed-in';

/** The server's pages that the app opens. All take the same link, and return with a code. */
export const AUTH_PAGES = {
  signIn: '/auth/sign-in',
  changePassword: '/auth/change-password',
  newRecoveryCode: '/auth/new-recovery-code',
} as const;

/** The answer of `POST /auth/session`. */
export const sessionSchema = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
  expiresAt: timestampSchema,
  profile: rowSchemas.profile,
});

export type Session = z.output<typeof sessionSchema>;
