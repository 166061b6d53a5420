import {
  dragFrameCorner,
  dragLayerSide,
  getFrame,
  type Anchor,
  type Layer,
  type Vector,
} from '@toran/design';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBoxStyle } from '../../../components/poster/boxStyle';
import { computeWithKnownWidths } from '../../../state/textMeasurements';
import { spacing } from '../../../theme/tokens';
import { getSelectedLayer } from '../editorStore';
import { useEditorStore } from '../useEditor';
import { getDisplayedFrame, useFrameDrag, type Viewport } from './liveFrame';

const ALL_ANCHORS: Anchor[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
/** A box lower than a touch target has room for only two handles. */
const COMPACT_ANCHORS: Anchor[] = [
  { x: -1, y: -1 },
  { x: 1, y: 0 },
];
/** Touch targets sit this far outward, so that the inside of a small layer can still be dragged. */
const TARGET_OUTSET = 12;

type HandleProps = { anchor: Anchor; gesture: PanGesture; className: string };

function Handle({ anchor, gesture, className }: HandleProps) {
  const testId = `handle(${anchor.x},${anchor.y})`;
  const outset = { x: anchor.x * TARGET_OUTSET, y: anchor.y * TARGET_OUTSET };
  return (
    <GestureDetector gesture={gesture.withTestId(testId)}>
      <View
        testID={testId}
        collapsable={false}
        className="absolute size-touch items-center justify-center"
        style={{
          left: `${(anchor.x + 1) * 50}%`,
          top: `${(anchor.y + 1) * 50}%`,
          marginLeft: outset.x - spacing.touch / 2,
          marginTop: outset.y - spacing.touch / 2,
        }}
      >
        <View
          className={`rounded-full border-2 border-secondary bg-surface ${className}`}
          style={{ left: -outset.x, top: -outset.y }}
        />
      </View>
    </GestureDetector>
  );
}

type SelectionBoxProps = { layer: Layer; viewport: Viewport };

type AnchorHandleProps = SelectionBoxProps & { anchor: Anchor };

function CornerHandle({ anchor, layer, viewport }: AnchorHandleProps) {
  const drag = useFrameDrag(layer, viewport, (frame, offset) => {
    'worklet';
    return dragFrameCorner(frame, anchor, offset);
  });
  return <Handle anchor={anchor} gesture={drag} className="size-[15px]" />;
}

/** Text wraps again as its width changes, so this drag edits the document on the JS thread. */
function SideHandle({ anchor, viewport: { scale } }: AnchorHandleProps) {
  const editorStore = useEditorStore();

  function dragSide(offset: Vector): void {
    const layer = getSelectedLayer(editorStore.getState());
    if (layer) {
      const { value } = computeWithKnownWidths((measureText) =>
        dragLayerSide(layer, anchor.x, offset, measureText),
      );
      editorStore.getState().editLayer(value, { stepKey: 'width' });
    }
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => dragSide({ x: changeX / scale, y: changeY / scale }))
    .onEnd(editorStore.getState().closeStep);
  return <Handle anchor={anchor} gesture={drag} className="h-[22px] w-[10px]" />;
}

/** The outline of the selected layer. Its corners scale the layer, and its sides set the width. */
export function SelectionBox({ layer, viewport }: SelectionBoxProps) {
  const { scale, liveFrame } = viewport;
  const layerId = layer.id;
  const frame = getFrame(layer);
  const liveStyle = useAnimatedStyle(() => {
    const live = getDisplayedFrame(liveFrame, layerId, frame);
    return { ...getBoxStyle(live, scale), transform: [{ rotate: `${live.rotation}deg` }] };
  });
  const anchors = layer.height * scale < spacing.touch ? COMPACT_ANCHORS : ALL_ANCHORS;

  return (
    <Animated.View aria-hidden pointerEvents="box-none" style={liveStyle}>
      <View className="pointer-events-none absolute -inset-0.5 border border-secondary">
        <View className="flex-1 border-2 border-surface" />
      </View>
      {anchors.map((anchor) => {
        const AnchorHandle = anchor.y === 0 ? SideHandle : CornerHandle;
        const key = `${anchor.x},${anchor.y}`;
        return <AnchorHandle key={key} anchor={anchor} layer={layer} viewport={viewport} />;
      })}
    </Animated.View>
  );
}
