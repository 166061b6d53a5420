import type { Content } from '../../catalog/content/loadContent';
import type { ContentType } from '../../catalog/content/schemas';
import { insertHero } from '../../catalog/openSets';
import { selectVariants } from '../../catalog/selectVariants';
import { createLook, getCombinationKey } from './look';

export type CatalogUsage = {
  combinationKeys: Set<string>;
  /** The layouts in which the catalog sets each content type. */
  layoutIds: Map<ContentType, Set<string>>;
};

export function getCatalogUsage(content: Content): CatalogUsage {
  const combinationKeys = new Set<string>();
  const layoutIds = new Map<ContentType, Set<string>>();
  for (const { message, artworkSet, heroId, paletteId } of selectVariants(content)) {
    const look = createLook(insertHero(artworkSet, heroId), { kind: 'catalog', paletteId });
    combinationKeys.add(getCombinationKey(look));
    const ids = layoutIds.get(message.contentType) ?? new Set();
    layoutIds.set(message.contentType, ids.add(artworkSet.layoutId));
  }
  return { combinationKeys, layoutIds };
}
