import { useQuery } from '@tanstack/react-query';
import { CANVAS_WIDTH } from '@toran/design';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AiJobSummary } from '../../api/types';
import { Icon } from '../../components/controls/Icon';
import { BrandLayers } from '../../components/poster/BrandLayers';
import { CanvasFrame } from '../../components/poster/CanvasFrame';
import { ThumbnailOutline } from '../../components/poster/ThumbnailOutline';
import { Skeleton } from '../../components/structure/Skeleton';
import { useAccount } from '../../hooks/useAppContext';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { LOCAL_FILE_QUERY_OPTIONS } from '../../state/queryClient';
import { queryKeys } from '../../state/queryKeys';
import { colors, durations } from '../../theme/tokens';

type ResultImageProps = {
  url: string;
  /** Drawn over the image, once its file is on the phone. */
  children?: ReactNode;
};

/** Fills its parent. */
export function ResultImage({ url, children }: ResultImageProps) {
  const { imageFiles } = useAccount();
  const { data: uri, isError } = useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: queryKeys.imageFile(url),
    queryFn: () => imageFiles.loadPrivateUri(url),
  });
  if (uri) {
    return (
      <>
        <Image
          source={{ uri }}
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
          transition={durations.selectionChange}
        />
        {children}
      </>
    );
  }
  return isError ? (
    <View className="absolute inset-0 items-center justify-center">
      <Icon name="media-image" size={28} color="outlineInput" />
    </View>
  ) : (
    <Skeleton style={StyleSheet.absoluteFill} />
  );
}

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
