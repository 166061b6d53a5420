import type { Content } from '../../catalog/content/loadContent';
import { interpretPrompt, type Interpretation } from '../interpretation/interpretPrompt';
import { keepOwnerLines } from '../interpretation/keepOwnerLines';
import { getLexicon } from '../interpretation/lexicon';
import { isRearranged, isUncertain } from '../interpretation/uncertainty';
import type { BriefWriter, PosterRequest, Wording } from '../posterBrief';
import { getLocale, type Locale } from './locale';
import { selectCyclically } from './rotation';
import { MAX_WORDING_COUNT, writeWordings } from './writeWordings';

/** If the prompt was rearranged, the last wording keeps its clauses whole. If it is uncertain, all do. */
function listWordings(
  locale: Locale,
  interpretation: Interpretation,
  request: PosterRequest,
  seed: string,
): Wording[] {
  const writeLiteral = (): Wording[] =>
    writeWordings(locale, keepOwnerLines(interpretation), request, seed);
  if (isUncertain(interpretation)) {
    return writeLiteral();
  }
  const wordings = writeWordings(locale, interpretation, request, seed);
  if (!isRearranged(interpretation)) {
    return wordings;
  }
  const leading = Array.from({ length: MAX_WORDING_COUNT - 1 }, (_, index) =>
    selectCyclically(wordings, index),
  ).flatMap((wording) => wording ?? []);
  const headlines = leading.map(({ copy }) => copy.headline);
  const literal = writeLiteral();
  const last = literal.find(({ copy }) => !headlines.includes(copy.headline)) ?? literal[0];
  return last ? [...leading, last] : leading;
}

/** Writes briefs from the data in content/generation/, without a model or the network. */
export function createBuiltInBriefWriter(content: Content): BriefWriter {
  const lexicon = getLexicon(content);
  return {
    writeBrief(request, seed) {
      const interpretation = interpretPrompt(lexicon, request.prompt, request.language);
      const { contentType, occasionId, heroIds, designHints } = interpretation;
      const locale = getLocale(lexicon, request.language);
      const wordings = listWordings(locale, interpretation, request, seed);
      return Promise.resolve({ contentType, occasionId, heroIds, wordings, designHints });
    },
  };
}
