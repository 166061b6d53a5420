import type { LanguageCode } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { PosterStyle } from '../../../api/types';
import { CheckMark } from '../../../components/catalog/CheckMark';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { STYLES, StyleThumbnail } from './StyleThumbnail';

type StylePickerProps = {
  selectedStyle: PosterStyle;
  language: LanguageCode;
  onSelect: (style: PosterStyle) => void;
};

export function StylePicker({ selectedStyle, language, onSelect }: StylePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('ai.style')} className="gap-1">
      <Text variant="label" className="px-screenInset">
        {t('ai.style')}
      </Text>
      <ScrollView
        horizontal
        contentContainerClassName="px-4"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {STYLES.map((style) => {
          const isSelected = style === selectedStyle;
          return (
            <Touchable
              key={style}
              role="radio"
              aria-label={t(`ai.styles.${style}`)}
              aria-checked={isSelected}
              className="w-[82px] items-center gap-0.5"
              onPress={() => onSelect(style)}
            >
              <View
                className={`rounded-[18px] border-2 p-0.5 ${isSelected ? 'border-textPrimary' : 'border-transparent'}`}
              >
                <StyleThumbnail style={style} language={language} />
                {isSelected && <CheckMark size={22} className="absolute right-1.5 top-1.5" />}
              </View>
              <Text
                variant={isSelected ? 'label' : 'detail'}
                className="text-center"
                style={{ fontSize: 12 }}
              >
                {t(`ai.styles.${style}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
