// Each easing maps a progress of 0 to 0, and of 1 to 1.

/** Returns how much of `frameCount` frames from `startFrame` has passed, 0 to 1. */
export function getProgress(frameIndex: number, startFrame: number, frameCount: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (frameIndex - startFrame) / frameCount));
}

export function easeOut(progress: number): number {
  'worklet';
  return 1 - (1 - progress) ** 4;
}

export function easeInOut(progress: number): number {
  'worklet';
  return progress < 0.5 ? 4 * progress ** 3 : 1 - 4 * (1 - progress) ** 3;
}

/** Overshoots 1 by 13%. */
export function easeOutBack(progress: number): number {
  'worklet';
  return 1 + 3 * (progress - 1) ** 3 + 2 * (progress - 1) ** 2;
}

/** Goes from 0 to 1 and back once in each cycle, starting at rest. */
export function getOscillation(cycleCount: number): number {
  'worklet';
  return (1 - Math.cos(2 * Math.PI * cycleCount)) / 2;
}
