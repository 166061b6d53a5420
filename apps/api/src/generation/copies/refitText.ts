import type { TextLayer } from '@toran/design';
import { measureLines, SPARE_WIDTH_RATIO } from '../../catalog/composition/fitText';

/** Shrinks the text of `layer` until its lines fit its box, as composed text does. */
export function refitText(layer: TextLayer): TextLayer {
  const { width, height } = measureLines(layer.text, layer);
  const maxFontSize = Math.min(layer.width / (width * SPARE_WIDTH_RATIO), layer.height / height);
  return { ...layer, fontSize: Math.max(1, Math.min(layer.fontSize, Math.floor(maxFontSize))) };
}
