import { expect, test } from 'vitest';
import {
  buildRequest,
  listLines,
  listWordingLines,
  writeBrief,
  writeWording,
} from '../../../test/builtInWriter';
import { loadContent } from '../../catalog/content/loadContent';
import { selectTheme } from '../composition/theme';

const content = loadContent();

async function getTheme(prompt: string) {
  const input = { ...buildRequest(prompt), seed: 'seed', excludedCombinationKeys: [] };
  return selectTheme(content, { input, brief: await writeBrief(prompt) });
}

test.each([
  ['good morning', 'en'],
  ['शुभ रात्रि', 'hi'],
  ['chicken biryani', 'en'],
  ['diwali', 'en'],
  ['house for rent', 'en'],
] as const)('no line equals the prompt "%s"', async (prompt, language) => {
  const lines = await listLines(prompt, language);

  expect(lines.map((line) => line.toLowerCase())).not.toContain(prompt);
});

test('a good-morning wish names no weekday of its own', async () => {
  const seeds = ['a', 'b', 'c', 'd', 'e', 'f'];
  const lines = await Promise.all(seeds.map((seed) => listLines('good morning', 'en', seed)));

  expect(lines.flat().join(' ')).not.toMatch(/sunday|monday/i);
});

test.each([
  'tv 45000 and fridge 32000',
  'bridal makeup booking 20% advance',
  'plot for sale 45 lakh',
])('"%s" claims no saving', async (prompt) => {
  expect((await listLines(prompt)).join(' ')).not.toMatch(/special offer|offer on|deal|save/i);
});

test.each([
  ['we are not closed on sunday', 'en'],
  ['ravivar ko dukan band nahi rahegi', 'hi'],
  ['நாளை கடை விடுமுறை இல்லை', 'ta'],
  ['جمعہ کو دکان 1 سے 2 بجے تک بند رہے گی', 'ur'],
] as const)('"%s" gets no holiday phrasing', async (prompt, language) => {
  const lines = await listLines(prompt, language);

  expect(lines.join('|')).not.toMatch(/We’re closed|Holiday|अवकाश|விடுமுறை அறிவிப்பு|تعطیل/);
});

test.each([
  ['wanted 2 sales girls experience not required', 'en', 'Experience not required'],
  ['wanted cook salary 9000 experience required', 'en', 'Experience required'],
  ['40% off on shirts except new arrivals', 'en', 'Except new arrivals'],
  ['20% off on everything except sunday', 'en', 'Except Sunday'],
  ['रविवार को छोड़कर थाली 99', 'hi', 'रविवार को छोड़कर'],
  ['no onion no garlic jain food available', 'en', 'No garlic jain food available'],
  ['flat for rent 25000 per month only family', 'en', 'Only family'],
  ['hair spa 499 only on tuesday', 'en', 'Tuesday only'],
  ['১০০০ টাকার কেনাকাটায় ১০০ টাকা ছাড়', 'bn', '1000 টাকার কেনাকাটায়'],
  ['10% off above 1000 and 20% off above 2500', 'en', '20% off above ₹2,500'],
  ['spend 1000 get 100 off spend 2000 get 250 off', 'en', 'Spend ₹2,000: ₹250 off'],
  ['sarees 30% off kids wear buy 1 get 1', 'en', 'Kids wear: Buy 1 Get 1 Free'],
  ['veg thali 120 mini thali 80 lunch only 12 to 3', 'en', 'Lunch only 12 to 3'],
  ['buy 4 tyres get free alignment', 'en', 'Buy 4 tyres Get alignment Free'],
  ['no credit please pay by cash', 'en', 'Please pay by cash'],
  ['yoga classes morning 6 to 7', 'en', '6 to 7 in the morning'],
  ['500 ki kharidari par 1 kg chini free', 'hi', '₹500 की ख़रीदारी पर 1 किलो चीनी फ़्री'],
] as const)('"%s" in %s has the line "%s"', async (prompt, language, line) => {
  expect(await listLines(prompt, language)).toContain(line);
});

test('each of two conditional figures has its own role', async () => {
  expect((await writeWording('10% cashback on bills above 5000')).extraOffers).toEqual([
    { role: 'discount', text: '10% cashback' },
    { role: 'price', text: 'On bills above ₹5,000' },
  ]);
});

