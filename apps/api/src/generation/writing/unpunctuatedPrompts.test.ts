import { expect, test } from 'vitest';
import { listLines, writeBrief, writeWording } from '../../../test/builtInWriter';

test.each([
  ['gym 999 no joining fee this month couples get 20% off', 'en', 'No joining fee this month'],
  ['25% off on kurtis minimum purchase 1500', 'en', 'Minimum purchase ₹1,500'],
  ['wanted driver salary 12000 plus petrol must have licence', 'en', 'Must have licence'],
  ['50% off on spectacles free eye testing', 'en', 'Free eye testing'],
  ['10% extra off on online payment all sarees from 799', 'en', '10% extra off on online payment'],
  ['screen repair 899 in 30 minutes 6 months warranty', 'en', '6 months warranty'],
  ['opening at station road first 50 customers get a gift', 'en', 'Station Road'],
  ['opening at station road music and games for children', 'en', 'Station Road'],
  ['timings 10 am to 9 pm sunday closed', 'en', 'Sunday closed'],
  ['सेल्समैन चाहिए अनुभवी को प्राथमिकता वेतन योग्यता अनुसार', 'hi', 'अनुभवी को प्राथमिकता'],
] as const)('the clauses of "%s" in %s are separated: "%s"', async (prompt, language, line) => {
  expect(await listLines(prompt, language)).toContain(line);
});

test.each([
  ['20% off on sarees valid till diwali', 'en', 'Valid till Diwali'],
  ['grand opening on 1 feb 10% off on opening day', 'en', 'off on opening day'],
  ['raksha bandhan offer free rakhi with every box', 'en', 'Free Rakhi with every box'],
  ['पार्लर के लिए 2 लड़कियों की जरूरत है वेतन 9000', 'hi', 'पार्लर के लिए 2 लड़कियों की जरूरत है'],
  ['dukan ke liye 2 ladke chahiye', 'hi', 'दुकान के लिए 2 लड़के चाहिए'],
  ['উদ্বোধন 12 ফেব্রুয়ারি সকলের আমন্ত্রণ রইল', 'bn', 'সকলের আমন্ত্রণ রইল'],
] as const)('"%s" in %s keeps the cue that "%s" needs', async (prompt, language, line) => {
  expect(await listLines(prompt, language)).toContain(line);
});

test.each([
  ['closed today parcels will be delivered tomorrow', 'Parcels will be delivered tomorrow'],
  ['admission open free demo on saturday', 'Free demo on Saturday'],
  ['tea 10 coffee 20 samosa 15 open till 11 pm', 'Open till 11 PM'],
  ['shop closed on sundays', 'Closed every Sunday'],
  ['shop closed 14 15 january', 'Closed 14 and 15 January'],
] as const)('"%s" has its date in "%s"', async (prompt, line) => {
  expect(await listLines(prompt)).toContain(line);
});

test.each([
  ['tomato 30 kg onion 40 kg', ['₹30/kg', '₹40/kg']],
  ['laddu kilo 300 samosa 15', ['₹300/kg', '₹15']],
  ['biryani 180 family pack 499', ['₹180', '₹499']],
  ['rice 25 kg 1200 sugar 50 kg 2100', ['₹1,200', '₹2,100']],
])('"%s" has the prices %j', async (prompt, prices) => {
  expect((await writeWording(prompt)).copy.itemPrices).toEqual(prices);
});

test('a multi-buy price keeps its count', async () => {
  expect((await writeWording('cotton nighties 3 for 500')).copy).toMatchObject({
    offerPrefix: '3 for',
    offer: { text: '₹500' },
  });
});

test.each([
  ['mutton curry 180 only 50 plates', 'Only 50 plates'],
  ['burger combo 249 only on zomato', 'Only on Zomato'],
])('the "only" of "%s" belongs to "%s"', async (prompt, line) => {
  expect(await listLines(prompt)).toContain(line);
});

test('a spending threshold is no price of its own', async () => {
  const { extraOffers } = await writeWording('2000 కొనుగోలుపై 200 తగ్గింపు', 'te');

  expect(extraOffers).toEqual([{ role: 'price', text: '₹2,000 కొనుగోలుపై' }]);
});

test('a second gift is not part of a deal', async () => {
  const { copy } = await writeWording('covers buy 1 get 1 and tempered glass free');

  expect(copy.offer?.text).toBe('Buy 1 Get 1 Free');
});

test.each([
  ['bridal makeup 7999 advance booking required', 'en', 'offer'],
  ['દુકાન માટે છોકરો જોઈએ છે પગાર 9000 સમય 10 થી 8', 'gu', 'hiring'],
  ['tuition admission open demo class free', 'en', 'launch'],
] as const)('"%s" in %s has the content type %s', async (prompt, language, contentType) => {
  expect((await writeBrief(prompt, language)).contentType).toBe(contentType);
});

test('opening and closing hours are no closure', async () => {
  const { copy } = await writeWording('from 1 feb our gym will open at 5 am and close at 10 pm');

  expect(copy.headline).toBe('Our\nTimings');
});

test('a language that a job needs is no instruction', async () => {
  expect(await listLines('wanted cashier should know tamil')).toContain('Should know Tamil');
});

test('the branches of an offer are not dropped', async () => {
  expect(await listLines('20% off valid at all branches')).toContain('Valid at all branches');
});

test('a waived fee is no instruction', async () => {
  expect(await listLines('zumba 1200 per month, no registration fee')).toContain(
    'No registration fee',
  );
});

test('a one-sentence notice is not divided inside its hours', async () => {
  const { messageLines } = await writeWording(
    'hamari dukan ka samay ab subah 9 se raat 10 baje tak rahega',
    'hi',
  );

  expect(messageLines?.at(-1)?.text).toBe('सुबह 9 से रात 10 बजे तक रहेगा');
});

test('a Hinglish word keeps its case ending on a Hindi poster', async () => {
  expect(await listLines('holi sale sabhi kapdo par 40% chhut', 'hi')).toContain('सभी कपड़ों पर');
});

test.each([
  ['happy pongal to all our customers sri murugan stores', 'Sri Murugan Stores'],
  ['happy diwali from gupta jewellers', 'From Gupta Jewellers'],
  ['inauguration at mg road', 'MG Road'],
  ['inauguration on sunday by mla ramesh kumar', 'By MLA Ramesh Kumar'],
])('"%s" has the name "%s"', async (prompt, line) => {
  expect(await listLines(prompt)).toContain(line);
});

test.each([
  ['happy birthday vikram stay blessed', 'en', 'Vikram'],
  ['જન્મદિવસની શુભકામના હાર્દિક પટેલ', 'gu', 'હાર્દિક પટેલ'],
] as const)('"%s" in %s addresses %s', async (prompt, language, name) => {
  expect((await writeWording(prompt, language)).copy.personName).toBe(name);
});

test("goods in the owner's own phrase also get other headlines", async () => {
  const { wordings } = await writeBrief('yoga classes for women 1000 per month');

  expect(new Set(wordings.map(({ copy }) => copy.headline)).size).toBe(4);
});

test.each([
  ['RIP Joseph Mathew', 'mountain-path-at-sunrise'],
  ['RIP Ramesh Gupta om shanti', 'single-diya'],
])('the condolence "%s" shows %s', async (prompt, heroId) => {
  expect((await writeBrief(prompt)).heroIds).toEqual([heroId]);
});
