import type { Layer } from '@toran/design';
import {
  getSlotTexts,
  listHighlightIds,
  listSlotLayers,
  splitWords,
  type SlotTexts,
} from './textSlots';
import type { ComposedPoster } from './composeSample';

function joinWords(layers: { text: string }[]): string {
  return layers.flatMap(({ text }) => splitWords(text)).join(' ');
}

/** Keeps the break between the two parts, and leaves other line breaks to the layout. */
function readHeadline(base: ComposedPoster, layers: Layer[]): string {
  const highlightIds = listHighlightIds(base.document.scenes[0].layers, base.wording.copy.headline);
  const lines = listSlotLayers(layers, 'headline');
  const parts = [
    joinWords(lines.filter(({ id }) => !highlightIds.includes(id))),
    joinWords(lines.filter(({ id }) => highlightIds.includes(id))),
  ];
  return parts.filter(Boolean).join('\n');
}

/** Returns each text of `layers` that differs from that of `base`. A deleted text is empty. */
export function readEditedTexts(base: ComposedPoster, layers: Layer[]): SlotTexts {
  const texts: SlotTexts = {};
  for (const slot of Object.keys(getSlotTexts(base.wording))) {
    const text = joinWords(listSlotLayers(layers, slot));
    if (text !== joinWords(listSlotLayers(base.document.scenes[0].layers, slot))) {
      texts[slot] = slot === 'headline' ? readHeadline(base, layers) : text;
    }
  }
  return texts;
}
