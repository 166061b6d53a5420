import type { Color, ShapeLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useEditor, useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { LayerHeading } from './LayerHeading';
import { PositionOptions } from './PositionOptions';
import { Toolbar, ToolTabs } from './Toolbar';

/** Sets the fill, or the stroke of a shape that is only an outline. */
function recolorShape(layer: ShapeLayer, color: Color): ShapeLayer {
  return layer.stroke && !layer.fill
    ? { ...layer, stroke: { ...layer.stroke, color } }
    : { ...layer, fill: { kind: 'solid', color } };
}

type ShapeToolsProps = { layer: ShapeLayer };

export function ShapeTools({ layer }: ShapeToolsProps) {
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
          onSelect={(color) => editLayer(recolorShape(layer, color))}
        />
      )}
      <Toolbar>
        <ToolTabs tools={['color', 'position', 'layers']} shownTool={tool} />
      </Toolbar>
    </>
  );
}
