import type { Layer } from '@toran/design';
import type { TFunction } from 'i18next';

/** Returns the text of `layer` on one line, or the name of its kind. */
export function describeLayer(layer: Layer, t: TFunction): string {
  return layer.kind === 'text'
    ? layer.text.replace(/\s+/g, ' ').trim() || t('editor.layer.emptyText')
    : t(`editor.layer.${layer.kind}`);
}
