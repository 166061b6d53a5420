import { getLayerState } from './layerState';
import type { MotionState } from './motionState';
import { getParticleState } from './particleState';
import { getSceneState } from './sceneState';
import type { Timeline } from './timeline';

/** `layers` and `particles` are in the order of the scene's track. */
export type SceneFrameState = {
  sceneIndex: number;
  state: MotionState;
  layers: MotionState[];
  particles: MotionState[];
};

/** Returns the visible scenes in drawing order: one, or two during a transition. */
export function getFrameState(timeline: Timeline, frameIndex: number): SceneFrameState[] {
  return timeline.scenes.flatMap((scene, sceneIndex) => {
    const state = getSceneState(scene, frameIndex);
    if (state.opacity === 0) {
      return [];
    }
    return {
      sceneIndex,
      state,
      layers: scene.layers.map((track) => getLayerState(track, frameIndex)),
      particles: scene.particles.map((particle) => getParticleState(particle, frameIndex)),
    };
  });
}
