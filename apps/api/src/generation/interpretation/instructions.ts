import type { Color, LanguageCode } from '@toran/design';
import type { DesignHints } from '../posterBrief';
import {
  extendSpan,
  findTag,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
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
import { isLatin } from './wordIndex';

export type Instructions = {
  designHints: DesignHints;
  /** What the prompt asks to see in the picture. */
  pictureTags: Tag[];
  languages: LanguageCode[];
};

const MAX_STRAY_LENGTH = 5;

function isInstructionWord(token: Token | undefined): boolean {
  return (
    hasTag(token, 'color', 'style', 'language', 'picture') ||
    hasClass(token, 'filler', 'design', 'look', 'picture')
  );
}

/** "With" is a picture word too, but it does not make "dosa with coffee" an instruction. */
function isPictureNoun(token: Token | undefined): boolean {
  return hasClass(token, 'picture') && !hasClass(token, 'connector');
}

function isNegatable(token: Token): boolean {
  return hasClass(token, 'price', 'off', 'call') || hasTopic(token, 'offer');
}

/** "No registration fee" is part of an offer, and no instruction to omit a price. */
function waivesFee([negation, fee]: Token[]): boolean {
  return negation?.key === 'no' && /(fees?|charges)$/.test(fee?.key ?? '');
}

/** Takes "no price", "without photo" and "offer mat likhna", but not "no cost EMI". */
function takeNegations(tokens: Token[]): void {
  const spans = listSpans(
    tokens,
    (token) =>
      isAvailable(token) &&
      (hasClass(token, 'negation') ||
        isInstructionWord(token) ||
        isNegatable(token) ||
        !isContent(token)),
  );
  for (const span of spans) {
    const group = tokens.slice(span.start, span.end);
    const index = group.findIndex((token) => hasClass(token, 'negation'));
    const isEnglish = hasLeadingClass(group[index], 'negation');
    const scope = isEnglish ? group.slice(index) : group;
    const isWhole = isEnglish ? !isAvailable(tokens[span.end]) : scope.some(isInstructionWord);
    const hasObject = scope.some((token) => isInstructionWord(token) || isNegatable(token));
    const isClause = isClauseEdge(tokens[span.start - 1]) && isClauseEdge(tokens[span.end]);
    if (index >= 0 && hasObject && !waivesFee(scope) && (isWhole || isClause)) {
      markUsed(tokens, { start: span.end - scope.length, end: span.end });
    }
  }
}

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
  const includes = (isMatch: (token: Token) => boolean): boolean => group.some(isMatch);

  // "Should know Tamil" asks for no poster in Tamil.
  if (hasClass(previous, 'languageSkill') && includes((token) => hasTag(token, 'language'))) {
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
  if (includes((token) => hasClass(token, 'filler'))) {
    return wordCount > 1 || isAtStart || isAtEnd || isBesideCue || previous?.isUsed === true;
  }
  // "Red colour sarees" and "rose milk" describe goods.
  if (wordCount === 0 || (hasTag(next, 'product') && isInstructionWord(group.at(-1)))) {
    return false;
  }
  const namesLook = includes((token) => hasTag(token, 'color', 'style', 'picture', 'language'));
  if (namesLook && includes((token) => hasClass(token, 'design', 'look') || isPictureNoun(token))) {
    return true;
  }
  const hasColorPair = group.filter((token) => hasTag(token, 'color')).length > 1;
  const namesLastPicture = group.at(-1)?.key === 'with' && isClauseEdge(tokens[end + 1]);
  if (hasColorPair && namesLastPicture) {
    return true;
  }
  if (!isAtEnd || (includes((token) => hasTag(token, 'product')) && !hasColorPair)) {
    return false;
  }
  const isLinked = includes((token) => hasClass(token, 'connector', 'picture'));
  const isOnItsOwn = isAtStart || previous?.isUsed === true || previous?.kind === 'number';
  return (
    isOnItsOwn ||
    (namesLook
      ? isLinked || wordCount > 1
      : isBesideCue || includes((token) => hasClass(token, 'design')))
  );
}

/** Connectors at the edges of an instruction may belong to its neighbours: "for students". */
function releaseEdges(tokens: Token[], span: Span): Span {
  const isBeforeWords = isAvailable(tokens[span.end]);
  const hasFiller = tokens.slice(span.start, span.end).some((token) => hasClass(token, 'filler'));
  let { start, end } = span;
  while (
    hasTrailingClass(tokens[start], 'connector') &&
    !isInstructionWord(tokens[start]) &&
    !hasFiller
  ) {
    start += 1;
  }
  while (isBeforeWords && !hasFiller && end > start && !isInstructionWord(tokens[end - 1])) {
    end -= 1;
  }
  return { start, end };
}

/** True for the one unknown word of "green natural theme", "white with snow" and "तिरंगे के रंग". */
function isInstructionDetail(tokens: Token[], { start, end }: Span): boolean {
  const contentWords = tokens.slice(start, end).filter(isContent);
  const previous = tokens
    .slice(0, start)
    .findLast((token) => isClauseEdge(token) || isContent(token));
  const next = tokens.slice(end).find((token) => isClauseEdge(token) || isContent(token));
  const isLook = (token: Token | undefined): boolean =>
    token?.isUsed === true && (hasTag(token, 'color', 'style') || hasClass(token, 'design'));
  return (
    contentWords.length === 1 &&
    isUnknownWord(contentWords[0]) &&
    ((isLook(previous) && (isLook(next) || tokens[start - 1]?.key === 'with')) ||
      (isLook(next) && hasTrailingClass(tokens[end], 'connector')))
  );
}

/** Takes what is left of a longer instruction: "because that is the colour of our board". */
export function takeStrayInstructions(tokens: Token[]): Span[] {
  const straySpans: Span[] = [];
  for (const span of listSpans(tokens, isAvailable)) {
    const words = tokens.slice(span.start, span.end);
    const hasFact = words.some(
      (word) => word.kind === 'number' || hasTag(word, 'product', 'perk', 'event', 'role'),
    );
    const followsInstruction =
      tokens[span.start - 1]?.isUsed === true && isInstructionWord(tokens[span.start - 1]);
    const hasDesignWord = words.some((word) => hasLeadingClass(word, 'design'));
    // Indian languages end an instruction with its verb.
    const isVerb =
      words.length === 1 &&
      !isLatin(words[0]?.text ?? '') &&
      isClauseEdge(tokens[span.end]) &&
      hasClass(tokens[span.start - 1], 'design');
    const isStray = followsInstruction
      ? hasDesignWord || isVerb
      : hasDesignWord && words.length <= MAX_STRAY_LENGTH;
    // "Global colour" before a price is a service.
    const hasPrice = tokens[span.end]?.kind === 'number' || hasClass(tokens[span.end], 'currency');
    if ((isStray || isInstructionDetail(tokens, span)) && !hasFact && !hasPrice) {
      markUsed(tokens, span);
      straySpans.push(span);
    }
  }
  return straySpans;
}

function listTagIds(tokens: Token[], section: Tag['section']): string[] {
  return [...new Set(tokens.flatMap((token) => findTag(token, section)?.id ?? []))];
}

/** Takes the words that address the generator, so that none of them becomes copy. */
export function takeInstructions(tokens: Token[]): Instructions {
  takeNegations(tokens);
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
    return isInstruction(tokens, group) ? [releaseEdges(tokens, group)] : [];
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
