import { hasClass, hasTag, type Token } from './tokens';

export function isInstructionWord(token: Token | undefined): boolean {
  return (
    hasTag(token, 'color', 'style', 'language', 'picture') ||
    hasClass(token, 'filler', 'design', 'look', 'picture')
  );
}

/** "With" is a picture word too, but it does not make "dosa with coffee" an instruction. */
export function isPictureNoun(token: Token | undefined): boolean {
  return hasClass(token, 'picture') && !hasClass(token, 'connector');
}
