import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeptText } from '../../api/types';
import { AnnouncedText } from '../controls/AnnouncedText';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

type KeptTextsProps = { keptTexts: KeptText[] };

/** Names the texts that stayed in the owner's words. */
export function KeptTexts({ keptTexts }: KeptTextsProps) {
  const { t } = useTranslation();
  const quotedTexts = keptTexts.map(({ text }) => t('designCopy.kept.quotedText', { text }));
  return (
    <View role="alert" className="flex-row gap-2.5 rounded-input bg-accentSubtle px-3.5 py-2.5">
      <Icon name="info-circle" size={20} color="accentText" />
      <View className="flex-1">
        <AnnouncedText variant="label">{t('designCopy.kept.title')}</AnnouncedText>
        <Text variant="detail" color="textSecondary" numberOfLines={3}>
          {quotedTexts.join('  ')}
        </Text>
      </View>
    </View>
  );
}
