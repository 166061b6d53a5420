import type { Color, ShapeLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useEditor, useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { LayerHeading } from './LayerHeading';
import { ToolRow, ToolTabs } from './PanelParts';
import { PositionOptions } from './PositionOptions';

/** Sets the fill, or the stroke of a shape that is only an outline. */
function recolorShape(layer: ShapeLayer, color: Color): ShapeLayer {
  return layer.stroke && !layer.fill
    ? { ...layer, stroke: { ...layer.stroke, color } }
    : { ...layer, fill: { kind: 'solid', color } };
}

type ShapeToolsProps = { layer: ShapeLayer; brandColor: Color | undefined };

export function ShapeTools({ layer, brandColor }: ShapeToolsProps) {
  const { t } = useTranslation();
  const { editLayer } = useEditorStore().getState();
  const tool = useEditor((state) => state.activeTool ?? 'color');
  const paint = layer.fill ?? layer.stroke;
  return (
    <>
      <LayerHeading
        layer={layer}
        title={t(`editor.toolTitles.${tool === 'color' ? 'fill' : tool}`)}
      />
      {tool === 'position' && <PositionOptions layer={layer} />}
      {tool === 'color' && (
        <ColorOptions
          key={layer.id}
          selectedColor={paint && 'color' in paint ? paint.color : undefined}
          brandColor={brandColor}
          onSelect={(color) => editLayer(recolorShape(layer, color))}
        />
      )}
      <ToolRow>
        <ToolTabs tools={['color', 'position', 'layers']} shownTool={tool} />
      </ToolRow>
    </>
  );
}
