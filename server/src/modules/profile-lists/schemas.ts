import { z } from 'zod';

export const listOrderSchema = z
  .object({
    orderedIds: z
      .array(z.uuid().toLowerCase())
      .refine((ids) => new Set(ids).size === ids.length, 'Expected no duplicate id')
      .describe('Every id of the list, in the new order'),
  })
  .meta({ id: 'ListOrder', example: { orderedIds: ['0b0e7c0e-5a44-4f0b-9a53-6d1f4f2f8a11'] } });
