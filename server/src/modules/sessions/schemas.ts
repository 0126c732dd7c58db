import { z } from 'zod';
import { instantSchema } from '../../http/field-schemas.ts';

export const sessionSummarySchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string(),
    appId: z.string(),
    lastActiveAt: instantSchema,
    current: z.boolean(),
  })
  .meta({ id: 'Session' });

export type SessionSummary = z.output<typeof sessionSummarySchema>;
