import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { ASPECTS, FONT_METRICS, FONTS, LANGUAGE_CODES } from '@toran/design';
import { composeTemplate, getComposition, type Composition } from './composeTemplate';
import type { Content } from './content/loadContent';
import { createShortHash } from './hashing';
import { getArtworkPath } from './imagePaths';
import type { ListedVariant } from './variants';

/** One composition for each layout or storyboard and each aspect, cycling through the languages. */
function listSampleCompositions(variants: ListedVariant[]): Composition[] {
  const variantsByLayout = new Map(
    variants.map((variant) => [variant.video?.storyboardId ?? variant.layoutId, variant]),
  );
  return [...variantsByLayout.values()]
    .flatMap((variant) => ASPECTS.map((aspect) => ({ variant, aspect })))
    .map(({ variant, aspect }, index) =>
      getComposition(variant, LANGUAGE_CODES[index % LANGUAGE_CODES.length] ?? 'en', aspect),
    );
}

/** The sample documents detect changes to layout code without composing every template. */
export function computeVersion(content: Content, variants: ListedVariant[]): string {
  const documents = listSampleCompositions(variants).map((composition) =>
    composeTemplate(content, composition),
  );
  const usedArtworkIds = new Set([
    ...Object.values(content.artworkSets).flatMap(({ slots }) => Object.values(slots)),
    ...Object.values(content.messages).flatMap(({ heroIds }) => heroIds),
  ]);
  const checksums = [...usedArtworkIds].map((id) => crc32(readFileSync(getArtworkPath(id))));
  const variantRows = variants.map((variant) => [
    getComposition(variant, 'en', '4:5'),
    variant.creditCost,
    variant.video?.durationSec,
  ]);
  return createShortHash([content, variantRows, FONTS, FONT_METRICS, checksums, documents]);
}
