import { randomUUID } from 'node:crypto';
import {
  ASPECTS,
  createTextLayer,
  LANGUAGE_CODES,
  replaceImage,
  updateSceneLayers,
  type DesignDocument,
  type Layer,
} from '@toran/design';
import { composeTemplate, getComposition } from '../src/catalog/composeTemplate';
import type { Content } from '../src/catalog/content/loadContent';
import { createShortHash } from '../src/catalog/hashing';
import type { ListedVariant } from '../src/catalog/variants';
import { createPosterComposer } from '../src/generation/composition/createPosterComposer';
import type { CopySource, Edition } from '../src/generation/copies/copyTask';
import { createBuiltInGenerator } from '../src/generation/createBuiltInGenerator';
import type { PosterRequest } from '../src/generation/posterBrief';
import { createBuiltInBriefWriter } from '../src/generation/writing/createBuiltInBriefWriter';

type SampleDesign = { name: string; source: CopySource; document: DesignDocument };

/** What owners type, by layer id. Most are longer than the samples. */
const OWN_TEXTS: Partial<Record<string, string>> = {
  'headline-1': 'Murugan Mega',
  body: 'Open till 10 pm on all days, with free home delivery within 3 km',
  offer: '₹1,299',
  'item-1': 'Family combo pack',
  'price-1': '₹1,150',
  'person-name': 'Dr. Lakshmi Narayanan',
  date: 'Sunday, 14 March, 6 pm',
};

function selectSeeded<TItem>(items: readonly TItem[], seed: unknown): TItem {
  return items[parseInt(createShortHash(seed).slice(0, 8), 16) % items.length]!;
}

export function editLayers(
  document: DesignDocument,
  editLayer: (layer: Layer) => Layer | Layer[],
): DesignDocument {
  const scenes = document.scenes.map((scene) => ({
    ...scene,
    layers: scene.layers.flatMap(editLayer),
  })) as DesignDocument['scenes'];
  return { ...document, scenes };
}

export function buildAddedText(overrides = {}) {
  return createTextLayer({
    id: randomUUID(),
    ...{ x: 340, y: 500, width: 400, height: 60 },
    role: 'body',
    text: 'Closed on Monday',
    fontId: 'poppins-bold',
    fontSize: 34,
    color: '#FFFFFF',
    ...overrides,
  });
}

export function addLayer(document: DesignDocument, layer: Layer) {
  return updateSceneLayers(document, 0, (layers) => [...layers, layer]);
}

/** Retypes texts, deletes the eyebrow, and puts a photo in place of the illustration. */
export function applyRealisticEdits(document: DesignDocument) {
  return editLayers(document, (layer) => {
    if (layer.kind === 'image' && (layer.id === 'hero' || layer.id === 'photo')) {
      return replaceImage(layer, randomUUID());
    }
    const text = layer.kind === 'text' && OWN_TEXTS[layer.id];
    return layer.id === 'eyebrow' ? [] : { ...layer, ...(text && { text }) };
  });
}

/** Returns `count` of `variants`, each in a seeded language and aspect, and of every layout in turn. */
export function sampleTemplateDesigns(
  content: Content,
  variants: ListedVariant[],
  count: number,
): SampleDesign[] {
  const layoutIds = [...new Set(variants.map(({ layoutId }) => layoutId))].sort();
  return Array.from({ length: count }, (_, index) => {
    const layoutId = layoutIds[index % layoutIds.length];
    const composition = getComposition(
      selectSeeded(
        variants.filter((variant) => variant.layoutId === layoutId),
        index,
      ),
      selectSeeded(LANGUAGE_CODES, ['language', index]),
      selectSeeded(ASPECTS, ['aspect', index]),
    );
    const document = composeTemplate(content, composition);
    return { name: `${index} ${layoutId}`, source: { kind: 'template', composition }, document };
  });
}

/** Returns the four results of the built-in generator for `prompt`. */
export async function generateAiDesigns(
  content: Content,
  prompt: string,
  overrides: Partial<PosterRequest> = {},
): Promise<SampleDesign[]> {
  const request: PosterRequest = {
    prompt,
    categoryId: 'restaurant',
    language: 'en',
    style: 'festive',
    aspect: '4:5',
    brandColor: null,
    ...overrides,
  };
  const { posters } = await createBuiltInGenerator({
    briefWriter: createBuiltInBriefWriter(content),
    posterComposer: createPosterComposer(content),
  }).generatePosters({ ...request, seed: prompt, excludedCombinationKeys: [] });
  return posters.map(({ composition, document }, resultIndex) => ({
    name: `${prompt} ${composition.look.layoutId}`,
    source: { kind: 'aiResult', composition, request, seed: prompt, resultIndex },
    document,
  }));
}

/** Returns a seeded other aspect, and a seeded other language, of `document`. */
export function listOtherEditions({ aspect, language }: Edition, seed: string): Edition[] {
  const otherAspects = ASPECTS.filter((other) => other !== aspect);
  const otherLanguages = LANGUAGE_CODES.filter((other) => other !== language);
  return [
    { aspect: selectSeeded(otherAspects, seed), language },
    { aspect, language: selectSeeded(otherLanguages, seed) },
  ];
}
