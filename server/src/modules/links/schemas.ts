import { z } from 'zod';
import {
  clientIdSchema,
  createTextSchema,
  describeIssue,
  instantSchema,
} from '../../http/field-schemas.ts';
import { limits, textRules } from '../../limits.ts';
import { findLinkUrlViolation } from './url.ts';

const MIN_SCHEDULE_YEAR = 1970;
const MAX_SCHEDULE_YEAR = 9999;
const URL_EXPECTATION = `http or https URL of at most ${limits.linkUrlMaxLength} characters, without credentials`;

const linkUrlSchema = z
  .string()
  .trim()
  .superRefine((url, context) => {
    const violation = findLinkUrlViolation(url);
    if (!violation) return;
    context.addIssue({
      code: 'custom',
      ...describeIssue(violation, `Expected an ${URL_EXPECTATION}`),
    });
  })
  .transform((url) => new URL(url).href)
  .describe(`An ${URL_EXPECTATION}. Stored in its WHATWG serialization.`);

function isInScheduleRange(instant: Date): boolean {
  const year = instant.getUTCFullYear();
  return year >= MIN_SCHEDULE_YEAR && year <= MAX_SCHEDULE_YEAR;
}

const scheduleInstantSchema = instantSchema
  .transform((instant) => new Date(instant))
  .refine(isInScheduleRange, `Expected a year from ${MIN_SCHEDULE_YEAR} to ${MAX_SCHEDULE_YEAR}`)
  .nullable();

export const linkSchema = z
  .object({
    id: z.uuid(),
    profileId: z.uuid(),
    title: z.string(),
    url: z.string(),
    starred: z.boolean(),
    position: z.int(),
    startsAt: instantSchema.nullable(),
    endsAt: instantSchema.nullable(),
  })
  .meta({ id: 'Link' });

const linkFieldsSchema = z.object({
  title: createTextSchema(textRules.linkTitle),
  url: linkUrlSchema,
  starred: z.boolean().optional().describe('A change moves the link to the end of its new group'),
  startsAt: scheduleInstantSchema.optional(),
  endsAt: scheduleInstantSchema.optional(),
});

export const linkCreationSchema = linkFieldsSchema.extend({ id: clientIdSchema }).meta({
  id: 'LinkCreation',
  example: { title: 'Order ahead', url: 'https://bakery.example/order' },
});

export const linkUpdateSchema = linkFieldsSchema
  .partial()
  .meta({ id: 'LinkUpdate', example: { starred: true } });

export type Link = z.output<typeof linkSchema>;
export type LinkCreation = z.output<typeof linkCreationSchema>;
export type LinkUpdate = z.output<typeof linkUpdateSchema>;
