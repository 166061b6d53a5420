import { hasClass, isUnknownWord, type Phrase, type Token } from '../interpretation/tokens';
import { capitalize } from './letterCase';

/** These end the name of a locality. Other place words, such as "near" and "market", may not. */
const LOCALITY_ENDINGS = ['nagar', 'road', 'colony', 'layout', 'chowk'];
/** Without a vowel: the "mg" of "mg road". */
const INITIALS = /^[b-df-hj-np-tv-xz]{2,4}$/;

function isLocalityName(phrase: Phrase, index: number): boolean {
  return isUnknownWord(phrase[index]) && LOCALITY_ENDINGS.includes(phrase[index + 1]?.key ?? '');
}

/** True for a title and up to two unknown words after it: "dr ramesh kumar". */
function isPersonName(phrase: Phrase, index: number): boolean {
  const isTitle = (position: number): boolean =>
    hasClass(phrase[position], 'titleBefore') && isUnknownWord(phrase[position + 1]);
  return (
    isTitle(index) || (isUnknownWord(phrase[index]) && (isTitle(index - 1) || isTitle(index - 2)))
  );
}

/** Capitalizes the people and localities of `phrase` that their neighbouring words identify. */
export function capitalizeNames(phrase: Phrase): Phrase {
  return phrase.map((token, index): Token => {
    if (isLocalityName(phrase, index) && INITIALS.test(token.text)) {
      return { ...token, text: token.text.toUpperCase() };
    }
    const isName =
      isLocalityName(phrase, index) ||
      isLocalityName(phrase, index - 1) ||
      isPersonName(phrase, index);
    return isName ? { ...token, text: capitalize(token.text) } : token;
  });
}
