import type { Box } from '../document/layers';
import { getOscillation } from './easing';
import type { MotionState } from './motionState';
import type { Particle } from './timeline';

/** The fraction of its period in which a particle fades in, and in which it fades out. */
const FADE_FRACTION = 0.12;
const OPACITY_OVER_TEXT = 0.12;
/** How far from a text a particle starts to dim, in canvas units. */
const TEXT_CLEARANCE = 44;

function getTextDimming(textBoxes: Box[], x: number, y: number): number {
  'worklet';
  let distance = TEXT_CLEARANCE;
  for (const box of textBoxes) {
    const gap = Math.max(box.x - x, x - box.x - box.width, box.y - y, y - box.y - box.height, 0);
    distance = Math.min(distance, gap);
  }
  return OPACITY_OVER_TEXT + ((1 - OPACITY_OVER_TEXT) * distance) / TEXT_CLEARANCE;
}

export function getParticleState(particle: Particle, frameIndex: number): MotionState {
  'worklet';
  const { start, end, phase } = particle;
  const progress = (frameIndex / particle.periodFrames + phase) % 1;
  const sway = particle.swayWidth * Math.sin(2 * Math.PI * (2 * progress + 5 * phase));
  const x = start.x + (end.x - start.x) * progress + sway;
  const y = start.y + (end.y - start.y) * progress;
  const fade = Math.min(1, Math.min(progress, 1 - progress) / FADE_FRACTION);
  return {
    opacity: fade * getTextDimming(particle.textBoxes, x, y),
    translateX: x,
    translateY: y,
    rotation: particle.spin * progress,
    scale: particle.isTwinkling ? 0.1 + 0.9 * getOscillation(progress) : 1,
    clipX: 0,
  };
}
