import type { Color, ShapeLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useEditorStore } from '../useEditor';
import { ColorOptions } from './ColorOptions';
import { LayerHeading } from './LayerHeading';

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
  const paint = layer.fill ?? layer.stroke;
  return (
    <>
      <LayerHeading layer={layer} title={t('editor.toolTitles.fill')} />
      <ColorOptions
        key={layer.id}
        selectedColor={paint && 'color' in paint ? paint.color : undefined}
        brandColor={brandColor}
        onSelect={(color) => editLayer(recolorShape(layer, color))}
      />
    </>
  );
}
