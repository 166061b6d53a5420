import type { Aspect, DesignDocument, LanguageCode } from '@toran/design';
import { composePoster, composeWithLayout } from '../../catalog/composition/composePoster';
import { getRecord, type Content } from '../../catalog/content/loadContent';
import { LAYOUTS } from '../../catalog/layouts';
import type { Wording } from '../posterBrief';
import { adaptWording } from './adaptWording';
import { FLOW_LAYOUTS } from './flow';
import type { Look } from './look';
import { resolvePalette } from './palettes';

/** A generated poster apart from its aspect, as plain JSON. */
export type PosterComposition = { look: Look; language: LanguageCode; wording: Wording };

/** The same arguments always give the same document. */
export function composeGeneratedPoster(
  content: Content,
  { look, language, wording }: PosterComposition,
  aspect: Aspect,
): DesignDocument {
  const palette = resolvePalette(content, look.palette);
  const artworkSet = { ...look, id: 'generated', paletteIds: [palette.id] };
  const style = { artworkSet, palette, language, aspect };
  const flowLayout = FLOW_LAYOUTS[look.layoutId];
  if (flowLayout) {
    const { copy, ...facts } = wording;
    return composeWithLayout(content, style, flowLayout, { ...copy, ...facts });
  }
  const copy = adaptWording(wording, getRecord(LAYOUTS, look.layoutId, 'layout'));
  if (!copy) {
    throw new Error(`Layout "${look.layoutId}" cannot show every fact of the wording`);
  }
  return composePoster(content, style, copy);
}
