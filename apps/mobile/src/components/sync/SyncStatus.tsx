import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useAppContext';
import { describeError } from '../../i18n/describeError';
import { updateDeviceState } from '../../state/deviceStateStore';
import type { RecordState } from '../../state/records/recordStore';
import { showToast } from '../../state/toastStore';
import { SyncNotice } from './SyncNotice';
import { UploadStatus } from './UploadStatus';

type StorageState = Pick<
  RecordState<unknown>,
  'unreadableIds' | 'unstoredIds' | 'retryWrites' | 'discardUnreadable'
>;

/** Tells of records that could not be written to the phone, or read from it. */
function StorageNotice() {
  const { t } = useTranslation();
  const { brandKits, drafts, exports } = useAccount();
  const states: StorageState[] = [useStore(brandKits), useStore(drafts), useStore(exports)];
  const unreadableCount = states.flatMap((state) => state.unreadableIds).length;

  function runOnStores(action: 'retryWrites' | 'discardUnreadable'): void {
    Promise.all(states.map((state) => state[action]())).catch((error: unknown) =>
      showToast(describeError(error), 'error'),
    );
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

/** Tells of one past event at a time, until the user dismisses it. */
function EventNotice() {
  const { t } = useTranslation();
  const { deviceState } = useAccount();
  const conflicts = useStore(deviceState, (state) => state.conflicts);
  const wasReset = useStore(deviceState, (state) => state.wasReset);
  const [conflict, ...laterConflicts] = conflicts;

  function dismiss(): void {
    void updateDeviceState(
      deviceState,
      conflict ? { conflicts: laterConflicts } : { wasReset: false },
    );
  }

  const action = { label: t('sync.dismiss'), onPress: dismiss };
  if (conflict) {
    const { recordKind, outcome, title } = conflict;
    const body = t(`sync.conflict.${recordKind}.${outcome}`, { title });
    return (
      <SyncNotice icon="info-circle" title={t('sync.conflict.title')} body={body} action={action} />
    );
  }
  return wasReset ? (
    <SyncNotice
      icon="info-circle"
      title={t('sync.settingsReset.title')}
      body={t('sync.settingsReset.body')}
      action={action}
    />
  ) : null;
}

/** Upload progress, failures with Retry, conflicts and storage faults. Empty when all is well. */
export function SyncStatus() {
  return (
    <>
      <StorageNotice />
      <UploadStatus />
      <EventNotice />
    </>
  );
}
