import type { TextLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useEditor, useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { IdeasButton } from './IdeasButton';
import { LayerHeading } from './LayerHeading';
import { PositionOptions } from './PositionOptions';
import { AlignmentOptions, FontOptions, ShadowOptions, SizeOptions } from './TextOptions';
import { Toolbar, ToolButton, ToolTabs } from './Toolbar';

type TextToolsProps = { layer: TextLayer };

export function TextTools({ layer }: TextToolsProps) {
  const { t } = useTranslation();
  const { editLayer, startTyping } = useEditorStore().getState();
  const tool = useEditor((state) => state.activeTool ?? 'color');
  return (
    <>
      <LayerHeading layer={layer} title={t(`editor.toolTitles.${tool}`)} />
      {tool === 'font' && <FontOptions layer={layer} />}
      {tool === 'size' && <SizeOptions layer={layer} />}
      {tool === 'alignment' && <AlignmentOptions layer={layer} />}
      {tool === 'shadow' && <ShadowOptions layer={layer} />}
      {tool === 'position' && <PositionOptions layer={layer} />}
      {tool === 'color' && (
        <ColorOptions
          key={layer.id}
          selectedColor={layer.color}
          onSelect={(color) => editLayer({ ...layer, color })}
        />
      )}
      <Toolbar>
        <ToolButton
          icon="edit-pencil"
          label={t('editor.tools.edit')}
          onPress={() => startTyping(layer.id)}
        />
        <IdeasButton />
        <ToolTabs
          tools={['font', 'size', 'color', 'alignment', 'shadow', 'position', 'layers']}
          shownTool={tool}
        />
      </Toolbar>
    </>
  );
}
