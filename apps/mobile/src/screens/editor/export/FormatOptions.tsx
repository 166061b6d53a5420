import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Export } from '../../../api/types';
import { OptionTile } from '../../../components/controls/OptionTile';
import { Text } from '../../../components/controls/Text';

const FORMATS = ['jpg', 'png', 'mp4'] as const;

type FormatOptionsProps = {
  designType: 'poster' | 'video';
  selectedFormat: Export['format'];
  onSelect: (format: Export['format']) => void;
};

export function FormatOptions({ designType, selectedFormat, onSelect }: FormatOptionsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="label">{t('export.format')}</Text>
      <View role="radiogroup" className="flex-row gap-2">
        {FORMATS.map((format) => {
          const isSelected = format === selectedFormat;
          return (
            <OptionTile
              key={format}
              label={t(`export.formats.${format}.name`)}
              isSelected={isSelected}
              className="min-h-[72px] flex-1 items-center justify-center p-1"
              onSelect={() => onSelect(format)}
            >
              <Text variant="heading" color={isSelected ? 'textInverse' : 'textPrimary'}>
                {t(`export.formats.${format}.name`)}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'outline' : 'textSecondary'}
                className="text-center"
              >
                {t(`export.formats.${format}.${designType}Hint`)}
              </Text>
            </OptionTile>
          );
        })}
      </View>
    </View>
  );
}
