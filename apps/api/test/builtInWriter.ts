import type { LanguageCode } from '@toran/design';
import { loadContent } from '../src/catalog/content/loadContent';
import type { PosterBrief, PosterRequest, Wording } from '../src/generation/posterBrief';
import { createBuiltInBriefWriter } from '../src/generation/writing/createBuiltInBriefWriter';

const writer = createBuiltInBriefWriter(loadContent());

export function buildRequest(prompt: string, language: LanguageCode = 'en'): PosterRequest {
  return {
    prompt,
    language,
    categoryId: 'general',
    style: 'festive',
    aspect: '4:5',
    brandColor: null,
  };
}

export function writeBrief(
  prompt: string,
  language?: LanguageCode,
  seed = 'seed',
): Promise<PosterBrief> {
  return writer.writeBrief(buildRequest(prompt, language), seed);
}

/** Returns the first, best wording. */
export async function writeWording(prompt: string, language?: LanguageCode): Promise<Wording> {
  return (await writeBrief(prompt, language)).wordings[0] as Wording;
}

/** Returns every text of `wording`, each on one line. */
export function listWordingLines(wording: Wording): string[] {
  const { offer, ...words } = wording.copy;
  const lines = [...wording.extraOffers, ...(wording.messageLines ?? [])].map(({ text }) => text);
  return [...Object.values(words), offer?.text, lines, wording.notes]
    .flat()
    .flatMap((line) => line?.replaceAll('\n', ' ') ?? []);
}

/** Returns every text of every wording. */
export async function listLines(
  prompt: string,
  language?: LanguageCode,
  seed?: string,
): Promise<string[]> {
  return (await writeBrief(prompt, language, seed)).wordings.flatMap(listWordingLines);
}
