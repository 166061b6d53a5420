import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

type QueryStatus = Pick<UseQueryResult, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

/** Returns true if `query` has nothing to show, because it failed or the phone is offline. */
export function hasLoadFailed(query: QueryStatus): boolean {
  return query.data === undefined && (query.isPaused || query.error !== null);
}

type LoadFailureProps = { query: QueryStatus };

export function LoadFailure({ query }: LoadFailureProps) {
  const { t } = useTranslation();
  const isOffline = query.isPaused || hasErrorCode(query.error, 'unreachable');
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.needsConnection' : 'common.loadFailed.title')}
      body={t(isOffline ? 'common.offline.body' : 'common.loadFailed.body')}
    >
      {!query.isPaused && (
        <Button
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      )}
    </EmptyState>
  );
}
