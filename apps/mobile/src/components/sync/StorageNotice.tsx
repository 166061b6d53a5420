import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useAppContext';
import type { RecordState } from '../../state/records/recordStore';
import { showFailure } from '../../state/showFailure';
import { SyncNotice } from './SyncNotice';

type StorageState = Pick<
  RecordState<unknown>,
  'unreadableIds' | 'unstoredIds' | 'retryWrites' | 'discardUnreadable'
>;

/** Tells of records that could not be written to the phone, or read from it. */
export function StorageNotice() {
  const { t } = useTranslation();
  const { brandKits, drafts, exports } = useAccount();
  const states: StorageState[] = [useStore(brandKits), useStore(drafts), useStore(exports)];
  const unreadableCount = states.flatMap((state) => state.unreadableIds).length;

  function runOnStores(action: 'retryWrites' | 'discardUnreadable'): void {
    Promise.all(states.map((state) => state[action]())).catch(showFailure);
  }

  if (states.some((state) => state.unstoredIds.length > 0)) {
    return (
      <SyncNotice
        icon="warning-triangle"
        isUrgent
        title={t('sync.storageFull.title')}
        body={t('sync.storageFull.body')}
        action={{ label: t('sync.retry'), onPress: () => runOnStores('retryWrites') }}
      />
    );
  }
  return unreadableCount > 0 ? (
    <SyncNotice
      icon="warning-triangle"
      title={t('sync.unreadable.title', { count: unreadableCount })}
      body={t('sync.unreadable.body')}
      action={{
        label: t('sync.unreadable.discard', { count: unreadableCount }),
        onPress: () => runOnStores('discardUnreadable'),
      }}
    />
  ) : null;
}
