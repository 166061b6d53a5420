import type { Color, TextLayer } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/controls/Icon';
import { useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { LayerHeading } from './LayerHeading';
import { ToolButton, ToolRow } from './PanelParts';
import { AlignmentOptions, FontOptions, SizeOptions } from './TextOptions';

const TEXT_TOOLS = [
  { name: 'font', icon: 'text' },
  { name: 'size', icon: 'text-size' },
  { name: 'color', icon: 'palette' },
  { name: 'alignment', icon: 'align-center' },
] as const satisfies { name: string; icon: IconName }[];

type TextToolName = (typeof TEXT_TOOLS)[number]['name'];

type TextToolsProps = { layer: TextLayer; brandColor: Color | undefined };

export function TextTools({ layer, brandColor }: TextToolsProps) {
  const { t } = useTranslation();
  const { editLayer, startTyping } = useEditorStore().getState();
  const [activeTool, setActiveTool] = useState<TextToolName>('color');
  return (
    <>
      <LayerHeading layer={layer} title={t(`editor.toolTitles.${activeTool}`)} />
      {activeTool === 'font' && <FontOptions layer={layer} />}
      {activeTool === 'size' && <SizeOptions layer={layer} />}
      {activeTool === 'alignment' && <AlignmentOptions layer={layer} />}
      {activeTool === 'color' && (
        <ColorOptions
          key={layer.id}
          selectedColor={layer.color}
          brandColor={brandColor}
          onSelect={(color) => editLayer({ ...layer, color })}
        />
      )}
      <ToolRow>
        <ToolButton
          icon="edit-pencil"
          label={t('editor.tools.edit')}
          onPress={() => startTyping(layer.id)}
        />
        {TEXT_TOOLS.map(({ name, icon }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`editor.tools.${name}`)}
            isSelected={name === activeTool}
            onPress={() => setActiveTool(name)}
          />
        ))}
      </ToolRow>
    </>
  );
}
