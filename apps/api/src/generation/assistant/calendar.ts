import type { LanguageCode } from '@toran/design';
import type { Occasion } from '../../schemas/catalog';
import { fillPlaceholders } from '../writing/locale';
import type { Phrasebook } from './phrasebook';

export function formatDate(date: string, language: LanguageCode): string {
  return new Date(date).toLocaleDateString(`${language}-IN-u-nu-latn`, {
    weekday: 'short',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}

export function findNextOccasion(occasions: Occasion[]): Occasion | undefined {
  return occasions.find(({ isObserved }) => isObserved) ?? occasions[0];
}

/** Returns an empty string for an occasion without a known date, such as a season. */
export function writeOccasionDate(
  { sentences }: Phrasebook,
  occasion: Occasion | undefined,
  language: LanguageCode,
): string {
  if (!occasion?.date) {
    return '';
  }
  const values = { occasion: occasion.name[language], date: formatDate(occasion.date, language) };
  const sentence = fillPlaceholders(sentences.date, values);
  return occasion.isDateApproximate ? `${sentence} ${sentences.dateMayVary}` : sentence;
}
