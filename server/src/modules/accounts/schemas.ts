import { z } from 'zod';
import { instantSchema } from '../../http/field-schemas.ts';

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: instantSchema,
    orgId: z.uuid().nullable(),
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Account' });

export type Account = z.output<typeof accountSchema>;
