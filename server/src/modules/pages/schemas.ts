import { z } from 'zod';
import { clientIdSchema, createTextSchema } from '../../http/field-schemas.ts';
import { limits, patterns, textRules } from '../../limits.ts';

export const pageSchema = z
  .object({
    id: z.uuid(),
    profileId: z.uuid(),
    title: z.string(),
    slug: z.string(),
    body: z.string(),
    position: z.int(),
  })
  .meta({ id: 'Page' });

const pageFieldsSchema = z.object({
  title: createTextSchema(textRules.pageTitle),
  slug: z
    .string()
    .trim()
    .toLowerCase()
    .max(limits.slugMaxLength, { abort: true })
    .regex(new RegExp(patterns.slug)),
  body: createTextSchema(textRules.pageBody).optional(),
});

export const pageCreationSchema = pageFieldsSchema.extend({ id: clientIdSchema }).meta({
  id: 'PageCreation',
  example: { title: 'Our story', slug: 'our-story', body: 'We have baked here since 2019.' },
});

export const pageUpdateSchema = pageFieldsSchema
  .partial()
  .meta({ id: 'PageUpdate', example: { title: 'About us' } });

export type Page = z.output<typeof pageSchema>;
export type PageCreation = z.output<typeof pageCreationSchema>;
export type PageUpdate = z.output<typeof pageUpdateSchema>;
