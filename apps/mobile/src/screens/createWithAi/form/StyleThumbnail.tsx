import type { LanguageCode } from '@toran/design';
import { Image } from 'expo-image';
import { View } from 'react-native';

import assamese from '../../../../assets/styles/as.webp';
import bengali from '../../../../assets/styles/bn.webp';
import english from '../../../../assets/styles/en.webp';
import gujarati from '../../../../assets/styles/gu.webp';
import hindi from '../../../../assets/styles/hi.webp';
import kannada from '../../../../assets/styles/kn.webp';
import malayalam from '../../../../assets/styles/ml.webp';
import marathi from '../../../../assets/styles/mr.webp';
import odia from '../../../../assets/styles/or.webp';
import punjabi from '../../../../assets/styles/pa.webp';
import tamil from '../../../../assets/styles/ta.webp';
import telugu from '../../../../assets/styles/te.webp';
import urdu from '../../../../assets/styles/ur.webp';
import type { PosterStyle } from '../../../api/types';
import { ThumbnailOutline } from '../../../components/poster/ThumbnailOutline';

/** In the order of the pictures in a strip. */
export const STYLES: PosterStyle[] = [
  'festive',
  'bold',
  'elegant',
  'classic',
  'playful',
  'minimal',
];

/** A strip has one picture of each style, side by side. */
const STRIPS: Record<LanguageCode, number> = {
  as: assamese,
  bn: bengali,
  en: english,
  gu: gujarati,
  hi: hindi,
  kn: kannada,
  ml: malayalam,
  mr: marathi,
  or: odia,
  pa: punjabi,
  ta: tamil,
  te: telugu,
  ur: urdu,
};
const WIDTH = 74;
const HEIGHT = 92;

type StyleThumbnailProps = { style: PosterStyle; language: LanguageCode };

export function StyleThumbnail({ style, language }: StyleThumbnailProps) {
  const left = -STYLES.indexOf(style) * WIDTH;
  return (
    <View className="overflow-hidden rounded-thumbnail" style={{ width: WIDTH, height: HEIGHT }}>
      <Image
        source={STRIPS[language]}
        contentFit="fill"
        style={{ position: 'absolute', left, width: STYLES.length * WIDTH, height: HEIGHT }}
      />
      <ThumbnailOutline />
    </View>
  );
}
