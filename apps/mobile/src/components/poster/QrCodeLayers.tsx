import {
  resolveQrCodeLayers,
  type BrandDetails,
  type Layer,
  type QrCodeContext,
} from '@toran/design';
import { memo } from 'react';

import { encodeQrCode } from './encodeQrCode';
import { LayerView } from './LayerView';

type QrCodeLayersProps = {
  layers: Layer[];
  context: QrCodeContext;
  brand: BrandDetails | null;
  scale: number;
};

/** Draws the QR codes among `layers` inside a `CanvasFrame`. */
export const QrCodeLayers = memo(function QrCodeLayers(props: QrCodeLayersProps) {
  const { layers, context, brand, scale } = props;
  return resolveQrCodeLayers(layers, context, brand, encodeQrCode).map((layer) => (
    <LayerView key={layer.id} layer={layer} scale={scale} />
  ));
});
