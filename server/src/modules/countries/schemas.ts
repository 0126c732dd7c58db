import { z } from 'zod';

export const countrySchema = z
  .object({ code: z.string().describe('ISO 3166-1 alpha-2'), name: z.string() })
  .meta({ id: 'Country' });

export type Country = z.output<typeof countrySchema>;
