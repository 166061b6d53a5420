import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import diwali from '../../../assets/samples/diwali.webp';
import dosa from '../../../assets/samples/dosa.webp';
import eid from '../../../assets/samples/eid.webp';
import holi from '../../../assets/samples/holi.webp';
import salon from '../../../assets/samples/salon.webp';
import { shadows } from '../../theme/tokens';

const COLLAGE_WIDTH = 390;
const COLLAGE_HEIGHT = 304;
const MIN_SCALE = 0.45;
const MAX_SCALE = 1.15;

/** In drawing order, positioned at scale 1. */
const POSTERS = [
  { source: salon, left: 2, top: 6, width: 116, rotate: '-7deg' },
  { source: holi, left: 275, top: 6, width: 116, rotate: '7deg' },
  { source: dosa, left: 3, top: 154, width: 116, rotate: '-5deg' },
  { source: eid, left: 273, top: 154, width: 116, rotate: '5deg' },
  { source: diwali, left: 102, top: 37, width: 186, rotate: '0deg' },
];

/** Takes the height that its siblings leave, and shows nothing when that is too little. */
export function PosterCollage() {
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      className="grow items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / COLLAGE_WIDTH, layout.height / COLLAGE_HEIGHT, MAX_SCALE))
      }
    >
      {scale >= MIN_SCALE && (
        <View
          testID="poster-collage"
          className="absolute"
          style={{ width: COLLAGE_WIDTH, height: COLLAGE_HEIGHT, transform: [{ scale }] }}
        >
          {POSTERS.map(({ source, rotate, ...position }) => (
            <View
              key={rotate}
              className="absolute rounded-thumbnail bg-surface p-[3px]"
              style={[position, shadows.high, { transform: [{ rotate }] }]}
            >
              <Image source={source} style={{ aspectRatio: 4 / 5, borderRadius: 11 }} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
