import {
  replaceLayer,
  type DesignDocument,
  type Layer,
  type Scene,
  type TextLayer,
  type TextRole,
} from '@toran/design';

import { createNewTextLayer } from './tools/newLayers';

export type Suggestion = { kind: 'headline' | 'offer' | 'callToAction'; text: string };

/** In order of preference. A price or a discount has room for a number, not for a sentence. */
const TARGET_ROLES: Record<Suggestion['kind'], [TextRole, ...TextRole[]]> = {
  headline: ['headline'],
  offer: ['subheadline', 'body'],
  callToAction: ['callToAction'],
};

export function findSuggestionTarget(
  layers: Layer[],
  selectedLayerId: string | null,
  { kind }: Suggestion,
): TextLayer | undefined {
  const textLayers = layers.filter((layer) => layer.kind === 'text');
  return (
    textLayers.find((layer) => layer.id === selectedLayerId) ??
    TARGET_ROLES[kind].flatMap((role) => textLayers.filter((layer) => layer.role === role))[0]
  );
}

/** Templates draw a headline of several lines as the layers `headline-1`, `headline-2` and so on. */
function isHeadlineLine(layer: Layer): boolean {
  return layer.kind === 'text' && /^headline-\d+$/.test(layer.id);
}

/** Splits `text` at spaces into at most `lineCount` lines of similar length. */
function splitIntoLines(text: string, lineCount: number): string[] {
  const words = text.trim().split(/\s+/);
  if (lineCount === 1 || words.length === 1) {
    return [words.join(' ')];
  }
  const targetLength = text.length / lineCount;
  const deviations = words
    .slice(1)
    .map((_word, index) => Math.abs(words.slice(0, index + 1).join(' ').length - targetLength));
  const wordCount = deviations.indexOf(Math.min(...deviations)) + 1;
  return [
    words.slice(0, wordCount).join(' '),
    ...splitIntoLines(words.slice(wordCount).join(' '), lineCount - 1),
  ];
}

/** Puts the text in `target`. A headline replaces all lines of the headline that `target` is in. */
export function fillSuggestion(
  layers: Layer[],
  target: TextLayer,
  { kind, text }: Suggestion,
): Layer[] {
  if (kind !== 'headline' || !isHeadlineLine(target)) {
    return replaceLayer(layers, { ...target, text });
  }
  const lineLayers = layers.filter(isHeadlineLine);
  const lines = splitIntoLines(text, lineLayers.length);
  return layers.flatMap((layer): Layer[] => {
    if (layer.kind !== 'text' || !lineLayers.includes(layer)) {
      return [layer];
    }
    const line = lines[lineLayers.indexOf(layer)];
    return line === undefined ? [] : [{ ...layer, text: line }];
  });
}

export function createSuggestionLayer(
  document: DesignDocument,
  scene: Scene,
  id: string,
  { kind, text }: Suggestion,
): TextLayer {
  return { ...createNewTextLayer(document, id, text, scene), role: TARGET_ROLES[kind][0] };
}
