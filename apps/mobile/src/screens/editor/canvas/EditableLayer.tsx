import { getFrame, type Layer } from '@toran/design';
import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBoxStyle } from '../../../components/poster/boxStyle';
import { LayerContent } from '../../../components/poster/LayerView';
import { getDisplayedFrame, type Viewport } from './liveFrame';

type EditableLayerProps = { layer: Layer; viewport: Viewport };

/** Draws `layer`, transformed to its live frame while it is being dragged. */
export const EditableLayer = memo(function EditableLayer({ layer, viewport }: EditableLayerProps) {
  const { canvas, scale, liveFrame } = viewport;
  const layerId = layer.id;
  const frame = getFrame(layer);
  const liveStyle = useAnimatedStyle(() => {
    const live = getDisplayedFrame(liveFrame, layerId, frame);
    const x = live.x + (live.width - frame.width) / 2;
    const y = live.y + (live.height - frame.height) / 2;
    // This style updates after React commits, so a translation would apply twice on release.
    // Percentages stay valid when `scale` changes.
    return {
      left: `${(x / canvas.width) * 100}%`,
      top: `${(y / canvas.height) * 100}%`,
      transform: [{ rotate: `${live.rotation}deg` }, { scale: live.width / frame.width }],
    };
  });
  return (
    <Animated.View
      testID={`layer-${layerId}`}
      style={[getBoxStyle(layer, scale), { opacity: layer.opacity }, liveStyle]}
    >
      <LayerContent layer={layer} scale={scale} />
    </Animated.View>
  );
});
