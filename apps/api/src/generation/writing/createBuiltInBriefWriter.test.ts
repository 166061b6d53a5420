import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { expect, test } from 'vitest';
import { buildRequest, listWordingLines } from '../../../test/builtInWriter';
import { loadContent } from '../../catalog/content/loadContent';
import type { Wording } from '../posterBrief';
import { createBuiltInBriefWriter } from './createBuiltInBriefWriter';

const content = loadContent();
const writer = createBuiltInBriefWriter(content);

async function writeWordings(prompt: string, language: LanguageCode = 'en', seed = 'seed') {
  const request = { ...buildRequest(prompt, language), categoryId: 'clothing' };
  return (await writer.writeBrief(request, seed)).wordings;
}

async function writeWording(prompt: string, language?: LanguageCode) {
  const [wording] = await writeWordings(prompt, language);
  return wording as Wording;
}

test('a discount is the figure, and a starting price a further offer', async () => {
  expect(await writeWording('diwali offer 30% off on all sarees starting Rs.499/-')).toMatchObject({
    copy: {
      subheadline: 'On all sarees',
      offer: { role: 'discount', text: '30%' },
      offerSuffix: 'off',
    },
    extraOffers: [{ role: 'price', text: 'Starting at ₹499' }],
  });
});

test('an English prompt gives Hindi copy on a Hindi poster', async () => {
  const { copy } = await writeWording('upto 30% off on all sarees till 5 may', 'hi');

  expect(copy).toMatchObject({
    subheadline: 'सभी साड़ी पर',
    offerSuffix: 'तक की छूट',
    date: '5 मई तक',
  });
});

test('Tanglish products are written in Tamil', async () => {
  const { copy } = await writeWording('inniku special chicken biryani 120 rs mattum', 'ta');

  expect(copy.headline).toBe('சிக்கன்\nபிரியாணி');
});

test('a related product keeps its own name', async () => {
  const wording = await writeWording('massage 999 only', 'hi');

  expect(listWordingLines(wording)).toContain('Massage');
});

test.each([
  'idli 30, vada 15, dosa 50',
  'idli - 30\nvada - 15\ndosa - 50',
  'IDLI RS 30 VADA RS 15 DOSA RS 50',
])('%j is a price list', async (prompt) => {
  const { copy } = await writeWording(prompt);

  expect(copy).toMatchObject({
    items: ['Idli', 'Vada', 'Dosa'],
    itemPrices: ['₹30', '₹15', '₹50'],
  });
});

test('each of several discounts stays with its product', async () => {
  expect(await writeWording('20% off on shirts, 30% off on jeans')).toMatchObject({
    copy: { offer: { text: '20%' }, offerSuffix: 'off on shirts' },
    extraOffers: [{ role: 'discount', text: '30% off on jeans' }],
  });
});

test('a minimum order stays with its words', async () => {
  const { extraOffers } = await writeWording('10% off on orders above 999');

  expect(extraOffers).toEqual([{ role: 'price', text: 'On orders above ₹999' }]);
});

test.each([
  ['workshop 21/02/2027 9:30am to 1pm', '21/02/2027, 9:30 AM to 1 PM'],
  ['workshop on 5th and 6th march', '5 and 6 March'],
  ['workshop mon-sat 10 to 6', 'Monday to Saturday, 10 to 6'],
  ['workshop every sunday 7pm onwards', 'Every Sunday, from 7 PM'],
  ['workshop kal subah 10 baje', 'Tomorrow, 10 in the morning'],
])('the date of "%s" is "%s"', async (prompt, date) => {
  expect((await writeWording(prompt)).copy.date).toBe(date);
});

test.each([
  ['headline', 'Yoga\nWorkshop'],
  ['venue', 'Town Hall'],
  ['offerPrefix', 'Entry fee'],
] as const)('the %s of an event is %j', async (field, expectedText) => {
  const { copy } = await writeWording('yoga workshop sunday at town hall entry fee 200');

  expect(copy[field]).toBe(expectedText);
});

test('a closure and its reopening are told apart', async () => {
  const { copy } = await writeWording('shop closed tomorrow, reopens on monday');

  expect(copy).toMatchObject({ headline: 'Closed\ntomorrow', subheadline: 'Open again Monday' });
});

