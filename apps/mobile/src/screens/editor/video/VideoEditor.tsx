import { useBrandKit } from '../../../hooks/useBrandKits';
import { EditorLayout } from '../EditorLayout';
import type { EditorBodyProps } from '../PosterEditor';
import { useEditor } from '../useEditor';
import { useMusicSync } from './useDesignMusic';
import { PlaybackContext, useNewPlaybackStore } from './usePlayback';
import { VideoWorkspace } from './VideoWorkspace';

export function VideoEditor({ opensExport }: EditorBodyProps) {
  const playbackStore = useNewPlaybackStore();
  const { pause } = playbackStore.getState();
  const brandKit = useBrandKit(useEditor((state) => state.design.brandKitId));

  useMusicSync(playbackStore);

  return (
    <EditorLayout brandKit={brandKit} opensExport={opensExport} onOpenExport={pause}>
      <PlaybackContext value={playbackStore}>
        <VideoWorkspace brandKit={brandKit} />
      </PlaybackContext>
    </EditorLayout>
  );
}
