import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadContent } from '../../catalog/content/loadContent';
import { interpretPrompt } from './interpretPrompt';
import { getLexicon } from './lexicon';
import { listFacts } from './listFacts';
import { joinTokens } from './tokens';
import { COLORS } from './vocabularySchema';

const lexicon = getLexicon(loadContent());

function interpret(prompt: string) {
  return interpretPrompt(lexicon, prompt, 'en');
}

test.each([
  ['20% off on shoes', 'offer'],
  ['free eye camp sunday 10 am', 'event'],
  ['grand opening of our new branch', 'launch'],
  ['kal dukan band rahegi', 'notice'],
  ['இன்றைய ஸ்பெஷல் மட்டன் பிரியாணி', 'daily-update'],
  ['HBD Rohit', 'birthday'],
  ['dukan ke 20 saal pure', 'anniversary'],
  ['आज का सुविचार', 'quote'],
  ['need delivery boys', 'hiring'],
  ['gud mrng', 'good-morning'],
  ['iniya iravu vanakkam', 'good-night'],
  ['diwali poster', 'festival-greeting'],
])('"%s" has the content type %s', (prompt, contentType) => {
  expect(interpret(prompt).contentType).toBe(contentType);
});

test.each([
  ['birthday cakes from 399', 'offer'],
  ['holiday package to manali 12999 only', 'offer'],
  ['closed for diwali', 'notice'],
  ['wishing our dear customers a happy diwali', 'festival-greeting'],
  ['good night post, no offer', 'good-night'],
])('the competing cues of "%s" resolve to %s', (prompt, contentType) => {
  expect(interpret(prompt).contentType).toBe(contentType);
});

test.each([
  ['happy diwaali', 'diwali'],
  ['rakshabandan wishes', 'raksha-bandhan'],
  ['CHRISTMSA SALE', 'christmas'],
  ['பொங்கலுக்கு சிறப்புச் சலுகை', 'pongal'],
  ['महाशीवरात्रि की बधाई', 'maha-shivaratri'],
  ['அன்னையர் தின வாழ்த்துகள்', 'mothers-day'],
  ['ugadi new year wishes', 'ugadi'],
  ['26 january sale', 'republic-day'],
  ['jai shri ram', 'ram-navami'],
])('"%s" names the occasion %s', (prompt, occasionId) => {
  expect(interpret(prompt).occasionId).toBe(occasionId);
});

test.each([
  'mango offer 99 only',
  'eastern spices 10% off',
  'idli 30, pongal 40, dosa 50',
  'sale till 1 january',
  'happy birthday Rakhi',
])('"%s" names no occasion', (prompt) => {
  expect(interpret(prompt).occasionId).toBeNull();
});

test.each([
  ['sarees Rs.499/-', '499'],
  ['sarees ₹1,299', '1,299'],
  ['sarees 499rs', '499'],
  ['sarees @499', '499'],
  ['sarees 499', '499'],
  ['साड़ी सिर्फ़ ४९९ रुपये', '499'],
  ['plots from 2.5 lakh', '2.5'],
  ['iphone 15 rs 59999', '59999'],
  ['sadya 24 items 299 only', '299'],
])('the only price of "%s" is %s', (prompt, digits) => {
  expect(interpret(prompt).offers).toMatchObject([{ role: 'price', digits }]);
});

test.each([
  ['upto 50 % off', '50', 'upTo'],
  ['FLAT 200 RS OFF', '200', 'flat'],
  ['पचास प्रतिशत तक छूट', '50', 'upTo'],
  ['sale 10 to 40%', '10–40', 'none'],
])('the discount of "%s" is %s, qualified by %s', (prompt, digits, qualifier) => {
  expect(interpret(prompt).offers).toMatchObject([{ role: 'discount', digits, qualifier }]);
});

test.each([
  '100% pure ghee',
  'tuition for class 10',
  'workshop, only 100 seats',
  'happy new year 2028',
])('the number of "%s" is no price or discount', (prompt) => {
  expect(interpret(prompt).offers).toEqual([]);
});

test.each([
  'buy 1 get 1',
  'buy one get one free',
  'BOGO',
  '1+1 offer',
  'एक के साथ एक फ्री',
  'ஒன்று வாங்கினால் ஒன்று இலவசம்',
])('"%s" is one free for one bought', (prompt) => {
  const sides = interpret(prompt).deals.map(({ bought, free }) => [bought, free].map(joinTokens));

  expect(sides).toEqual([['1', '1']]);
});

test.each([
  ['call 90000 00012', '90000 00012'],
  ['whatsapp +91-9000000012', '+91-9000000012'],
  ['संपर्क ९०००० ०००१२', '90000 00012'],
  ['ph 044 2345 6789', '044 2345 6789'],
  ['mail hello@shop.example.', 'hello@shop.example'],
  ['visit https://shop.example/sale', 'shop.example/sale'],
])('the contact of "%s" is %s', (prompt, text) => {
  expect(interpret(prompt).contacts).toMatchObject([{ text }]);
});

test.each([
  ['happy birthday to our trainer Rohit from the gym team', 'Rohit'],
  ['birthday wishes for dr anil kumar', 'dr anil kumar'],
  ['Hardik bhai ko janamdin mubarak', 'Hardik bhai'],
  ['ராஜாவுக்கு இனிய பிறந்தநாள் வாழ்த்துகள்', 'ராஜா'],
  ['happy anniversary Mr & Mrs Rao', 'Mr & Mrs Rao'],
  ['happy birthday poster', null],
])('"%s" addresses %s', (prompt, personName) => {
  expect(interpret(prompt).personName).toBe(personName);
});

test.each(['sun glasses 499 only', 'sun cream 199 only', 'you may get 10% off'])(
  '"%s" has no date',
  (prompt) => {
    expect(interpret(prompt).schedules).toEqual([]);
  },
);

test.each([
  ['diwali wishes in blue', [COLORS.blue]],
  ['sale poster, gold and black theme', [COLORS.gold, COLORS.black]],
  ['holi badhai neele rang me', [COLORS.blue]],
  ['red colour sarees 999', []],
  ['black forest cake 450', []],
  ['diwali wishes, dont use black', []],
])('"%s" asks for the colours %j', (prompt, colors) => {
  expect(interpret(prompt).designHints.colors).toEqual(colors);
});

test('a picture instruction selects the hero', () => {
  expect(interpret('wishes with a clay pot and sugarcane').heroIds).toEqual(['pongal-pot']);
});

test('a product selects the hero', () => {
  expect(interpret('புடவைகளுக்கு 10% தள்ளுபடி').heroIds).toEqual(['silk-saree-stack']);
});

test('a language that the prompt asks for is reported', () => {
  expect(interpret('in hindi').languages).toEqual(['hi']);
});

test('the facts of a prompt have their kinds', () => {
  const facts = listFacts(interpret('"Big Day" 30% off from Rs 499 till 5 may call 90000 00012'));

  expect(facts).toEqual([
    { kind: 'discount', text: '30' },
    { kind: 'price', text: '499' },
    { kind: 'contact', text: '90000 00012' },
    { kind: 'quote', text: 'Big Day' },
    { kind: 'number', text: '5' },
  ]);
});

test('any text has an interpretation', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (prompt) => {
      expect(interpret(prompt).contentType).toBeDefined();
    }),
  );
});
