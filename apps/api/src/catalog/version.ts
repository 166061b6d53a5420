import { statSync } from 'node:fs';
import { ASPECTS, FONT_METRICS, FONTS, type LanguageCode } from '@toran/design';
import { getArtworkPath, type Content } from './content/loadContent';
import { composeTemplate, createShortHash } from './templates';
import { listVariants } from './variants';

/** A Latin, an Indic and a right-to-left script. */
const SAMPLE_LANGUAGES: LanguageCode[] = ['en', 'hi', 'ur'];

/**
 * Hashes the content, the font metrics, the size of each artwork file, and one document for each
 * layout and aspect. The sample detects changes to layout code without composing every template.
 */
export function computeVersion(content: Content): string {
  const variantsByLayout = new Map(
    listVariants(content).map((variant) => [variant.artworkSet.layoutId, variant]),
  );
  const sampleDocuments = [...variantsByLayout.values()].flatMap(
    ({ message, artworkSet, paletteId }) =>
      ASPECTS.map((aspect, index) =>
        composeTemplate(content, {
          messageId: message.id,
          artworkSetId: artworkSet.id,
          paletteId,
          language: SAMPLE_LANGUAGES[index] ?? 'en',
          aspect,
        }),
      ),
  );
  const fileSizes = Object.keys(content.artwork).map((id) => statSync(getArtworkPath(id)).size);
  return createShortHash([content, FONTS, FONT_METRICS, fileSizes, sampleDocuments]);
}
