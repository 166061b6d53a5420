import { LANGUAGE_CODES, type Aspect, type BrandOverlay, type LanguageCode } from '@toran/design';
import { getComposition, getPosterStyle, type Composition } from './composeTemplate';
import { createBrandOverlay } from './composition/composePoster';
import { getCopy, getRecord, type Content } from './content/loadContent';
import type { ContentType, Message } from './content/schemas';
import { createShortHash, createUuid } from './hashing';
import type { Appearance } from './lookalikes';
import type { Variant } from './selectVariants';
import type { ListedVariant } from './variants';
import { createVideoBrandOverlay } from './video/composeVideo';

export type CatalogTemplate = Appearance & {
  id: string;
  type: 'poster' | 'video';
  title: string;
  messageId: string;
  categoryId: string;
  occasionId: string | null;
  contentType: ContentType;
  language: LanguageCode;
  aspect: Aspect;
  tier: Variant['tier'];
  creditCost: number;
  /** Null for a poster. */
  durationSec: number | null;
  brandOverlay: BrandOverlay;
  /** A unique integer. Lists are ordered by it, ascending. */
  sortKey: number;
  /** Changes with the catalog's version. */
  contentHash: string;
  composition: Composition;
};

const ASPECTS_BY_PREFERENCE: Aspect[] = ['4:5', '1:1', '9:16'];

/**
 * An edition is every variant in one language and aspect. Lists show one after another. An omitted
 * `language` or `aspect` stands for the first.
 */
export function getEditionIndex({
  aspect,
  language,
}: Partial<Pick<Composition, 'aspect' | 'language'>>): number {
  const languageIndex = language ? LANGUAGE_CODES.indexOf(language) : 0;
  const aspectIndex = aspect ? ASPECTS_BY_PREFERENCE.indexOf(aspect) : 0;
  return languageIndex * ASPECTS_BY_PREFERENCE.length + aspectIndex;
}

/** Designs store template ids, so the hashed parameters must not change. */
function createTemplateId(composition: Composition): string {
  const { messageId, artworkSetId, heroId, paletteId, language, aspect, storyboardId } =
    composition;
  const parameters = [messageId, artworkSetId, heroId, paletteId, language, aspect];
  return createUuid(storyboardId ? [...parameters, storyboardId] : parameters);
}

/** A greeting is titled after its occasion, and any other template after its headline. */
function getTitle(content: Content, message: Message, language: LanguageCode): string {
  if (message.contentType === 'festival-greeting' && message.occasionId) {
    return getRecord(content.languageFiles[language].occasions, message.occasionId, 'occasion');
  }
  return getCopy(content, message.id, language).headline.replace('\n', ' ');
}

/** Returns every template in list order: `variants` in each edition. */
export function listTemplates(
  content: Content,
  variants: ListedVariant[],
  version: string,
): CatalogTemplate[] {
  const entries = LANGUAGE_CODES.flatMap((language) =>
    ASPECTS_BY_PREFERENCE.flatMap((aspect) =>
      variants.map((variant) => ({
        variant,
        composition: getComposition(variant, language, aspect),
      })),
    ),
  );
  return entries.map(({ variant, composition }, sortKey) => {
    const { message, tier, creditCost, layoutId, mainArtworkId, video } = variant;
    const style = getPosterStyle(content, composition);
    const id = createTemplateId(composition);
    return {
      id,
      type: video ? 'video' : 'poster',
      title: getTitle(content, message, composition.language),
      messageId: message.id,
      categoryId: message.categoryId,
      occasionId: message.occasionId,
      contentType: message.contentType,
      language: composition.language,
      aspect: composition.aspect,
      tier,
      creditCost,
      durationSec: video?.durationSec ?? null,
      brandOverlay: video ? createVideoBrandOverlay(style) : createBrandOverlay(style),
      layoutId,
      mainArtworkId,
      sortKey,
      contentHash: createShortHash([id, version]),
      composition,
    };
  });
}
