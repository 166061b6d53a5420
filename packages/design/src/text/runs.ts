import { EMOJI_FONT_ID } from './fonts';
import { getLineWidth, type MeasuredParagraph, type MeasuredSegment } from './paragraphs';

/** Text that a renderer draws with one call. `x` is its left edge. */
export type TextRun = MeasuredSegment & { x: number };

/** Joins neighbouring segments of one font and direction. `x` advances in reading order. */
function mergeSegments(line: MeasuredParagraph): TextRun[] {
  const runs: TextRun[] = [];
  let x = 0;
  for (const word of line.words) {
    for (const segment of word.segments) {
      const previous = runs.at(-1);
      const canMerge =
        previous?.fontId === segment.fontId &&
        previous.direction === segment.direction &&
        // The width of a space in the system's emoji font is unknown.
        segment.fontId !== EMOJI_FONT_ID;
      if (canMerge) {
        previous.text += ` ${segment.text}`;
        previous.width = x + segment.width - previous.x;
      } else {
        runs.push({ ...segment, x });
      }
      x += segment.width;
    }
    x += word.spaceWidth;
  }
  return runs;
}

function mirrorRuns(runs: TextRun[], left: number, right: number): TextRun[] {
  return runs.map((run) => ({ ...run, x: left + right - run.x - run.width }));
}

function groupByDirection(runs: TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [];
  for (const run of runs) {
    const group = groups.at(-1);
    if (group?.[0]?.direction === run.direction) {
      group.push(run);
    } else {
      groups.push([run]);
    }
  }
  return groups;
}

/**
 * Positions the runs of `line`, in em from its left edge. Runs that oppose the line's direction
 * keep their own order, so the digit groups of a phone number read left to right in Urdu.
 */
export function positionRuns(line: MeasuredParagraph): TextRun[] {
  const runs = groupByDirection(mergeSegments(line)).flatMap((group) => {
    if (group[0]?.direction === line.direction) {
      return group;
    }
    const left = Math.min(...group.map((run) => run.x));
    const right = Math.max(...group.map((run) => run.x + run.width));
    return mirrorRuns(group, left, right);
  });
  return line.direction === 'rtl' ? mirrorRuns(runs, 0, getLineWidth(line.words)) : runs;
}
