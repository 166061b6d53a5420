import type { Aspect, DesignDocument, LanguageCode } from '@toran/design';
import {
  composePoster,
  composeWithLayout,
  type PosterStyle,
} from '../../catalog/composition/composePoster';
import { getRecord, type Content } from '../../catalog/content/loadContent';
import type { TypefaceId } from '../../catalog/content/schemas';
import { LAYOUTS } from '../../catalog/layouts';
import type { Wording } from '../posterBrief';
import { adaptWording } from './adaptWording';
import { FLOW_LAYOUTS } from './flow';
import type { Look } from './look';
import { resolvePalette } from './palettes';

/** A generated poster apart from its aspect, as plain JSON. */
export type PosterComposition = { look: Look; language: LanguageCode; wording: Wording };

const SCRIPT_TYPEFACE_IDS: TypefaceId[] = ['festive', 'script'];

/** A script font suits a salutation, but is too hard to read for a fact. */
function selectTypefaceId({ typefaceId }: Look, { factFields, copy }: Wording): TypefaceId {
  const hasFactLine =
    Boolean(copy.personName) ||
    factFields.some((field) => field === 'eyebrow' || field === 'subheadline');
  return hasFactLine && SCRIPT_TYPEFACE_IDS.includes(typefaceId) ? 'elegant' : typefaceId;
}

export function getGeneratedStyle(
  content: Content,
  { look, language, wording }: PosterComposition,
  aspect: Aspect,
): PosterStyle {
  const palette = resolvePalette(content, look.palette);
  const artworkSet = {
    ...look,
    typefaceId: selectTypefaceId(look, wording),
    id: 'generated',
    paletteIds: [palette.id],
  };
  return { artworkSet, palette, language, aspect };
}

/** The same arguments always give the same document. */
export function composeGeneratedPoster(
  content: Content,
  composition: PosterComposition,
  aspect: Aspect,
): DesignDocument {
  const { look, wording } = composition;
  const style = getGeneratedStyle(content, composition, aspect);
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
