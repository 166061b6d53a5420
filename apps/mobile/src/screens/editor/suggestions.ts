import type { DesignDocument, Layer, Scene, TextLayer, TextRole } from '@toran/design';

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

export function createSuggestionLayer(
  document: DesignDocument,
  scene: Scene,
  id: string,
  { kind, text }: Suggestion,
): TextLayer {
  return { ...createNewTextLayer(document, id, text, scene), role: TARGET_ROLES[kind][0] };
}
