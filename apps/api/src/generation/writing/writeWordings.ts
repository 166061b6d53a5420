import type { Interpretation } from '../interpretation/interpretPrompt';
import type { PosterRequest, Wording } from '../posterBrief';
import { listCallsToAction } from './callsToAction';
import { createWording } from './createWording';
import { dividePastedLine } from './dividePastedLine';
import { listHeadings } from './headings';
import type { Locale } from './locale';
import { rotate, selectCyclically } from './rotation';
import { selectHeadings } from './selectHeadings';
import { writeFacts } from './writeFacts';

export const MAX_WORDING_COUNT = 4;

/** Returns up to four wordings with different headlines, each with every fact. */
export function writeWordings(
  locale: Locale,
  interpretation: Interpretation,
  request: PosterRequest,
  seed: string,
): Wording[] {
  const facts = writeFacts(locale, interpretation);
  const callsToAction = rotate(listCallsToAction(locale, interpretation, request.categoryId), seed);
  const headings = listHeadings(locale, interpretation, facts, seed);
  return selectHeadings(locale, interpretation, headings, request.prompt)
    .slice(0, MAX_WORDING_COUNT)
    .map((heading, index) => {
      const wording = dividePastedLine(
        createWording(heading, interpretation, facts),
        request.prompt,
      );
      return {
        ...wording,
        copy: { ...wording.copy, callToAction: selectCyclically(callsToAction, index) },
      };
    });
}
