import { getPromptLength, normalizePrompt } from './prompt';

test('a pasted price list keeps its lines and loses its invisible characters', () => {
  expect(normalizePrompt(' Idli\u200B  ₹30\r\n\r\nDosa\t₹50\u0000 ')).toBe('Idli ₹30\nDosa ₹50');
});

test('an emoji counts as one character, and surrounding spaces as none', () => {
  expect(getPromptLength('   Sale 🎉   ')).toBe(6);
});
