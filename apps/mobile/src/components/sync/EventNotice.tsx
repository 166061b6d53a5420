import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useAppContext';
import { updateDeviceState } from '../../state/deviceStateStore';
import { SyncNotice } from './SyncNotice';

/** Tells of one past event at a time, until the user dismisses it. */
export function EventNotice() {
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
