// Bodies and replies of the account and membership routes, which are not mutations.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { LANGUAGES, PERMISSIONS, ROLES } from '../records/enums';
import type { Group, Member } from '../records/record-types';
import { currencySchema, idSchema, nameSchema, noteSchema, timeZoneSchema } from './field-schemas';

export const INVITE_CODE_LENGTH = 6;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;

function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);
const currentPasswordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);

export const signUpSchema = z.strictObject({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.strictObject({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.output<typeof signInSchema>;

export const refreshTokenSchema = z.strictObject({ refreshToken: z.string().min(1).max(2_000) });
export type RefreshTokenInput = z.output<typeof refreshTokenSchema>;

export const changePasswordSchema = z.strictObject({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;

export const requestPasswordResetSchema = z.strictObject({
  email: emailSchema,
  /** The language of the mail. Defaults to the request's `Accept-Language`. */
  language: z.enum(LANGUAGES).optional(),
});
export type RequestPasswordResetInput = z.output<typeof requestPasswordResetSchema>;

export const confirmPasswordResetSchema = z.strictObject({
  email: emailSchema,
  code: z.string().overwrite(normalizeCode).length(RESET_CODE_LENGTH).regex(/^\d*$/),
  password: newPasswordSchema,
});
export type ConfirmPasswordResetInput = z.output<typeof confirmPasswordResetSchema>;

export const registerDeviceSchema = z.strictObject({ deviceToken: noteSchema });
export type RegisterDeviceInput = z.output<typeof registerDeviceSchema>;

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
    .overwrite(normalizeCode)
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

export const transferOwnershipSchema = z.strictObject({ memberId: idSchema });
export type TransferOwnershipInput = z.output<typeof transferOwnershipSchema>;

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
