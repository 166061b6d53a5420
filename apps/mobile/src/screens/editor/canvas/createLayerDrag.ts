import { getFrame, type Frame, type Vector } from '@toran/design';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from './viewport';

const MIN_DRAG_DISTANCE = 4;

type LayerDrag = {
  gestureId: string;
  layerId: string;
  /** A worklet that writes the live edit. `offset` is in canvas units. */
  showDrag: (startFrame: Frame, offset: Vector) => void;
  /** Called on release, on the React Native thread. */
  commitDrag: (frame: Frame, offset: Vector) => void;
};

/** Returns a drag that gives way when a second finger starts a pinch. */
export function createLayerDrag(viewport: Viewport, drag: LayerDrag): PanGesture {
  const { scale, geometry, liveEdit, activeGestureId } = viewport;
  const { gestureId, layerId, showDrag, commitDrag } = drag;
  return Gesture.Pan()
    .withTestId(gestureId)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => activeGestureId.set(activeGestureId.get() ?? gestureId))
    .onUpdate(({ translationX, translationY }) => {
      const pose = geometry.get().poses[layerId];
      if (pose && activeGestureId.get() === gestureId) {
        showDrag(getFrame(pose), { x: translationX / scale, y: translationY / scale });
      }
    })
    .onEnd(({ translationX, translationY }) => {
      if (activeGestureId.get() !== gestureId) {
        return;
      }
      activeGestureId.set(null);
      const live = liveEdit.get();
      if (live?.layerId === layerId) {
        scheduleOnRN(commitDrag, live.frame, { x: translationX / scale, y: translationY / scale });
      }
    });
}
