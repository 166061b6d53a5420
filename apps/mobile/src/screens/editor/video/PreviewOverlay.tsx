import { getCanvasSize, type BrandDetails, type Size } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { VideoCanvas } from '../../../components/video/VideoCanvas';
import { getStageScale } from '../canvas/viewport';
import { useEditor } from '../useEditor';
import { isPreviewShown } from './playbackStore';
import { usePlayback, usePlaybackStore } from './usePlayback';

type PreviewOverlayProps = { brand: BrandDetails | null };

/** Covers the editable scene while the video plays. It stays mounted, so playing starts at once. */
export function PreviewOverlay({ brand }: PreviewOverlayProps) {
  const { t } = useTranslation();
  const document = useEditor((state) => state.design.layersJson);
  const { playhead, play, pause } = usePlaybackStore().getState();
  const isShown = usePlayback(isPreviewShown);
  const hasEnded = usePlayback((state) => state.status === 'ended');
  const [stageSize, setStageSize] = useState<Size | null>(null);
  const scale = stageSize ? getStageScale(stageSize, getCanvasSize(document.aspect)) : 0;

  return (
    <View
      testID="video-stage"
      className="absolute inset-0 items-center justify-center"
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      {scale > 0 && (
        <View
          testID="video-preview"
          className="overflow-hidden rounded-md"
          style={{ opacity: isShown ? 1 : 0, pointerEvents: 'none' }}
        >
          <VideoCanvas document={document} brand={brand} playhead={playhead} scale={scale} />
        </View>
      )}
      {isShown ? (
        <Pressable
          role="button"
          aria-label={t('video.player.pauseVideo')}
          className="absolute inset-0"
          onPress={pause}
        />
      ) : (
        <Touchable
          aria-label={t(hasEnded ? 'video.player.replayVideo' : 'video.player.playVideo')}
          className="absolute size-[52px] items-center justify-center rounded-full bg-textPrimary/75"
          onPress={play}
        >
          <Icon name={hasEnded ? 'refresh' : 'play-solid'} color="textInverse" strokeWidth={2.2} />
        </Touchable>
      )}
    </View>
  );
}
