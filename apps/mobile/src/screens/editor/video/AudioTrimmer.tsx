import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { MusicTrack } from '../../../api/types';
import { IconButton } from '../../../components/controls/IconButton';
import { formatTime } from '../../../components/video/formatTime';
import { getMaxStartSec } from './videoEdits';

const BAR_COUNT = 48;
const BAR_HEIGHT = { min: 5, max: 26 };
const MIN_DRAG_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function listBarHeights(waveform: number[]): number[] {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const loudness = waveform[Math.floor((index * waveform.length) / BAR_COUNT)] ?? 0;
    return Math.max(BAR_HEIGHT.min, loudness * BAR_HEIGHT.max);
  });
}

type AudioTrimmerProps = {
  track: MusicTrack;
  /** The stored start, from which a drag is measured. */
  startSec: number;
  /** Differs from `startSec` during a drag. */
  shownStartSec: number;
  /** The length of the window. */
  durationSec: number;
  onChange: (startSec: number) => void;
  onChangeEnd: () => void;
};

/** A drag moves the window, a tap centres it, and the buttons move it by a second. */
export function AudioTrimmer(props: AudioTrimmerProps) {
  const { track, startSec, shownStartSec, durationSec, onChange, onChangeEnd } = props;
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const secondWidth = width / track.durationSec;
  const maxStartSec = getMaxStartSec(track, durationSec);

  function moveWindow(newStartSec: number): void {
    onChange(clamp(Math.round(newStartSec), 0, maxStartSec));
  }

  function placeWindow(newStartSec: number): void {
    moveWindow(newStartSec);
    onChangeEnd();
  }

  function isInWindow(barIndex: number): boolean {
    const barSec = ((barIndex + 0.5) / BAR_COUNT) * track.durationSec;
    return barSec >= shownStartSec && barSec <= shownStartSec + durationSec;
  }

  const pan = Gesture.Pan()
    .withTestId('trim')
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationX }) => moveWindow(startSec + translationX / secondWidth))
    .onEnd(onChangeEnd);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => placeWindow(x / secondWidth - durationSec / 2));

  return (
    <View className="flex-row items-center px-0.5">
      <IconButton
        icon="nav-arrow-left"
        label={t('video.music.startEarlier')}
        isDisabled={shownStartSec <= 0}
        onPress={() => placeWindow(startSec - 1)}
      />
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('video.music.start')}
          aria-valuetext={formatTime(shownStartSec)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          className="h-touch flex-1 flex-row items-center justify-around"
          onAccessibilityAction={({ nativeEvent }) =>
            placeWindow(startSec + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View
            testID="trim-window"
            className="absolute h-10 rounded-[10px] border-2 border-l-[7px] border-secondary bg-secondarySubtle"
            style={{ left: shownStartSec * secondWidth, width: durationSec * secondWidth }}
          />
          {listBarHeights(track.waveform).map((height, index) => (
            <View
              key={index}
              className={`w-[3px] rounded-full ${isInWindow(index) ? 'bg-secondary' : 'bg-sheetHandle'}`}
              style={{ height }}
            />
          ))}
        </View>
      </GestureDetector>
      <IconButton
        icon="nav-arrow-right"
        label={t('video.music.startLater')}
        isDisabled={shownStartSec >= maxStartSec}
        onPress={() => placeWindow(startSec + 1)}
      />
    </View>
  );
}
