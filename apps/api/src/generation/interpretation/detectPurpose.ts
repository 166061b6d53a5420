import type { LanguageCode } from '@toran/design';
import { detectTopic } from './detectTopic';
import type { Lexicon } from './lexicon';
import { findOccasionHint, findOccasionId } from './occasions';
import type { Evidence } from './topicFeatures';
import { isPersonal, type PosterTopic } from './topics';

/** Returns the topic and the occasion. Loose hints count only if the prompt names no occasion. */
export function detectPurpose(
  lexicon: Lexicon,
  prompt: string,
  language: LanguageCode,
  evidence: Omit<Evidence, 'hasOccasion'>,
): { topic: PosterTopic; occasionId: string | null } {
  const namedId = findOccasionId(lexicon, evidence.tokens, language);
  const topic = detectTopic({ ...evidence, hasOccasion: namedId !== null });
  if (namedId !== null || (topic !== 'greeting' && topic !== 'showcase')) {
    const hasNoOccasion = isPersonal(topic) || topic === 'condolence';
    return { topic, occasionId: hasNoOccasion ? null : namedId };
  }
  const occasionId = findOccasionHint(lexicon, prompt, evidence.tokens, language);
  return { topic: detectTopic({ ...evidence, hasOccasion: occasionId !== null }), occasionId };
}
