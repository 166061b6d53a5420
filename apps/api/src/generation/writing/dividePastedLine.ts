import type { MessageLine, Wording } from '../posterBrief';
import { breakHeadline } from './breakHeadline';
import { haveSameWords } from './wordComparison';

/** Sets a line that is the whole `prompt` as a message of two lines, since no layer may repeat it. */
export function dividePastedLine(wording: Wording, prompt: string): Wording {
  const { copy, factFields, extraOffers } = wording;
  const field = (['eyebrow', 'subheadline', 'body', 'date', 'venue'] as const).find(
    (name) => factFields.includes(name) && haveSameWords(copy[name], prompt),
  );
  const offer = extraOffers.find(({ text }) => haveSameWords(text, prompt));
  const line: MessageLine | undefined = field ? { role: 'body', text: copy[field] ?? '' } : offer;
  if (!line) {
    return wording;
  }
  return {
    ...wording,
    copy: field ? { ...copy, [field]: undefined } : copy,
    factFields: factFields.filter((name) => name !== field),
    extraOffers: extraOffers.filter((other) => other !== offer),
    messageLines: breakHeadline(line.text)
      .split('\n')
      .map((text) => ({ role: line.role, text })),
  };
}
