import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { ASPECTS, FONT_METRICS, FONTS, LANGUAGE_CODES } from '@toran/design';
import { getArtworkPath, type Content } from './content/loadContent';
import { composeTemplate, createShortHash, type Composition } from './templates';
import { listVariants } from './variants';

/** One composition for each layout and aspect, cycling through the languages. */
function listSampleCompositions(content: Content): Composition[] {
  const variantsByLayout = new Map(
    listVariants(content).map((variant) => [variant.artworkSet.layoutId, variant]),
  );
  return [...variantsByLayout.values()]
    .flatMap((variant) => ASPECTS.map((aspect) => ({ ...variant, aspect })))
    .map(({ message, artworkSet, heroId, paletteId, aspect }, index) => ({
      messageId: message.id,
      artworkSetId: artworkSet.id,
      heroId,
      paletteId,
      language: LANGUAGE_CODES[index % LANGUAGE_CODES.length] ?? 'en',
      aspect,
    }));
}

/** The sample documents detect changes to layout code without composing every template. */
export function computeVersion(content: Content): string {
  const documents = listSampleCompositions(content).map((composition) =>
    composeTemplate(content, composition),
  );
  const usedArtworkIds = new Set([
    ...Object.values(content.artworkSets).flatMap(({ slots }) => Object.values(slots)),
    ...Object.values(content.messages).flatMap(({ heroIds }) => heroIds),
  ]);
  const checksums = [...usedArtworkIds].map((id) => crc32(readFileSync(getArtworkPath(id))));
  return createShortHash([content, FONTS, FONT_METRICS, checksums, documents]);
}
