import { getCanvasSize, type DesignDocument } from '../document/document';
import { isRightToLeftLanguage } from '../languages';
import { getSceneDuration } from './duration';
import { getEntrancesEnd } from './entrances';
import { createLayerTracks } from './layerTracks';
import { createParticles } from './particles';
import { convertToFrames, type SceneTrack, type Timeline } from './timeline';

const TRANSITION_FRAME_COUNT = 18;
/** Pictures arrive with their scene. Text waits until the earlier scene's text is covered. */
const ENTRANCE_DELAYS = { picture: 1, text: 12 };
/** Entrances start before a cut, so that its first frame is not bare. */
const ENTRANCE_DELAYS_AFTER_CUT = { picture: -4, text: -2 };

/**
 * Plans every movement of `document`. The first scene starts complete, because messengers show
 * frame 0 as the thumbnail; its layers get staggered emphases instead of entrances.
 */
export function createTimeline(document: DesignDocument): Timeline {
  const canvas = getCanvasSize(document.aspect);
  const isRightToLeft = isRightToLeftLanguage(document.language);
  const transition = document.video?.transition ?? 'none';
  const transitionFrameCount = transition === 'none' ? 0 : TRANSITION_FRAME_COUNT;
  const entranceDelays = transition === 'none' ? ENTRANCE_DELAYS_AFTER_CUT : ENTRANCE_DELAYS;

  let elapsedSec = 0;
  const scenes = document.scenes.map((scene, sceneIndex): SceneTrack => {
    const startFrame = convertToFrames(elapsedSec);
    elapsedSec += getSceneDuration(scene);
    const endFrame = convertToFrames(elapsedSec);
    const isFirst = sceneIndex === 0;
    const enterFrameCount = isFirst ? 0 : transitionFrameCount;
    const layers = createLayerTracks(scene.layers, {
      canvas,
      isRightToLeft,
      startFrame,
      endFrame,
      entranceDelays: isFirst ? null : entranceDelays,
    });
    const entrances = layers.map((track) => track.entrance);
    return {
      sceneId: scene.id,
      startFrame,
      endFrame,
      settledFrame: getEntrancesEnd(entrances, startFrame + enterFrameCount),
      transition,
      enterFrameCount,
      exitFrameCount: sceneIndex === document.scenes.length - 1 ? 0 : transitionFrameCount,
      slideDistance: isRightToLeft ? -canvas.width : canvas.width,
      layers,
      particles: createParticles(document.video?.particles ?? 'none', scene, canvas, sceneIndex),
    };
  });
  return { frameCount: convertToFrames(elapsedSec), canvas, scenes };
}
