import type { Size } from '@toran/design';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import confetti from '../../../assets/images/confetti.webp';
import { colors, shadows } from '../../theme/tokens';
import { fitSize } from '../poster/canvasSize';
import { Garland } from '../structure/Garland';

/** The points that everything but the preview takes, with the system bars. */
const RESERVED_HEIGHT = 460;
const MIN_PREVIEW_HEIGHT = 224;
const MAX_PREVIEW_WIDTH_RATIO = 0.72;

/** The `decoration` of a sheet that shows a finished export. */
export function ResultDecoration() {
  return (
    <View className="absolute inset-x-0 top-0 h-[420px] pt-4">
      <LinearGradient
        colors={[colors.celebration, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <Garland />
    </View>
  );
}

type ResultPreviewProps = {
  fileSize: Size;
  isTilted: boolean;
  renderContent: (size: Size) => ReactNode;
};

export function ResultPreview({ fileSize, isTilted, renderContent }: ResultPreviewProps) {
  const windowSize = useWindowDimensions();
  const size = fitSize(fileSize, {
    width: windowSize.width * MAX_PREVIEW_WIDTH_RATIO,
    height: Math.max(windowSize.height - RESERVED_HEIGHT, MIN_PREVIEW_HEIGHT),
  });
  return (
    <View className="-mx-screenInset mt-12 items-center">
      <Image source={confetti} contentFit="cover" style={StyleSheet.absoluteFill} />
      <View className={`rounded-thumbnail ${isTilted ? '-rotate-2' : ''}`} style={shadows.high}>
        <View className="overflow-hidden rounded-thumbnail bg-surfaceInset" style={size}>
          {renderContent(size)}
        </View>
      </View>
    </View>
  );
}
