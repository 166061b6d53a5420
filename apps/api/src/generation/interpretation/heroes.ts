import type { Lexicon } from './lexicon';
import { findTag, hasClass, hasTag, type Phrase, type Tag, type Token } from './tokens';
import { isStatement, isWish, type PosterTopic } from './topics';

/** The catalog illustrates an anniversary with rings, which suit only a couple. */
const HERO_IDS_BY_TOPIC: Partial<Record<PosterTopic, string[]>> = {
  milestone: ['gold-balloons-and-party-hats', 'shop-front-with-ribbon', 'chocolate-drip-cake'],
  thanks: ['morning-tea-and-flowers', 'birthday-gifts-and-balloons'],
  congratulations: ['books-and-cap', 'gold-balloons-and-party-hats'],
  opening: ['shop-front-with-ribbon'],
};

/** In tokens. */
const MAX_STATEMENT_SUBJECT_END = 4;

type HeroSources = { topic: PosterTopic; pictureTags: Tag[]; subject: Phrase; tokens: Token[] };

/** A name is no evidence of a faith, so only the words of a rite or the Urdu script select a symbol. */
function selectMemorialHeroId(tokens: Token[]): string {
  if (tokens.some(({ text }) => /\p{Script=Arabic}/u.test(text))) {
    return 'crescent-lantern';
  }
  return tokens.some((token) => hasClass(token, 'hinduRite'))
    ? 'single-diya'
    : 'mountain-path-at-sunrise';
}

/** Returns the words that may name what the poster is about, the likeliest first. */
function listGoods(topic: PosterTopic, subject: Phrase, tokens: Token[]): Token[] {
  const listingIndex = subject.findIndex((word) => hasClass(word, 'listing'));
  if (listingIndex > 0) {
    // A "mango farm for sale" is no fruit.
    return subject.slice(listingIndex - 1, listingIndex);
  }
  // The lunch break of a notice and the tea of a workshop are no subjects.
  const otherWords = isStatement(topic) ? tokens.slice(0, MAX_STATEMENT_SUBJECT_END) : tokens;
  // The last word of "chicken pizza" names the dish.
  return [...subject.toReversed(), ...(topic === 'event' ? [] : otherWords)];
}

/** Best first: what the prompt asks to see, its subject, and the other goods that it names. */
export function listHeroIds(
  lexicon: Lexicon,
  { topic, pictureTags, subject, tokens }: HeroSources,
): string[] {
  if (topic === 'condolence') {
    return [selectMemorialHeroId(tokens)];
  }
  const { product, picture } = lexicon.terms;
  const listIds = (tags: Tag[]): string[] =>
    tags.flatMap(({ id }) => product[id] ?? picture[id] ?? []);
  const goods = listGoods(topic, subject, tokens);
  const namedTags = isWish(topic)
    ? tokens
        .filter((token) => !hasTag(token, 'product', 'color'))
        .flatMap((token) => findTag(token, 'picture') ?? [])
    : goods.flatMap((token) => findTag(token, 'product') ?? []);
  return [
    ...new Set([
      ...listIds(pictureTags),
      ...(HERO_IDS_BY_TOPIC[topic] ?? []),
      // "Yoga classes" are about yoga.
      ...listIds(namedTags.filter(({ id }) => id !== 'tuition')),
      ...listIds(namedTags),
    ]),
  ];
}
