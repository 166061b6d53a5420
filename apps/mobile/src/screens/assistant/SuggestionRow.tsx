import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Suggestion } from '../../api/types';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { getLanguageName } from '../../i18n/names';

type SuggestionRowProps = { suggestion: Suggestion; onApply: () => void };

export function SuggestionRow({
  suggestion: { kind, text, language },
  onApply,
}: SuggestionRowProps) {
  const { t, i18n } = useTranslation();
  const kindLabel = t(`assistant.kinds.${kind}`);
  const languageName = getLanguageName(language);
  return (
    <Touchable
      aria-label={t('assistant.useText', { text })}
      className="min-h-16 flex-row items-center gap-3 bg-surface py-2 pl-3.5 pr-2.5"
      onPress={onApply}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption" color="textTertiary">
          {language === i18n.language
            ? kindLabel
            : t('assistant.kindInLanguage', { kind: kindLabel, language: languageName })}
        </Text>
        <Text variant="bodyStrong">{text}</Text>
      </View>
      <View className="min-h-touch justify-center rounded-full bg-secondarySubtle px-4">
        <Text variant="bodyStrong" color="secondary" style={{ fontSize: 14 }}>
          {t('assistant.use')}
        </Text>
      </View>
    </Touchable>
  );
}
