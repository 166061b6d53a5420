import type { Logger } from 'pino';
import { loadContent } from '../catalog/content/loadContent';
import type { WorkerConfig } from '../config/config';
import type { PosterComposer } from './composition/createPosterComposer';
import { createBuiltInGenerator } from './createBuiltInGenerator';
import { createLanguageModelBriefWriter } from './languageModel/createLanguageModelBriefWriter';
import type { BriefWriter } from './posterBrief';
import type { PosterGenerator } from './posterGenerator';
import { createBuiltInBriefWriter } from './writing/createBuiltInBriefWriter';

function createBriefWriter(config: WorkerConfig, logger: Logger): BriefWriter {
  const content = loadContent();
  const builtInWriter = createBuiltInBriefWriter(content);
  if (!config.LANGUAGE_MODEL_URL) {
    return builtInWriter;
  }
  return createLanguageModelBriefWriter(
    { content, builtInWriter, logger },
    {
      url: config.LANGUAGE_MODEL_URL,
      modelName: config.LANGUAGE_MODEL_NAME,
      timeoutMs: config.LANGUAGE_MODEL_TIMEOUT_MS,
    },
  );
}

/** A language model writes the briefs only when `config` has its address. */
export function createConfiguredGenerator(
  config: WorkerConfig,
  logger: Logger,
  posterComposer: PosterComposer,
): PosterGenerator {
  return createBuiltInGenerator({ briefWriter: createBriefWriter(config, logger), posterComposer });
}
