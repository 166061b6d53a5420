import { getVideoDuration } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/controls/Text';
import { formatTime } from '../../../components/video/formatTime';
import { getTimeline } from '../../../components/video/getTimeline';
import { Scrubber } from '../../../components/video/Scrubber';
import { useEditor } from '../useEditor';
import { useElapsedSec, usePlayback, usePlaybackStore } from './usePlayback';

const BUTTONS = {
  paused: { icon: 'play-solid', name: 'play' },
  scrubbing: { icon: 'play-solid', name: 'play' },
  playing: { icon: 'pause-solid', name: 'pause' },
  ended: { icon: 'refresh', name: 'replay' },
} as const;

/** Digits of one width keep the scrubber's length constant. */
const TIME_STYLE = { fontVariant: ['tabular-nums' as const] };

export function PlayerBar() {
  const { t } = useTranslation();
  const document = useEditor((state) => state.design.layersJson);
  const { playhead, play, pause, startScrubbing, seek } = usePlaybackStore().getState();
  const status = usePlayback((state) => state.status);
  const elapsedSec = useElapsedSec();
  const { icon, name } = BUTTONS[status];

  return (
    <View className="flex-row items-center pl-2.5 pr-screenInset">
      <IconButton
        icon={icon}
        label={t(`video.player.${name}`)}
        onPress={status === 'playing' ? pause : play}
      />
      <Scrubber
        timeline={getTimeline(document)}
        playhead={playhead}
        elapsedSec={elapsedSec}
        onScrubStart={startScrubbing}
        onSeek={seek}
      />
      <View aria-hidden className="flex-row gap-1 pl-2">
        <Text variant="label" style={TIME_STYLE}>
          {formatTime(elapsedSec)}
        </Text>
        <Text variant="detail" color="textSecondary" style={TIME_STYLE}>
          {`/ ${formatTime(getVideoDuration(document))}`}
        </Text>
      </View>
    </View>
  );
}
