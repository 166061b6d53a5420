import { getFrame, rotateFrame, scaleFrame, snapRotation, type Frame } from '@toran/design';
import { useMemo } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEditor, useEditorStore } from '../useEditor';
import { commitTransform } from './commitEdits';
import { NO_GUIDES, showTransform } from './liveEdits';
import type { Viewport } from './viewport';

const PINCH_ID = 'pinch';
const CENTER = { x: 0, y: 0 };

type Pinch = { layerId: string; startFrame: Frame; factor: number; degrees: number };

/** Returns the two-finger gestures that scale and rotate the selected layer from anywhere. */
export function usePinchGestures(viewport: Viewport): GestureType[] {
  const editorStore = useEditorStore();
  const isEnabled = useEditor((state) => state.activeTool !== 'crop');
  const pinch = useSharedValue<Pinch | null>(null);

  return useMemo(() => {
    const { geometry, liveEdit, activeGestureId } = viewport;

    function commitPinch(layerId: string, frame: Frame): void {
      commitTransform(editorStore, viewport, layerId, frame);
    }

    function startPinch(): void {
      'worklet';
      const { poses, selectedLayerId } = geometry.get();
      const live = liveEdit.get();
      // The first finger may have begun to drag a layer.
      const layerId = selectedLayerId ?? live?.layerId;
      const pose = layerId === undefined ? undefined : (live?.poses[layerId] ?? poses[layerId]);
      if (layerId !== undefined && pose && pinch.get() === null) {
        activeGestureId.set(PINCH_ID);
        pinch.set({ layerId, startFrame: getFrame(pose), factor: 1, degrees: 0 });
        showTransform(viewport, layerId, { frame: getFrame(pose), guides: NO_GUIDES });
      }
    }

    function updatePinch(changes: Partial<Pinch>): void {
      'worklet';
      const previous = pinch.get();
      if (previous) {
        const { layerId, startFrame, factor, degrees } = { ...previous, ...changes };
        pinch.set({ layerId, startFrame, factor, degrees });
        const frame = rotateFrame(scaleFrame(startFrame, factor, CENTER), degrees);
        const snapped = degrees === 0 ? { frame, guides: NO_GUIDES } : snapRotation(frame);
        showTransform(viewport, layerId, snapped);
      }
    }

    /** Both gestures end together, and the first to do so commits. */
    function endPinch(): void {
      'worklet';
      const live = liveEdit.get();
      if (pinch.get() !== null) {
        pinch.set(null);
        activeGestureId.set(null);
        if (live) {
          scheduleOnRN(commitPinch, live.layerId, live.frame);
        }
      }
    }

    return [
      Gesture.Pinch()
        .withTestId(PINCH_ID)
        .enabled(isEnabled)
        .onStart(startPinch)
        .onUpdate(({ scale }) => updatePinch({ factor: scale }))
        .onEnd(endPinch),
      Gesture.Rotation()
        .withTestId('two-finger-rotation')
        .enabled(isEnabled)
        .onStart(startPinch)
        .onUpdate(({ rotation }) => updatePinch({ degrees: (rotation * 180) / Math.PI }))
        .onEnd(endPinch),
    ];
  }, [editorStore, isEnabled, pinch, viewport]);
}
