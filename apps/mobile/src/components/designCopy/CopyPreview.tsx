import { getCanvasSize, type Aspect, type DesignDocument } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useBrandKit } from '../../hooks/useBrandKits';
import type { DraftContent } from '../../state/draftStore';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { fitSize } from '../poster/canvasSize';
import { PosterCanvas } from '../poster/PosterCanvas';
import { Skeleton, SkeletonGroup } from '../structure/Skeleton';

/** Fractions of the window's size. */
const COPY_BOUNDS = { width: 0.5, height: 0.3 };
const ORIGINAL_WIDTH = 0.22;

type CopyPreviewProps = {
  design: DraftContent;
  aspect: Aspect;
  /** Undefined until it has loaded. */
  copy: DesignDocument | undefined;
  isLoading: boolean;
};

/** The original beside its copy, both with the design's brand. */
export function CopyPreview({ design, aspect, copy, isLoading }: CopyPreviewProps) {
  const { t } = useTranslation();
  const brandKit = useBrandKit(design.brandKitId);
  const { width, height } = useWindowDimensions();
  const bounds = { width: width * COPY_BOUNDS.width, height: height * COPY_BOUNDS.height };
  const copySize = fitSize(getCanvasSize(aspect), bounds);
  return (
    <View className="flex-row items-center justify-center gap-2 rounded-container bg-surfaceInset py-3">
      <View className="items-center gap-1.5">
        <View aria-hidden className="overflow-hidden rounded-lg">
          <PosterCanvas
            document={design.layersJson}
            brand={brandKit}
            width={width * ORIGINAL_WIDTH}
          />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('designCopy.original')}
        </Text>
      </View>
      <Icon name="arrow-right" size={20} color="textSecondary" />
      <View className="justify-center" style={{ height: bounds.height }}>
        {copy && (
          <View
            accessible
            role="img"
            aria-label={t('designCopy.copy')}
            className="overflow-hidden rounded-lg"
          >
            <PosterCanvas
              key={`${copy.aspect} ${copy.language}`}
              document={copy}
              brand={brandKit}
              width={copySize.width}
            />
          </View>
        )}
        {!copy && isLoading && (
          <SkeletonGroup className="overflow-hidden">
            <Skeleton style={copySize} />
          </SkeletonGroup>
        )}
        {!copy && !isLoading && (
          <View className="items-center justify-center rounded-lg bg-outline" style={copySize}>
            <Icon name="media-image" color="textSecondary" />
          </View>
        )}
      </View>
    </View>
  );
}
