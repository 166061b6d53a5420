import type { PosterComposer } from './composition/createPosterComposer';
import type { BriefWriter } from './posterBrief';
import type { PosterGenerator } from './posterGenerator';

type BuiltInGeneratorDependencies = {
  briefWriter: BriefWriter;
  /** `startComposerThreads` in a server; `createPosterComposer` where blocking is harmless. */
  posterComposer: PosterComposer;
};

export function createBuiltInGenerator({
  briefWriter,
  posterComposer,
}: BuiltInGeneratorDependencies): PosterGenerator {
  return {
    generatePosters: async (input) => {
      const brief = await briefWriter.writeBrief(input, input.seed);
      const posters = await posterComposer.composePosters({ input, brief });
      return { contentType: brief.contentType, occasionId: brief.occasionId, posters };
    },
  };
}
