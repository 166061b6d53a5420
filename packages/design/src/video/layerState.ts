import { easeInOut, easeOut, easeOutBack, getProgress, getOscillation } from './easing';
import { applyChange, REST_STATE, type MotionState } from './motionState';
import type { Emphasis, Entrance, LayerTrack, Motion } from './timeline';

export const EMPHASIS_FRAME_COUNT = 26;

const RISE_DISTANCE = 64;
const POP_START_SCALE = 0.55;

function getEntranceChange(entrance: Entrance, frameIndex: number): Partial<MotionState> {
  'worklet';
  const progress = getProgress(frameIndex, entrance.startFrame, entrance.frameCount);
  if (progress === 1) {
    return {};
  }
  const opacity = Math.min(1, progress * 3);
  switch (entrance.kind) {
    case 'fade':
      return { opacity: easeOut(progress) };
    case 'rise':
      return { opacity, translateY: RISE_DISTANCE * (1 - easeOut(progress)) };
    case 'pop':
      return { opacity, scale: POP_START_SCALE + (1 - POP_START_SCALE) * easeOutBack(progress) };
    case 'wipe': {
      const [start, end] = entrance.clipRange;
      return { opacity, clipX: start + (end - start) * easeInOut(progress) };
    }
  }
}

function getEmphasisChange(emphasis: Emphasis, frameIndex: number): Partial<MotionState> {
  'worklet';
  const repeatIndex = Math.floor((frameIndex - emphasis.startFrame) / emphasis.periodFrames);
  const startFrame = emphasis.startFrame + repeatIndex * emphasis.periodFrames;
  const progress = getProgress(frameIndex, startFrame, EMPHASIS_FRAME_COUNT);
  if (repeatIndex < 0 || repeatIndex >= emphasis.repeatCount || progress === 1) {
    return {};
  }
  // The exponent moves the peak to the first third: a quick attack and a slow release.
  const strength = getOscillation(progress ** 0.65);
  return {
    scale: 1 + emphasis.growth * strength,
    translateY: -emphasis.lift * strength,
    rotation: emphasis.tilt * strength * Math.sin(3 * Math.PI * progress),
  };
}

function getMotionChange(motion: Motion, frameIndex: number): Partial<MotionState> {
  'worklet';
  const cycleCount = Math.max(0, frameIndex - motion.startFrame) / motion.periodFrames;
  switch (motion.kind) {
    case 'float':
      return { translateY: -motion.amplitude * getOscillation(cycleCount) };
    case 'pulse':
    case 'zoom':
      return { scale: 1 + motion.amplitude * getOscillation(cycleCount) };
    case 'spin':
      return { rotation: motion.amplitude * cycleCount };
    case 'sway':
      return {
        rotation: motion.amplitude * Math.sin(2 * Math.PI * cycleCount),
        scale: motion.baseScale,
      };
  }
}

export function getLayerState(track: LayerTrack, frameIndex: number): MotionState {
  'worklet';
  const { center, motion, emphasis, entrance } = track;
  let state = REST_STATE;
  if (motion) {
    state = applyChange(state, center, motion.pivot, getMotionChange(motion, frameIndex));
  }
  if (emphasis) {
    state = applyChange(state, center, emphasis.pivot, getEmphasisChange(emphasis, frameIndex));
  }
  if (entrance) {
    state = applyChange(state, center, entrance.pivot, getEntranceChange(entrance, frameIndex));
  }
  return state;
}
