import type { BrandDetails, DesignDocument } from '@toran/design';
import { memo, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BrandLayers } from '../poster/BrandLayers';
import { CanvasFrame } from '../poster/CanvasFrame';
import { getTimeline } from './getTimeline';
import { MovingScene } from './MovingScene';
import { SceneQrCodes } from './SceneQrCodes';

/** The visible scene and the next one, whose images are then decoded before it enters. */
const MOUNTED_SCENE_COUNT = 2;

type VideoCanvasProps = {
  document: DesignDocument;
  brand: BrandDetails | null;
  /** In frames; it may have a fraction. */
  playhead: SharedValue<number>;
  /** Points per canvas unit. */
  scale: number;
};

/** Draws the frame at `playhead` as the server does. React renders only when a scene has left. */
export const VideoCanvas = memo(function VideoCanvas(props: VideoCanvasProps) {
  const { document, brand, playhead, scale } = props;
  const { aspect, brandOverlay, scenes } = document;
  const { frameCount, scenes: tracks } = getTimeline(document);
  const exitFrames = tracks.map((track) => track.endFrame + track.exitFrameCount);
  const [firstIndex, setFirstIndex] = useState(0);
  // Whole frames, as in the MP4, which also halves the work on a 60 Hz screen.
  const frameIndex = useDerivedValue(() => Math.min(Math.floor(playhead.get()), frameCount - 1));

  useAnimatedReaction(
    () => exitFrames.findIndex((exitFrame) => frameIndex.get() < exitFrame),
    (index, previousIndex) => {
      if (index !== previousIndex && index >= 0) {
        scheduleOnRN(setFirstIndex, index);
      }
    },
  );

  const mountedScenes = scenes.slice(firstIndex, firstIndex + MOUNTED_SCENE_COUNT);
  return (
    <CanvasFrame aspect={aspect} scale={scale} backgroundColor={scenes[0].backgroundColor}>
      {mountedScenes.map((scene, offset) => (
        <MovingScene
          key={scene.id}
          scene={scene}
          track={tracks[firstIndex + offset]!}
          frameIndex={frameIndex}
          scale={scale}
        />
      ))}
      <BrandLayers overlay={brandOverlay} brand={brand} aspect={aspect} scale={scale} />
      {mountedScenes.map(
        (scene, offset) =>
          scene.layers.some(({ kind }) => kind === 'qrCode') && (
            <SceneQrCodes
              key={scene.id}
              scene={scene}
              track={tracks[firstIndex + offset]!}
              context={document}
              brand={brand}
              frameIndex={frameIndex}
              scale={scale}
            />
          ),
      )}
    </CanvasFrame>
  );
});
