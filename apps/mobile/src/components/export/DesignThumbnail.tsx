import { getCanvasSize, type Size } from '@toran/design';
import { View } from 'react-native';

import type { DesignInput } from '../../api/types';
import { useBrandKit } from '../../hooks/useBrandKits';
import { fitSize } from '../poster/canvasSize';
import { PosterCanvas } from '../poster/PosterCanvas';

type DesignThumbnailProps = { design: DesignInput; bounds: Size };

/** Draws the first scene of the design as it is now, with its brand kit as it is now. */
export function DesignThumbnail({ design, bounds }: DesignThumbnailProps) {
  const brandKit = useBrandKit(design.brandKitId);
  return (
    <View className="overflow-hidden rounded-lg">
      <PosterCanvas
        // While it measures new words, a recycled canvas would keep the previous draft's text.
        key={design.id}
        document={design.layersJson}
        brand={brandKit}
        width={fitSize(getCanvasSize(design.layersJson.aspect), bounds).width}
      />
    </View>
  );
}
