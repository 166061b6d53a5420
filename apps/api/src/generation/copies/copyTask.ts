import type { Aspect, DesignDocument, LanguageCode } from '@toran/design';
import type { Composition } from '../../catalog';
import type { PosterComposition } from '../composition/posterComposition';
import type { PosterRequest } from '../posterBrief';

export type AiResultSource = {
  kind: 'aiResult';
  composition: PosterComposition;
  request: PosterRequest;
  seed: string;
  resultIndex: number;
};

/** What a design was first composed from. */
export type CopySource = { kind: 'template'; composition: Composition } | AiResultSource;

export type Edition = { aspect: Aspect; language: LanguageCode };

/** Asks for the owner's `document` in another edition. */
export type CopyTask = Edition & { source: CopySource; document: DesignDocument };

/** A text that a change of language left in the owner's words. */
export type KeptText = { sceneId: string; layerId: string; text: string };

export type DesignCopy = { layersJson: DesignDocument; keptTexts: KeptText[] };

export type CopyComposer = { composeCopy: (task: CopyTask) => Promise<DesignCopy> };
