import { z } from 'zod';
import { instantSchema } from '../../http/field-schemas.ts';

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: instantSchema,
    orgId: z.uuid().nullable(),
    deletionRequestedAt: instantSchema.nullable(),
    purgeAt: instantSchema.nullable().describe('When a requested deletion becomes permanent'),
  })
  .meta({ id: 'Account' });

export const deletionRequestSchema = z
  .object({
    confirmation: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^DELETE$/, 'Expected DELETE'),
  })
  .meta({ id: 'AccountDeletionRequest', example: { confirmation: 'DELETE' } });

export const leaderboardPrefsSchema = z
  .object({
    showName: z.boolean(),
    showAvatar: z.boolean(),
    showBadges: z.boolean(),
    showActivity: z.boolean(),
  })
  .meta({ id: 'LeaderboardPrefs' });

export const leaderboardPrefsUpdateSchema = leaderboardPrefsSchema
  .partial()
  .meta({ id: 'LeaderboardPrefsUpdate', example: { showName: true } });

export type Account = z.output<typeof accountSchema>;
export type LeaderboardPrefs = z.output<typeof leaderboardPrefsSchema>;
