import type { Artwork } from '../../catalog/content/artworkManifest';
import type { Content } from '../../catalog/content/loadContent';
import type { ContentType, Message, Mood } from '../../catalog/content/schemas';
import type { CompositionTask } from './compositionTask';
import { listDefaultHeroIds } from './defaultHeroes';
import { isStageable } from './flow/heroArea';
import { SOLEMN_PROFILE, STYLE_PROFILES, type StyleProfile } from './styleProfiles';

/** The artwork and decoration that a brief permits. */
export type Theme = {
  /** Best first. */
  heroes: Artwork[];
  /** How many of `heroes` the prompt names. */
  namedHeroCount: number;
  moods: Mood[];
  /** The moods of the occasion or time of day, which rank above those of the style. */
  subjectMoods: Mood[];
  /** True if the occasion permits no decoration or colours but its own. */
  isExclusive: boolean;
  /** Sets that were drawn for the subject. */
  artworkSetIds: string[];
  profile: StyleProfile;
};

const EXCLUSIVE_MOODS: Mood[] = ['islamic', 'christmas', 'national', 'solemn'];
const TIMES_OF_DAY: ContentType[] = ['good-morning', 'good-night'];
const MAX_NAMED_HERO_COUNT = 3;

function listSubjectMessages(content: Content, { brief }: CompositionTask): Message[] {
  return Object.values(content.messages).filter(({ occasionId, contentType }) =>
    brief.occasionId
      ? occasionId === brief.occasionId
      : contentType === brief.contentType && TIMES_OF_DAY.includes(contentType),
  );
}

function isOfOtherOccasion(content: Content, hero: Artwork, occasionId: string | null): boolean {
  const isOtherOccasion = (id: string): boolean =>
    id !== occasionId && content.occasions.some((occasion) => occasion.id === id);
  return occasionId !== null && hero.subjectIds.every(isOtherOccasion);
}

function findHeroes(content: Content, heroIds: string[]): Artwork[] {
  return [...new Set(heroIds)]
    .flatMap((heroId) => content.artwork[heroId] ?? [])
    .filter(({ kind }) => kind === 'hero');
}

/** In a travel agent's "Goa package with breakfast", the breakfast is not the product. */
function preferCategory(
  heroes: Artwork[],
  categoryId: string,
  occasionHeroes: Artwork[],
): Artwork[] {
  const isOfCategory = ({ subjectIds }: Artwork): boolean => subjectIds.includes(categoryId);
  return heroes.some(isOfCategory)
    ? heroes.filter((hero) => isOfCategory(hero) || occasionHeroes.includes(hero))
    : heroes;
}

/** The greeting's heroes, because an occasion's offers show products. */
function listOccasionHeroes(content: Content, messages: Message[]): Artwork[] {
  const greetings = messages.filter(({ contentType }) => contentType === 'festival-greeting');
  return findHeroes(
    content,
    greetings.flatMap(({ heroIds }) => heroIds),
  );
}

function selectHeroes(
  content: Content,
  { input, brief }: CompositionTask,
  occasionHeroes: Artwork[],
): Pick<Theme, 'heroes' | 'namedHeroCount'> {
  const namedHeroes = preferCategory(
    findHeroes(content, brief.heroIds),
    input.categoryId,
    occasionHeroes,
  )
    .filter(
      (hero) =>
        occasionHeroes.includes(hero) || !isOfOtherOccasion(content, hero, brief.occasionId),
    )
    .slice(0, MAX_NAMED_HERO_COUNT);
  const heroes = [...new Set([...namedHeroes, ...occasionHeroes])];
  const defaultHeroes = findHeroes(
    content,
    listDefaultHeroIds(brief.contentType, input.categoryId),
  );
  return {
    heroes: heroes.some(isStageable) ? heroes : [...heroes, ...defaultHeroes],
    namedHeroCount: namedHeroes.length,
  };
}

/** Marigolds and lotus petals belong to Hindu festivals, so no other occasion takes them. */
function listStyleMoods({ moods }: StyleProfile, { brief }: CompositionTask): Mood[] {
  if (brief.contentType === 'notice') {
    return [...moods.filter((mood) => mood !== 'party' && mood !== 'traditional'), 'professional'];
  }
  const hasOwnSubject = brief.occasionId !== null || brief.contentType === 'birthday';
  return hasOwnSubject ? moods.filter((mood) => mood !== 'traditional') : moods;
}

/** A notice keeps the typeface and colours of its style, but not the garlands or rays. */
function selectProfile({ input, brief }: CompositionTask): StyleProfile {
  const profile = STYLE_PROFILES[brief.designHints.style ?? input.style];
  const isPlainNotice = brief.contentType === 'notice' && brief.occasionId === null;
  return isPlainNotice && profile.ornaments !== 'none'
    ? { ...profile, ornaments: 'restrained', backingShapes: ['disc'] }
    : profile;
}

export function selectTheme(content: Content, task: CompositionTask): Theme {
  const { brief } = task;
  const messages = listSubjectMessages(content, task);
  const subjectMoods: Mood[] = brief.designHints.isMourning
    ? ['solemn']
    : [...new Set(messages.flatMap(({ moods }) => moods))];
  const isSolemn = subjectMoods.includes('solemn');
  const isExclusive = subjectMoods.some((mood) => EXCLUSIVE_MOODS.includes(mood));
  const hasOwnMoods = isExclusive || TIMES_OF_DAY.includes(brief.contentType);
  const profile = isSolemn ? SOLEMN_PROFILE : selectProfile(task);
  return {
    ...selectHeroes(content, task, listOccasionHeroes(content, messages)),
    moods: hasOwnMoods ? subjectMoods : [...subjectMoods, ...listStyleMoods(profile, task)],
    subjectMoods,
    isExclusive,
    artworkSetIds: [...new Set(messages.flatMap(({ artworkSetIds }) => artworkSetIds))],
    profile,
  };
}
