import type { Color, LanguageCode } from '@toran/design';
import type { DesignHints } from '../posterBrief';
import { isInstructionWord, isPictureNoun } from './instructionWords';
import { takeNegatedInstructions } from './negatedInstructions';
import {
  extendSpan,
  findTag,
  hasClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isClauseEdge,
  isContent,
  isUnknownWord,
  listSpans,
  markUsed,
  type Span,
  type Tag,
  type Token,
} from './tokens';
import { COLORS } from './vocabularySchema';

export type Instructions = {
  designHints: DesignHints;
  /** What the prompt asks to see in the picture. */
  pictureTags: Tag[];
  languages: LanguageCode[];
};

/** Adds the subject of "photo of our new bike" and of "केक की फ़ोटो" to `span`. */
function includePictureSubject(tokens: Token[], span: Span): Span {
  const nounIndex = tokens.findIndex((token, index) => index >= span.start && isPictureNoun(token));
  if (nounIndex < 0 || nounIndex >= span.end) {
    return span;
  }
  function isSubjectWord(token: Token): boolean {
    return isAvailable(token) && token.kind === 'word' && !hasTag(token, 'topic', 'occasion');
  }
  const words = extendSpan(tokens, span, isSubjectWord);
  if (tokens[nounIndex + 1]?.key === 'of') {
    return { start: span.start, end: words.end };
  }
  const hasSubjectBefore =
    nounIndex === span.start + 1 && hasTrailingClass(tokens[span.start], 'connector');
  // "Phoolon wala design"
  const isAfterProduct =
    nounIndex === span.start &&
    (hasTag(tokens[span.start - 1], 'product') ||
      (isUnknownWord(tokens[span.start - 1]) && hasClass(tokens[nounIndex + 1], 'design')));
  const hasVerb = span.end > nounIndex + 1 || hasClass(tokens[span.start - 2], 'picture');
  return hasSubjectBefore || (isAfterProduct && hasVerb)
    ? { start: Math.max(words.start, span.start - 1), end: span.end }
    : span;
}

function isInstruction(tokens: Token[], { start, end }: Span): boolean {
  const group = tokens.slice(start, end);
  const [previous, next] = [tokens[start - 1], tokens[end]];
  const wordCount = group.filter((token) => isInstructionWord(token) && isContent(token)).length;
  const isAtStart = isClauseEdge(previous);
  const isAtEnd = !isAvailable(next);
  const isBesideCue = [previous, next].some((token) => hasTag(token, 'topic', 'occasion'));
  const hasWord = (isMatch: (token: Token) => boolean): boolean => group.some(isMatch);

  // "Should know Tamil" asks for no poster in Tamil.
  if (hasClass(previous, 'languageSkill') && hasWord((token) => hasTag(token, 'language'))) {
    return false;
  }
  // In "logo 999 banner design 499", the words are an item of a price list.
  const isBetweenFigures = [previous, next].every(
    (token) => token?.kind === 'number' || hasClass(token, 'currency'),
  );
  const isCounted = hasTrailingClass(previous, 'condition') && group.length === 1;
  if (isCounted || (isBetweenFigures && group.every(isContent))) {
    return false;
  }
  if (hasWord((token) => hasClass(token, 'filler'))) {
    return wordCount > 1 || isAtStart || isAtEnd || isBesideCue || previous?.isUsed === true;
  }
  // "Red colour sarees" and "rose milk" describe goods.
  if (wordCount === 0 || (hasTag(next, 'product') && isInstructionWord(group.at(-1)))) {
    return false;
  }
  const namesLook = hasWord((token) => hasTag(token, 'color', 'style', 'picture', 'language'));
  if (namesLook && hasWord((token) => hasClass(token, 'design', 'look') || isPictureNoun(token))) {
    return true;
  }
  const hasColorPair = group.filter((token) => hasTag(token, 'color')).length > 1;
  const namesLastPicture = group.at(-1)?.key === 'with' && isClauseEdge(tokens[end + 1]);
  if (hasColorPair && namesLastPicture) {
    return true;
  }
  if (!isAtEnd || (hasWord((token) => hasTag(token, 'product')) && !hasColorPair)) {
    return false;
  }
  const isLinked = hasWord((token) => hasClass(token, 'connector', 'picture'));
  const isOnItsOwn = isAtStart || previous?.isUsed === true || previous?.kind === 'number';
  if (isOnItsOwn) {
    return true;
  }
  // "Use natural colours" is advice to customers.
  const isPluralNoun = group.length === 1 && /^colou?rs$/.test(group[0]?.key ?? '');
  return namesLook
    ? isLinked || wordCount > 1
    : isBesideCue || (hasWord((token) => hasClass(token, 'design')) && !isPluralNoun);
}

/** Connectors at the edges of an instruction may belong to its neighbours: "for students". */
function trimConnectors(tokens: Token[], span: Span): Span {
  const isBeforeWords = isAvailable(tokens[span.end]);
  if (tokens.slice(span.start, span.end).some((token) => hasClass(token, 'filler'))) {
    return span;
  }
  let { start, end } = span;
  while (hasTrailingClass(tokens[start], 'connector') && !isInstructionWord(tokens[start])) {
    start += 1;
  }
  while (isBeforeWords && end > start && !isInstructionWord(tokens[end - 1])) {
    end -= 1;
  }
  return { start, end };
}

function listTagIds(tokens: Token[], section: Tag['section']): string[] {
  return [...new Set(tokens.flatMap((token) => findTag(token, section)?.id ?? []))];
}

/** Takes the words that address the generator, so that none of them becomes copy. */
export function takeInstructions(tokens: Token[]): Instructions {
  takeNegatedInstructions(tokens);
  const groups = listSpans(
    tokens,
    (token) =>
      isAvailable(token) && (isInstructionWord(token) || hasClass(token, 'connector', 'and')),
  );
  const spans = groups.flatMap((group) => {
    const span = includePictureSubject(tokens, group);
    if (span !== group) {
      return [span];
    }
    return isInstruction(tokens, group) ? [trimConnectors(tokens, group)] : [];
  });
  spans.forEach((span) => markUsed(tokens, span));

  const words = spans.flatMap(({ start, end }) => tokens.slice(start, end));
  const colorsById: Record<string, Color> = COLORS;
  const [style = null] = listTagIds(words, 'style') as DesignHints['style'][];
  return {
    designHints: {
      colors: listTagIds(words, 'color').flatMap((id) => colorsById[id] ?? []),
      style,
    },
    pictureTags: words
      .filter((token) => !hasTag(token, 'color'))
      .flatMap((token) => findTag(token, 'picture', 'product') ?? []),
    languages: listTagIds(words, 'language') as LanguageCode[],
  };
}
