import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

/** The preview is too small for more than play, the seek bar and full screen. */
const ANDROID_BUTTONS = { showSeekBackward: false, showSeekForward: false, showSettings: false };

type VideoPlayerProps = { uri: string };

/** Fills its parent, and plays a local file once with the system's controls. */
export function VideoPlayer({ uri }: VideoPlayerProps) {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isMotionReduced) {
      player.play();
    }
  }, [player, isMotionReduced]);

  return (
    <VideoView
      playsInline
      accessibilityLabel={t('export.video.preview')}
      buttonOptions={ANDROID_BUTTONS}
      player={player}
      // Android's default surface neither moves with the sheet nor has rounded corners.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
