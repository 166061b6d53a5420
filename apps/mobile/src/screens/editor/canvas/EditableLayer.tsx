import { CANVAS_WIDTH, getCenter, type Layer } from '@toran/design';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getBoxStyle } from '../../../components/poster/boxStyle';
import { LayerContent } from '../../../components/poster/LayerView';
import { findLayer } from '../editorStore';
import { useEditor } from '../useEditor';
import { getPose, type Viewport } from './viewport';

/** Any size will do. One near that of typical content keeps both scale factors moderate. */
const REFERENCE_SIZE = CANVAS_WIDTH / 4;

type PosedLayerProps = { layer: Layer; viewport: Viewport };

/**
 * Reanimated updates a style after React commits, so the animated style must stay correct when the
 * content is replaced. It scales from `REFERENCE_SIZE` to the live size, and the inner view scales
 * from the committed size to `REFERENCE_SIZE`, in the same commit as the content.
 */
function PosedLayer({ layer, viewport: { canvas, scale, liveEdit } }: PosedLayerProps) {
  const { id: layerId, width, height } = layer;
  const pose = getPose(layer);
  // Stays null while other layers move, so that their gestures do not update this style.
  const livePose = useDerivedValue(() => liveEdit.get()?.poses[layerId] ?? null);
  const poseStyle = useAnimatedStyle(() => {
    const shownPose = livePose.get() ?? pose;
    const center = getCenter(shownPose);
    // Percentages stay valid when `scale` changes.
    return {
      left: `${(center.x / canvas.width) * 100}%`,
      top: `${(center.y / canvas.height) * 100}%`,
      transform: [
        { rotate: `${shownPose.rotation}deg` },
        { scale: shownPose.contentSize / REFERENCE_SIZE },
      ],
    };
  });

  useEffect(() => liveEdit.set(null), [layer, liveEdit]);

  return (
    <Animated.View style={[{ position: 'absolute', width: 0, height: 0 }, poseStyle]}>
      <View
        testID={`layer-${layerId}`}
        style={{
          ...getBoxStyle({ x: -width / 2, y: -height / 2, width, height }, scale),
          opacity: layer.opacity,
          transform: [{ scale: REFERENCE_SIZE / pose.contentSize }],
        }}
      >
        <LayerContent layer={layer} scale={scale} />
      </View>
    </Animated.View>
  );
}

type EditableLayerProps = { layerId: string; viewport: Viewport };

/** Subscribes to one layer, so that a change of another layer does not render it. */
export const EditableLayer = memo(function EditableLayer(props: EditableLayerProps) {
  const { layerId, viewport } = props;
  const layer = useEditor((state) => findLayer(state, layerId));
  const isCropping = useEditor(
    (state) => state.activeTool === 'crop' && state.selectedLayerId === layerId,
  );
  if (!layer) {
    return null;
  }
  // `CropSurface` draws the image meanwhile.
  return <PosedLayer layer={isCropping ? { ...layer, opacity: 0 } : layer} viewport={viewport} />;
});
