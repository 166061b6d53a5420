import type { DesignDocument } from '@toran/design';
import type { ContentType } from '../catalog/content/schemas';
import type { PosterComposition } from './composition/posterComposition';
import type { PosterRequest } from './posterBrief';

export type GenerationInput = PosterRequest & {
  /** The same input and seed give the same posters. */
  seed: string;
  /** The `combinationKey` of each poster that this user has already received for the prompt. */
  excludedCombinationKeys: string[];
};

export type GeneratedPoster = {
  document: DesignDocument;
  /** A WebP image without the brand, as template cards show. */
  preview: Buffer;
  /** Identifies the combination of layout, artwork, ornaments and palette. */
  combinationKey: string;
  /** `composeGeneratedPoster` lays the same poster out in another aspect from this. */
  composition: PosterComposition;
};

export type Generation = {
  contentType: ContentType;
  occasionId: string | null;
  /** Four posters, best first. */
  posters: GeneratedPoster[];
};

export type PosterGenerator = {
  generatePosters: (input: GenerationInput) => Promise<Generation>;
};
