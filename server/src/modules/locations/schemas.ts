import { z } from 'zod';
import { createTextSchema } from '../../http/field-schemas.ts';
import { textRules } from '../../limits.ts';
import { isCountryCode } from '../countries/service.ts';

export const locationSchema = z
  .object({
    profileId: z.uuid(),
    line1: z.string(),
    city: z.string(),
    country: z.string().describe('ISO 3166-1 alpha-2, or empty'),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    showPublic: z.boolean(),
  })
  .meta({ id: 'Location' });

export const locationUpdateSchema = z
  .object({
    line1: createTextSchema(textRules.addressLine),
    city: createTextSchema(textRules.city),
    country: z
      .string()
      .trim()
      .toUpperCase()
      .refine(
        (code) => code === '' || isCountryCode(code),
        'Expected a code from GET /countries, or an empty string',
      ),
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    showPublic: z.boolean(),
  })
  .partial()
  .meta({ id: 'LocationUpdate', example: { city: 'Bristol', country: 'GB' } });

export type Location = z.output<typeof locationSchema>;
export type LocationUpdate = z.output<typeof locationUpdateSchema>;
