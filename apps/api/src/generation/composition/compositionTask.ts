import type { PosterBrief } from '../posterBrief';
import type { GenerationInput } from '../posterGenerator';

export type CompositionTask = { input: GenerationInput; brief: PosterBrief };
