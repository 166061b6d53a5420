import { hash } from 'node:crypto';
import {
  LANGUAGE_CODES,
  type Aspect,
  type BrandOverlay,
  type DesignDocument,
  type LanguageCode,
} from '@toran/design';
import { composePoster, createBrandOverlay, type PosterStyle } from './composition/composePoster';
import { getCopy, getRecord, type Content } from './content/loadContent';
import type { ContentType, Message } from './content/schemas';
import type { Appearance } from './lookalikes';
import { insertHero } from './openSets';
import type { Variant } from './selectVariants';
import type { ListedVariant } from './variants';
import { composeVideo, createVideoBrandOverlay } from './video/composeVideo';
import type { StoryboardId } from './video/storyboards';

/** The parameters from which a template's document is built. The artwork set names the layout. */
export type Composition = {
  messageId: string;
  artworkSetId: string;
  /** The hero of an open set; null for a set that has its own. */
  heroId: string | null;
  paletteId: string;
  language: LanguageCode;
  aspect: Aspect;
  /** Absent for a poster. The artwork set lays out a video's first scene, and this the others. */
  storyboardId?: StoryboardId;
};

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
const HASH_LENGTH = 16;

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

function hashJson(value: unknown): string {
  return hash('sha256', JSON.stringify(value));
}

export function createShortHash(value: unknown): string {
  return hashJson(value).slice(0, HASH_LENGTH);
}

/** A name-based UUID (version 8). Designs store template ids, so its input must not change. */
function createTemplateId(composition: Composition): string {
  const { messageId, artworkSetId, heroId, paletteId, language, aspect, storyboardId } =
    composition;
  const parameters = [messageId, artworkSetId, heroId, paletteId, language, aspect];
  return hashJson(storyboardId ? [...parameters, storyboardId] : parameters).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}

export function getPosterStyle(content: Content, composition: Composition): PosterStyle {
  const artworkSet = getRecord(content.artworkSets, composition.artworkSetId, 'artwork set');
  return {
    artworkSet: insertHero(artworkSet, composition.heroId),
    palette: getRecord(content.palettes, composition.paletteId, 'palette'),
    language: composition.language,
    aspect: composition.aspect,
  };
}

export function composeTemplate(content: Content, composition: Composition): DesignDocument {
  const { messageId, language, storyboardId } = composition;
  const style = getPosterStyle(content, composition);
  return storyboardId
    ? composeVideo(content, getRecord(content.messages, messageId, 'message'), style, storyboardId)
    : composePoster(content, style, getCopy(content, messageId, language));
}

/** A greeting is titled after its occasion, and any other template after its headline. */
function getTitle(content: Content, message: Message, language: LanguageCode): string {
  if (message.contentType === 'festival-greeting' && message.occasionId) {
    return getRecord(content.languageFiles[language].occasions, message.occasionId, 'occasion');
  }
  return getCopy(content, message.id, language).headline.replace('\n', ' ');
}

export function getComposition(
  { message, artworkSet, heroId, paletteId, video }: ListedVariant,
  language: LanguageCode,
  aspect: Aspect,
): Composition {
  return {
    messageId: message.id,
    artworkSetId: artworkSet.id,
    heroId,
    paletteId,
    language,
    aspect,
    ...(video && { storyboardId: video.storyboardId }),
  };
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
