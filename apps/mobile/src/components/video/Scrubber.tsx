import { FRAMES_PER_SECOND, type Timeline } from '@toran/design';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '../../theme/tokens';
import { formatTime } from './formatTime';

const THUMB_SIZE = 16;
const THUMB_STYLE = {
  position: 'absolute',
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: THUMB_SIZE / 2,
  backgroundColor: colors.textPrimary,
} as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ScrubberProps = {
  timeline: Timeline;
  /** In frames. A drag writes it on the UI thread. */
  playhead: SharedValue<number>;
  elapsedSec: number;
  onScrubStart: () => void;
  /** Called at the end of a drag, and for a screen reader's step of one second. */
  onSeek: (frameIndex: number) => void;
};

export function Scrubber({ timeline, playhead, elapsedSec, onScrubStart, onSeek }: ScrubberProps) {
  const { t } = useTranslation();
  const { frameCount, scenes } = timeline;
  const durationSec = frameCount / FRAMES_PER_SECOND;
  const [trackWidth, setTrackWidth] = useState(1);
  const frameWidth = trackWidth / frameCount;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playhead.get() * frameWidth }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playhead.get() * frameWidth - trackWidth }],
  }));

  const pan = useMemo(() => {
    function getFrameIndex(x: number): number {
      'worklet';
      return clamp(Math.floor((x - THUMB_SIZE / 2) / frameWidth), 0, frameCount - 1);
    }
    return Gesture.Pan()
      .withTestId('scrub')
      .minDistance(0)
      .onBegin(({ x }) => {
        playhead.set(getFrameIndex(x));
        scheduleOnRN(onScrubStart);
      })
      .onUpdate(({ x }) => playhead.set(getFrameIndex(x)))
      .onFinalize(() => scheduleOnRN(onSeek, playhead.get()));
  }, [frameCount, frameWidth, playhead, onScrubStart, onSeek]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepSec = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clamp((elapsedSec + stepSec) * FRAMES_PER_SECOND, 0, frameCount - 1));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('video.player.position')}
        aria-valuetext={t('video.player.positionValue', {
          position: formatTime(elapsedSec),
          duration: formatTime(durationSec),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="h-touch flex-1 justify-center"
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      >
        <View
          className="h-[5px] overflow-hidden rounded-full bg-sheetHandle"
          style={{ marginHorizontal: THUMB_SIZE / 2 }}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.textPrimary }, fillStyle]}
          />
          {scenes.slice(1).map(({ sceneId, startFrame }) => (
            <View
              key={sceneId}
              className="absolute h-full w-[3px] bg-editorBackground"
              style={{ left: startFrame * frameWidth }}
            />
          ))}
        </View>
        <Animated.View style={[THUMB_STYLE, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}
