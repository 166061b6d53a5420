import type { Layer } from '@toran/design';
import { memo } from 'react';
import { View } from 'react-native';

import { getFrameStyle } from './boxStyle';
import { ImageLayerView, type ImageListener } from './ImageLayerView';
import { ShapeLayerView } from './ShapeLayerView';
import { TextLayerView } from './TextLayerView';

type LayerViewProps = {
  layer: Layer;
  /** Points per canvas unit. */
  scale: number;
  imageListener?: ImageListener;
};

/** Draws the content of `layer` inside a view that has the size of its box. */
export function LayerContent({ layer, scale, imageListener }: LayerViewProps) {
  switch (layer.kind) {
    case 'image':
      return <ImageLayerView layer={layer} scale={scale} listener={imageListener} />;
    case 'shape':
      return <ShapeLayerView layer={layer} scale={scale} />;
    case 'text':
      return <TextLayerView layer={layer} scale={scale} />;
    case 'qrCode':
      // `QrCodeLayers` draws it, above the brand overlay.
      return null;
  }
}

export const LayerView = memo(function LayerView(props: LayerViewProps) {
  const { layer, scale } = props;
  return (
    <View
      testID={`layer-${layer.id}`}
      style={{ ...getFrameStyle(layer, scale), opacity: layer.opacity }}
    >
      <LayerContent {...props} />
    </View>
  );
});
