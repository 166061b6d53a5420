import { getMaskRadii, getZoomedBox, type ImageLayer } from '@toran/design';
import { Image } from 'expo-image';
import { View, type ViewStyle } from 'react-native';

import { useImageUri } from '../../hooks/useImageUri';
import { getBoxStyle } from './boxStyle';

export type ImageListener = {
  onImageDisplay: (layerId: string) => void;
  onImageError: (layerId: string) => void;
};

export function getMaskStyle(layer: ImageLayer, scale: number): ViewStyle {
  const { top, bottom } = getMaskRadii(layer);
  return {
    borderTopLeftRadius: top * scale,
    borderTopRightRadius: top * scale,
    borderBottomLeftRadius: bottom * scale,
    borderBottomRightRadius: bottom * scale,
  };
}

type ImageLayerViewProps = { layer: ImageLayer; scale: number; listener?: ImageListener };

export function ImageLayerView({ layer, scale, listener }: ImageLayerViewProps) {
  const uri = useImageUri(layer.source).data;
  const { fit, focusX, focusY } = layer.crop;
  return (
    <View
      style={{
        flex: 1,
        overflow: 'hidden',
        ...getMaskStyle(layer, scale),
        transform: [{ scaleX: layer.isMirrored ? -1 : 1 }],
      }}
    >
      {uri !== undefined && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit={fit}
          contentPosition={{ left: `${focusX * 100}%`, top: `${focusY * 100}%` }}
          // The export canvas is off screen, where a lazy image never loads.
          loading="eager"
          recyclingKey={uri}
          style={getBoxStyle(getZoomedBox(layer), scale)}
          onDisplay={() => listener?.onImageDisplay(layer.id)}
          onError={() => listener?.onImageError(layer.id)}
        />
      )}
    </View>
  );
}
