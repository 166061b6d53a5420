import { getCopy, getRecord, type Content } from '../content/loadContent';
import type { ArtworkSet, Message } from '../content/schemas';
import { groupBy, interleave } from '../lists';
import { separateLookalikes } from '../lookalikes';
import { listSharedPaletteIds } from '../openSets';
import { PREMIUM_CREDIT_COST } from '../selectVariants';
import type { ListedVariant } from '../variants';
import { getScriptDuration, isGreeting, isSolemn, writeScript } from './script';
import { resemblesOpening, type StoryboardId } from './storyboards';

type OpeningStyle = {
  artworkSet: ArtworkSet;
  heroId: string;
  paletteId: string;
  basePenalty: number;
};

/** The poster layouts that are complete with only a headline and a hero. */
const GREETING_LAYOUT_IDS = ['rising-hero', 'cameo', 'landscape', 'arch', 'cover-story'];
const BUSINESS_LAYOUT_IDS = ['diagonal', 'podium', 'rising-hero', 'cameo', 'cover-story'];

/** Of the videos that are not the first of their subject, which makes a quarter of all. */
const PREMIUM_INTERVAL = 3;

/** A quote is one sentence, and a person's greeting needs their photo, so neither fills scenes. */
function hasVideo(content: Content, message: Message): boolean {
  const { quote, personName } = getCopy(content, message.id, 'en');
  return !quote && !personName;
}

function getSubjectId({ occasionId, categoryId, contentType }: Message): string {
  return occasionId ?? (categoryId === 'general' ? contentType : categoryId);
}

function listOpeningStyles(content: Content, message: Message): OpeningStyle[] {
  const layoutIds = isGreeting(message) ? GREETING_LAYOUT_IDS : BUSINESS_LAYOUT_IDS;
  const moods = isSolemn(message) ? ['solemn'] : message.moods;
  const heroes = message.heroIds.map((heroId) => getRecord(content.artwork, heroId, 'artwork'));
  return Object.values(content.artworkSets)
    .filter(({ layoutId }) => layoutIds.includes(layoutId))
    .filter(({ openTo }) => openTo?.moods.some((mood) => moods.includes(mood)))
    .flatMap((artworkSet) =>
      heroes.flatMap((hero, heroIndex) =>
        listSharedPaletteIds(artworkSet, hero).map((paletteId) => ({
          artworkSet,
          heroId: hero.id,
          paletteId,
          basePenalty: heroIndex + hero.paletteIds.indexOf(paletteId),
        })),
      ),
    );
}

/** Takes the style that least resembles the subject's `earlierVariants`, and the last four. */
function selectOpeningStyle(
  content: Content,
  message: Message,
  earlierVariants: ListedVariant[],
): OpeningStyle {
  const subjectId = getSubjectId(message);
  const siblings = earlierVariants.filter((variant) => getSubjectId(variant.message) === subjectId);
  const references = [...siblings, ...earlierVariants.slice(-4)];
  const styles = listOpeningStyles(content, message);
  const penalties = styles.map(({ artworkSet, heroId, paletteId, basePenalty }) =>
    references.reduce(
      (penalty, other) =>
        penalty +
        (other.layoutId === artworkSet.layoutId ? 3 : 0) +
        (other.artworkSet === artworkSet ? 3 : 0) +
        (other.paletteId === paletteId ? 4 : 0) +
        (other.heroId === heroId ? 3 : 0),
      basePenalty,
    ),
  );
  const style = styles[penalties.indexOf(Math.min(...penalties))];
  if (!style) {
    throw new Error(`No artwork set can open the video of message "${message.id}"`);
  }
  return style;
}

function listStoryboardIds(message: Message): StoryboardId[] {
  if (isSolemn(message)) {
    return ['tribute', 'remembrance'];
  }
  return isGreeting(message)
    ? ['procession', 'blossom', 'threshold', 'tribute']
    : ['burst', 'sweep', 'showcase', 'impact'];
}

/** Takes the fitting storyboard that the `earlierVariants` of this content type have used least. */
function selectStoryboardId(
  message: Message,
  layoutId: string,
  earlierVariants: ListedVariant[],
): StoryboardId {
  const usedIds = earlierVariants
    .filter((other) => other.message.contentType === message.contentType)
    .map(({ video }) => video?.storyboardId);
  const countUses = (id: StoryboardId): number => usedIds.filter((used) => used === id).length;
  const [storyboardId] = listStoryboardIds(message)
    .filter((id) => !resemblesOpening(id, layoutId))
    .sort((first, second) => countUses(first) - countUses(second));
  if (!storyboardId) {
    throw new Error(`No storyboard can follow layout "${layoutId}" in message "${message.id}"`);
  }
  return storyboardId;
}

/** Returns one video of each message, in list order. The first of each subject is free. */
export function listVideoVariants(content: Content): ListedVariant[] {
  const variants: ListedVariant[] = [];
  for (const message of Object.values(content.messages)) {
    if (!hasVideo(content, message)) {
      continue;
    }
    const { artworkSet, heroId, paletteId } = selectOpeningStyle(content, message, variants);
    const subjectId = getSubjectId(message);
    const rank = variants.filter((other) => getSubjectId(other.message) === subjectId).length;
    const laterCount = variants.filter((other) => other.rank > 0).length;
    const isPremium = rank > 0 && (laterCount + 1) % PREMIUM_INTERVAL === 0;
    variants.push({
      message,
      artworkSet,
      heroId,
      paletteId,
      rank,
      tier: isPremium ? 'premium' : 'free',
      creditCost: isPremium ? PREMIUM_CREDIT_COST : 0,
      layoutId: artworkSet.layoutId,
      mainArtworkId: heroId,
      video: {
        storyboardId: selectStoryboardId(message, artworkSet.layoutId, variants),
        durationSec: getScriptDuration(writeScript(content, message, 'en')),
      },
    });
  }
  const bestFirst = variants.toSorted((first, second) => first.rank - second.rank);
  const categories = groupBy(bestFirst, ({ message }) => message.categoryId).map((category) =>
    interleave(groupBy(category, ({ message }) => message.contentType)),
  );
  return separateLookalikes(interleave(categories));
}
