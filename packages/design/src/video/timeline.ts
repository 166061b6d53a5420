// A timeline is plain data, so that a worklet can capture it. Frames count from the video's start.
import type { Transition } from '../document/document';
import type { Box, Color, LayerAnimation, ShapeLayer, Size } from '../document/layers';
import type { Vector } from '../geometry/frames';

export const FRAMES_PER_SECOND = 30;

export type Entrance = {
  kind: Exclude<LayerAnimation['entrance'], 'none'>;
  startFrame: number;
  frameCount: number;
  pivot: Vector;
  /** The `clipX` at the start and at the end of a wipe. */
  clipRange: [number, number];
};

/** A short accent on a layer that is already in place. It repeats every `periodFrames`. */
export type Emphasis = {
  startFrame: number;
  periodFrames: number;
  repeatCount: number;
  pivot: Vector;
  /** The added scale, the upward distance and the rotation in degrees at the peak. */
  growth: number;
  lift: number;
  tilt: number;
};

export type Motion = {
  kind: Exclude<LayerAnimation['motion'], 'none'> | 'sway';
  startFrame: number;
  periodFrames: number;
  pivot: Vector;
  /** Units for `float`, added scale for `pulse` and `zoom`, degrees for `spin` and `sway`. */
  amplitude: number;
  /** Keeps the corners of a swaying layer outside its box. */
  baseScale: number;
};

export type LayerTrack = {
  layerId: string;
  center: Vector;
  entrance: Entrance | null;
  emphasis: Emphasis | null;
  motion: Motion | null;
};

export type Particle = {
  /** Centred on the canvas origin, so that its state's translation is its position. */
  layer: ShapeLayer;
  /** The solid fill of `layer`. */
  color: Color;
  /** It crosses from `start` to `end` once in each period, and fades at both. */
  start: Vector;
  end: Vector;
  periodFrames: number;
  /** The fraction of a period that has passed at frame 0. */
  phase: number;
  swayWidth: number;
  /** Degrees in one period. */
  spin: number;
  /** True if it grows and shrinks instead of fading. */
  isTwinkling: boolean;
  /** It is dimmed inside these. */
  textBoxes: Box[];
};

export type SceneTrack = {
  sceneId: string;
  startFrame: number;
  /** Exclusive. The scene stays below the next one until that one's transition ends. */
  endFrame: number;
  /** The first frame at which the transition and every entrance have ended. */
  settledFrame: number;
  transition: Transition;
  /** The lengths of the transitions from `startFrame` and from `endFrame`; 0 if there is none. */
  enterFrameCount: number;
  exitFrameCount: number;
  /** The signed distance from which a slide enters: the canvas width, negated for Urdu. */
  slideDistance: number;
  /** In the order of the scene's layers. */
  layers: LayerTrack[];
  /** Drawn above the scene's layers. */
  particles: Particle[];
};

/** Later scenes are drawn above earlier ones, and the brand overlay and QR codes above them all. */
export type Timeline = { frameCount: number; canvas: Size; scenes: SceneTrack[] };

export function convertToFrames(seconds: number): number {
  'worklet';
  return Math.round(seconds * FRAMES_PER_SECOND);
}

/** True if the scene's QR codes are drawn. They change in the middle of a transition, unmoved. */
export function areQrCodesShown(
  track: Pick<SceneTrack, 'startFrame' | 'endFrame' | 'enterFrameCount' | 'exitFrameCount'>,
  frameIndex: number,
): boolean {
  'worklet';
  return (
    frameIndex >= track.startFrame + track.enterFrameCount / 2 &&
    frameIndex < track.endFrame + track.exitFrameCount / 2
  );
}
