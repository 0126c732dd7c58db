import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorCode } from '@/api';
import { Screen, type ScreenProps } from '@/ui';
import { NotFoundScreen } from './NotFoundScreen';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryGateProps<Data> extends Pick<ScreenProps, 'title' | 'isTab'> {
  /** Null data means that the resource does not exist. */
  query: UseQueryResult<Data | null, unknown>;
  skeleton: ReactNode;
  /** Renders the whole screen once there is data. */
  children: (data: Data) => ReactNode;
}

export function QueryGate<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: QueryGateProps<Data>) {
  if (query.data === null || getErrorCode(query.error) === 'not_found') return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...screenProps}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
