import {
  getLayerState,
  getParticleState,
  type Layer,
  type LayerTrack,
  type Particle,
} from '@toran/design';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { getBoxStyle } from '../poster/boxStyle';
import { LayerContent } from '../poster/LayerView';
import { getMotionStyle } from './motionStyle';
import { WipeClip } from './WipeClip';

type MotionProps = { frameIndex: DerivedValue<number>; scale: number };

type MovingLayerProps = MotionProps & { layer: Layer; track: LayerTrack };

export function MovingLayer({ layer, track, frameIndex, scale }: MovingLayerProps) {
  const { opacity, rotation } = layer;
  const state = useDerivedValue(() => getLayerState(track, frameIndex.get()));
  const style = useAnimatedStyle(() => getMotionStyle(state.get(), scale, { opacity, rotation }));
  const content = (
    <Animated.View testID={`moving-layer-${layer.id}`} style={[getBoxStyle(layer, scale), style]}>
      <LayerContent layer={layer} scale={scale} />
    </Animated.View>
  );
  return track.entrance?.kind === 'wipe' ? (
    <WipeClip state={state} scale={scale}>
      {content}
    </WipeClip>
  ) : (
    content
  );
}

type MovingParticleProps = MotionProps & { particle: Particle };

export function MovingParticle({ particle, frameIndex, scale }: MovingParticleProps) {
  const style = useAnimatedStyle(() =>
    getMotionStyle(getParticleState(particle, frameIndex.get()), scale, particle.layer),
  );
  return (
    <Animated.View style={[getBoxStyle(particle.layer, scale), style]}>
      <LayerContent layer={particle.layer} scale={scale} />
    </Animated.View>
  );
}
