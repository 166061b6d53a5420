import { useDesignBrandKit } from '../brand/useDesignBrandKit';
import { EditorLayout } from '../EditorLayout';
import type { EditorBodyProps } from '../PosterEditor';
import { useMusicSync } from './useMusicSync';
import { useNewPlaybackStore } from './useNewPlaybackStore';
import { PlaybackContext } from './usePlayback';
import { VideoWorkspace } from './VideoWorkspace';

export function VideoEditor({ opensExport }: EditorBodyProps) {
  const playbackStore = useNewPlaybackStore();
  const { pause } = playbackStore.getState();
  const brandKit = useDesignBrandKit();

  useMusicSync(playbackStore);

  return (
    <EditorLayout brandKit={brandKit} opensExport={opensExport} onOpenExport={pause}>
      <PlaybackContext value={playbackStore}>
        <VideoWorkspace brandKit={brandKit} />
      </PlaybackContext>
    </EditorLayout>
  );
}
