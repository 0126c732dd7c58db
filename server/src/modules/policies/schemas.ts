import { z } from 'zod';
import { instantSchema } from '../../http/field-schemas.ts';

/** In display order. */
export const policyIds = ['terms', 'privacy', 'content'] as const;

export const policySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    version: z.string(),
    body: z.string().describe('Markdown'),
    bodyHtml: z.string().describe('`body` as an HTML fragment, without the title'),
    publishedAt: instantSchema,
  })
  .meta({ id: 'Policy' });

export type Policy = z.output<typeof policySchema>;
