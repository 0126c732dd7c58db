import { z } from 'zod';

export const currencySchema = z
  .object({
    code: z.string().describe('ISO 4217'),
    name: z.string(),
    symbol: z.string().describe('Unique among all currencies'),
    exponent: z.int().describe('The number of decimals in ISO 4217'),
  })
  .meta({ id: 'Currency' });

export type Currency = z.output<typeof currencySchema>;
