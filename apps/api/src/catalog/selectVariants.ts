import { getCopy, getRecord, type Content } from './content/loadContent';
import { listCopyFields, type ArtworkSet, type Message } from './content/schemas';
import { acceptsCopyFields, listSharedPaletteIds } from './openSets';

type VariantStyle = {
  message: Message;
  artworkSet: ArtworkSet;
  heroId: string | null;
  paletteId: string;
};

/** A message in one artwork set, hero and palette, before language and aspect multiply it. */
export type Variant = VariantStyle & {
  tier: 'free' | 'premium';
  creditCost: number;
  /** 0 for the best variant of its message. */
  rank: number;
};

/** Counts how often the catalog has used one trait, such as a layout within one message. */
type Usage = { weight: number; count: number };

type Trait = { key: string; weight: number };

type Candidate = VariantStyle & { usages: Usage[]; basePenalty: number };

const VARIANTS_PER_MESSAGE = 8;
const PREMIUM_INTERVAL = 4;
export const PREMIUM_CREDIT_COST = 2;

/** Returns the traits of a variant, each with the penalty for every earlier use. */
function listTraits({ message, artworkSet, heroId, paletteId }: VariantStyle): Trait[] {
  const groupId = message.occasionId ?? message.categoryId;
  return [
    { key: `${message.id} layout ${artworkSet.layoutId}`, weight: 100 },
    { key: `${message.id} set ${artworkSet.id}`, weight: 200 },
    { key: `${message.id} palette ${paletteId}`, weight: 60 },
    { key: `${message.id} hero ${heroId}`, weight: 60 },
    { key: `${heroId} in ${artworkSet.id}`, weight: 40 },
    { key: `${heroId} in ${artworkSet.layoutId} ${paletteId}`, weight: 80 },
    { key: `${groupId} layout ${artworkSet.layoutId}`, weight: 4 },
    { key: `set ${artworkSet.id}`, weight: 0.5 },
  ];
}

function listOwnVariants(content: Content, message: Message): VariantStyle[] {
  return message.artworkSetIds.flatMap((artworkSetId) => {
    const artworkSet = getRecord(content.artworkSets, artworkSetId, 'artwork set');
    return artworkSet.paletteIds.map((paletteId) => ({
      message,
      artworkSet,
      heroId: null,
      paletteId,
    }));
  });
}

/** Returns every open set, hero and palette that suit `message`, with the palette's preference. */
function listOpenVariants(content: Content, message: Message): Omit<Candidate, 'usages'>[] {
  const fields = listCopyFields(getCopy(content, message.id, 'en'));
  const heroes = message.heroIds.map((heroId) => getRecord(content.artwork, heroId, 'artwork'));
  return Object.values(content.artworkSets)
    .filter(({ openTo }) => openTo?.moods.some((mood) => message.moods.includes(mood)))
    .filter((artworkSet) => acceptsCopyFields(artworkSet, fields))
    .flatMap((artworkSet) =>
      heroes.flatMap((hero) =>
        listSharedPaletteIds(artworkSet, hero).map((paletteId) => ({
          message,
          artworkSet,
          heroId: hero.id,
          paletteId,
          basePenalty: 2 * hero.paletteIds.indexOf(paletteId),
        })),
      ),
    );
}

/**
 * Every fourth variant of a message is premium. The position differs between messages, so that a
 * list mixes the tiers; an occasion's best variants are always free.
 */
function getPrice(
  message: Message,
  messageIndex: number,
  rank: number,
): Pick<Variant, 'tier' | 'creditCost'> {
  const offset = message.occasionId ? 1 : messageIndex;
  return (rank + offset + 1) % PREMIUM_INTERVAL === 0
    ? { tier: 'premium', creditCost: PREMIUM_CREDIT_COST }
    : { tier: 'free', creditCost: 0 };
}

function getPenalty({ usages, basePenalty }: Candidate): number {
  return usages.reduce((penalty, usage) => penalty + usage.weight * usage.count, basePenalty);
}

/**
 * Gives each message its own sets, and then open sets up to `VARIANTS_PER_MESSAGE`. Each choice is
 * the candidate that least resembles the earlier ones, so the result is varied and deterministic.
 */
export function selectVariants(content: Content): Variant[] {
  const usagesByKey = new Map<string, Usage>();

  function addUsages(variant: Omit<Candidate, 'usages'>): Candidate {
    const usages = listTraits(variant).map(({ key, weight }) => {
      const usage = usagesByKey.get(key) ?? { weight, count: 0 };
      usagesByKey.set(key, usage);
      return usage;
    });
    return { ...variant, usages };
  }

  return Object.values(content.messages).flatMap((message, messageIndex) => {
    const candidates = [
      ...listOwnVariants(content, message).map((variant) => ({
        ...variant,
        basePenalty: -Infinity,
      })),
      ...listOpenVariants(content, message),
    ].map(addUsages);
    const variants: Variant[] = [];
    while (variants.length < VARIANTS_PER_MESSAGE && candidates.length > 0) {
      const penalties = candidates.map(getPenalty);
      const [best] = candidates.splice(penalties.indexOf(Math.min(...penalties)), 1) as [Candidate];
      best.usages.forEach((usage) => usage.count++);
      const { artworkSet, heroId, paletteId } = best;
      const rank = variants.length;
      const price = getPrice(message, messageIndex, rank);
      variants.push({ message, artworkSet, heroId, paletteId, rank, ...price });
    }
    return variants;
  });
}
