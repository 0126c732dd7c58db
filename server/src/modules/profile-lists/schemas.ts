import { z } from 'zod';
import { limits } from '../../limits.ts';

const MAX_LIST_LENGTH = Math.max(
  limits.linksPerProfile,
  limits.itemsPerProfile,
  limits.pagesPerProfile,
);

const uniqueIdsSchema = z
  .array(z.uuid().toLowerCase())
  .refine((ids) => new Set(ids).size === ids.length, 'Expected no duplicate id');

export const listOrderSchema = z
  .object({
    // The length is checked first: reporting every element of a huge array would block the event loop.
    orderedIds: z
      .array(z.any())
      .max(MAX_LIST_LENGTH)
      .pipe(uniqueIdsSchema)
      .meta({
        description: 'Every id of the list, in the new order',
        items: { type: 'string', format: 'uuid' },
      }),
  })
  .meta({ id: 'ListOrder', example: { orderedIds: ['0b0e7c0e-5a44-4f0b-9a53-6d1f4f2f8a11'] } });
