import { CANVAS_WIDTH, type BrandDetails, type DesignDocument } from '@toran/design';
import type { Ref } from 'react';
import type { View } from 'react-native';

import { BrandLayers } from './BrandLayers';
import { CanvasFrame } from './CanvasFrame';
import type { ImageListener } from './ImageLayerView';
import { LayerView } from './LayerView';
import { QrCodeLayers } from './QrCodeLayers';

type PosterCanvasProps = {
  document: DesignDocument;
  brand: BrandDetails | null;
  /** In points. */
  width: number;
  imageListener?: ImageListener;
  ref?: Ref<View>;
};

/** Draws the first scene of `document` with its brand overlay. */
export function PosterCanvas({ document, brand, width, imageListener, ref }: PosterCanvasProps) {
  const { aspect, brandOverlay, scenes } = document;
  const scale = width / CANVAS_WIDTH;
  return (
    <CanvasFrame
      ref={ref}
      aspect={aspect}
      scale={scale}
      backgroundColor={scenes[0].backgroundColor}
    >
      {scenes[0].layers.map((layer) => (
        <LayerView key={layer.id} layer={layer} scale={scale} imageListener={imageListener} />
      ))}
      <BrandLayers
        overlay={brandOverlay}
        brand={brand}
        aspect={aspect}
        scale={scale}
        imageListener={imageListener}
      />
      <QrCodeLayers layers={scenes[0].layers} context={document} brand={brand} scale={scale} />
    </CanvasFrame>
  );
}
