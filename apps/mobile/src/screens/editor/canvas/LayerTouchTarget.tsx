import { keepFrameOnCanvas, moveFrame, type Layer, type Vector } from '@toran/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getBoxStyle } from '../../../components/poster/boxStyle';
import { describeLayer } from '../describeLayer';
import { useEditorStore } from '../useEditor';
import { useFrameDrag, type Viewport } from './liveFrame';

const NUDGE_DISTANCE = 24;

const NUDGES = [
  { name: 'moveUp', offset: { x: 0, y: -NUDGE_DISTANCE } },
  { name: 'moveDown', offset: { x: 0, y: NUDGE_DISTANCE } },
  { name: 'moveLeft', offset: { x: -NUDGE_DISTANCE, y: 0 } },
  { name: 'moveRight', offset: { x: NUDGE_DISTANCE, y: 0 } },
] as const satisfies { name: string; offset: Vector }[];

type LayerTouchTargetProps = { layer: Layer; viewport: Viewport };

/** A tap selects the layer, a second tap edits its text, and a drag moves it. */
export const LayerTouchTarget = memo(function LayerTouchTarget(props: LayerTouchTargetProps) {
  const { layer, viewport } = props;
  const { canvas, scale } = viewport;
  const { t } = useTranslation();
  const editorStore = useEditorStore();

  function activateLayer(): void {
    const { selectedLayerId, selectLayer, startTyping } = editorStore.getState();
    if (layer.kind === 'text' && selectedLayerId === layer.id) {
      startTyping(layer.id);
    } else {
      selectLayer(layer.id);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (nudge) {
      editorStore.getState().editLayer({ ...layer, ...moveFrame(layer, nudge.offset) });
    } else {
      activateLayer();
    }
  }

  const drag = useFrameDrag(layer, viewport, (frame, offset) => {
    'worklet';
    return keepFrameOnCanvas(moveFrame(frame, offset), canvas);
  }).withTestId(`drag-${layer.id}`);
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
        accessibilityActions={[
          { name: 'activate' },
          ...NUDGES.map(({ name }) => ({ name, label: t(`editor.layer.${name}`) })),
        ]}
        style={{ ...getBoxStyle(layer, scale), transform: [{ rotate: `${layer.rotation}deg` }] }}
        onAccessibilityAction={handleAccessibilityAction}
        // Without it, VoiceOver taps the centre of the layer, which another layer can cover.
        onAccessibilityTap={activateLayer}
      />
    </GestureDetector>
  );
});
