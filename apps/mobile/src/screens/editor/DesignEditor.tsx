import { useState, type ComponentType } from 'react';

import type { DraftContent } from '../../state/draftStore';
import { createEditorStore } from './editorStore';
import { PosterEditor, type EditorBodyProps } from './PosterEditor';
import { EditorContext } from './useEditor';
import { useKeptTexts } from './useKeptTexts';
import { useScenePreload } from './useScenePreload';
import { useSuggestionParam } from './useSuggestionParam';
import { VideoEditor } from './video/VideoEditor';

const EDITOR_BODIES: Record<DraftContent['type'], ComponentType<EditorBodyProps>> = {
  poster: PosterEditor,
  video: VideoEditor,
};

type DesignEditorProps = {
  /** Called once. The design becomes a draft when it is first changed, saved or exported. */
  createDesign: () => DraftContent;
  opensExport?: boolean;
};

/** Owns the editor's store, and shows the body that suits the design's type. */
export function DesignEditor({ createDesign, opensExport = false }: DesignEditorProps) {
  const [keptText] = useKeptTexts();
  const [editorStore] = useState(() => {
    const store = createEditorStore(createDesign());
    if (keptText) {
      const { design, selectScene, openTool } = store.getState();
      selectScene(design.layersJson.scenes.findIndex(({ id }) => id === keptText.sceneId));
      openTool('quickEdit');
    }
    return store;
  });
  useSuggestionParam(editorStore);
  const initialDesign = editorStore.getInitialState().design;
  useScenePreload(initialDesign);
  const EditorBody = EDITOR_BODIES[initialDesign.type];
  return (
    <EditorContext value={editorStore}>
      <EditorBody opensExport={opensExport} />
    </EditorContext>
  );
}
