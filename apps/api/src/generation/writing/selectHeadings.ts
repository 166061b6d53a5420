import type { Interpretation } from '../interpretation/interpretPrompt';
import { hasClass } from '../interpretation/tokens';
import { breakHeadline } from './breakHeadline';
import { presentsGoods, type Heading } from './headings';
import type { Locale } from './locale';
import { haveSameWords } from './wordComparison';

/** Changes a heading that has `prompt` as a line, where other words can say the same. */
function rephraseHeading(
  { phrasing }: Locale,
  { topic }: Interpretation,
  heading: Heading,
  prompt: string,
): Heading {
  const { eyebrow, headline, placeholders } = heading;
  if (topic === 'goodMorning' || topic === 'goodNight') {
    const salutation = phrasing.salutations[topic];
    return {
      ...heading,
      eyebrow: haveSameWords(eyebrow, prompt) ? salutation : eyebrow,
      headline: haveSameWords(headline, prompt) ? breakHeadline(salutation) : headline,
    };
  }
  if (!haveSameWords(headline, prompt)) {
    const isRepeated = [prompt, headline].some((text) => haveSameWords(eyebrow, text));
    return isRepeated ? { ...heading, eyebrow: undefined } : heading;
  }
  const oneLine = headline.replaceAll('\n', ' ');
  if (placeholders.includes('line')) {
    return { ...heading, headline: `${oneLine}\n${phrasing.callsToAction.enquire[0] ?? ''}` };
  }
  const hasSalutation =
    topic === 'greeting' && eyebrow !== undefined && !`${eyebrow}${oneLine}`.includes(' ');
  return hasSalutation
    ? { ...heading, eyebrow: undefined, headline: `${eyebrow}\n${oneLine}` }
    : heading;
}

function repeatsPrompt({ eyebrow = '', headline }: Heading, prompt: string): boolean {
  return haveSameWords(headline, prompt) || haveSameWords(`${eyebrow} ${headline}`, prompt);
}

/** Returns the headings that are not the pasted `prompt`, and that name the goods if any does. */
export function selectHeadings(
  locale: Locale,
  interpretation: Interpretation,
  headings: Heading[],
  prompt: string,
): Heading[] {
  const rephrased = headings
    .map((heading) => rephraseHeading(locale, interpretation, heading, prompt))
    .filter((heading) => !repeatsPrompt(heading, prompt));
  const listWithPlaceholder = (name: string): Heading[] =>
    presentsGoods(interpretation)
      ? rephrased.filter(({ placeholders }) => placeholders.includes(name))
      : [];
  // "Come to us for Flats" would not say that they are for rent.
  const isListing = interpretation.subject.some((word) => hasClass(word, 'listing'));
  const named = [...listWithPlaceholder('line'), ...listWithPlaceholder('subject')];
  return (
    [isListing ? listWithPlaceholder('line') : [], named, rephrased].find(
      ({ length }) => length > 0,
    ) ?? headings
  );
}
