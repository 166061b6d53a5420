import { setBackgroundColor, type Color } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { getSceneBackgroundColor } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { PanelHeading } from './PanelParts';

export function BackgroundOptions() {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const backgroundColor = useEditor(getSceneBackgroundColor);

  function changeBackground(color: Color): void {
    const { design, sceneIndex, editDesign } = editorStore.getState();
    editDesign({ layersJson: setBackgroundColor(design.layersJson, sceneIndex, color) });
  }

  return (
    <>
      <PanelHeading
        title={t('editor.toolTitles.background')}
        onDone={editorStore.getState().closePanel}
      />
      <ColorOptions selectedColor={backgroundColor} onSelect={changeBackground} />
    </>
  );
}
