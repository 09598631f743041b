import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { toAsciiLowerCase } from '../text';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  instantSchema,
  pageQuerySchema,
  withError,
} from './common';
import { defineRoutes } from './route';
import { currentUserSchema } from './users';

export const emailSchema = z
  .string(withError('invalid_email'))
  .trim()
  .max(254)
  .overwrite(toAsciiLowerCase)
  .pipe(z.email(withError('invalid_email')));

/** A random value of the client's. A code and its attempts belong to one address and challenge. */
const challengeSchema = z
  .string()
  .regex(/^[ -~]{0,200}$/)
  .default('');

export const deviceNameSchema = createTextSchema('deviceName', {
  isRequired: false,
  isSingleLine: true,
}).optional();

export const signInResultSchema = z.object({
  token: z.string(),
  /** Null until profile setup. */
  user: currentUserSchema.nullable(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;

const deviceSessionSchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const authRoutes = defineRoutes({
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a one-time sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema, challenge: challengeSchema }),
    response: z.object({ resendAfterSeconds: z.number() }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a session token',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: z
        .string(withError('invalid_code_format'))
        .trim()
        .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
      challenge: challengeSchema,
      deviceName: deviceNameSchema,
    }),
    response: signInResultSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke this session',
    access: 'session',
  },
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: 'List signed-in devices',
    query: pageQuerySchema,
    response: createPageSchema(deviceSessionSchema),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: 'Sign a device out',
    params: idParamsSchema,
  },
});
