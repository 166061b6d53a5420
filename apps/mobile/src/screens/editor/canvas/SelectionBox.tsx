import {
  clipFrameToCanvas,
  getCenter,
  getFrame,
  rotateVector,
  type Anchor,
  type Frame,
} from '@toran/design';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getFrameStyle } from '../../../components/poster/boxStyle';
import { spacing } from '../../../theme/tokens';
import { findLayer, isPanelExpanded } from '../editorStore';
import { useEditor, useShallowEditor } from '../useEditor';
import { ResizeHandle, RotationHandle, type HandleProps } from './Handles';
import type { Viewport } from './viewport';

const ALL_ANCHORS: Anchor[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
/** A QR code keeps its proportions, and two handles leave room to drag it. */
const QR_CODE_ANCHORS: Anchor[] = [
  { x: -1, y: -1 },
  { x: 1, y: 1 },
];
/** A box lower than a touch target has room for only two handles. */
const COMPACT_ANCHORS: Anchor[] = [
  { x: -1, y: -1 },
  { x: 1, y: 0 },
];
/** From the edge of the layer to the centre of the rotation handle, in points. */
const ROTATION_HANDLE_GAP = 30;

/** Prefers below the layer, then above it. A layer that fills the canvas has the handle inside. */
function getRotationHandleDistance(frame: Frame, { canvas, scale }: Viewport): number {
  const gap = ROTATION_HANDLE_GAP / scale;
  const outside = frame.height / 2 + gap;
  const center = getCenter(frame);
  const distance = [outside, -outside].find((candidate) => {
    const { x, y } = rotateVector({ x: 0, y: candidate }, frame.rotation);
    const position = { x: center.x + x, y: center.y + y };
    return (
      position.x > 0 && position.x < canvas.width && position.y > 0 && position.y < canvas.height
    );
  });
  return distance ?? Math.min(frame.height, canvas.height) / 2 - gap;
}

export function SelectionOutline() {
  return (
    <View className="pointer-events-none absolute -inset-[3px] border border-secondary">
      <View className="flex-1 border-2 border-surface" />
    </View>
  );
}

/** The outline and handles of the selected layer. `LiveOverlay` replaces it during a gesture. */
export function SelectionBox(props: HandleProps) {
  const { layerId, viewport } = props;
  const { canvas, scale, liveEdit } = viewport;
  const hasHandles = !useEditor(isPanelExpanded);
  const frame = useShallowEditor((state) => {
    const layer = findLayer(state, layerId);
    return layer && getFrame(layer);
  });
  const isQrCode = useEditor((state) => findLayer(state, layerId)?.kind === 'qrCode');
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: liveEdit.get() ? 0 : 1 }));
  if (!frame) {
    return null;
  }

  const visibleFrame = clipFrameToCanvas(frame, canvas);
  const boxAnchors = visibleFrame.height * scale < spacing.touch ? COMPACT_ANCHORS : ALL_ANCHORS;
  const anchors = isQrCode ? QR_CODE_ANCHORS : boxAnchors;
  return (
    <Animated.View
      aria-hidden
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, visibilityStyle]}
    >
      <View pointerEvents="box-none" style={getFrameStyle(visibleFrame, scale)}>
        <SelectionOutline />
        {hasHandles &&
          anchors.map((anchor) => (
            <ResizeHandle key={`${anchor.x},${anchor.y}`} anchor={anchor} {...props} />
          ))}
      </View>
      {hasHandles && !isQrCode && (
        <View pointerEvents="box-none" style={getFrameStyle(frame, scale)}>
          <RotationHandle distance={getRotationHandleDistance(frame, viewport)} {...props} />
        </View>
      )}
    </Animated.View>
  );
}
