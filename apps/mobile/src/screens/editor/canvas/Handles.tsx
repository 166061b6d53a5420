import {
  dragFrameCorner,
  dragFrameSide,
  dragRotationHandle,
  snapRotation,
  type Anchor,
  type Vector,
} from '@toran/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type GestureType, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '../../../components/controls/Icon';
import { shadows, spacing } from '../../../theme/tokens';
import { useEditorStore } from '../useEditor';
import { commitSideDrag, commitTransform } from './commitEdits';
import { createLayerDrag } from './createLayerDrag';
import { NO_GUIDES, showOutline, showTransform } from './liveEdits';
import type { Viewport } from './viewport';

/** Touch targets sit this far outward, so that the inside of a small layer can still be dragged. */
const TARGET_OUTSET = 12;

type HandleTargetProps = {
  testID: string;
  anchor: Anchor;
  /** From `anchor` to the centre of the target, in points. */
  outset: Vector;
  gesture: PanGesture;
  children: ReactNode;
};

function HandleTarget({ testID, anchor, outset, gesture, children }: HandleTargetProps) {
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        collapsable={false}
        className="absolute size-touch items-center justify-center"
        style={{
          left: `${(anchor.x + 1) * 50}%`,
          top: `${(anchor.y + 1) * 50}%`,
          marginLeft: outset.x - spacing.touch / 2,
          marginTop: outset.y - spacing.touch / 2,
        }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

export type HandleProps = { layerId: string; viewport: Viewport; pinchGestures: GestureType[] };

type ResizeHandleProps = HandleProps & { anchor: Anchor };

/** A corner scales the layer. A side sets its width, and its text wraps again on release. */
export function ResizeHandle({ anchor, layerId, viewport, pinchGestures }: ResizeHandleProps) {
  const editorStore = useEditorStore();
  const gestureId = `handle(${anchor.x},${anchor.y})`;
  const isSide = anchor.y === 0;
  const drag = createLayerDrag(viewport, {
    gestureId,
    layerId,
    showDrag: (startFrame, offset) => {
      'worklet';
      if (isSide) {
        showOutline(viewport, layerId, dragFrameSide(startFrame, anchor.x, offset));
      } else {
        const frame = dragFrameCorner(startFrame, anchor, offset);
        showTransform(viewport, layerId, { frame, guides: NO_GUIDES });
      }
    },
    commitDrag: (frame, offset) => {
      if (isSide) {
        commitSideDrag(editorStore, layerId, anchor.x, offset);
        viewport.liveEdit.set(null);
      } else {
        commitTransform(editorStore, viewport, layerId, frame);
      }
    },
  }).simultaneousWithExternalGesture(...pinchGestures);
  const outset = { x: anchor.x * TARGET_OUTSET, y: anchor.y * TARGET_OUTSET };

  return (
    <HandleTarget testID={gestureId} anchor={anchor} outset={outset} gesture={drag}>
      <View
        className={`rounded-full border-2 border-secondary bg-surface ${isSide ? 'h-[22px] w-[10px]' : 'size-[15px]'}`}
        style={{ left: -outset.x, top: -outset.y }}
      />
    </HandleTarget>
  );
}

type RotationHandleProps = HandleProps & {
  /** Below the centre of the unrotated layer, in canvas units. Negative is above it. */
  distance: number;
};

export function RotationHandle(props: RotationHandleProps) {
  const { distance, layerId, viewport, pinchGestures } = props;
  const editorStore = useEditorStore();
  const gestureId = 'rotation-handle';
  const drag = createLayerDrag(viewport, {
    gestureId,
    layerId,
    showDrag: (startFrame, offset) => {
      'worklet';
      const frame = dragRotationHandle(startFrame, distance, offset);
      showTransform(viewport, layerId, snapRotation(frame));
    },
    commitDrag: (frame) => commitTransform(editorStore, viewport, layerId, frame),
  }).simultaneousWithExternalGesture(...pinchGestures);
  const outset = { x: 0, y: distance * viewport.scale };

  return (
    <HandleTarget testID={gestureId} anchor={{ x: 0, y: 0 }} outset={outset} gesture={drag}>
      <View
        className="size-[26px] items-center justify-center rounded-full border border-outline bg-surface"
        style={shadows.low}
      >
        <Icon name="refresh" size={16} color="secondary" strokeWidth={2.4} />
      </View>
    </HandleTarget>
  );
}
