import { CANVAS_WIDTH, DEFAULT_BRAND_OVERLAY } from '@toran/design';
import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import artwork from '../../../assets/samples/brand-preview.webp';
import { spacing } from '../../theme/tokens';
import { getPreviewDetails } from '../../validation/brandKitForm';
import { Text } from '../controls/Text';
import { BrandLayers } from '../poster/BrandLayers';
import { CanvasFrame } from '../poster/CanvasFrame';
import type { BrandKitFormModel } from './useBrandKitForm';

/** In canvas units. */
const ARTWORK_HEIGHT = 640;

type BrandPreviewProps = { model: BrandKitFormModel };

/** Shows the bottom part of a poster with the brand overlay of the form's current values. */
export function BrandPreview({ model: { form, callingCode } }: BrandPreviewProps) {
  const { t } = useTranslation();
  const brand = useWatch({
    control: form.control,
    compute: (values) => getPreviewDetails(values, callingCode),
  });
  const width = useWindowDimensions().width - 2 * spacing.screenInset;
  const scale = width / CANVAS_WIDTH;
  const height = ARTWORK_HEIGHT * scale;
  return (
    <View testID="brand-preview" className="overflow-hidden rounded-banner" style={{ height }}>
      <View className="absolute bottom-0">
        <CanvasFrame
          aspect="1:1"
          scale={scale}
          backgroundColor={DEFAULT_BRAND_OVERLAY.backgroundColor}
        >
          <Image source={artwork} style={{ position: 'absolute', bottom: 0, width, height }} />
          <BrandLayers overlay={DEFAULT_BRAND_OVERLAY} brand={brand} aspect="1:1" scale={scale} />
        </CanvasFrame>
      </View>
      <View className="m-3 flex-row items-center gap-1.5 self-start rounded-full bg-surface px-2.5 py-[3px]">
        <View className="size-[7px] rounded-full bg-secondary" />
        <Text variant="label" style={{ fontSize: 12 }}>
          {t('brand.form.preview')}
        </Text>
      </View>
    </View>
  );
}
