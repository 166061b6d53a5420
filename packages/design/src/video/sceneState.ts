import { easeInOut, getProgress } from './easing';
import { REST_STATE, type MotionState } from './motionState';
import type { SceneTrack, Timeline } from './timeline';

/** The fraction of the canvas width that a scene moves while the next one slides over it. */
const SLIDE_PARALLAX = 0.35;
const ZOOM_IN_GROWTH = 0.18;
const ZOOM_OUT_GROWTH = 0.45;

/** The opacity is 0 outside the scene's frames. A scene is clipped to its own rectangle. */
export function getSceneState(scene: SceneTrack, frameIndex: number): MotionState {
  'worklet';
  const { startFrame, endFrame, enterFrameCount, exitFrameCount, slideDistance } = scene;
  if (frameIndex < startFrame || frameIndex >= endFrame + exitFrameCount) {
    return { ...REST_STATE, opacity: 0 };
  }
  const entered =
    enterFrameCount > 0 ? easeInOut(getProgress(frameIndex, startFrame, enterFrameCount)) : 1;
  const exited =
    exitFrameCount > 0 ? easeInOut(getProgress(frameIndex, endFrame, exitFrameCount)) : 0;
  if (entered === 1 && exited === 0) {
    return REST_STATE;
  }
  switch (scene.transition) {
    case 'none':
      return REST_STATE;
    case 'fade':
      return { ...REST_STATE, opacity: entered };
    case 'slide':
      return { ...REST_STATE, translateX: slideDistance * (1 - entered - SLIDE_PARALLAX * exited) };
    case 'zoom': {
      const scale = 1 + ZOOM_IN_GROWTH * (1 - entered) + ZOOM_OUT_GROWTH * exited;
      return { ...REST_STATE, opacity: entered, scale };
    }
    case 'wipe':
      return { ...REST_STATE, clipX: slideDistance * (entered - 1) };
  }
}

/** Returns the index of the latest scene that has started at `frameIndex`. */
export function getSceneIndex(timeline: Timeline, frameIndex: number): number {
  'worklet';
  let sceneIndex = timeline.scenes.length - 1;
  while (sceneIndex > 0 && timeline.scenes[sceneIndex]!.startFrame > frameIndex) {
    sceneIndex -= 1;
  }
  return sceneIndex;
}
