import {
  removeLayer,
  replaceLayer,
  updateSceneLayers,
  type DesignDocument,
  type DocumentOrigin,
  type Layer,
  type SceneOrigin,
} from '@toran/design';
import { composeWithLayout, type PosterStyle } from '../../catalog/composition/composePoster';
import { getRecord, type Content } from '../../catalog/content/loadContent';
import { listCopyFields } from '../../catalog/content/schemas';
import { LAYOUTS } from '../../catalog/layouts';
import { FLOW_LAYOUTS } from '../composition/flow';
import type { Wording } from '../posterBrief';
import { refitText } from './refitText';
import type { Sample } from './samples';
import { listSlotLayers, mapSlotTexts, splitWords, type SlotTexts } from './textSlots';

export type ComposedPoster = { document: DesignDocument; wording: Wording };

/** The layout closes the gap that one of these leaves when it is deleted. */
const REMOVABLE_SLOTS = [
  'eyebrow',
  'subheadline',
  'body',
  'call-to-action',
  'offer-prefix',
  'offer-suffix',
];
/** Bounds the time that line balancing takes. Further words are appended and shrink to fit. */
const MAX_LAID_OUT_WORD_COUNT = 60;

function applyOwnTexts(wording: Wording, ownTexts: SlotTexts): Wording {
  const { copy, ...facts } = mapSlotTexts(wording, (slot, text) => {
    const ownText = ownTexts[slot];
    if (ownText === undefined) {
      return text;
    }
    const words = splitWords(ownText);
    if (words.length === 0) {
      return REMOVABLE_SLOTS.includes(slot) ? '' : text;
    }
    const parts = ownText.split('\n', 2).map((part) => splitWords(part).join(' '));
    return words.length > MAX_LAID_OUT_WORD_COUNT
      ? words.slice(0, MAX_LAID_OUT_WORD_COUNT).join(' ')
      : parts.filter(Boolean).join('\n');
  });
  // A flow layout may leave out a field that is no fact, but never one that the owner wrote.
  const editedFields = listCopyFields(copy).filter(
    (field) => String(copy[field]) !== String(wording.copy[field]),
  );
  return { ...facts, copy, factFields: [...facts.factFields, ...editedFields] };
}

/** Puts the owner's exact words on the layout's lines, which may be capitalized or cut short. */
function restoreOwnText(layers: Layer[], slot: string, ownText: string): Layer[] {
  const slotLayers = listSlotLayers(layers, slot);
  const words = splitWords(ownText);
  if (words.length === 0) {
    return slotLayers.map(({ id }) => id).reduce(removeLayer, layers);
  }
  const lines = slotLayers.flatMap(({ text }) => text.split('\n'));
  const shownWordCount = splitWords(lines.join(' ')).length;
  // The layout has split a word that is wider than its column.
  if (shownWordCount > words.length) {
    return layers;
  }
  return slotLayers
    .map((layer) => {
      const ownLines = layer.text
        .split('\n')
        .map((line) => words.splice(0, splitWords(line).length).join(' '));
      const hasRemainder = layer === slotLayers.at(-1) && words.length > 0;
      const text = hasRemainder ? [...ownLines, ...words].join(' ') : ownLines.join('\n');
      return hasRemainder || text === layer.text
        ? { ...layer, text }
        : refitText({ ...layer, text });
    })
    .reduce<Layer[]>(replaceLayer, layers);
}

/** Returns `style` with the artwork that the flow layout `layoutId` can show. */
function getFlowStyle(content: Content, style: PosterStyle, layoutId: string): PosterStyle {
  const { artworkSet } = style;
  if (artworkSet.layoutId === layoutId) {
    return style;
  }
  const { hero, backdrop, halo, header } = artworkSet.slots;
  const { maxHeaderHeight } = getRecord(FLOW_LAYOUTS, layoutId, 'layout');
  const hasShortHeader =
    header && getRecord(content.artwork, header, 'artwork').height <= maxHeaderHeight;
  const slots = {
    hero,
    ...(backdrop && { backdrop }),
    ...(halo && { halo }),
    ...(hasShortHeader && { header }),
  };
  const backingShape = artworkSet.backingShape ?? (halo ? undefined : 'disc');
  return { ...style, artworkSet: { ...artworkSet, layoutId, slots, backingShape } };
}

/** Lays `sample` out as `origin` says. The same arguments always give the same poster. */
export function composeSample(
  content: Content,
  sample: Sample,
  { ownTexts = {}, ...origin }: Partial<SceneOrigin> & DocumentOrigin,
): ComposedPoster {
  const layoutId = sample.layoutIds.find((id) => id === origin.layoutId) ?? sample.layoutIds[0];
  const wording = applyOwnTexts(sample.wording, ownTexts);
  const { copy, ...facts } = wording;
  const flowLayout = FLOW_LAYOUTS[layoutId];
  const layout = sample.sceneLayout ?? flowLayout ?? getRecord(LAYOUTS, layoutId, 'layout');
  const composed = composeWithLayout(
    content,
    flowLayout ? getFlowStyle(content, sample.style, layoutId) : sample.style,
    { ...layout, brandStyle: origin.brandStyle ?? layout.brandStyle },
    { ...copy, ...facts },
  );
  const document = updateSceneLayers(composed, 0, (layers) =>
    Object.entries(ownTexts).reduce(
      (restored, [slot, text]) => restoreOwnText(restored, slot, text),
      layers,
    ),
  );
  return { document, wording };
}
