import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import bold from '../../../../assets/styles/bold.webp';
import classic from '../../../../assets/styles/classic.webp';
import elegant from '../../../../assets/styles/elegant.webp';
import festive from '../../../../assets/styles/festive.webp';
import minimal from '../../../../assets/styles/minimal.webp';
import playful from '../../../../assets/styles/playful.webp';
import type { PosterStyle } from '../../../api/types';
import { CheckMark } from '../../../components/catalog/CheckMark';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { ThumbnailOutline } from '../../../components/poster/ThumbnailOutline';

const THUMBNAILS: Record<PosterStyle, number> = {
  festive,
  bold,
  elegant,
  classic,
  playful,
  minimal,
};
const STYLES = Object.keys(THUMBNAILS) as PosterStyle[];

type StylePickerProps = { selectedStyle: PosterStyle; onSelect: (style: PosterStyle) => void };

export function StylePicker({ selectedStyle, onSelect }: StylePickerProps) {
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
                <View className="overflow-hidden rounded-thumbnail">
                  <Image source={THUMBNAILS[style]} style={{ width: 74, height: 92 }} />
                  <ThumbnailOutline />
                </View>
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
