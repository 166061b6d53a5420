import type { DesignDocument, Layer } from '@toran/design';
import type { Wording } from '../posterBrief';
import { findSlot, getSlotTexts } from './textSlots';

const LETTER_PATTERN = /\p{L}/u;
/** Sample figures, such as "20% OFF", are the same in every language. */
const FIGURE_SLOT_PATTERN = /^(offer|price-\d+)$/;

/**
 * Returns the texts of `copy` that a translation from `sourceWording` to `targetWording` left as
 * they were: those that the owner edited or added, and those from an AI prompt.
 */
export function listKeptLayerIds(
  copy: DesignDocument,
  addedLayers: Layer[],
  sourceWording: Wording,
  targetWording: Wording,
): string[] {
  const [sourceTexts, targetTexts] = [getSlotTexts(sourceWording), getSlotTexts(targetWording)];

  function isKept(layer: Layer): boolean {
    const slot = findSlot(layer);
    if (slot === null) {
      return layer.kind === 'text' && layer.text.trim() !== '' && addedLayers.includes(layer);
    }
    const text = targetTexts[slot] ?? '';
    const isUntranslated =
      text === sourceTexts[slot] && LETTER_PATTERN.test(text) && !FIGURE_SLOT_PATTERN.test(slot);
    return isUntranslated || Boolean(copy.origin?.ownTexts?.[slot]);
  }

  return copy.scenes[0].layers.filter(isKept).map(({ id }) => id);
}
