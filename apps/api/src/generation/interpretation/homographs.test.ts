import { expect, test } from 'vitest';
import { loadContent } from '../../catalog/content/loadContent';
import { interpretPrompt } from './interpretPrompt';
import { getLexicon } from './lexicon';

const lexicon = getLexicon(loadContent());

function interpret(prompt: string) {
  return interpretPrompt(lexicon, prompt, 'en');
}

test.each(['सर्व साड्यांवर 30% सूट', 'मोबाईलवर 500 रुपये सूट', 'मोबाईलवर ₹500 सूट'])(
  'the Marathi "%s" states a discount',
  (prompt) => {
    expect(interpret(prompt).offers).toMatchObject([{ role: 'discount' }]);
  },
);

test.each(['सूट 999 रुपये में', 'समोसा सिर्फ 20 मे'])('the Hindi "%s" states a price', (prompt) => {
  expect(interpret(prompt).offers).toMatchObject([{ role: 'price' }]);
});

test('"मे" is a month in a Marathi prompt', () => {
  const { schedules } = interpret('20 मे रोजी दुकान बंद राहील');

  expect(schedules).toMatchObject([{ entries: [{ digits: '20', monthId: 'may' }] }]);
});
