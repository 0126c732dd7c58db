import { z } from 'zod';
import { createTextSchema, instantSchema } from '../../http/field-schemas.ts';
import { textRules } from '../../limits.ts';

export const bioRevisionSchema = z
  .object({ bio: z.string(), bioVersion: z.int(), deviceName: z.string(), savedAt: instantSchema })
  .meta({ id: 'BioRevision' });

export const bioSaveSchema = z
  .object({
    bio: createTextSchema(textRules.bio),
    baseVersion: z.int().min(0).describe('The bioVersion that the text was edited from'),
  })
  .meta({ id: 'BioSave', example: { bio: 'Fresh bread every morning.', baseVersion: 0 } });

export type BioRevision = z.output<typeof bioRevisionSchema>;
export type BioSave = z.output<typeof bioSaveSchema>;
