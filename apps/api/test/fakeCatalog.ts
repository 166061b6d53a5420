import { randomUUID } from 'node:crypto';
import { animatePoster, createBlankDocument, LANGUAGE_CODES } from '@toran/design';
import type { Catalog } from '../src/catalog';

const document = createBlankDocument('4:5', 'en');
const video = animatePoster(document);
const videoDocument = {
  ...video,
  video: { ...video.video, music: { trackId: 'bazaar-bounce', startSec: 0 } },
};

let nextSortKey = 0;

export function buildTemplate(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'poster',
    messageId: 'weekend-offer',
    title: 'Weekend offer',
    categoryId: 'restaurant',
    occasionId: null,
    contentType: 'offer',
    language: 'en',
    aspect: '4:5',
    tier: 'free',
    creditCost: 0,
    brandOverlay: document.brandOverlay,
    layoutId: 'split',
    mainArtworkId: null,
    sortKey: nextSortKey++,
    contentHash: 'hash1',
    composition: {},
    ...overrides,
  };
}

/** Each call has a new `version`. Every template composes to a blank poster or video. */
export function createFakeCatalog(templates: unknown[] = []): Catalog {
  return {
    version: randomUUID(),
    categories: [
      { id: 'salon', name: { en: 'Salon' }, icon: 'scissor' },
      { id: 'restaurant', name: { en: 'Restaurant', ta: 'உணவகம்' }, icon: 'cutlery' },
    ],
    occasions: [
      {
        id: 'republic-day',
        name: { en: 'Republic Day' },
        recurring: true,
        languages: LANGUAGE_CODES,
        fixedDate: '01-26',
        dates: [],
      },
      {
        id: 'pongal',
        name: { en: 'Pongal' },
        recurring: false,
        languages: ['ta'],
        fixedDate: null,
        dates: [
          { date: '2027-01-15', isApproximate: false },
          { date: '2028-01-15', isApproximate: true },
        ],
      },
    ],
    listTemplates: () => templates,
    composeDocument: (composition) => (composition?.storyboardId ? videoDocument : document),
    searchMessages: () => null,
    findWeekdays: () => undefined,
    searchArtwork: () => [],
    thumbnails: new Map([['pongal', { artworkId: 'pot', backdropId: null, paletteId: 'gold' }]]),
    findArtworkPath: () => null,
  };
}
