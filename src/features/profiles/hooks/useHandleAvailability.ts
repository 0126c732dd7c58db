import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { checkHandleOptions } from '@/api';
import { transientQueryMeta } from '@/api/queryClient';
import { findHandleViolation } from '../handle';

const CHECK_DELAY_MS = 400;

/** The query is keyed by the current handle, so an answer for an earlier one is never shown. */
export function useHandleAvailability(handle: string) {
  const [settledHandle] = useDebounce(handle, CHECK_DELAY_MS);
  const query = useQuery({
    ...checkHandleOptions({ path: { handle } }),
    enabled: settledHandle === handle && findHandleViolation(handle) === null,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: transientQueryMeta,
  });
  return {
    query,
    availability: query.isPlaceholderData ? undefined : query.data,
    /** The origin is taken from the previous answer, so the address follows each keystroke. */
    publicUrl: query.data?.publicUrl?.replace(/[^/]*$/, () => handle),
  };
}

export type HandleCheck = ReturnType<typeof useHandleAvailability>;
