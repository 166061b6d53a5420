import {
  moveFrame,
  rotateFrame,
  scaleFrame,
  type Frame,
  type Layer,
  type Vector,
} from '@toran/design';

import type { IconName } from '../../components/controls/Icon';

// The steps that replace gestures, as buttons and as the actions of a screen reader.

/** In canvas units. */
const NUDGE_DISTANCE = 16;
const SCALE_STEP = 1.1;
const ROTATION_STEP = 15;
const CENTER = { x: 0, y: 0 };

export const NUDGES = [
  { name: 'moveLeft', icon: 'arrow-left', offset: { x: -NUDGE_DISTANCE, y: 0 } },
  { name: 'moveUp', icon: 'arrow-up', offset: { x: 0, y: -NUDGE_DISTANCE } },
  { name: 'moveDown', icon: 'arrow-down', offset: { x: 0, y: NUDGE_DISTANCE } },
  { name: 'moveRight', icon: 'arrow-right', offset: { x: NUDGE_DISTANCE, y: 0 } },
] as const satisfies { name: string; icon: IconName; offset: Vector }[];

type FrameAdjustment = {
  name: (typeof NUDGES)[number]['name'] | 'shrink' | 'enlarge' | 'rotateLeft' | 'rotateRight';
  icon: IconName;
  adjustFrame: (frame: Frame) => Frame;
};

const MOVES_AND_SCALES: FrameAdjustment[] = [
  ...NUDGES.map(({ name, icon, offset }) => ({
    name,
    icon,
    adjustFrame: (frame: Frame) => moveFrame(frame, offset),
  })),
  {
    name: 'shrink',
    icon: 'zoom-out',
    adjustFrame: (frame) => scaleFrame(frame, 1 / SCALE_STEP, CENTER),
  },
  {
    name: 'enlarge',
    icon: 'zoom-in',
    adjustFrame: (frame) => scaleFrame(frame, SCALE_STEP, CENTER),
  },
];

const ROTATIONS: FrameAdjustment[] = [
  {
    name: 'rotateLeft',
    icon: 'crop-rotate-tl',
    adjustFrame: (frame) => rotateFrame(frame, -ROTATION_STEP),
  },
  {
    name: 'rotateRight',
    icon: 'crop-rotate-tr',
    adjustFrame: (frame) => rotateFrame(frame, ROTATION_STEP),
  },
];

/** A QR code stays upright. */
export function listFrameAdjustments({ kind }: Layer): FrameAdjustment[] {
  return kind === 'qrCode' ? MOVES_AND_SCALES : [...MOVES_AND_SCALES, ...ROTATIONS];
}
