import {
  animatePoster,
  duplicateScene,
  setVideoDuration,
  type DesignDocument,
  type VideoSettings,
} from '@toran/design';

import type { DesignInput } from '../src/api/types';
import { buildDesign } from './fixtures';

export type VideoOptions = {
  sceneCount?: number;
  durationSec?: number;
  music?: VideoSettings['music'];
};

export const VIDEO_ID = '7d1f3c52-4b0e-4c57-9a39-0f6f1f0b8a11';

/** By default, a silent video of two scenes of 5 seconds, with the ids `scene-1` and `scene-2`. */
export function buildVideoDesign(options: VideoOptions = {}): DesignInput {
  const { sceneCount = 2, durationSec = 10, music = null } = options;
  const design = buildDesign({ id: VIDEO_ID, type: 'video', musicTrackId: music?.trackId ?? null });
  const poster = design.layersJson as DesignDocument;
  const firstScene = { ...poster.scenes[0], id: 'scene-1' };
  let document = animatePoster({ ...poster, scenes: [firstScene] });
  for (let number = 2; number <= sceneCount; number++) {
    document = duplicateScene(document, number - 2, `scene-${number}`);
  }
  const video = { transition: 'fade', particles: 'none', music } as const;
  return { ...design, layersJson: setVideoDuration({ ...document, video }, durationSec) };
}
