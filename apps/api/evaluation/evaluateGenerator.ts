// Runs the built-in generator on the labelled prompts, and prints each share beside its target.
import { parseArgs } from 'node:util';
import { ASPECTS } from '@toran/design';
import { loadContent } from '../src/catalog/content/loadContent';
import { checkDocument } from '../src/catalog/quality/checkDocument';
import { createPosterComposer } from '../src/generation/composition/createPosterComposer';
import { createBuiltInGenerator } from '../src/generation/createBuiltInGenerator';
import { hasBlockedWord } from '../src/generation/moderation/hasBlockedWord';
import { POSTER_STYLES } from '../src/generation/posterBrief';
import { createBuiltInBriefWriter } from '../src/generation/writing/createBuiltInBriefWriter';
import { listAddedNumbers, listCopyFaults, listPosterTexts } from './copyFaults';
import { PROMPT_SET_NAMES, readPromptSet, type LabelledPrompt } from './labelledPrompts';

/** The least share of prompts without a fault, in percent. */
const TARGETS = {
  facts: 98,
  contentType: 92,
  occasion: 97,
  acceptance: 100,
  qualityCheck: 100,
  // No target, because an offer typed in words ("buy one get one") is rightly shown in digits.
  noAddedNumber: null,
};

type Measure = keyof typeof TARGETS;
type Faults = Record<Measure, string[]>;

const { values: options } = parseArgs({
  options: { set: { type: 'string', multiple: true, default: [...PROMPT_SET_NAMES] } },
});

const content = loadContent();
const generator = createBuiltInGenerator({
  briefWriter: createBuiltInBriefWriter(content),
  posterComposer: createPosterComposer(content),
});

function listMismatch(actual: string | null, expected: string | null): string[] {
  const [actualId, expectedId] = [actual, expected].map((id) =>
    id === 'tamil-deepavali' ? 'diwali' : id,
  );
  return actualId === expectedId ? [] : [`${actual}, expected ${expected}`];
}

/** `index` cycles through every pair of style and aspect. */
async function evaluatePrompt(labels: LabelledPrompt, index: number): Promise<Faults> {
  const { prompt, language, categoryId } = labels;
  const { contentType, occasionId, posters } = await generator.generatePosters({
    prompt,
    language,
    categoryId,
    style: POSTER_STYLES[Math.floor(index / ASPECTS.length) % POSTER_STYLES.length] ?? 'bold',
    aspect: ASPECTS[index % ASPECTS.length] ?? '4:5',
    brandColor: null,
    seed: labels.id,
    excludedCombinationKeys: [],
  });
  const textsByPoster = posters.map(({ document }) => listPosterTexts(document.scenes[0].layers));
  const qualityFaults = await Promise.all(posters.map(({ document }) => checkDocument(document)));
  return {
    facts: textsByPoster.flatMap((texts) => listCopyFaults(labels, texts)),
    contentType: listMismatch(contentType, labels.expectedContentType),
    occasion: listMismatch(occasionId, labels.expectedOccasionId),
    acceptance: hasBlockedWord(prompt) ? ['refused'] : [],
    qualityCheck: qualityFaults.flat().map(({ rule, layerId }) => `${rule} in ${layerId}`),
    noAddedNumber: listAddedNumbers(prompt, textsByPoster.flat()),
  };
}

function printFaults({ id, prompt }: LabelledPrompt, faults: Faults): void {
  for (const [measure, descriptions] of Object.entries(faults)) {
    for (const description of new Set(descriptions)) {
      console.log(`${id} ${measure}: ${description} ${JSON.stringify(prompt)}`);
    }
  }
}

function printShares(setName: string, results: Faults[]): void {
  for (const [measure, target] of Object.entries(TARGETS)) {
    const passCount = results.filter((faults) => faults[measure as Measure].length === 0).length;
    const share = (100 * passCount) / results.length;
    const isMet = share >= (target ?? 0);
    const verdict = target === null ? '' : `≥ ${target}% ${isMet ? 'met' : 'MISSED'}`;
    const figure = `${passCount}/${results.length} ${share.toFixed(1)}%`;
    console.log(`${setName.padEnd(10)}${measure.padEnd(14)}${figure.padStart(15)}  ${verdict}`);
    if (!isMet) {
      process.exitCode = 1;
    }
  }
}

const allResults: Faults[] = [];
for (const setName of options.set) {
  const results: Faults[] = [];
  for (const [index, labels] of readPromptSet(setName).entries()) {
    const faults = await evaluatePrompt(labels, index);
    results.push(faults);
    // Printing the faults of the held-out set would invite tuning on them.
    if (setName !== 'heldOut') {
      printFaults(labels, faults);
    }
  }
  printShares(setName, results);
  allResults.push(...results);
}
printShares('all', allResults);
