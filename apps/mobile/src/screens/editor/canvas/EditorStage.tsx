import { getCanvasSize, type BrandDetails, type Layer, type Size } from '@toran/design';
import { useEffect, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { BrandLayers } from '../../../components/poster/BrandLayers';
import { CanvasFrame } from '../../../components/poster/CanvasFrame';
import { shadows } from '../../../theme/tokens';
import { getScene, getSelectedLayer } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import { EditableLayer } from './EditableLayer';
import { ImageLoadStatus } from './ImageLoadStatus';
import { LayerTouchTarget } from './LayerTouchTarget';
import type { LiveFrame, Viewport } from './liveFrame';
import { SelectionBox } from './SelectionBox';

const HORIZONTAL_MARGIN = 14;
const VERTICAL_MARGIN = 6;

/** Text comes last, so that the transparent corner of a picture cannot take a tap meant for it. */
function listTouchableLayers(layers: Layer[]): Layer[] {
  const unlockedLayers = layers.filter((layer) => !layer.isLocked);
  return [
    ...unlockedLayers.filter((layer) => layer.kind !== 'text'),
    ...unlockedLayers.filter((layer) => layer.kind === 'text'),
  ];
}

type EditorCanvasProps = { brand: BrandDetails | null; stageSize: Size };

function EditorCanvas({ brand, stageSize }: EditorCanvasProps) {
  const { aspect, brandOverlay } = useEditor((state) => state.design.layersJson);
  const { layers, backgroundColor } = useEditor(getScene);
  const selectedLayer = useEditor(getSelectedLayer);
  const liveFrame: LiveFrame = useSharedValue<LiveFrame['value']>(null);
  const viewport = useMemo((): Viewport => {
    const canvas = getCanvasSize(aspect);
    const scale = Math.min(
      (stageSize.width - 2 * HORIZONTAL_MARGIN) / canvas.width,
      (stageSize.height - 2 * VERTICAL_MARGIN) / canvas.height,
    );
    return { canvas, scale, liveFrame };
  }, [aspect, stageSize, liveFrame]);
  const { scale } = viewport;

  // Cleared only after the committed frame has rendered, so that the layer does not jump back.
  useEffect(() => liveFrame.set(null), [layers, liveFrame]);

  return (
    <View testID="editor-canvas" style={{ pointerEvents: 'box-none' }}>
      <View className="pointer-events-none overflow-hidden rounded-md" style={shadows.medium}>
        <CanvasFrame aspect={aspect} scale={scale} backgroundColor={backgroundColor}>
          {layers.map((layer) => (
            <EditableLayer key={layer.id} layer={layer} viewport={viewport} />
          ))}
          <BrandLayers overlay={brandOverlay} brand={brand} aspect={aspect} scale={scale} />
        </CanvasFrame>
      </View>
      <View className="absolute inset-0 overflow-hidden" style={{ pointerEvents: 'box-none' }}>
        {listTouchableLayers(layers).map((layer) => (
          <LayerTouchTarget key={layer.id} layer={layer} viewport={viewport} />
        ))}
      </View>
      {selectedLayer && <SelectionBox layer={selectedLayer} viewport={viewport} />}
    </View>
  );
}

type EditorStageProps = { brand: BrandDetails | null };

/** Shows the poster as large as the free space allows, which shrinks when the keyboard opens. */
export function EditorStage({ brand }: EditorStageProps) {
  const { selectLayer } = useEditorStore().getState();
  const [stageSize, setStageSize] = useState<Size | null>(null);
  return (
    <View
      testID="editor-stage"
      className="flex-1"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={() => selectLayer(null)}
      />
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ pointerEvents: 'box-none' }}
      >
        {stageSize && stageSize.height > 2 * VERTICAL_MARGIN && (
          <EditorCanvas brand={brand} stageSize={stageSize} />
        )}
        <ImageLoadStatus />
      </View>
    </View>
  );
}
