import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listLines, listWordingLines, writeBrief } from '../../../test/builtInWriter';

const UNKNOWN_WORDS = ['zorbik', 'kwelpa', 'ज़ोरबिक'];
const KNOWN_WORDS = [
  ...['diwali', 'offer', 'happy birthday', 'Ravi', 'closed', 'open', 'workshop', 'wanted', 'cook'],
  ...['sarees', 'only', 'rs', '%', 'off', 'from', 'to', 'and', 'buy', 'get', 'free', 'per', 'kg'],
  ...['may', 'sunday', 'pm', 'th', 'years', 'above', 'call', 'no', 'at', 'road', ',', '-'],
  ...['से', 'तक', 'के साथ', 'बजे', 'पर', 'है', '2', '11', '25', '499', '2028', '9000000012'],
];
const INSTRUCTION_WORDS = ['quote', 'blue colour', 'photo of'];

function createPromptArbitrary(words: string[], minLength = 1) {
  return fc
    .array(fc.constantFrom(...words), { minLength, maxLength: 10 })
    .map((parts) => parts.join(' '));
}

async function assertKept(words: string[], listFacts: (text: string) => string[]) {
  await fc.assert(
    fc.asyncProperty(createPromptArbitrary(words), async (prompt) => {
      for (const wording of (await writeBrief(prompt)).wordings) {
        const text = listWordingLines(wording).join(' ');
        expect(listFacts(text)).toEqual(expect.arrayContaining(listFacts(prompt)));
      }
    }),
    { numRuns: 400, seed: 1 },
  );
}

test('every number of a prompt is in every wording', async () => {
  await assertKept(
    [...KNOWN_WORDS, ...INSTRUCTION_WORDS],
    (text) => text.replace(/(?<=\d),(?=\d)/g, '').match(/\d+/g) ?? [],
  );
});

test('every unknown word of a prompt without instructions is in every wording', async () => {
  await assertKept([...KNOWN_WORDS, ...UNKNOWN_WORDS, ...UNKNOWN_WORDS], (text) =>
    UNKNOWN_WORDS.filter((word) => text.toLowerCase().includes(word.normalize('NFC'))),
  );
});

test('no line is the pasted prompt', async () => {
  const words = [...KNOWN_WORDS, ...UNKNOWN_WORDS].filter((word) => /[\p{L}\d]/u.test(word));
  await fc.assert(
    fc.asyncProperty(createPromptArbitrary(words, 3), async (prompt) => {
      const lines = (await listLines(prompt)).map((line) => line.toLowerCase());
      expect(lines).not.toContain(prompt.toLowerCase());
    }),
    { numRuns: 400, seed: 1 },
  );
});
