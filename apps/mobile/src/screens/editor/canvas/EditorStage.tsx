import type { BrandDetails, Size } from '@toran/design';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BrandLayers } from '../../../components/poster/BrandLayers';
import { CanvasFrame } from '../../../components/poster/CanvasFrame';
import { shadows } from '../../../theme/tokens';
import { getLayers, getScene, getSelectedLayer } from '../editorStore';
import { useEditor, useEditorStore, useShallowEditor } from '../useEditor';
import { CropSurface } from './CropSurface';
import { EditableLayer } from './EditableLayer';
import { ImageLoadStatus } from './ImageLoadStatus';
import { LayerTouchTarget } from './LayerTouchTarget';
import { LiveOverlay } from './LiveOverlay';
import { SelectionBox } from './SelectionBox';
import { usePinchGestures } from './usePinchGestures';
import { STAGE_MARGIN, useViewport } from './viewport';

type EditorCanvasProps = { brand: BrandDetails | null; stageSize: Size };

/** Subscribes to the ids of the layers, not their content, so that an edit renders only its layer. */
const EditorCanvas = memo(function EditorCanvas({ brand, stageSize }: EditorCanvasProps) {
  const { selectLayer } = useEditorStore().getState();
  const aspect = useEditor((state) => state.design.layersJson.aspect);
  const overlay = useEditor((state) => state.design.layersJson.brandOverlay);
  const backgroundColor = useEditor((state) => getScene(state).backgroundColor);
  const layerIds = useShallowEditor((state) => getLayers(state).map(({ id }) => id));
  const qrCodeIds = useShallowEditor((state) =>
    getLayers(state).flatMap(({ id, kind }) => (kind === 'qrCode' ? id : [])),
  );
  const selectedLayerId = useEditor((state) => state.selectedLayerId);
  const croppedLayer = useEditor((state) =>
    state.activeTool === 'crop' ? getSelectedLayer(state) : undefined,
  );
  const viewport = useViewport(stageSize);
  const pinchGestures = usePinchGestures(viewport);
  const pinchAndRotation = useMemo(() => Gesture.Simultaneous(...pinchGestures), [pinchGestures]);
  const gestureProps = { viewport, pinchGestures };
  const { scale } = viewport;
  const renderLayer = (layerId: string): ReactNode => (
    <EditableLayer key={layerId} layerId={layerId} viewport={viewport} />
  );

  return (
    <GestureDetector gesture={pinchAndRotation}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="absolute inset-0"
          onPress={() => selectLayer(null)}
        />
        <View testID="editor-canvas" style={{ pointerEvents: 'box-none' }}>
          <View className="pointer-events-none overflow-hidden rounded-md" style={shadows.medium}>
            <CanvasFrame aspect={aspect} scale={scale} backgroundColor={backgroundColor}>
              {layerIds.filter((layerId) => !qrCodeIds.includes(layerId)).map(renderLayer)}
              <BrandLayers overlay={overlay} brand={brand} aspect={aspect} scale={scale} />
              {qrCodeIds.map(renderLayer)}
            </CanvasFrame>
          </View>
          {croppedLayer?.kind === 'image' ? (
            <CropSurface
              key={JSON.stringify(croppedLayer.source)}
              layer={croppedLayer}
              viewport={viewport}
            />
          ) : (
            <>
              <View
                className="absolute inset-0 overflow-hidden"
                style={{ pointerEvents: 'box-none' }}
              >
                {layerIds.map((layerId) => (
                  <LayerTouchTarget key={layerId} layerId={layerId} {...gestureProps} />
                ))}
              </View>
              {selectedLayerId !== null && (
                <SelectionBox layerId={selectedLayerId} {...gestureProps} />
              )}
              <LiveOverlay viewport={viewport} />
            </>
          )}
        </View>
        <ImageLoadStatus />
      </View>
    </GestureDetector>
  );
});

type EditorStageProps = { brand: BrandDetails | null };

/** Shows the scene as large as the free space allows, which shrinks when the keyboard opens. */
export function EditorStage({ brand }: EditorStageProps) {
  const sceneId = useEditor((state) => getScene(state).id);
  const [stageSize, setStageSize] = useState<Size | null>(null);
  return (
    <View
      testID="editor-stage"
      className="flex-1"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      {stageSize && stageSize.height > 2 * STAGE_MARGIN.vertical && (
        <EditorCanvas key={sceneId} brand={brand} stageSize={stageSize} />
      )}
    </View>
  );
}
