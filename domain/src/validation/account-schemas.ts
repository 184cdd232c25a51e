// Bodies and replies of the account and membership routes, which are not mutations.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { PERMISSIONS, ROLES } from '../records/enums';
import type { Group, Member } from '../records/record-types';
import { currencySchema, nameSchema, timeZoneSchema } from './field-schemas';

export const INVITE_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z
  .string()
  .min(LIMITS.minPasswordLength)
  .max(LIMITS.maxPasswordLength);
export const currentPasswordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);

export const signUpSchema = z.strictObject({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.strictObject({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.output<typeof signInSchema>;

export const refreshTokenSchema = z.strictObject({ refreshToken: z.string().min(1).max(2_000) });
export type RefreshTokenInput = z.output<typeof refreshTokenSchema>;

export const createGroupSchema = z.strictObject({
  name: nameSchema,
  displayName: nameSchema,
  currency: currencySchema.optional(),
  timeZone: timeZoneSchema.optional(),
});
export type CreateGroupInput = z.output<typeof createGroupSchema>;

export const joinGroupSchema = z.strictObject({
  inviteCode: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH)
    .regex(/^[A-Z0-9]*$/),
  displayName: nameSchema,
});
export type JoinGroupInput = z.output<typeof joinGroupSchema>;

export const memberAccessSchema = z.strictObject({
  role: z.enum(ROLES).exclude(['owner']).optional(),
  permissions: z
    .array(z.enum(PERMISSIONS))
    .overwrite((permissions) => [...new Set(permissions)])
    .optional(),
});
export type MemberAccessInput = z.output<typeof memberAccessSchema>;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface User {
  id: string;
  email: string;
}

export interface Membership {
  group: Group;
  member: Member;
}

/** The reply of `GET /me`. */
export interface Account {
  user: User;
  member: Member | null;
  group: Group | null;
}
