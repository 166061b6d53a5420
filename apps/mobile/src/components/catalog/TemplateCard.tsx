import { useNavigation } from '@react-navigation/native';
import { CANVAS_WIDTH, type BrandDetails } from '@toran/design';
import { memo } from 'react';

import type { TemplateSummary } from '../../api/types';
import { colors } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { BrandLayers } from '../poster/BrandLayers';
import { CanvasFrame } from '../poster/CanvasFrame';
import { ThumbnailOutline } from '../poster/ThumbnailOutline';
import { PreviewImage } from './PreviewImage';

type TemplateCardProps = {
  template: TemplateSummary;
  brand: BrandDetails | null;
  /** In points. The height follows from the template's aspect. */
  width: number;
};

export const TemplateCard = memo(function TemplateCard(props: TemplateCardProps) {
  const { template, brand, width } = props;
  const { id, title, aspect, previewUrl, brandOverlay } = template;
  const navigation = useNavigation();
  const scale = width / CANVAS_WIDTH;
  return (
    <Touchable
      aria-label={title}
      className="overflow-hidden rounded-thumbnail"
      onPress={() => navigation.navigate('Editor', { templateId: id })}
    >
      <CanvasFrame aspect={aspect} scale={scale} backgroundColor={colors.outline}>
        <PreviewImage url={previewUrl} />
        <BrandLayers
          // While it measures a new font, a recycled overlay would keep the previous template's layers.
          key={`${brandOverlay.style} ${brandOverlay.nameFontId}`}
          overlay={brandOverlay}
          brand={brand}
          aspect={aspect}
          scale={scale}
        />
      </CanvasFrame>
      <ThumbnailOutline />
    </Touchable>
  );
});
