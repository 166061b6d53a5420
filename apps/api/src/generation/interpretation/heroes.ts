import type { Lexicon } from './lexicon';
import { findTag, hasClass, hasTag, type Phrase, type Tag, type Token } from './tokens';
import { isWish, type PosterTopic } from './topics';

/** The catalog illustrates an anniversary with rings, which suit only a couple. */
const HERO_IDS_BY_TOPIC: Partial<Record<PosterTopic, string[]>> = {
  milestone: ['gold-balloons-and-party-hats', 'shop-front-with-ribbon', 'chocolate-drip-cake'],
  thanks: ['morning-tea-and-flowers', 'birthday-gifts-and-balloons'],
  congratulations: ['books-and-cap', 'gold-balloons-and-party-hats'],
  opening: ['shop-front-with-ribbon'],
};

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
  // The last word of "chicken pizza" names the dish. The tea that a workshop serves is no subject.
  const goods = [...subject.toReversed(), ...(topic === 'event' ? [] : tokens)];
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
