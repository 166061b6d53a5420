import type { Layer } from '@toran/design';
import type { TFunction } from 'i18next';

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
