import { ASPECTS, type Aspect } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionTile } from '../../../components/controls/OptionTile';
import { Text } from '../../../components/controls/Text';

const ASPECT_OPTIONS = {
  '1:1': { name: 'square', outline: { width: 20, height: 20 } },
  '4:5': { name: 'post', outline: { width: 19, height: 24 } },
  '9:16': { name: 'status', outline: { width: 15, height: 26 } },
} as const;

type AspectPickerProps = { selectedAspect: Aspect; onSelect: (aspect: Aspect) => void };

export function AspectPicker({ selectedAspect, onSelect }: AspectPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('ai.size')} className="gap-1.5 px-screenInset">
      <Text variant="label">{t('ai.size')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {ASPECTS.map((aspect) => {
          const { name, outline } = ASPECT_OPTIONS[aspect];
          const isSelected = aspect === selectedAspect;
          return (
            <OptionTile
              key={aspect}
              label={`${t(`ai.aspects.${name}`)}, ${aspect}`}
              isSelected={isSelected}
              className="min-h-14 grow flex-row items-center justify-center gap-2 px-2 py-1.5"
              onSelect={() => onSelect(aspect)}
            >
              <View
                className={`rounded-[5px] border-2 ${isSelected ? 'border-textInverse' : 'border-textPrimary'}`}
                style={outline}
              />
              <View className="shrink">
                <Text variant="bodyStrong" color={isSelected ? 'textInverse' : 'textPrimary'}>
                  {aspect}
                </Text>
                <Text variant="caption" color={isSelected ? 'outline' : 'textTertiary'}>
                  {t(`ai.aspects.${name}`)}
                </Text>
              </View>
            </OptionTile>
          );
        })}
      </View>
    </View>
  );
}
