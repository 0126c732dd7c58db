import { z } from 'zod';
import { organisationRole } from '../../db/schema/index.ts';

export const organisationSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    domain: z.string(),
    role: z.enum(organisationRole.enumValues).meta({ id: 'OrganisationRole' }),
  })
  .meta({ id: 'Organisation' });

export type Organisation = z.output<typeof organisationSchema>;
