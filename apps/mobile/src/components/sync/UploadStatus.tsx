import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/useAppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingChangeCount } from '../../hooks/useSync';
import { describeError } from '../../i18n/describeError';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { ProgressBar } from '../structure/ProgressBar';
import { SyncNotice } from './SyncNotice';

/** Shows the progress of the upload queue, or why it stopped. Renders nothing when it is empty. */
export function UploadStatus() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isSyncing, sentCount, recordProgress, runFailure, recordFailures } = useStore(
    sync.status,
  );
  const pendingCount = usePendingChangeCount();
  const isOnline = useIsOnline();
  const failure = recordFailures[0] ?? runFailure;

  if (pendingCount === 0 || !isOnline) {
    return null;
  }
  if (isSyncing) {
    const totalCount = sentCount + pendingCount;
    const label = t('sync.uploading', { position: sentCount + 1, count: totalCount });
    return (
      <View className="mx-screenInset mb-3 flex-row items-center gap-3 rounded-input bg-surfaceInset px-4 py-3">
        <Icon name="cloud-sync" />
        <View className="flex-1 gap-2">
          <Text variant="label">{label}</Text>
          <ProgressBar label={label} progress={(sentCount + (recordProgress ?? 0)) / totalCount} />
        </View>
      </View>
    );
  }
  return failure ? (
    <SyncNotice
      icon="cloud-sync"
      title={t('sync.notBackedUp', { count: pendingCount })}
      body={describeError(failure.error)}
      action={{ label: t('sync.retry'), onPress: () => void sync.syncNow() }}
    />
  ) : null;
}
