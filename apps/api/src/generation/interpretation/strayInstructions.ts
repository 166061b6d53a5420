import { isInstructionWord } from './instructionWords';
import {
  findContentBefore,
  findContentFrom,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  isAvailable,
  isClauseEdge,
  isContent,
  isUnknownWord,
  listSpans,
  markUsed,
  type Span,
  type Token,
} from './tokens';
import { isLatin } from './wordIndex';

/** In tokens. */
const MAX_STRAY_LENGTH = 5;

/** True for the one unknown word of "green natural theme", "white with snow" and "तिरंगे के रंग". */
function isInstructionDetail(tokens: Token[], { start, end }: Span): boolean {
  const contentWords = tokens.slice(start, end).filter(isContent);
  const previous = findContentBefore(tokens, start);
  const next = findContentFrom(tokens, end);
  const isLook = (token: Token | undefined): boolean =>
    token?.isUsed === true && (hasTag(token, 'color', 'style') || hasClass(token, 'design'));
  const followsLook = isLook(previous) && (isLook(next) || tokens[start - 1]?.key === 'with');
  const qualifiesLook = isLook(next) && hasTrailingClass(tokens[end], 'connector');
  return (
    contentWords.length === 1 && isUnknownWord(contentWords[0]) && (followsLook || qualifiesLook)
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
    const hasDesignWord = words.some(
      (word) => hasLeadingClass(word, 'design') && !/^colou?rs$/.test(word.key),
    );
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