test("one person's leave does not close the business", async () => {
  const wordings = await writeWordings('Dr Rao on leave till monday');

  expect(wordings.flatMap(listWordingLines).join(' ')).not.toMatch(/closed/i);
});

test('several jobs are a list', async () => {
  const { copy } = await writeWording('wanted 2 cooks 3 waiters salary 15,000');

  expect(copy.items).toEqual(['2 Cooks', '3 Waiters']);
});

test('the salary of a vacancy is its figure', async () => {
  const { copy } = await writeWording('wanted 2 cooks 3 waiters salary 15,000');

  expect(copy.offer?.text).toBe('₹15,000');
});

test('quoted text is kept verbatim', async () => {
  const { copy } = await writeWording('quote post “a rupee saved is a RUPEE earned”');

  expect(copy.quote).toBe('a rupee saved is a RUPEE earned');
});

test('a sentence stays in the words of the owner, tidied', async () => {
  const wording = await writeWording('Notice: pls send ur documents before 25th');

  expect(listWordingLines(wording)).toContain('Please send your documents before 25th');
});

test.each([
  ['make a poster for holi wishes in pink colour', /poster|pink/i],
  ['good morning with flowers, no price', /flowers|price/i],
  ['ganesh chaturthi wishes with photo of lord ganesha', /photo|lord/i],
])('the instructions of "%s" are not copy', async (prompt, instructionPattern) => {
  const wordings = await writeWordings(prompt);

  expect(wordings.flatMap(listWordingLines).join(' ')).not.toMatch(instructionPattern);
});

test('no line is the whole prompt', async () => {
  const wordings = await writeWordings('classes cancelled due to heavy rain');

  expect(wordings.flatMap(listWordingLines)).not.toContain('Classes cancelled due to heavy rain');
});

test('no greeting or sale has a number that the prompt lacks', async () => {
  const prompts = content.occasions.flatMap(({ name }) => [`${name.en} wishes`, `${name.en} sale`]);

  const wordings = await Promise.all(prompts.map((prompt) => writeWordings(prompt)));

  expect(
    wordings
      .flat()
      .flatMap(listWordingLines)
      .filter((line) => /\d/.test(line)),
  ).toEqual([]);
});

test('a price on a solemn day gets no sale wording', async () => {
  const wordings = await writeWordings('good friday hot cross buns 30 rs');

  expect(wordings.flatMap(listWordingLines).join(' ')).not.toMatch(/sale|offer|deal|save/i);
});

test('an offer has four different headlines', async () => {
  const wordings = await writeWordings('20% off on shoes');

  expect(new Set(wordings.map(({ copy }) => copy.headline)).size).toBe(4);
});

test('another seed gives other phrasing', async () => {
  const [first, second] = await Promise.all(
    ['a', 'b'].map((seed) => writeWordings('good morning', 'en', seed)),
  );

  expect(first).not.toEqual(second);
});

test('an offer for another day does not ask for a visit today', async () => {
  const wordings = await writeWordings('20% off on shoes this sunday only');

  expect(wordings.flatMap(listWordingLines).join(' ')).not.toMatch(/today/i);
});

test('the number of a model is not a price', async () => {
  expect((await writeWording('iphone 17 now available')).copy.offer).toBeUndefined();
});

test('goods that are named after an occasion keep their name', async () => {
  expect((await writeWording('iftar box 149 only')).copy.headline).toBe('Iftar\nBox');
});

test.each(LANGUAGE_CODES)('every placeholder of the %s phrasing is filled', async (language) => {
  const prompts = [
    'diwali sale upto 20% off on all sarees till sunday call 9000000012',
    'shop closed tomorrow for holi, reopens monday morning 9',
    'cook wanted salary 9000',
    'yoga camp 5 to 7 may',
    'completed 10 years',
    'buy 2 get 1 rice 50 per kg',
  ];

  const wordings = await Promise.all(prompts.map((prompt) => writeWordings(prompt, language)));

  expect(wordings.flat().flatMap(listWordingLines).join(' ')).not.toMatch(/[{}]/);
});
