import type { Interpretation } from './interpretPrompt';

/** Text that a poster must carry unchanged. A price or a discount is its digits alone. */
export type Fact = {
  kind: 'price' | 'discount' | 'number' | 'name' | 'contact' | 'quote';
  text: string;
};

export function listFacts(interpretation: Interpretation): Fact[] {
  const { offers, conditions, contacts, quotes, personName, numbers } = interpretation;
  const figures = [...offers, ...conditions.map(({ figure }) => figure)];
  const facts: Fact[] = [
    ...figures.flatMap(({ role, digits }) =>
      digits.split('–').map((text) => ({ kind: role, text })),
    ),
    ...contacts.map(({ text }): Fact => ({ kind: 'contact', text })),
    ...quotes.map((text): Fact => ({ kind: 'quote', text })),
    ...(personName === null ? [] : [{ kind: 'name', text: personName } as const]),
  ];
  const otherNumbers = [...new Set(numbers)].filter(
    (text) => !facts.some((fact) => fact.text === text),
  );
  return [...facts, ...otherNumbers.map((text): Fact => ({ kind: 'number', text }))];
}
