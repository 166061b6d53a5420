import { getSceneState, type LayerTrack, type Scene, type SceneTrack } from '@toran/design';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { LayerView } from '../poster/LayerView';
import { getMotionStyle } from './motionStyle';
import { MovingLayer, MovingParticle } from './MovingLayers';
import { WipeClip } from './WipeClip';

type MovingSceneProps = {
  scene: Scene;
  track: SceneTrack;
  frameIndex: DerivedValue<number>;
  /** Points per canvas unit. */
  scale: number;
};

function isMoving({ entrance, emphasis, motion }: LayerTrack): boolean {
  return Boolean(entrance ?? emphasis ?? motion);
}

export const MovingScene = memo(function MovingScene(props: MovingSceneProps) {
  const { scene, track, frameIndex, scale } = props;
  const { startFrame, endFrame, exitFrameCount } = track;
  const state = useDerivedValue(() => getSceneState(track, frameIndex.get()));
  const style = useAnimatedStyle(() =>
    getMotionStyle(state.get(), scale, { opacity: 1, rotation: 0 }),
  );
  // Constant while the scene is hidden, so that its layers compute nothing.
  const sceneFrameIndex = useDerivedValue(() =>
    clamp(frameIndex.get(), startFrame, endFrame + exitFrameCount),
  );
  const motionProps = { frameIndex: sceneFrameIndex, scale };

  return (
    <WipeClip state={state} scale={scale}>
      <Animated.View
        testID={`scene-${scene.id}`}
        // Android otherwise fades each layer separately, and lower layers show through.
        needsOffscreenAlphaCompositing
        style={[
          StyleSheet.absoluteFill,
          { overflow: 'hidden', backgroundColor: scene.backgroundColor },
          style,
        ]}
      >
        {scene.layers.map((layer, index) => {
          const layerTrack = track.layers[index];
          return layerTrack && isMoving(layerTrack) ? (
            <MovingLayer key={layer.id} layer={layer} track={layerTrack} {...motionProps} />
          ) : (
            <LayerView key={layer.id} layer={layer} scale={scale} />
          );
        })}
        {track.particles.map((particle, index) => (
          <MovingParticle key={index} particle={particle} {...motionProps} />
        ))}
      </Animated.View>
    </WipeClip>
  );
});
