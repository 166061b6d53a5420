import {
  addScene,
  canAddScene,
  DOCUMENT_LIMITS,
  duplicateScene,
  moveScene,
  removeScene,
  type DesignDocument,
} from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../state/toastStore';
import { useEditorStore } from '../useEditor';
import { createMatchingScene } from './createMatchingScene';
import { useEditVideo } from './useEditVideo';
import { usePlaybackStore } from './usePlayback';

/** Each acts on the selected scene, and leaves the scene that it made or moved selected. */
export type SceneActions = {
  addNewScene: () => void;
  duplicateSelectedScene: () => void;
  moveSelectedScene: (offset: -1 | 1) => void;
  removeSelectedScene: () => void;
};

export function useSceneActions(): SceneActions {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const { pause } = usePlaybackStore().getState();
  const editVideo = useEditVideo();

  function insertScene(insert: (document: DesignDocument, index: number) => DesignDocument): void {
    pause();
    const { design, sceneIndex, selectScene } = editorStore.getState();
    if (canAddScene(design.layersJson)) {
      editVideo((document) => insert(document, sceneIndex));
      selectScene(sceneIndex + 1);
    } else {
      showToast(t('video.scenes.maximum', { limit: DOCUMENT_LIMITS.sceneCount }), 'info');
    }
  }

  return {
    addNewScene: () =>
      insertScene((document, index) => {
        const scene = createMatchingScene(document, document.scenes[index]!, {
          sceneId: randomUUID(),
          layerId: randomUUID(),
          text: t('editor.idle.newText'),
        });
        return addScene(document, scene, index + 1);
      }),
    duplicateSelectedScene: () =>
      insertScene((document, index) => duplicateScene(document, index, randomUUID())),
    moveSelectedScene: (offset) => {
      const { sceneIndex, selectScene } = editorStore.getState();
      editVideo((document) => moveScene(document, sceneIndex, sceneIndex + offset));
      selectScene(sceneIndex + offset);
    },
    removeSelectedScene: () => {
      editVideo((document) => removeScene(document, editorStore.getState().sceneIndex));
      showToast(t('video.scenes.deleted'), 'info');
    },
  };
}
