import { ASPECTS, type DesignDocument } from '@toran/design';
import { buildSampleCopy, COPY_LENGTHS, SAMPLE_LANGUAGES } from './sampleCopy';
import { composePoster } from '../src/catalog/composition/composePoster';
import { getRecord, type Content } from '../src/catalog/content/loadContent';
import type { ArtworkSet, Copy } from '../src/catalog/content/schemas';
import { LAYOUTS } from '../src/catalog/layouts';
import { insertHero } from '../src/catalog/openSets';

type SamplePoster = { name: string; copy: Copy; document: DesignDocument };

/** Composes `artworkSet` in every script and aspect, with short and with long copy. */
export function composeSamplePosters(
  content: Content,
  artworkSet: ArtworkSet,
  heroId: string | null,
  paletteId: string,
): SamplePoster[] {
  const layout = getRecord(LAYOUTS, artworkSet.layoutId, 'layout');
  const look = {
    artworkSet: insertHero(artworkSet, heroId),
    palette: getRecord(content.palettes, paletteId, 'palette'),
  };
  return SAMPLE_LANGUAGES.flatMap((language) =>
    COPY_LENGTHS.flatMap((length) => {
      const copy = buildSampleCopy(layout, language, length);
      return ASPECTS.map((aspect) => ({
        name: [artworkSet.id, paletteId, language, aspect, length].join(' '),
        copy,
        document: composePoster(content, { ...look, language, aspect }, copy),
      }));
    }),
  );
}
