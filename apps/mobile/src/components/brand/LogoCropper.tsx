import type { Box } from '@toran/design';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { ImageFile } from '../../services/types';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Slider } from '../controls/Slider';
import { getBoxStyle } from '../poster/boxStyle';
import {
  getCropRegion,
  getMaxZoom,
  getWholeImageCrop,
  MIN_ZOOM,
  panCrop,
  zoomCrop,
} from './logoCrop';

/** Leaves room for the heading and the controls on a short screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.38;

/** The actions that replace a drag for a screen reader, in fractions of the square's side. */
const NUDGES = [
  { name: 'moveLeft', x: -0.1, y: 0 },
  { name: 'moveUp', x: 0, y: -0.1 },
  { name: 'moveDown', x: 0, y: 0.1 },
  { name: 'moveRight', x: 0.1, y: 0 },
] as const;

type CheckerboardProps = { size: number };

function Checkerboard({ size }: CheckerboardProps) {
  return (
    <Svg width={size} height={size}>
      <Defs>
        <Pattern id="checkerboard" width={24} height={24} patternUnits="userSpaceOnUse">
          <Path d="M0 0h12v12H0zM12 12h12v12H12z" fill={colors.outline} />
        </Pattern>
      </Defs>
      <Rect width={size} height={size} fill="url(#checkerboard)" />
    </Svg>
  );
}

type LogoCropperProps = {
  photo: ImageFile;
  isSaving: boolean;
  /** `region` is in the pixels of `photo`. */
  onConfirm: (region: Box) => void;
};

export function LogoCropper({ photo, isSaving, onConfirm }: LogoCropperProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [crop, setCrop] = useState(() => getWholeImageCrop(photo));
  const size = Math.min(width - 2 * spacing.screenInset, height * MAX_WINDOW_HEIGHT_FRACTION);
  const region = getCropRegion(crop, photo);
  const photoBox = { x: -region.x, y: -region.y, width: photo.width, height: photo.height };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (nudge) {
      setCrop((current) => panCrop(current, photo, nudge.x, nudge.y));
    }
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      setCrop((current) => panCrop(current, photo, changeX / size, changeY / size)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setCrop((current) => zoomCrop(current, photo, current.zoom * scaleChange)),
    );

  return (
    <View className="gap-2.5">
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
        <View
          accessible
          testID="logo-crop-area"
          aria-label={t('editor.crop.surface')}
          accessibilityActions={NUDGES.map(({ name }) => ({
            name,
            label: t(`editor.adjustments.${name}`),
          }))}
          collapsable={false}
          className="self-center overflow-hidden rounded-banner bg-surface"
          onAccessibilityAction={handleAccessibilityAction}
        >
          <Checkerboard size={size} />
          <Image source={{ uri: photo.uri }} style={getBoxStyle(photoBox, size / region.width)} />
          <View className="absolute inset-0 rounded-banner border-2 border-textPrimary" />
        </View>
      </GestureDetector>
      <View className="flex-row items-center gap-3 px-2">
        <Icon name="media-image" size={17} color="textSecondary" />
        <Slider
          label={t('brand.logo.crop.zoom')}
          value={crop.zoom}
          minValue={MIN_ZOOM}
          maxValue={getMaxZoom(photo)}
          onChange={(zoom) => setCrop((current) => zoomCrop(current, photo, zoom))}
        />
        <Icon name="media-image" size={26} color="textSecondary" />
      </View>
      <Button
        label={t('brand.logo.crop.fit')}
        icon="crop"
        variant="secondary"
        isCompact
        isDisabled={crop.zoom === MIN_ZOOM}
        onPress={() => setCrop(getWholeImageCrop(photo))}
      />
      <Button
        label={t('brand.logo.crop.confirm')}
        isLoading={isSaving}
        onPress={() => onConfirm(region)}
      />
    </View>
  );
}
