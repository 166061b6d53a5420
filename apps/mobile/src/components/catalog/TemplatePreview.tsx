import { CANVAS_WIDTH, type BrandDetails } from '@toran/design';
import { View } from 'react-native';

import type { TemplateSummary } from '../../api/types';
import { colors } from '../../theme/tokens';
import { BrandLayers } from '../poster/BrandLayers';
import { CanvasFrame } from '../poster/CanvasFrame';
import { ThumbnailOutline } from '../poster/ThumbnailOutline';
import { DurationBadge } from '../video/DurationBadge';
import { PreviewImage } from './PreviewImage';

export type TemplatePreviewProps = {
  template: TemplateSummary;
  brand: BrandDetails | null;
  /** In points. The height follows from the template's aspect. */
  width: number;
};

export function TemplatePreview({ template, brand, width }: TemplatePreviewProps) {
  const { aspect, previewUrl, brandOverlay, durationSec } = template;
  const scale = width / CANVAS_WIDTH;
  return (
    <View className="overflow-hidden rounded-thumbnail">
      <CanvasFrame aspect={aspect} scale={scale} backgroundColor={colors.outline}>
        <PreviewImage url={previewUrl}>
          <BrandLayers
            // While it measures a new font, a recycled overlay would keep the previous template's layers.
            key={`${brandOverlay.style} ${brandOverlay.nameFontId}`}
            overlay={brandOverlay}
            brand={brand}
            aspect={aspect}
            scale={scale}
          />
        </PreviewImage>
      </CanvasFrame>
      <ThumbnailOutline />
      {durationSec !== null && <DurationBadge durationSec={durationSec} />}
    </View>
  );
}
