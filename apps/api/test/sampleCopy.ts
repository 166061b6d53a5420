import type { LanguageCode } from '@toran/design';
import type { Layout } from '../src/catalog/composition/layout';
import {
  MAX_COPY_WIDTHS,
  MAX_ITEM_COUNT,
  MAX_PRICED_ITEM_COUNT,
  measureCopyWidth,
  type WordField,
} from '../src/catalog/content/copyLimits';
import type { Copy, CopyField } from '../src/catalog/content/schemas';

export const COPY_LENGTHS = ['short', 'long'] as const;

type CopyLength = (typeof COPY_LENGTHS)[number];

/** One language for each script. The first word is long, and the words have tall and deep marks. */
const SAMPLE_WORDS = {
  en: 'Congratulations enjoy quality shopping daily at our big new shop',
  hi: 'शुभकामनाएँ पूर्ति छूट शिक्षा खुशियों की नई किरण आज ही',
  ta: 'நல்வாழ்த்துகள் சிறப்பு சலுகை இன்று புதிய கடை பூ நீ',
  te: 'శుభాకాంక్షలు ప్రత్యేక తగ్గింపు కొత్త స్ఫూర్తి మీ కోసం నేడే',
  kn: 'ಶುಭಾಶಯಗಳು ವಿಶೇಷ ರಿಯಾಯಿತಿ ಸ್ಫೂರ್ತಿ ಹೊಸ ಹಬ್ಬ ಇಂದೇ ಈ',
  ml: 'ഓണാശംസകൾ പ്രത്യേക കിഴിവ് പുതിയ സ്നേഹം ഇന്ന് കട ഈ',
  bn: 'শুভেচ্ছাবার্তা বিশেষ মূল্যছাড় নতুন পূর্ণিমা আজই খুশি ও',
  pa: 'ਸ਼ੁਭਕਾਮਨਾਵਾਂ ਖ਼ੁਸ਼ੀਆਂ ਵਿਸ਼ੇਸ਼ ਛੂਟ ਨਵੀਂ ਦੁਕਾਨ ਅੱਜ ਹੀ',
  gu: 'શુભકામનાઓ ખુશીઓ વિશેષ છૂટ નવી પૂર્ણિમા આજે જ',
  or: 'ଶୁଭକାମନା ସ୍ୱତନ୍ତ୍ର ରିହାତି ନୂଆ ପୂର୍ଣ୍ଣିମା ଆଜି ଖୁସି ଓ',
  ur: 'نیک‌خواہشات خصوصی رعایت نئی کلیکشن خوشیاں آج ہی',
} as const satisfies Partial<Record<LanguageCode, string>>;

type SampleLanguage = keyof typeof SAMPLE_WORDS;

export const SAMPLE_LANGUAGES = Object.keys(SAMPLE_WORDS) as SampleLanguage[];

/** Appends words, cycling from `startIndex`, and skips each that would exceed `maxWidth`. */
function fillWidth(words: string[], startIndex: number, maxWidth: number): string {
  const cycle = [...words.slice(startIndex), ...words, ...words];
  return cycle.reduce((text, word) => {
    const longerText = `${text} ${word}`.trim();
    return measureCopyWidth(longerText) <= maxWidth ? longerText : text;
  }, '');
}

function buildFields(
  language: SampleLanguage,
  length: CopyLength,
  hasPrices: boolean,
): Required<Copy> {
  const words = SAMPLE_WORDS[language].split(' ');
  const isLong = length === 'long';
  const buildText = (field: WordField, startIndex = 0): string =>
    fillWidth(words, startIndex, MAX_COPY_WIDTHS[field] * (isLong ? 1 : 0.4));
  const maxItemCount = hasPrices ? MAX_PRICED_ITEM_COUNT : MAX_ITEM_COUNT;
  const items = Array.from({ length: isLong ? maxItemCount : 2 }, (_, index) =>
    buildText('items', index),
  );
  return {
    eyebrow: buildText('eyebrow', 1),
    headline: isLong
      ? `${buildText('headline', 1)}\n${buildText('headline')}`
      : buildText('headline', 1),
    subheadline: buildText('subheadline'),
    body: buildText('body'),
    offer: isLong ? { role: 'price', text: '₹24,999' } : { role: 'discount', text: '5%' },
    offerPrefix: buildText('offerPrefix', 1),
    offerSuffix: buildText('offerSuffix', 2),
    items,
    itemPrices: items.map(() => (isLong ? '₹24,999' : '₹9')),
    callToAction: buildText('callToAction', 3),
    date: buildText('date', 2),
    venue: buildText('venue'),
    personName: buildText('personName'),
    quote: buildText('quote'),
  };
}

/** Long copy fills every field of `layout` to its limit; short copy has only the required ones. */
export function buildSampleCopy(
  layout: Layout,
  language: SampleLanguage,
  length: CopyLength,
): Copy {
  const { requiredFields, optionalFields } = layout;
  const fields: CopyField[] =
    length === 'long' ? [...requiredFields, ...optionalFields] : requiredFields;
  const sample = buildFields(language, length, fields.includes('itemPrices'));
  const offerLabels = fields.includes('offer') ? (['offerPrefix', 'offerSuffix'] as const) : [];
  const entries = [...fields, ...offerLabels].map((field) => [field, sample[field]]);
  return { headline: sample.headline, items: [], itemPrices: [], ...Object.fromEntries(entries) };
}
