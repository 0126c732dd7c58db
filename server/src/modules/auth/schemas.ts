import { z } from 'zod';
import { createTextSchema } from '../../http/field-schemas.ts';
import { limits, patterns, textRules } from '../../limits.ts';
import { accountSchema } from '../accounts/schemas.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(limits.emailMaxLength, { abort: true })
  .regex(new RegExp(patterns.email), 'Expected an email address');

const appIdSchema = z.string().regex(/^[\w.-]{1,100}$/);
const deviceNameSchema = createTextSchema(textRules.deviceName);

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest', example: { email: 'owner@bakery.example' } });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/\s/g, ''))
      .regex(new RegExp(`^\\d{${limits.codeLength}}$`)),
    deviceName: deviceNameSchema.optional(),
    appId: appIdSchema.optional(),
  })
  .meta({ id: 'CodeVerification', example: { email: 'owner@bakery.example', code: '004271' } });

export const deviceSignInSchema = z
  .object({ deviceToken: z.string(), appId: appIdSchema, deviceName: deviceNameSchema.optional() })
  .meta({ id: 'DeviceSignIn', example: { deviceToken: 'device-token', appId: 'awning' } });

export const deviceStatusRequestSchema = z
  .object({ deviceToken: z.string() })
  .meta({ id: 'DeviceStatusRequest', example: { deviceToken: 'device-token' } });

export const deviceStatusSchema = z.object({ email: z.string() }).meta({ id: 'DeviceStatus' });

export const signInResultSchema = z
  .object({ token: z.string(), deviceToken: z.string(), account: accountSchema })
  .meta({ id: 'SignInResult' });

export const logoutRequestSchema = z
  .object({ scope: z.enum(['app', 'all']) })
  .meta({ id: 'LogoutRequest', example: { scope: 'app' } });

export type CodeVerification = z.output<typeof codeVerificationSchema>;
export type DeviceSignIn = z.output<typeof deviceSignInSchema>;
export type SignInResult = z.output<typeof signInResultSchema>;
