import type { DesignDocument } from '@toran/design';
import {
  getArtworkPath,
  loadContent,
  type CatalogCategory,
  type CatalogOccasion,
} from './content/loadContent';
import {
  composeTemplate,
  listTemplates,
  type CatalogTemplate,
  type Composition,
} from './templates';
import { computeVersion } from './version';

export type { CatalogCategory, CatalogOccasion, CatalogTemplate, Composition };

export type Catalog = {
  categories: CatalogCategory[];
  occasions: CatalogOccasion[];
  /** Changes when the content, the artwork or the output of a layout changes. */
  version: string;
  /** Composes no document. */
  listTemplates: () => CatalogTemplate[];
  composeDocument: (composition: Composition) => DesignDocument;
  /** Returns the path of the WebP file, or null if `artworkId` is not in the manifest. */
  findArtworkPath: (artworkId: string) => string | null;
};

/** Reads and validates the files in content/ and assets/artwork/. */
export function loadCatalog(): Catalog {
  const content = loadContent();
  const version = computeVersion(content);
  return {
    categories: content.categories,
    occasions: content.occasions,
    version,
    listTemplates: () => listTemplates(content, version),
    composeDocument: (composition) => composeTemplate(content, composition),
    findArtworkPath: (artworkId) =>
      Object.hasOwn(content.artwork, artworkId) ? getArtworkPath(artworkId) : null,
  };
}
