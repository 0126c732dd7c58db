import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { checkHandleOptions } from '@/api';
import { transientQueryMeta } from '@/api/queryClient';
import { findHandleViolation } from '../handle';

const CHECK_DELAY_MS = 400;

/** The query is keyed by the current handle, so an answer for an earlier one is never shown. */
export function useHandleAvailability(handle: string) {
  const [settledHandle] = useDebounce(handle, CHECK_DELAY_MS);
  return useQuery({
    ...checkHandleOptions({ path: { handle } }),
    enabled: settledHandle === handle && findHandleViolation(handle) === null,
    gcTime: 0,
    meta: transientQueryMeta,
  });
}