test('amounts have Indian digit grouping', async () => {
  const { copy } = await writeWording('tv 15000 laptop 125000');

  expect(copy.itemPrices).toEqual(['₹15,000', '₹1,25,000']);
});

test.each([
  ['ಇಂದಿನ ಚಿನ್ನದ ದರ 22 ಕ್ಯಾರೆಟ್ 6850 ರೂ', 'kn', '₹6,850'],
  ['दुकान किराये पर 200 वर्ग फुट किराया 15000', 'hi', '₹15,000'],
  ['used Swift 2018 model 4.5 lakh', 'en', '₹4.5 lakh'],
] as const)('"%s" in %s has no price but %s', async (prompt, language, price) => {
  const prices = (await listLines(prompt, language)).join(' ').match(/₹[\d.,]+( lakh)?/g);

  expect(new Set(prices)).toEqual(new Set([price]));
});

test('each metal keeps its rate and its unit', async () => {
  const { copy } = await writeWording('आज का सोने का भाव 72500 प्रति 10 ग्राम चांदी 91000 किलो', 'hi');

  expect(copy).toMatchObject({
    items: ['सोना (10 ग्राम)', 'चांदी'],
    itemPrices: ['₹72,500', '₹91,000/किलो'],
  });
});

const PERK_PROMPT = 'free delivery on orders above 499, not valid on sundays';

test('a perk is the headline', async () => {
  expect((await writeWording(PERK_PROMPT)).copy.headline).toBe('Free\ndelivery');
});

test('the minimum order of a perk is an offer line', async () => {
  expect((await writeWording(PERK_PROMPT)).extraOffers).toMatchObject([
    { text: 'On orders above ₹499' },
  ]);
});

test('the restriction of a perk is a note', async () => {
  expect((await writeWording(PERK_PROMPT)).notes).toEqual(['Not valid on Sundays']);
});

test("sold-out goods are not the day's special", async () => {
  expect((await writeBrief('aaj paneer khatam ho gaya hai', 'hi')).contentType).toBe('notice');
});

test('a listing is its own headline', async () => {
  const { copy } = await writeWording('2bhk flat for rent in Andheri 25000 per month');

  expect(copy).toMatchObject({ headline: '2 BHK flat\nfor rent', subheadline: 'In Andheri' });
});

test('spoken fillers are not copy', async () => {
  const { copy } = await writeWording(
    'uh so basically we are starting a new lunch thali 120 rupees',
  );

  expect(copy.headline).toBe('New\nLunch Thali');
});

test.each([
  ['we inform the demise of Shri Ramesh Gupta prayer meeting 18 jan', 'en', 'Shri Ramesh Gupta'],
  ['भावपूर्ण श्रद्धांजली कै. शंकरराव पाटील', 'mr', 'कै. शंकरराव पाटील'],
  ['RIP our founder Joseph Mathew prayer meeting on 18 jan', 'en', 'Joseph Mathew'],
  ['ആദരാഞ്ജലികൾ ജോസഫ് മാത്യു (78)', 'ml', 'ജോസഫ് മാത്യു'],
  ['हमारे छात्र अमन यादव ने NEET में 680 अंक प्राप्त किए', 'hi', 'अमन यादव'],
  ['12th me 95% lane par Neha Singh ko badhai', 'hi', 'Neha Singh'],
  ['IELTS ਵਿੱਚ 8 ਬੈਂਡ ਹਰਪ੍ਰੀਤ ਕੌਰ ਨੂੰ ਵਧਾਈਆਂ', 'pa', 'ਹਰਪ੍ਰੀਤ ਕੌਰ'],
] as const)('"%s" in %s is about %s', async (prompt, language, name) => {
  expect((await writeWording(prompt, language)).copy.personName).toBe(name);
});

test('a condolence is solemn in the festive style', async () => {
  expect((await getTheme('RIP our founder K. Raman')).moods).toEqual(['solemn']);
});

test('a notice takes no festive ornaments', async () => {
  expect((await getTheme('shop closed tomorrow')).moods).toEqual(['professional']);
});

test('a name is not corrected to an occasion', async () => {
  expect((await writeBrief('best wishes K. Raman')).occasionId).toBeNull();
});

