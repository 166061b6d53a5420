import type { Line } from './listLines';

const MAX_SUGGESTION_COUNT = 5;
const MAX_HEADLINE_COUNT = 3;
const MAX_OFFER_COUNT = 2;
const MAX_CALL_TO_ACTION_COUNT = 1;
const LINE_KINDS: Line['kind'][] = ['headline', 'offer', 'callToAction'];

function filterByKind(lines: Line[], kind: Line['kind']): Line[] {
  return lines.filter((line) => line.kind === kind);
}

/** A third headline takes the position of a missing offer or call to action. */
function takeLeadingLines(lines: Line[]): Line[] {
  const otherLines = [
    ...filterByKind(lines, 'offer').slice(0, MAX_OFFER_COUNT),
    ...filterByKind(lines, 'callToAction').slice(0, MAX_CALL_TO_ACTION_COUNT),
  ];
  const headlineCount = Math.min(MAX_HEADLINE_COUNT, MAX_SUGGESTION_COUNT - otherLines.length);
  return [...filterByKind(lines, 'headline').slice(0, headlineCount), ...otherLines];
}

/** Returns no line once the headlines and offers have all been shown. */
export function selectNewLines(lines: Line[], shownIds: string[]): Line[] {
  const newLines = lines.filter(({ id, isVariant }) => !isVariant && !shownIds.includes(id));
  return newLines.some(({ kind }) => kind !== 'callToAction') ? takeLeadingLines(newLines) : [];
}

export function selectSameLines(lines: Line[], currentIds: string[]): Line[] {
  const sameLines = lines.filter(({ id }) => currentIds.includes(id));
  return sameLines.length > 0 ? sameLines : selectNewLines(lines, []);
}

/** Returns the shortest or longest lines of each kind, or none if the current lines are those. */
export function selectResizedLines(
  lines: Line[],
  currentIds: string[],
  direction: 'shorter' | 'longer',
): Line[] {
  const getRank = ({ text }: Line): number =>
    direction === 'shorter' ? text.length : -text.length;
  const sumRanks = (group: Line[]): number => group.reduce((sum, line) => sum + getRank(line), 0);
  const currentLines = selectSameLines(lines, currentIds);
  const resizedLines = LINE_KINDS.flatMap((kind) =>
    filterByKind(lines, kind)
      .sort((first, second) => getRank(first) - getRank(second))
      .slice(0, filterByKind(currentLines, kind).length),
  );
  return sumRanks(resizedLines) < sumRanks(currentLines) ? resizedLines : [];
}
