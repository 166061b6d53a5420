import type { DesignDocument } from '@toran/design';

import { useMusicTracks } from '../../../hooks/useMusic';
import { useEditorStore } from '../useEditor';
import { fitMusic } from './videoEdits';

export type EditVideo = (update: (document: DesignDocument) => DesignDocument) => void;

/** Returns a function that applies `update` as one undo step, unless it changes nothing. */
export function useEditVideo(): EditVideo {
  const editorStore = useEditorStore();
  const tracks = useMusicTracks().data ?? [];
  return (update) => {
    const { design, editDesign } = editorStore.getState();
    const layersJson = fitMusic(update(design.layersJson), tracks);
    if (JSON.stringify(layersJson) !== JSON.stringify(design.layersJson)) {
      editDesign({ layersJson, musicTrackId: layersJson.video?.music?.trackId ?? null });
    }
  };
}
