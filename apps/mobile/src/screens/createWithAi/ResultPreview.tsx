import { CANVAS_WIDTH } from '@toran/design';
import { View } from 'react-native';

import type { AiJobSummary } from '../../api/types';
import { BrandLayers } from '../../components/poster/BrandLayers';
import { CanvasFrame } from '../../components/poster/CanvasFrame';
import { ThumbnailOutline } from '../../components/poster/ThumbnailOutline';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { colors } from '../../theme/tokens';
import { ResultImage } from './ResultImage';

type ResultPreviewProps = { job: AiJobSummary; resultIndex: number; width: number };

/** Draws the active brand over the server's preview. */
export function ResultPreview({ job, resultIndex, width }: ResultPreviewProps) {
  const brand = useActiveBrandKit();
  const { aspect } = job.params;
  const url = job.resultUrls[resultIndex];
  const overlay = job.resultBrandOverlays[resultIndex];
  const scale = width / CANVAS_WIDTH;
  return (
    <View className="overflow-hidden rounded-thumbnail">
      <CanvasFrame aspect={aspect} scale={scale} backgroundColor={colors.surfaceInset}>
        {url !== undefined && (
          <ResultImage url={url}>
            {overlay && (
              <BrandLayers overlay={overlay} brand={brand} aspect={aspect} scale={scale} />
            )}
          </ResultImage>
        )}
      </CanvasFrame>
      <ThumbnailOutline />
    </View>
  );
}
