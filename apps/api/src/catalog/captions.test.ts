import { buildCaption, createTextLayer, LANGUAGE_CODES, MAX_CAPTION_LENGTH } from '@toran/design';
import { expect, test } from 'vitest';
import { composeTemplate, getComposition } from './composeTemplate';
import { loadContent } from './content/loadContent';
import { listPosterVariants } from './variants';
import { listVideoVariants } from './video/videoVariants';

const content = loadContent();
const posterVariants = listPosterVariants(content);
const videoVariants = listVideoVariants(content);
const BRAND = {
  name: 'Sample Cafe',
  logoPath: null,
  phone: '+919000000042',
  email: null,
  website: 'https://samplecafe.example/',
  address: '12, Market Road,\nMadurai',
  tagline: null,
};

function composeMessage(messageId, language = 'en', variants = posterVariants) {
  const variant = variants.find(({ message }) => message.id === messageId);
  return composeTemplate(content, getComposition(variant, language, '4:5'));
}

function listLines(messageId, language) {
  return buildCaption(composeMessage(messageId, language), null).split('\n');
}

function addTexts(document, texts) {
  const box = { x: 0, y: 0, width: 500, height: 100 };
  const style = { role: 'body', fontId: 'poppins-bold', fontSize: 40, color: '#000000' };
  const layers = texts.map((text, index) =>
    createTextLayer({ ...box, ...style, id: `added-${index}`, text }),
  );
  const [scene] = document.scenes;
  return { ...document, scenes: [{ ...scene, layers: [...scene.layers, ...layers] }] };
}

test("a caption has the poster's texts in reading order, then the contact details that exist", () => {
  expect(buildCaption(composeMessage('mega-sale'), BRAND).split('\n')).toEqual([
    'Mega Sale',
    'Up to 40% OFF',
    'On selected items',
    'This weekend only',
    '',
    'Sample Cafe',
    '📞 +91 90000 00042',
    '📍 12, Market Road, Madurai',
    '🌐 samplecafe.example',
  ]);
});

test.each([
  ['en', 'Happy Diwali'],
  ['hi', 'शुभ दीपावली'],
  ['ta', 'இனிய தீபாவளி நல்வாழ்த்துகள்'],
  ['ur', 'دیوالی مبارک'],
])('the parts of a headline in %s are one line', (language, expected) => {
  expect(listLines('diwali-greeting', language)[0]).toBe(expected);
});

test.each([
  ['en', '₹999 a month'],
  ['hi', '₹999 प्रति माह'],
  ['ta', 'மாதம் ₹999'],
  ['ur', '₹999 ماہانہ'],
])('a price in %s keeps its words', (language, expected) => {
  expect(listLines('cardio-pass', language)).toContain(expected);
});

test.each(LANGUAGE_CODES)('each row of a menu in %s ends with its price', (language) => {
  const rows = listLines('restaurant-menu', language).filter((line) => line.startsWith('• '));

  expect(rows.map((row) => row.split(' – ')[1]).join(' ')).toBe('₹199 ₹210 ₹190 ₹140 ₹110 ₹60');
});

test('a numbered list is followed by its call to action, without the numbers', () => {
  expect(listLines('staff-wanted', 'en').slice(2)).toEqual([
    '• Sales assistant',
    '• Cashier',
    '• Delivery partner',
    'Apply now',
  ]);
});

test("a video's repeated scene adds nothing", () => {
  const video = composeMessage('dosa-combo', 'en', videoVariants);
  const repeatedVideo = { ...video, scenes: [...video.scenes, video.scenes[0]] };

  expect(buildCaption(repeatedVideo, null)).toBe(
    'HOT AND CRISPY\nDOSA COMBO\n₹99 only\nDosa + 2 idlis + vada\nDON’T MISS OUT!\nContact us today',
  );
});

test('a blank text adds no line', () => {
  const poster = composeMessage('mega-sale');

  expect(buildCaption(addTexts(poster, [' \n']), null)).toBe(buildCaption(poster, null));
});

test('a caption that is too long loses texts, and keeps the contact details', () => {
  const texts = ['a', 'b', 'c'].map((letter) => letter.repeat(1000));

  const caption = buildCaption(addTexts(composeMessage('mega-sale'), texts), BRAND);

  expect(caption.length).toBeLessThanOrEqual(MAX_CAPTION_LENGTH);
  expect(caption).toMatch(/🌐 samplecafe\.example$/u);
});
