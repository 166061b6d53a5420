import type { DesignDocument } from '@toran/design';
import { composeTemplate, type Composition } from './composeTemplate';
import { loadContent, type CatalogCategory, type CatalogOccasion } from './content/loadContent';
import { WEEKDAYS } from './content/schemas';
import { getArtworkPath } from './imagePaths';
import { interleave } from './lists';
import { createArtworkSearch, type SearchArtwork } from './search/createArtworkSearch';
import { createMessageSearch, type SearchMessages } from './search/createMessageSearch';
import { listTemplates, type CatalogTemplate } from './templates';
import { selectThumbnails, type Thumbnail } from './thumbnails';
import { listPosterVariants } from './variants';
import { computeVersion } from './version';
import { listVideoVariants } from './video/videoVariants';

export type { CatalogCategory, CatalogOccasion, CatalogTemplate, Composition, Thumbnail };

export type Catalog = {
  categories: CatalogCategory[];
  occasions: CatalogOccasion[];
  /** Changes when the content, the artwork or the output of a layout changes. */
  version: string;
  /** Composes no document. */
  listTemplates: () => CatalogTemplate[];
  composeDocument: (composition: Composition) => DesignDocument;
  /** Returns the days, with Sunday as 0, to which a message is limited. Undefined means any day. */
  findWeekdays: (messageId: string) => number[] | undefined;
  searchMessages: SearchMessages;
  searchArtwork: SearchArtwork;
  /** By occasion id. An occasion without templates has none. */
  thumbnails: Map<string, Thumbnail>;
  /** Returns the path of the WebP file, or null if `artworkId` is not in the manifest. */
  findArtworkPath: (artworkId: string) => string | null;
};

/** Reads and validates the files in content/ and assets/artwork/. */
export function loadCatalog(): Catalog {
  const content = loadContent();
  const posterVariants = listPosterVariants(content);
  const variants = interleave([posterVariants, listVideoVariants(content)]);
  const version = computeVersion(content, variants);
  const searchMessages = createMessageSearch(content);
  return {
    categories: content.categories,
    occasions: content.occasions,
    version,
    listTemplates: () => listTemplates(content, variants, version),
    composeDocument: (composition) => composeTemplate(content, composition),
    findWeekdays: (messageId) =>
      content.messages[messageId]?.weekdays?.map((weekday) => WEEKDAYS.indexOf(weekday)),
    searchMessages,
    searchArtwork: createArtworkSearch(content, searchMessages),
    thumbnails: selectThumbnails(content, posterVariants),
    findArtworkPath: (artworkId) =>
      Object.hasOwn(content.artwork, artworkId) ? getArtworkPath(artworkId) : null,
  };
}
