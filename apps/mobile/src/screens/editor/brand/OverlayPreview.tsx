import { CANVAS_WIDTH, type BrandDetails, type BrandOverlay, type Color } from '@toran/design';
import { View } from 'react-native';

import { BrandLayers } from '../../../components/poster/BrandLayers';
import { CanvasFrame } from '../../../components/poster/CanvasFrame';

/** In canvas units. */
const HEADER_HEIGHT = 170;
const FOOTER_HEIGHT = 330;

type OverlayPreviewProps = {
  overlay: BrandOverlay;
  brand: BrandDetails;
  backgroundColor: Color;
  /** In points. */
  width: number;
};

/** Shows the top and the bottom edge of a poster, which is where an overlay draws. */
export function OverlayPreview({ overlay, brand, backgroundColor, width }: OverlayPreviewProps) {
  const scale = width / CANVAS_WIDTH;
  const canvas = (
    <CanvasFrame aspect="1:1" scale={scale} backgroundColor={backgroundColor}>
      <BrandLayers overlay={overlay} brand={brand} aspect="1:1" scale={scale} />
    </CanvasFrame>
  );
  return (
    <View style={{ width, backgroundColor }}>
      <View className="overflow-hidden" style={{ height: HEADER_HEIGHT * scale }}>
        {canvas}
      </View>
      <View className="justify-end overflow-hidden" style={{ height: FOOTER_HEIGHT * scale }}>
        {canvas}
      </View>
    </View>
  );
}
