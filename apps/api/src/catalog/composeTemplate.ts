import type { Aspect, DesignDocument, LanguageCode } from '@toran/design';
import { composePoster, type PosterStyle } from './composition/composePoster';
import { getCopy, getRecord, type Content } from './content/loadContent';
import { insertHero } from './openSets';
import type { ListedVariant } from './variants';
import { composeVideo } from './video/composeVideo';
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
