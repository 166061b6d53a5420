import { LANGUAGES, SCRIPT_FONTS, type FontId, type LanguageCode } from '@toran/design';
import type { TypefaceId } from '../content/schemas';

type Typeface = {
  headline: FontId;
  /** The second part of a headline. */
  highlight: FontId;
  /** The word above the headline of a greeting. */
  salutation: FontId;
  /** Prices and discounts, which use Latin digits in every language. */
  figure: FontId;
  brandName: FontId;
  devanagari: FontId;
};

export type PosterFonts = Omit<Typeface, 'devanagari'> & {
  body: FontId;
  strong: FontId;
  /** Pills, ribbons and subheadlines. */
  label: FontId;
};

// prettier-ignore
const TYPEFACES: Record<TypefaceId, Typeface> = {
  festive: { headline: 'playfair-bold', highlight: 'playfair-italic', salutation: 'great-vibes', figure: 'fraunces-extrabold', brandName: 'playfair-bold', devanagari: 'rozha-one' },
  script: { headline: 'great-vibes', highlight: 'great-vibes', salutation: 'playfair-italic', figure: 'fraunces-extrabold', brandName: 'cinzel-bold', devanagari: 'rozha-one' },
  elegant: { headline: 'playfair-bold', highlight: 'playfair-italic', salutation: 'playfair-italic', figure: 'fraunces-extrabold', brandName: 'playfair-bold', devanagari: 'rozha-one' },
  warm: { headline: 'fraunces-extrabold', highlight: 'fraunces-italic', salutation: 'fraunces-italic', figure: 'poppins-bold', brandName: 'fraunces-extrabold', devanagari: 'baloo-devanagari' },
  modern: { headline: 'bricolage-extrabold', highlight: 'bricolage-extrabold', salutation: 'bricolage-extrabold', figure: 'poppins-bold', brandName: 'poppins-bold', devanagari: 'baloo-devanagari' },
  athletic: { headline: 'anton', highlight: 'anton', salutation: 'anton', figure: 'anton', brandName: 'poppins-bold', devanagari: 'baloo-devanagari' },
  rounded: { headline: 'baloo-devanagari', highlight: 'baloo-devanagari', salutation: 'baloo-devanagari', figure: 'bricolage-extrabold', brandName: 'poppins-bold', devanagari: 'baloo-devanagari' },
  plain: { headline: 'poppins-bold', highlight: 'poppins-medium', salutation: 'poppins-medium', figure: 'poppins-bold', brandName: 'poppins-bold', devanagari: 'noto-sans-devanagari' },
};

export function selectFonts(typefaceId: TypefaceId, language: LanguageCode): PosterFonts {
  const { devanagari, ...typeface } = TYPEFACES[typefaceId];
  const { script } = LANGUAGES[language];
  const { display, body, strong } = SCRIPT_FONTS[script];
  if (script === 'latin') {
    return { ...typeface, body, strong, label: strong };
  }
  const scriptHeadline = typefaceId === 'plain' ? strong : display;
  const headline = script === 'devanagari' ? devanagari : scriptHeadline;
  // Nastaliq is too tall for a pill.
  const label = script === 'arabic' ? strong : display;
  return { ...typeface, headline, highlight: headline, salutation: headline, body, strong, label };
}
