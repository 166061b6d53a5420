import { getSubjectBox } from './composition/artworkLayers';
import type { Artwork } from './content/artworkManifest';
import { getRecord } from './content/loadContent';
import type { ArtworkSet, CopyField } from './content/schemas';
import { LAYOUTS } from './layouts';

export function insertHero(artworkSet: ArtworkSet, heroId: string | null): ArtworkSet {
  return heroId ? { ...artworkSet, slots: { ...artworkSet.slots, hero: heroId } } : artworkSet;
}

/** Returns true if the set's layout shows each of `fields`, and needs no other. */
export function acceptsCopyFields(artworkSet: ArtworkSet, fields: CopyField[]): boolean {
  const { requiredFields, optionalFields } = getRecord(LAYOUTS, artworkSet.layoutId, 'layout');
  return (
    requiredFields.every((field) => fields.includes(field)) &&
    fields.every((field) => requiredFields.includes(field) || optionalFields.includes(field))
  );
}

/** Returns true if the set is open to the view and the shape of `hero`. */
export function acceptsHero({ openTo }: ArtworkSet, hero: Artwork): boolean {
  if (!openTo || !hero.view || !openTo.views.includes(hero.view)) {
    return false;
  }
  const { width, height } = getSubjectBox(hero);
  const [minRatio, maxRatio] = openTo.ratioRange;
  return width / height >= minRatio && width / height <= maxRatio;
}

/** Returns the palettes in which the open set can show `hero`: none if the hero does not fit. */
export function listSharedPaletteIds(artworkSet: ArtworkSet, hero: Artwork): string[] {
  return acceptsHero(artworkSet, hero)
    ? hero.paletteIds.filter((paletteId) => artworkSet.paletteIds.includes(paletteId))
    : [];
}
