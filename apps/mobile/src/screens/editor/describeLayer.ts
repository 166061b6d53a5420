import { getCenter, type Layer } from '@toran/design';
import type { TFunction } from 'i18next';

/** Centres that are closer than this, in canvas units, are in the same row. */
const ROW_TOLERANCE = 16;

/** Returns the text of `layer` on one line, or the name of its kind. */
export function describeLayer(layer: Layer, t: TFunction): string {
  switch (layer.kind) {
    case 'text':
      return layer.text.replace(/\s+/g, ' ').trim() || t('editor.layer.emptyText');
    case 'image':
      return t(
        layer.role === 'background' || layer.role === 'ornament'
          ? `editor.layer.${layer.role}`
          : 'editor.layer.image',
      );
    case 'qrCode':
      return t('qrCode.name');
    case 'shape':
      return t(layer.id === 'background' ? 'editor.tools.background' : 'editor.layer.shape');
  }
}

/** From top to bottom. Layers in one row keep their drawing order, such as an item and its price. */
export function sortInReadingOrder<TLayer extends Layer>(layers: TLayer[]): TLayer[] {
  return [...layers].sort((first, second) => {
    const distance = getCenter(first).y - getCenter(second).y;
    return Math.abs(distance) < ROW_TOLERANCE ? 0 : distance;
  });
}
