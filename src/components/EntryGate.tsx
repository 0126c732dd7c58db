import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { QueryGate } from './QueryGate';

interface EntryGateProps<Entry> {
  query: UseQueryResult<Entry | null, unknown>;
  title: string;
  /** Not needed inside a gate that has already loaded the list. */
  skeleton?: ReactNode;
  children: (entry: Entry) => ReactNode;
}

/** `QueryGate` for an edit form, which stays mounted after its entry is deleted from the list. */
export function EntryGate<Entry>({ query, title, skeleton, children }: EntryGateProps<Entry>) {
  const [lastEntry, setLastEntry] = useState(query.data);
  if (query.data && query.data !== lastEntry) setLastEntry(query.data);
  const entry = query.data ?? lastEntry;
  if (entry) return children(entry);
  return (
    <QueryGate query={query} title={title} skeleton={skeleton}>
      {children}
    </QueryGate>
  );
}
