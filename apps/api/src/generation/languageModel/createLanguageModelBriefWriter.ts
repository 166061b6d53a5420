import type { Logger } from 'pino';
import type { Content } from '../../catalog/content/loadContent';
import { interpretPrompt } from '../interpretation/interpretPrompt';
import { getLexicon } from '../interpretation/lexicon';
import { listFacts } from '../interpretation/listFacts';
import type { BriefWriter, PosterBrief, PosterRequest } from '../posterBrief';
import { requestCompletion, type LanguageModelOptions } from './chatCompletion';
import { buildCompletionRequest } from './completionRequest';
import { createModelBriefSchema } from './modelBrief';
import { toWording } from './toWording';
import { listOwnerWords, listWordingFaults } from './wordingFaults';

type WriterDependencies = { content: Content; builtInWriter: BriefWriter; logger: Logger };

/** Answers with the built-in brief on a timeout, an error or a changed fact. */
export function createLanguageModelBriefWriter(
  { content, builtInWriter, logger }: WriterDependencies,
  options: LanguageModelOptions,
): BriefWriter {
  const lexicon = getLexicon(content);
  const modelBriefSchema = createModelBriefSchema(content);

  async function requestBrief(
    request: PosterRequest,
    seed: string,
    builtInBrief: PosterBrief,
  ): Promise<PosterBrief> {
    const [builtInWording] = builtInBrief.wordings;
    if (!builtInWording) {
      throw new Error('The built-in brief has no wording to compare with');
    }
    const { prompt, language } = request;
    const promptFacts = listFacts(interpretPrompt(lexicon, prompt, language));
    const facts = [
      ...promptFacts.map(({ text }) => text),
      ...listOwnerWords(prompt, builtInWording),
    ];
    const completionRequest = buildCompletionRequest(request, facts, seed);
    const modelBrief = await requestCompletion(options, completionRequest, modelBriefSchema);

    const wordings = modelBrief.wordings.map((wording) => toWording(wording, facts));
    const reference = { prompt, facts, builtInWording };
    const faults = wordings.flatMap((wording) => listWordingFaults(wording, reference));
    if (faults.length > 0) {
      throw new Error(`The wordings failed these checks: ${[...new Set(faults)].join(', ')}`);
    }
    return { ...modelBrief, wordings, designHints: builtInBrief.designHints };
  }

  return {
    writeBrief: async (request, seed) => {
      const builtInBrief = await builtInWriter.writeBrief(request, seed);
      try {
        return await requestBrief(request, seed, builtInBrief);
      } catch (error) {
        logger.warn({ error }, 'The language model failed, so the built-in writer answered');
        return builtInBrief;
      }
    },
  };
}
