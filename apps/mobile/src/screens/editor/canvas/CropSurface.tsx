import {
  getImageBox,
  panCrop,
  zoomCrop,
  type ImageCrop,
  type ImageLayer,
  type Size,
} from '@toran/design';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getBoxStyle } from '../../../components/poster/boxStyle';
import { getMaskStyle } from '../../../components/poster/ImageLayerView';
import { useImageUri } from '../../../hooks/useImageUri';
import { NUDGES } from '../adjustments';
import { useEditorStore } from '../useEditor';
import type { Viewport } from './viewport';

type CropImageProps = {
  layer: ImageLayer;
  imageSize: Size;
  liveCrop: SharedValue<ImageCrop>;
  scale: number;
  onLoad?: (imageSize: Size) => void;
};

/** Draws the whole image, relative to the layer's box. Only its transform follows `liveCrop`. */
function CropImage({ layer, imageSize, liveCrop, scale, onLoad }: CropImageProps) {
  const uri = useImageUri(layer.source).data;
  const baseBox = getImageBox({ ...layer, crop: { ...layer.crop, zoom: 1 } }, imageSize);
  const cropStyle = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    const box = getImageBox({ ...layer, crop }, imageSize);
    return {
      transform: [
        { translateX: (box.x + (box.width - baseBox.width) / 2) * scale },
        { translateY: (box.y + (box.height - baseBox.height) / 2) * scale },
        { scale: crop.zoom },
      ],
    };
  });
  return (
    <Animated.View style={[getBoxStyle({ ...baseBox, x: 0, y: 0 }, scale), cropStyle]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          // The view is enlarged by a transform, which would blur a downscaled image.
          allowDownscaling={false}
          cachePolicy="memory"
          // Cropping here would also crop the size that `onLoad` reports.
          contentFit="contain"
          style={{ flex: 1 }}
          onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
        />
      )}
    </Animated.View>
  );
}

type CropSurfaceProps = { layer: ImageLayer; viewport: Viewport };

/** Covers the canvas. A drag moves the image inside its mask, and a pinch zooms it. */
export function CropSurface({ layer, viewport: { scale } }: CropSurfaceProps) {
  const { t } = useTranslation();
  const { editLayer } = useEditorStore().getState();
  const [loadedSize, setLoadedSize] = useState<Size | null>(null);
  const imageSize = loadedSize ?? { width: layer.width, height: layer.height };
  const liveCrop = useSharedValue(layer.crop);
  const activeGestureCount = useSharedValue(0);

  useEffect(() => liveCrop.set(layer.crop), [layer.crop, liveCrop]);

  function commitCrop(crop: ImageCrop): void {
    editLayer({ ...layer, crop });
  }

  function startGesture(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endGesture(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) {
      scheduleOnRN(commitCrop, liveCrop.get());
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (nudge) {
      commitCrop(panCrop(layer, imageSize, nudge.offset));
    }
  }

  const drag = Gesture.Pan()
    .withTestId('crop-drag')
    .minDistance(1)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      const offset = { x: changeX / scale, y: changeY / scale };
      liveCrop.set(panCrop({ ...layer, crop: liveCrop.get() }, imageSize, offset));
    })
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange }) => liveCrop.set(zoomCrop(liveCrop.get(), scaleChange)))
    .onEnd(endGesture);
  const imageProps = { layer, imageSize, liveCrop, scale };
  const maskStyle = getMaskStyle(layer, scale);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View
        accessible
        aria-label={t('editor.crop.surface')}
        accessibilityActions={NUDGES.map(({ name }) => ({
          name,
          label: t(`editor.adjustments.${name}`),
        }))}
        className="absolute inset-0 overflow-hidden rounded-md bg-scrim/60"
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View
          className="pointer-events-none"
          style={{
            ...getBoxStyle(layer, scale),
            transform: [{ rotate: `${layer.rotation}deg` }, { scaleX: layer.isMirrored ? -1 : 1 }],
          }}
        >
          <View className="absolute inset-0 opacity-40">
            <CropImage {...imageProps} onLoad={(size) => setLoadedSize(loadedSize ?? size)} />
          </View>
          <View className="absolute inset-0 overflow-hidden" style={maskStyle}>
            <CropImage {...imageProps} />
          </View>
          <View className="absolute inset-0 border-2 border-surface" style={maskStyle} />
        </View>
      </View>
    </GestureDetector>
  );
}
