import {
  listCanvasSnapTargets,
  moveFrame,
  rotateVector,
  snapFrame,
  type Layer,
} from '@toran/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';

import { getFrameStyle } from '../../../components/poster/boxStyle';
import { listFrameAdjustments } from '../adjustments';
import { describeLayer } from '../describeLayer';
import { findLayer } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import { commitSideDrag, commitTransform } from './commitEdits';
import { createLayerDrag } from './createLayerDrag';
import { listOtherFrames, showTransform } from './liveEdits';
import type { Viewport } from './viewport';

/** In points. */
const SNAP_DISTANCE = 5;

/** In canvas units. */
const WIDTH_ADJUSTMENTS = [
  { name: 'narrow', distance: -48 },
  { name: 'widen', distance: 48 },
] as const;

const TOUCH_ORDERS: Record<Layer['kind'], number> = { image: 0, shape: 0, text: 2, qrCode: 4 };

/**
 * Text is above pictures, so that a transparent corner cannot take a tap meant for it. The selected
 * layer is above the others of its kind, so that it can be dragged even if they cover it.
 */
function getTouchOrder(layer: Layer, isSelected: boolean): number {
  return TOUCH_ORDERS[layer.kind] + (isSelected ? 1 : 0);
}

type LayerTouchTargetProps = { layerId: string; viewport: Viewport; pinchGestures: GestureType[] };

/** A tap selects the layer, a second tap edits its text, and a drag moves it. */
export const LayerTouchTarget = memo(function LayerTouchTarget(props: LayerTouchTargetProps) {
  const { layerId, viewport, pinchGestures } = props;
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const layer = useEditor((state) => findLayer(state, layerId));
  const isSelected = useEditor((state) => state.selectedLayerId === layerId);
  if (!layer || (layer.isLocked && !isSelected)) {
    return null;
  }

  const { selectLayer, startTyping, transformLayer } = editorStore.getState();
  const { canvas, scale } = viewport;
  const frameAdjustments = listFrameAdjustments(layer);
  const widthAdjustments = layer.kind === 'qrCode' ? [] : WIDTH_ADJUSTMENTS;

  const activateLayer = (): void => {
    if (isSelected && layer.kind === 'text') {
      startTyping(layerId);
    } else {
      // A selected backdrop covers every picture, so a tap must be able to release it.
      selectLayer(layer.isLocked ? null : layerId);
    }
  };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const frameAdjustment = frameAdjustments.find(({ name }) => name === nativeEvent.actionName);
    const widthAdjustment = WIDTH_ADJUSTMENTS.find(({ name }) => name === nativeEvent.actionName);
    if (frameAdjustment) {
      transformLayer(layerId, frameAdjustment.adjustFrame(layer));
    } else if (widthAdjustment) {
      const offset = rotateVector({ x: widthAdjustment.distance, y: 0 }, layer.rotation);
      commitSideDrag(editorStore, layerId, 1, offset);
    } else {
      activateLayer();
    }
  };

  const canvasTargets = listCanvasSnapTargets(canvas);
  const drag = createLayerDrag(viewport, {
    gestureId: `drag-${layerId}`,
    layerId,
    showDrag: (startFrame, offset) => {
      'worklet';
      const targets = [...canvasTargets, ...listOtherFrames(viewport, layerId)];
      const snapped = snapFrame(moveFrame(startFrame, offset), targets, SNAP_DISTANCE / scale);
      showTransform(viewport, layerId, snapped);
    },
    commitDrag: (frame) => commitTransform(editorStore, viewport, layerId, frame),
  }).simultaneousWithExternalGesture(...pinchGestures);
  const tap = Gesture.Tap().runOnJS(true).onEnd(activateLayer);
  const description = describeLayer(layer, t);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="button"
        aria-label={
          layer.kind === 'text' ? t('editor.layer.text', { text: description }) : description
        }
        aria-selected={isSelected}
        accessibilityActions={[
          { name: 'activate' },
          ...[...frameAdjustments, ...widthAdjustments].map(({ name }) => ({
            name,
            label: t(`editor.adjustments.${name}`),
          })),
        ]}
        style={{ ...getFrameStyle(layer, scale), zIndex: getTouchOrder(layer, isSelected) }}
        onAccessibilityAction={handleAccessibilityAction}
        // Without it, VoiceOver taps the centre of the layer, which another layer can cover.
        onAccessibilityTap={activateLayer}
      />
    </GestureDetector>
  );
});
