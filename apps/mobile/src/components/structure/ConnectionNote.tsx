import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorToken } from '../../theme/tokens';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

type ConnectionNoteProps = { color?: ColorToken };

/** Shown under a button that is disabled because the phone is offline. */
export function ConnectionNote({ color = 'textSecondary' }: ConnectionNoteProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="wifi-off" size={16} color={color} />
      <Text variant="detail" color={color}>
        {t('common.needsConnection')}
      </Text>
    </View>
  );
}
