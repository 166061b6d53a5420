import {
  resolveBrandLayers,
  type Aspect,
  type BrandDetails,
  type BrandOverlay,
  type MeasureText,
} from '@toran/design';
import { memo, useCallback } from 'react';

import { useMeasuredValue } from '../../hooks/useMeasuredValue';
import type { ImageListener } from './ImageLayerView';
import { LayerView } from './LayerView';

type BrandLayersProps = {
  overlay: BrandOverlay;
  brand: BrandDetails | null;
  aspect: Aspect;
  scale: number;
  imageListener?: ImageListener;
};

/** Draws the brand overlay inside a `CanvasFrame`. */
export const BrandLayers = memo(function BrandLayers(props: BrandLayersProps) {
  const { overlay, brand, aspect, scale, imageListener } = props;
  const layers = useMeasuredValue(
    useCallback(
      (measureText: MeasureText) => resolveBrandLayers(overlay, brand, aspect, measureText),
      [overlay, brand, aspect],
    ),
  );
  return layers?.map((layer) => (
    <LayerView key={layer.id} layer={layer} scale={scale} imageListener={imageListener} />
  ));
});
