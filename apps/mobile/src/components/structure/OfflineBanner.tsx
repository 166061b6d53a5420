import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

/** Renders nothing while the server is reachable. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      role="alert"
      className="mx-screenInset mb-3 flex-row items-center gap-3 rounded-input bg-surfaceInset px-4 py-3"
    >
      <Icon name="wifi-off" />
      <View className="flex-1">
        <Text variant="label">{t('common.offline.title')}</Text>
        <Text variant="detail" color="textSecondary">
          {t('common.offline.banner')}
        </Text>
      </View>
    </View>
  );
}
