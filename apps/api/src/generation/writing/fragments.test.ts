import type { LanguageCode } from '@toran/design';
import { expect, test } from 'vitest';
import { listLines, writeBrief, writeWording } from '../../../test/builtInWriter';

async function listMessageLines(prompt: string, language?: LanguageCode) {
  return (await writeWording(prompt, language)).messageLines?.map(({ text }) => text);
}

test.each([
  ['admissions open for neet. classes from 5th april', 'en', 'Classes from 5 April'],
  ['zumba new batch 6.30 am from feb 1', 'en', '6.30 AM, from 1 February'],
  ['thali 199 mon to fri lunch only', 'en', 'Monday to Friday'],
  ['republic day sale jan 24 to 26', 'en', '24 to 26 January'],
  ['20% off on shoes this week', 'hi', 'इस हफ़्ते'],
  ['saree exhibition 5 6 7 march', 'en', '5, 6 and 7 March'],
  ['साडी वर 20% सूट सोमवारपासून', 'en', 'From Monday'],
] as const)('"%s" in %s has the date "%s"', async (prompt, language, date) => {
  expect((await writeWording(prompt, language)).copy.date).toBe(date);
});

test.each([
  ['haircut 150, shave 80, facial 650. tuesday holiday', 'en', 'Tuesday holiday'],
  ['sarees 20% off, valid on sunday also', 'en', 'Valid on Sunday also'],
  ['प्रवेश प्रारंभ 31 मार्च तक प्रवेश शुल्क माफ', 'hi', '31 मार्च तक प्रवेश शुल्क माफ'],
  ['eid offer kurta par 20% off, chand raat tak', 'hi', 'Chand Raat tak'],
] as const)('"%s" in %s keeps its day in "%s"', async (prompt, language, line) => {
  expect(await listLines(prompt, language)).toContain(line);
});

test.each([
  ['आमच्या नवीन शाखेचे उद्घाटन 11 मे रोजी', 'mr', 'नवीन शाखेचे उद्घाटन'],
  ['ബേക്കറിയിലേക്ക് സെയിൽസ്മാനെ ആവശ്യമുണ്ട് ശമ്പളം 15000', 'ml', 'ബേക്കറിയിലേക്ക് സെയിൽസ്മാനെ ആവശ്യമുണ്ട്'],
  ['galaxy phones coming soon, call 90000 00012', 'en', 'Galaxy phones coming soon'],
] as const)('"%s" in %s keeps its verb in "%s"', async (prompt, language, line) => {
  expect(await listLines(prompt, language)).toContain(line);
});

test('the words before a price are its label', async () => {
  const { copy } = await writeWording('used cars mela 23 jan at city ground cars from 1.75 lakh');

  expect(copy.offerPrefix).toBe('Cars starting at');
});

test('a single word after a price completes it', async () => {
  expect((await writeWording('gajar halwa 120 rs pav')).copy.offerSuffix).toBe('pav');
});

test('the purpose of a contact is its label', async () => {
  const { notes } = await writeWording('hiring designer. send portfolio to jobs@studio.example');

  expect(notes).toEqual(['Send portfolio: jobs@studio.example']);
});

test.each(['फ्लॅट ₹45 लाखांपासून', 'வீடு 45 லட்சத்திலிருந்து'])(
  'the case ending of "%s" makes a starting price',
  async (prompt) => {
    expect((await writeWording(prompt, 'en')).copy.offerPrefix).toBe('Starting at');
  },
);

test("a deal in the poster's script keeps the owner's words", async () => {
  const { copy } = await writeWording('2 खरीदें, 1 मुफ़्त पाएँ', 'hi');

  expect(copy.offer?.text).toBe('2 खरीदें, 1 मुफ़्त पाएँ');
});

test.each([
  ['onam sadya 24 kuuttam 350 rs', 'en', '₹24'],
  ['नई स्कूटी लॉन्च एक चार्ज में 120 किमी', 'hi', '₹120'],
  ['lunch 12.30 to 3.30 dinner 7 to 10.30', 'en', '₹12.30'],
  ['pay 11 months get 1 month free', 'en', '₹11'],
] as const)('"%s" in %s has no price %s', async (prompt, language, price) => {
  expect((await listLines(prompt, language)).join(' ')).not.toContain(price);
});

test('a service named like an instruction keeps its price', async () => {
  const { copy } = await writeWording('keratin 2999, hair spa 599, global colour 1799');

  expect(copy.items).toContain('Global Colour');
});

test('the first goods are the subject, and later goods are not', async () => {
  const { wordings } = await writeBrief('aaj ka special sarson da saag 140 rs lassi ke sath', 'hi');

  expect(wordings.map(({ copy }) => copy.headline).join(' ')).not.toContain('लस्सी');
});

test('a closure with a second day beside it keeps its sentences', async () => {
  expect(await listMessageLines('நாளை கடை விடுமுறை புதன்கிழமை வழக்கம் போல் இயங்கும்', 'ta')).toEqual([
    'நாளை கடை விடுமுறை',
    'புதன்கிழமை வழக்கம் போல் இயங்கும்',
  ]);
});

test('the day on which something else resumes is no reopening', async () => {
  const lines = await listLines('godown closed on 30 march, dispatch resumes 1 april');

  expect(lines).toContain('Dispatch resumes 1 April');
});

test("prices with their goods on different sides stay in the owner's sentence", async () => {
  const { messageLines } = await writeWording(
    '1 crore term insurance from 590 per month for non smokers call 90000 00041',
  );

  expect(messageLines).toEqual([
    { role: 'price', text: '₹1 crore term insurance from ₹590 per month for non smokers' },
  ]);
});

test('the second line of one sentence is not capitalized', async () => {
  expect(await listMessageLines('all pastries half price after 9pm till stock lasts')).toEqual([
    'All pastries half price',
    'after 9 PM till stock lasts',
  ]);
});

test("the last wording of a rearranged prompt has the owner's clauses whole", async () => {
  const { wordings } = await writeBrief('ac service rs 399, gas filling extra');

  expect(wordings[3]?.messageLines?.map(({ text }) => text)).toEqual([
    'AC service ₹399',
    'Gas filling extra',
  ]);
});

test('a word that no part shows keeps every wording literal', async () => {
  const { wordings } = await writeBrief('swift 42000 km insurance valid 4.85 lakh');

  for (const { messageLines = [] } of wordings) {
    const message = messageLines.map(({ text }) => text).join(' ');
    expect(message.toLowerCase()).toContain('insurance valid');
  }
});

test.each([
  ['basmati 2350 sona masoori 1480 toor dal 4200', 'en', 'Sona Masoori'],
  ['নতুন 5G ফোনে 2000 টাকা ছাড়', 'bn', '5G'],
  ['gst registration udyam licence', 'en', 'udyam'],
  ['milk 80 per litre delivered before 7 am call 90000 00032', 'en', '7 AM'],
  ['udhar band hai cash me payment kare', 'hi', 'उधार'],
] as const)('"%s" in %s keeps "%s"', async (prompt, language, words) => {
  expect((await listLines(prompt, language)).join(' ')).toContain(words);
});
