import { queryOptions } from '@tanstack/react-query';
import { getOrganisation, ignoreNotFound } from '@/api';

/** The API's 404 becomes `organisation: null`, so that it is cached and shown offline too. */
export const membershipOptions = queryOptions({
  queryKey: ['membership'],
  queryFn: async ({ signal }) => {
    const response = await getOrganisation({ signal }).catch(ignoreNotFound);
    return { organisation: response ? response.data : null };
  },
});
