import { isInstructionWord } from './instructionWords';
import {
  hasClass,
  hasLeadingClass,
  hasTopic,
  isAvailable,
  isClauseEdge,
  isContent,
  listSpans,
  markUsed,
  type Token,
} from './tokens';

function isNegatable(token: Token): boolean {
  return hasClass(token, 'price', 'off', 'call') || hasTopic(token, 'offer');
}

function canBeInNegation(token: Token): boolean {
  return (
    hasClass(token, 'negation') ||
    isInstructionWord(token) ||
    isNegatable(token) ||
    !isContent(token)
  );
}

/** "No registration fee" is part of an offer, and no instruction to omit a price. */
function waivesFee([negation, fee]: Token[]): boolean {
  return negation?.key === 'no' && /(fees?|charges)$/.test(fee?.key ?? '');
}

/** Takes "no price", "without photo" and "offer mat likhna", but not "no cost EMI". */
export function takeNegatedInstructions(tokens: Token[]): void {
  const spans = listSpans(tokens, (token) => isAvailable(token) && canBeInNegation(token));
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
