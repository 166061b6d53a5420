import type { Scene, TextLayer } from '@toran/design';
import type { Wording } from '../posterBrief';
import type { KeptText } from './copyTask';
import { findSlot, getSlotTexts, splitWords } from './textSlots';

const LETTER_PATTERN = /\p{L}/u;
/** Sample figures, such as "20% OFF", are the same in every language. */
const FIGURE_SLOT_PATTERN = /^(offer|price-\d+)$/;

type WordedScene = { scene: Scene; sampleWording: Wording };

/**
 * Returns the texts that are the same in `translation` as in `original`, from top to bottom: those
 * that the owner edited or added, and those that come from an AI prompt.
 */
export function listKeptTexts(original: WordedScene, translation: WordedScene): KeptText[] {
  const { id: sceneId, layers, origin } = translation.scene;
  const originalTexts = getSlotTexts(original.sampleWording);
  const translatedTexts = getSlotTexts(translation.sampleWording);

  function isKept(layer: TextLayer): boolean {
    const slot = findSlot(layer);
    if (slot !== null && origin?.ownTexts[slot]) {
      return true;
    }
    const originalLayer = original.scene.layers.find(({ id }) => id === layer.id);
    const isUnchanged =
      slot === null
        ? originalLayer?.kind === 'text' && originalLayer.text === layer.text
        : translatedTexts[slot] === originalTexts[slot] && !FIGURE_SLOT_PATTERN.test(slot);
    return isUnchanged && LETTER_PATTERN.test(layer.text);
  }

  return layers
    .filter((layer) => layer.kind === 'text')
    .filter(isKept)
    .sort((first, second) => first.y - second.y)
    .map(({ id, text }) => ({ sceneId, layerId: id, text: splitWords(text).join(' ') }));
}
