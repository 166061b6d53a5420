import type { PosterComposer } from './createPosterComposer';

/** Composes once, so that the first request does not wait for fonts and compilation. */
export async function warmUpComposer(composer: PosterComposer): Promise<void> {
  await composer.composePosters({
    input: {
      prompt: '',
      categoryId: 'general',
      language: 'en',
      style: 'festive',
      aspect: '4:5',
      brandColor: null,
      seed: '',
      excludedCombinationKeys: [],
    },
    brief: {
      contentType: 'offer',
      occasionId: null,
      heroIds: [],
      wordings: [
        {
          copy: { headline: 'Big\nSale', items: [], itemPrices: [], date: 'Sunday' },
          factFields: ['date'],
          extraOffers: [],
          notes: [],
        },
      ],
      designHints: { colors: [], style: null },
    },
  });
}
