import { z } from 'zod';
import { itemKind } from '../../db/schema/index.ts';
import { clientIdSchema, createTextSchema } from '../../http/field-schemas.ts';
import { limits, textRules } from '../../limits.ts';
import { isCirculatingCurrency } from '../currencies/service.ts';

const itemKindSchema = z.enum(itemKind.enumValues).meta({ id: 'ItemKind' });

export const itemSchema = z
  .object({
    id: z.uuid(),
    profileId: z.uuid(),
    kind: itemKindSchema,
    name: z.string(),
    description: z.string(),
    priceMinor: z.int().nullable(),
    currency: z.string(),
    imageUrl: z.string().nullable(),
    visible: z.boolean(),
    position: z.int(),
  })
  .meta({ id: 'Item' });

const itemFieldsSchema = z.object({
  kind: itemKindSchema,
  name: createTextSchema(textRules.itemName),
  description: createTextSchema(textRules.itemDescription).optional(),
  priceMinor: z.int().min(0).max(limits.priceMaxMinor).nullable().optional(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(isCirculatingCurrency, 'Expected a code from GET /currencies'),
  visible: z.boolean().optional(),
});

export const itemCreationSchema = itemFieldsSchema.extend({ id: clientIdSchema }).meta({
  id: 'ItemCreation',
  example: { kind: 'service', name: 'Sourdough class', priceMinor: 2500, currency: 'EUR' },
});

export const itemUpdateSchema = itemFieldsSchema
  .partial()
  .meta({ id: 'ItemUpdate', example: { visible: false } });

export type Item = z.output<typeof itemSchema>;
export type ItemCreation = z.output<typeof itemCreationSchema>;
export type ItemUpdate = z.output<typeof itemUpdateSchema>;
