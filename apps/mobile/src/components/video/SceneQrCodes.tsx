import {
  areQrCodesShown,
  type BrandDetails,
  type QrCodeContext,
  type Scene,
  type SceneTrack,
} from '@toran/design';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { QrCodeLayers } from '../poster/QrCodeLayers';

type SceneQrCodesProps = {
  scene: Scene;
  track: SceneTrack;
  context: QrCodeContext;
  brand: BrandDetails | null;
  frameIndex: DerivedValue<number>;
  scale: number;
};

export function SceneQrCodes({ scene, track, frameIndex, ...layerProps }: SceneQrCodesProps) {
  const style = useAnimatedStyle(() => ({
    opacity: areQrCodesShown(track, frameIndex.get()) ? 1 : 0,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <QrCodeLayers layers={scene.layers} {...layerProps} />
    </Animated.View>
  );
}
