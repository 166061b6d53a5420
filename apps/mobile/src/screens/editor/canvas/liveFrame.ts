import {
  applyFrame,
  getFrame,
  type Frame,
  type Layer,
  type Size,
  type Vector,
} from '@toran/design';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useEditorStore } from '../useEditor';

/** The frame of the layer under the finger. It lives on the UI thread until the finger lifts. */
export type LiveFrame = SharedValue<{ layerId: string; frame: Frame } | null>;

export type Viewport = {
  canvas: Size;
  /** Points per canvas unit. */
  scale: number;
  liveFrame: LiveFrame;
};

const MIN_DRAG_DISTANCE = 4;

export function getDisplayedFrame(liveFrame: LiveFrame, layerId: string, frame: Frame): Frame {
  'worklet';
  const live = liveFrame.get();
  return live?.layerId === layerId ? live.frame : frame;
}

/**
 * Returns a drag that shows the worklet `transformFrame` without a React render, and commits the
 * result as one edit on release. `offset` is in canvas units.
 */
export function useFrameDrag(
  layer: Layer,
  { scale, liveFrame }: Viewport,
  transformFrame: (frame: Frame, offset: Vector) => Frame,
): PanGesture {
  const { editLayer, selectLayer } = useEditorStore().getState();
  const layerId = layer.id;
  const startFrame = getFrame(layer);

  function commitFrame(frame: Frame): void {
    editLayer(applyFrame(layer, frame));
  }

  return Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => scheduleOnRN(selectLayer, layerId))
    .onUpdate(({ translationX, translationY }) => {
      const offset = { x: translationX / scale, y: translationY / scale };
      liveFrame.set({ layerId, frame: transformFrame(startFrame, offset) });
    })
    .onEnd(() => scheduleOnRN(commitFrame, getDisplayedFrame(liveFrame, layerId, startFrame)));
}
