import type { Content } from '../../catalog/content/loadContent';
import { interpretPrompt } from '../interpretation/interpretPrompt';
import { getLexicon } from '../interpretation/lexicon';
import { isUncertain, keepOwnerLines } from '../interpretation/uncertainty';
import type { BriefWriter } from '../posterBrief';
import { getLocale } from './locale';
import { writeWordings } from './writeWordings';

/** Writes briefs from the data in content/generation/, without a model or the network. */
export function createBuiltInBriefWriter(content: Content): BriefWriter {
  const lexicon = getLexicon(content);
  return {
    writeBrief(request, seed) {
      const reading = interpretPrompt(lexicon, request.prompt, request.language);
      const interpretation = isUncertain(reading) ? keepOwnerLines(reading) : reading;
      const { contentType, occasionId, heroIds, designHints } = interpretation;
      const locale = getLocale(lexicon, request.language);
      const wordings = writeWordings(locale, interpretation, request, seed);
      return Promise.resolve({ contentType, occasionId, heroIds, wordings, designHints });
    },
  };
}
