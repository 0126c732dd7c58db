import { z } from 'zod';
import { featureRequestCategory } from '../../db/schema/index.ts';
import { clientIdSchema, createTextSchema, instantSchema } from '../../http/field-schemas.ts';
import { textRules } from '../../limits.ts';

const categorySchema = z
  .enum(featureRequestCategory.enumValues)
  .meta({ id: 'FeatureRequestCategory' });

export const featureRequestSchema = z
  .object({
    id: z.uuid(),
    accountId: z.uuid(),
    title: z.string(),
    details: z.string(),
    category: categorySchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'FeatureRequest' });

export const featureRequestCreationSchema = z
  .object({
    id: clientIdSchema,
    title: createTextSchema(textRules.featureRequestTitle),
    details: createTextSchema(textRules.featureRequestDetails).optional(),
    category: categorySchema.optional(),
  })
  .meta({
    id: 'FeatureRequestCreation',
    example: { title: 'Opening hours', category: 'profiles' },
  });

export type FeatureRequest = z.output<typeof featureRequestSchema>;
export type FeatureRequestCreation = z.output<typeof featureRequestCreationSchema>;
