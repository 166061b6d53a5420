import type { Content } from '../../catalog/content/loadContent';
import type { ArtworkSet } from '../../catalog/content/schemas';
import { FLOW_LAYOUTS } from './flow';
import { HERO_RATIO_RANGE } from './flow/heroArea';
import type { StyleProfile } from './styleProfiles';
import type { Theme } from './theme';

/** These layouts draw their backdrop on the palette's own background, as flow layouts do. */
const DECORATION_LAYOUT_IDS = [
  'rising-hero',
  'cameo',
  'cover-story',
  'flat-lay',
  'curved-split',
  'podium',
];

/** Has no ornament that needs a dark or a light background, so it takes any requested colour. */
const PLAIN_SET: ArtworkSet = {
  id: 'plain',
  layoutId: 'rising-hero',
  paletteIds: ['midnight', 'parchment'],
  typefaceId: 'elegant',
  slots: {},
  backingShape: 'disc',
  hasRays: false,
  heroOverflow: 0,
  textRotation: 0,
};

function applyProfile(artworkSet: ArtworkSet, profile: StyleProfile): ArtworkSet {
  const { typefaceIds, ornaments } = profile;
  const typefaceId = typefaceIds.includes(artworkSet.typefaceId)
    ? artworkSet.typefaceId
    : typefaceIds[0];
  if (ornaments !== 'none') {
    return { ...artworkSet, typefaceId };
  }
  const { backdrop, header, halo, ...slots } = artworkSet.slots;
  const plainShape = artworkSet.backingShape === 'tricolour' ? 'tricolour' : 'disc';
  const backingShape = artworkSet.backingShape || halo ? plainShape : undefined;
  return { ...artworkSet, typefaceId, slots, backingShape, hasRays: false };
}

/** Each flow layout, with the backdrop, header and backing of `source`. */
function listFlowSets(content: Content, source: ArtworkSet, profile: StyleProfile): ArtworkSet[] {
  const { backdrop, header, halo } = source.slots;
  const headerHeight = content.artwork[header ?? '']?.height ?? 0;
  return Object.entries(FLOW_LAYOUTS).map(([layoutId, { maxHeaderHeight }]) => ({
    ...source,
    layoutId,
    // A script typeface is hard to read in a long headline.
    typefaceId: source.typefaceId === 'script' ? 'elegant' : source.typefaceId,
    slots: {
      ...(backdrop && { backdrop }),
      ...(halo && { halo }),
      ...(header && headerHeight <= maxHeaderHeight && { header }),
    },
    backingShape: source.backingShape ?? (halo ? undefined : (profile.backingShapes[0] ?? 'disc')),
    openTo: {
      moods: source.openTo?.moods ?? [],
      views: ['front', 'top'],
      ratioRange: HERO_RATIO_RANGE,
    },
  }));
}

function suitsTheme({ id, openTo, slots }: ArtworkSet, theme: Theme): boolean {
  if (openTo) {
    return openTo.moods.some((mood) => theme.moods.includes(mood));
  }
  const namedHeroes = theme.heroes.slice(0, theme.namedHeroCount);
  const showsNamedHero =
    namedHeroes.length === 0 || namedHeroes.some((hero) => hero.id === slots.hero);
  return theme.artworkSetIds.includes(id) && showsNamedHero && theme.profile.ornaments !== 'none';
}

/** Returns the sets of catalog and flow layouts that suit `theme`, in its style. */
export function listThemedSets(content: Content, theme: Theme): ArtworkSet[] {
  // A photo slot shows a placeholder until the owner fills it.
  const catalogSets = Object.values(content.artworkSets).filter(
    (artworkSet) => !artworkSet.slots.photo && suitsTheme(artworkSet, theme),
  );
  const decorations = catalogSets.filter(
    ({ openTo, layoutId }) => openTo && DECORATION_LAYOUT_IDS.includes(layoutId),
  );
  const flowSets = [...decorations, PLAIN_SET].flatMap((source) =>
    listFlowSets(content, source, theme.profile),
  );
  return [...catalogSets, ...flowSets].map((artworkSet) => applyProfile(artworkSet, theme.profile));
}
