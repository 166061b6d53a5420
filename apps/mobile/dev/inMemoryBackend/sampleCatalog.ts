import {
  createBlankDocument,
  createImageLayer,
  createTextLayer,
  type DesignDocument,
} from '@toran/design';

import type { Category, Occasion, Template } from '../../src/api/types';

export const SAMPLE_CATEGORIES: Omit<Category, 'templateCount'>[] = [
  { id: 'restaurant', icon: 'restaurant', name: { en: 'Restaurant', hi: 'रेस्टोरेंट', ta: 'உணவகம்' } },
  { id: 'salon', icon: 'salon', name: { en: 'Salon', hi: 'सैलून', ta: 'அழகு நிலையம்' } },
  {
    id: 'general',
    icon: 'general',
    name: { en: 'Any business', hi: 'हर व्यवसाय', ta: 'எந்த வணிகமும்' },
  },
];

export const SAMPLE_OCCASIONS: Occasion[] = [
  {
    id: 'holi',
    name: { en: 'Holi', hi: 'होली', ta: 'ஹோலி' },
    date: '2030-03-20',
    isDateApproximate: false,
    isObserved: true,
    recurring: true,
    thumbnailUrl: null,
  },
  {
    id: 'diwali',
    name: { en: 'Diwali', hi: 'दिवाली', ta: 'தீபாவளி' },
    date: '2030-10-26',
    isDateApproximate: false,
    isObserved: true,
    recurring: true,
    thumbnailUrl: null,
  },
];

const SUBJECTS = {
  restaurant: { occasionId: null, contentType: 'offer' },
  general: { occasionId: 'diwali', contentType: 'festival-greeting' },
} as const;

type SampleCopy = {
  categoryId: keyof typeof SUBJECTS;
  language: Template['language'];
  headline: string;
  body: string;
};

const SAMPLE_COPY: SampleCopy[] = [
  { categoryId: 'restaurant', language: 'en', headline: 'Weekend Thali', body: 'Flat 30% Off' },
  { categoryId: 'restaurant', language: 'hi', headline: 'खास थाली', body: '30% की छूट' },
  { categoryId: 'restaurant', language: 'ta', headline: 'சிறப்பு விருந்து', body: '30% தள்ளுபடி' },
  { categoryId: 'general', language: 'en', headline: 'Happy Diwali', body: 'Best wishes' },
  { categoryId: 'general', language: 'hi', headline: 'शुभ दीपावली', body: 'हार्दिक शुभकामनाएँ' },
  { categoryId: 'general', language: 'ta', headline: 'இனிய தீபாவளி', body: 'நல்வாழ்த்துகள்' },
];

/** Returns a 4:5 poster with the layers `hero`, `headline` and `body`. */
function buildDocument({ language, headline, body }: SampleCopy): DesignDocument {
  const document = createBlankDocument('4:5', language);
  const text = { x: 90, width: 900, color: '#2A0518', fontId: 'poppins-bold' } as const;
  document.scenes[0].layers = [
    createImageLayer({
      id: 'hero',
      role: 'hero',
      source: { kind: 'artwork', artworkId: 'sample-hero' },
      x: 290,
      y: 520,
      width: 500,
      height: 500,
    }),
    createTextLayer({
      ...text,
      id: 'headline',
      role: 'headline',
      text: headline,
      y: 160,
      height: 200,
      fontSize: 96,
    }),
    createTextLayer({
      ...text,
      id: 'body',
      role: 'body',
      text: body,
      y: 380,
      height: 100,
      fontSize: 48,
    }),
  ];
  return document;
}

function buildTemplate(copy: SampleCopy): Template {
  const { categoryId, language, headline } = copy;
  const id = `${categoryId}-${language}`;
  const layersJson = buildDocument(copy);
  return {
    id,
    type: 'poster',
    title: headline,
    categoryId,
    ...SUBJECTS[categoryId],
    language,
    aspect: layersJson.aspect,
    tier: 'free',
    creditCost: 0,
    previewUrl: `/templates/${id}/previews/sample.webp`,
    durationSec: null,
    brandOverlay: layersJson.brandOverlay,
    layersJson,
  };
}

/** Each id is `{categoryId}-{language}`, such as `restaurant-en`. */
export const SAMPLE_TEMPLATES: Template[] = SAMPLE_COPY.map(buildTemplate);
