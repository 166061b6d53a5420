import { getCenter, type Layer } from '@toran/design';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { LayerContent } from '../../../components/poster/LayerView';
import { findLayer } from '../editorStore';
import { EditableQrCode } from '../qrCode/EditableQrCode';
import { useEditor } from '../useEditor';
import { getPose, type Viewport } from './viewport';

/** Any size will do, because the two scale factors cancel out at rest. */
const REFERENCE_SIZE = 256;
/** A small view around the layer's centre, about which both scale factors apply. */
const PIVOT_RADIUS = 1;
const PIVOT_STYLE = {
  position: 'absolute',
  width: 2 * PIVOT_RADIUS,
  height: 2 * PIVOT_RADIUS,
  marginLeft: -PIVOT_RADIUS,
  marginTop: -PIVOT_RADIUS,
} as const;

type PosedLayerProps = { layer: Layer; viewport: Viewport; isHidden: boolean };

/**
 * Reanimated updates a style after React commits, so the animated style must stay correct when the
 * content is replaced. It scales from `REFERENCE_SIZE` to the shown size, and its child scales from
 * the committed size to `REFERENCE_SIZE`, in the same commit as the content.
 */
function PosedLayer({ layer, viewport: { canvas, scale, liveEdit }, isHidden }: PosedLayerProps) {
  const layerId = layer.id;
  const pose = getPose(layer);
  const committedPose = useSharedValue(pose);
  // Keeps its identity while other layers move, so that their gestures do not update this style.
  const shownPose = useDerivedValue(() => liveEdit.get()?.poses[layerId] ?? committedPose.get());
  const poseStyle = useAnimatedStyle(() => {
    const { rotation, contentSize } = shownPose.get();
    const center = getCenter(shownPose.get());
    // Percentages stay valid when `scale` changes.
    return {
      left: `${(center.x / canvas.width) * 100}%`,
      top: `${(center.y / canvas.height) * 100}%`,
      transform: [{ rotate: `${rotation}deg` }, { scale: contentSize / REFERENCE_SIZE }],
    };
  });

  useEffect(() => {
    // In this order, so that the pose from before the gesture is never shown again.
    committedPose.set(getPose(layer));
    liveEdit.set(null);
  }, [layer, committedPose, liveEdit]);

  const width = layer.width * scale;
  const height = layer.height * scale;
  return (
    <Animated.View style={[PIVOT_STYLE, poseStyle]}>
      <View style={{ flex: 1, transform: [{ scale: REFERENCE_SIZE / pose.contentSize }] }}>
        <View
          testID={`layer-${layerId}`}
          style={{
            position: 'absolute',
            left: PIVOT_RADIUS - width / 2,
            top: PIVOT_RADIUS - height / 2,
            width,
            height,
            opacity: isHidden ? 0 : layer.opacity,
          }}
        >
          {layer.kind === 'qrCode' ? (
            <EditableQrCode layer={layer} scale={scale} />
          ) : (
            <LayerContent layer={layer} scale={scale} />
          )}
        </View>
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
  // While the image is being cropped, `CropSurface` draws it.
  return layer && <PosedLayer layer={layer} viewport={viewport} isHidden={isCropping} />;
});