test("a shop's anniversary in Urdu is no birthday", async () => {
  expect((await writeBrief('ہماری دکان کی 10ویں سالگرہ', 'ur')).contentType).toBe('anniversary');
});

test.each([
  ['en', []],
  ['hi', ['#111111']],
] as const)('"kale" on a poster in %s selects the colours %j', async (language, colors) => {
  expect((await writeBrief('smoothie 180, kale', language)).designHints.colors).toEqual(colors);
});

test('"weekend" without "this" names no date', async () => {
  const { copy } = await writeWording('Spoken English course weekend batches fees 3000');

  expect(copy.date).toBeUndefined();
});

test.each(['AC service at ₹499, book today', 'AC सर्विस ₹499 में, आज ही बुक करें'])(
  'the "today" of the call to action in "%s" makes no daily update',
  async (prompt) => {
    expect((await writeBrief(prompt)).contentType).toBe('offer');
  },
);

test.each([
  ['mr', 'फ्लॅट ₹45 लाखांपासून', '₹45 लाख'],
  ['ta', 'வீடு 45 லட்சத்திலிருந்து', '₹45 லட்சம்'],
] as const)(
  'an inflected lakh in %s stays in the price',
  async (language, prompt, expectedPrice) => {
    expect((await writeWording(prompt, language)).copy.offer?.text).toBe(expectedPrice);
  },
);

test('days without a month are marked as dates', async () => {
  const lines = await listLines('dukaan 10 se 12 tarikh tak band rahegi', 'hi');

  expect(lines.join(' ')).toContain('10 तारीख़ से 12 तारीख़ तक');
});

test('an opening with a quoted name still says that it is an opening', async () => {
  const { copy } = await writeWording('opening of our new branch "Misal Katta" on 11 May');

  expect(copy.eyebrow).toBe('Grand Opening');
});

test('the refreshments of an event do not select its illustration', async () => {
  const { heroIds } = await writeBrief('career workshop on Sunday 11 am, tea will be provided');

  expect(heroIds.join(' ')).not.toMatch(/chai|tea/);
});

test('an eyebrow does not repeat the headline', async () => {
  const { copy } = await writeWording('offer lal mirch achar 120 aam ka achar 160 rs', 'hi');

  expect(copy.eyebrow).not.toBe(copy.headline.replace('\n', ' '));
});

test('Diwali on a Tamil poster is the Tamil Deepavali', async () => {
  expect((await writeBrief('happy diwali', 'ta')).occasionId).toBe('tamil-deepavali');
});

test('the unit after a list of similar prices applies to each', async () => {
  const { copy } = await writeWording('kaju katli 900 barfi 400 soan papdi 320 rs per kg');

  expect(copy.itemPrices).toEqual(['₹900/kg', '₹400/kg', '₹320/kg']);
});

test.each([
  ['happy birthday coach vikram from all of us black and gold', 'On everything'],
  ['flat 15% off on all medicines free home delivery above 500', 'medicines free home delivery'],
  ['screen replacement in 30 minutes 6 months warranty starting 999', 'warranty starting at'],
])('the first wording of "%s" lacks "%s"', async (prompt, words) => {
  expect(listWordingLines(await writeWording(prompt)).join('|')).not.toContain(words);
});

test('a farm for sale is not illustrated with its crop', async () => {
  expect((await writeBrief('1 acre mango farm for sale 42 lakhs')).heroIds.join()).not.toMatch(
    /juice|fruit/,
  );
});

test('advice about colours is no instruction', async () => {
  expect(await listLines('happy holi play safe use natural colours')).toContain(
    'Play safe use natural colours',
  );
});

test.each([
  ['gold chains making charge only 8%', 'en'],
  ['सोने के गहनों पर मेकिंग चार्ज सिर्फ 8%', 'hi'],
] as const)('the charge in "%s" is no discount', async (prompt, language) => {
  expect((await writeWording(prompt, language)).copy.offer).toBeUndefined();
});

test('the day after a closing verb starts the second line', async () => {
  const { messageLines } = await writeWording(
    'kal dukan band rahegi parso se normal time pe khulegi',
    'hi',
  );

  expect(messageLines?.[0]?.text).toBe('Kal dukan band rahegi');
});
