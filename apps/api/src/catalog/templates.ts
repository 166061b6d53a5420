import { createHash } from 'node:crypto';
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
import { insertHero } from './openSets';
import type { Variant } from './selectVariants';
import { listVariants } from './variants';

/** The parameters from which a template's document is built. The artwork set names the layout. */
export type Composition = {
  messageId: string;
  artworkSetId: string;
  /** The hero of an open set; null for a set that has its own. */
  heroId: string | null;
  paletteId: string;
  language: LanguageCode;
  aspect: Aspect;
};

export type CatalogTemplate = {
  id: string;
  title: string;
  categoryId: string;
  occasionId: string | null;
  contentType: ContentType;
  language: LanguageCode;
  aspect: Aspect;
  tier: Variant['tier'];
  creditCost: number;
  brandOverlay: BrandOverlay;
  layoutId: string;
  /** A unique integer. Lists are ordered by it, ascending. */
  sortKey: number;
  /** Changes with the catalog's version. */
  contentHash: string;
  composition: Composition;
};

const ASPECTS_BY_PREFERENCE: Aspect[] = ['4:5', '1:1', '9:16'];
const HASH_LENGTH = 16;

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}

export function createShortHash(value: unknown): string {
  return hashJson(value).slice(0, HASH_LENGTH);
}

/** A name-based UUID (version 8). Designs store template ids, so its input must not change. */
function createTemplateId(composition: Composition): string {
  const { messageId, artworkSetId, heroId, paletteId, language, aspect } = composition;
  return hashJson([messageId, artworkSetId, heroId, paletteId, language, aspect]).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}

function getPosterStyle(content: Content, composition: Composition): PosterStyle {
  const artworkSet = getRecord(content.artworkSets, composition.artworkSetId, 'artwork set');
  return {
    artworkSet: insertHero(artworkSet, composition.heroId),
    palette: getRecord(content.palettes, composition.paletteId, 'palette'),
    language: composition.language,
    aspect: composition.aspect,
  };
}

export function composeTemplate(content: Content, composition: Composition): DesignDocument {
  const copy = getCopy(content, composition.messageId, composition.language);
  return composePoster(content, getPosterStyle(content, composition), copy);
}

/** A greeting is titled after its occasion, and any other template after its headline. */
function getTitle(content: Content, message: Message, language: LanguageCode): string {
  if (message.contentType === 'festival-greeting' && message.occasionId) {
    return getRecord(content.languageFiles[language].occasions, message.occasionId, 'occasion');
  }
  return getCopy(content, message.id, language).headline.replace('\n', ' ');
}

/** Returns every composition in list order: all variants in the best aspect come first. */
function listEntries(content: Content): { variant: Variant; composition: Composition }[] {
  const variants = listVariants(content);
  return ASPECTS_BY_PREFERENCE.flatMap((aspect) =>
    LANGUAGE_CODES.flatMap((language) =>
      variants.map((variant) => {
        const { message, artworkSet, heroId, paletteId } = variant;
        const ids = { messageId: message.id, artworkSetId: artworkSet.id, heroId, paletteId };
        return { variant, composition: { ...ids, language, aspect } };
      }),
    ),
  );
}

export function listCompositions(content: Content): Composition[] {
  return listEntries(content).map(({ composition }) => composition);
}

export function listTemplates(content: Content, version: string): CatalogTemplate[] {
  return listEntries(content).map(({ variant, composition }, sortKey) => {
    const { message, tier, creditCost } = variant;
    const id = createTemplateId(composition);
    const style = getPosterStyle(content, composition);
    return {
      id,
      title: getTitle(content, message, composition.language),
      categoryId: message.categoryId,
      occasionId: message.occasionId,
      contentType: message.contentType,
      language: composition.language,
      aspect: composition.aspect,
      tier,
      creditCost,
      brandOverlay: createBrandOverlay(style),
      layoutId: style.artworkSet.layoutId,
      sortKey,
      contentHash: createShortHash([id, version]),
      composition,
    };
  });
}
