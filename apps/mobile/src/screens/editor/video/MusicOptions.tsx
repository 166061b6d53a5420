import { getVideoDuration, type VideoSettings } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/controls/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/controls/Text';
import { TextLink } from '../../../components/controls/TextLink';
import { formatTime } from '../../../components/video/formatTime';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useProfile } from '../../../hooks/useProfile';
import { getTrackTitle } from '../../../i18n/names';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { useEditor } from '../useEditor';
import { AudioTrimmer } from './AudioTrimmer';
import { MusicSheet } from './MusicSheet';
import { useDesignMusic } from './useDesignMusic';
import { useDraggedValue } from './useDraggedValue';
import { useEditVideo } from './useEditVideo';
import { usePlaybackStore } from './usePlayback';
import { changeSettings } from './videoEdits';

export function MusicOptions() {
  const { t } = useTranslation();
  const { isPremium } = useProfile();
  const { pause } = usePlaybackStore().getState();
  const editVideo = useEditVideo();
  const trackId = useEditor((state) => state.design.layersJson.video?.music?.trackId ?? null);
  const durationSec = useEditor((state) => getVideoDuration(state.design.layersJson));
  const { status, track, startSec, retry } = useDesignMusic();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocked = track?.tier === 'premium' && !isPremium;

  function changeMusic(music: VideoSettings['music']): void {
    editVideo((document) => changeSettings(document, { music }));
  }

  const trim = useDraggedValue(startSec, (newStartSec) =>
    changeMusic(trackId === null ? null : { trackId, startSec: newStartSec }),
  );

  function openSheet(): void {
    pause();
    setIsSheetOpen(true);
  }

  function selectTrack(newTrackId: string | null): void {
    setIsSheetOpen(false);
    if (newTrackId !== trackId) {
      changeMusic(newTrackId === null ? null : { trackId: newTrackId, startSec: 0 });
    }
  }

  function describeMusic(): string {
    if (status === 'ready') {
      const time = formatTime(trim.value);
      return isLocked ? t('video.music.needsPremium') : t('video.music.startsAt', { time });
    }
    return t(status === 'none' ? 'video.music.noneHint' : `video.music.${status}`);
  }

  const hasWarning = isLocked || status === 'unavailable' || status === 'removed';
  useAnnouncement(hasWarning ? describeMusic() : undefined);
  return (
    <View>
      <View className="min-h-12 flex-row items-center gap-2.5 pl-4 pr-screenInset">
        <View className="size-9 items-center justify-center rounded-xl bg-secondarySubtle">
          <Icon name={isLocked ? 'lock' : 'music-double-note'} size={19} color="secondary" />
        </View>
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {track
              ? getTrackTitle(track)
              : t(status === 'none' ? 'video.music.none' : 'video.music.title')}
          </Text>
          <Text
            variant="caption"
            color={hasWarning ? 'accentText' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {describeMusic()}
          </Text>
        </View>
        {status === 'unavailable' && (
          <IconButton icon="refresh" label={t('common.retry')} onPress={retry} />
        )}
        <TextLink
          label={t(status === 'none' ? 'video.music.add' : 'video.music.change')}
          accessibilityLabel={t(status === 'none' ? 'video.music.add' : 'video.music.changeLabel')}
          onPress={openSheet}
        />
      </View>
      {track && (
        <AudioTrimmer
          track={track}
          startSec={startSec}
          shownStartSec={trim.value}
          durationSec={durationSec}
          onChange={trim.drag}
          onChangeEnd={trim.release}
        />
      )}
      <MusicSheet
        isOpen={isSheetOpen}
        selectedTrackId={trackId}
        onSelect={selectTrack}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
