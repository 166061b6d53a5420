import type { Line } from './listLines';

const MAX_SUGGESTION_COUNT = 5;
const LINE_COUNTS: [Line['kind'], number][] = [
  ['headline', 2],
  ['offer', 2],
  ['callToAction', 1],
];
const MAX_HEADLINE_COUNT = 3;

/** A third headline takes the position of a missing offer or call to action. */
function takeLeadingLines(lines: Line[]): Line[] {
  const [, ...others] = LINE_COUNTS.map(([kind, count]) =>
    lines.filter((line) => line.kind === kind).slice(0, count),
  );
  const headlineCount = Math.min(MAX_HEADLINE_COUNT, MAX_SUGGESTION_COUNT - others.flat().length);
  const headlines = lines.filter(({ kind }) => kind === 'headline').slice(0, headlineCount);
  return [...headlines, ...others.flat()];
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

/** Returns the shortest or longest lines of each kind, or none if they are no better than the current. */
export function selectResizedLines(
  lines: Line[],
  currentIds: string[],
  direction: 'shorter' | 'longer',
): Line[] {
  const getRank = ({ text }: Line): number =>
    direction === 'shorter' ? text.length : -text.length;
  const sumRanks = (group: Line[]): number => group.reduce((sum, line) => sum + getRank(line), 0);
  const currentLines = selectSameLines(lines, currentIds);
  const resizedLines = LINE_COUNTS.flatMap(([kind]) =>
    lines
      .filter((line) => line.kind === kind)
      .sort((first, second) => getRank(first) - getRank(second))
      .slice(0, currentLines.filter((line) => line.kind === kind).length),
  );
  return sumRanks(resizedLines) < sumRanks(currentLines) ? resizedLines : [];
}
