import { getCanvasSize, type DesignDocument, type Scene } from '../document/document';
import { isRightToLeftLanguage } from '../languages';
import type { SceneContext } from './animatedGroups';
import { getSceneDuration } from './duration';
import { getEntrancesEnd } from './entrances';
import { createLayerTracks } from './layerTracks';
import { createParticles } from './particles';
import { convertToFrames, type SceneTrack, type Timeline } from './timeline';

const MAX_TRANSITION_FRAME_COUNT = 18;
/** A transition takes at most this fraction of its scene, which leaves the rest for reading. */
const MAX_TRANSITION_FRACTION = 0.4;
/** The fraction of a transition after which the earlier scene's text is covered. */
const TEXT_DELAY_FRACTION = 2 / 3;
/** Entrances start before a cut, so that its first frame is not bare. */
const ENTRANCE_DELAYS_AFTER_CUT = { picture: -4, text: -2 };

function getTransitionFrameCount(laterScene: Scene): number {
  const frameCount = convertToFrames(getSceneDuration(laterScene) * MAX_TRANSITION_FRACTION);
  return Math.min(frameCount, MAX_TRANSITION_FRAME_COUNT);
}

/** Pictures arrive with their scene. Text waits until the earlier scene's text is covered. */
function getEntranceDelays(enterFrameCount: number): SceneContext['entranceDelays'] {
  return enterFrameCount === 0
    ? ENTRANCE_DELAYS_AFTER_CUT
    : { picture: 1, text: Math.round(enterFrameCount * TEXT_DELAY_FRACTION) };
}

/**
 * Plans every movement of `document`. The first scene starts complete, because messengers show
 * frame 0 as the thumbnail; its layers get staggered emphases instead of entrances.
 */
export function createTimeline(document: DesignDocument): Timeline {
  const canvas = getCanvasSize(document.aspect);
  const isRightToLeft = isRightToLeftLanguage(document.language);
  const transition = document.video?.transition ?? 'none';
  const enterFrameCounts = document.scenes.map((scene, sceneIndex) =>
    sceneIndex === 0 || transition === 'none' ? 0 : getTransitionFrameCount(scene),
  );

  let elapsedSec = 0;
  const scenes = document.scenes.map((scene, sceneIndex): SceneTrack => {
    const startFrame = convertToFrames(elapsedSec);
    elapsedSec += getSceneDuration(scene);
    const endFrame = convertToFrames(elapsedSec);
    const enterFrameCount = enterFrameCounts[sceneIndex]!;
    const layers = createLayerTracks(scene.layers, {
      canvas,
      isRightToLeft,
      startFrame,
      endFrame,
      entranceDelays: sceneIndex === 0 ? null : getEntranceDelays(enterFrameCount),
    });
    const entrances = layers.map((track) => track.entrance);
    return {
      sceneId: scene.id,
      startFrame,
      endFrame,
      settledFrame: getEntrancesEnd(entrances, startFrame + enterFrameCount),
      transition,
      enterFrameCount,
      exitFrameCount: enterFrameCounts[sceneIndex + 1] ?? 0,
      slideDistance: isRightToLeft ? -canvas.width : canvas.width,
      layers,
      particles: createParticles(document.video?.particles ?? 'none', scene, canvas, sceneIndex),
    };
  });
  return { frameCount: convertToFrames(elapsedSec), canvas, scenes };
}
