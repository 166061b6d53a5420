import { createFileBytes, getPage, requireRecord, type Handlers } from './handler';
import { SAMPLE_ARTWORK } from './sampleArtwork';

const TEMPLATE_PAGE_SIZE = 30;

export const catalogHandlers: Handlers = {
  listCategories: {
    route: 'get /categories',
    handleRequest: ({ records, query: { language } }) => {
      const templates = records.templates.filter(
        (template) => !language || template.language === language,
      );
      const items = records.categories.map((category) => ({
        ...category,
        templateCount: templates.filter(({ categoryId }) => categoryId === category.id).length,
      }));
      return { items, nextCursor: null };
    },
  },
  listOccasions: {
    route: 'get /occasions',
    handleRequest: ({ records }) => ({ items: records.occasions, nextCursor: null }),
  },
  listTemplates: {
    route: 'get /templates',
    handleRequest: ({ records, query: { cursor, query = '', pickDate, ...filter } }) => {
      const filterKeys = Object.keys(filter) as (keyof typeof filter)[];
      const matches = records.templates.filter(
        (template) =>
          template.title.toLowerCase().includes(query.trim().toLowerCase()) &&
          filterKeys.every((key) => template[key] === filter[key]),
      );
      const page = getPage(matches, cursor, TEMPLATE_PAGE_SIZE);
      const items = page.items.map(({ layersJson, ...summary }) => summary);
      return { ...page, items, totalCount: matches.length };
    },
  },
  listDailyPosters: {
    route: 'get /daily-posters',
    handleRequest: ({ records, query: { from, language } }) => ({
      items: records.dailyPosters.filter(
        ({ date, template }) => date >= from && template.language === language,
      ),
      nextCursor: null,
    }),
  },
  getTemplate: {
    route: 'get /templates/{id}',
    handleRequest: ({ records, path }) =>
      requireRecord(records.templates.find(({ id }) => id === path.id)),
  },
  downloadTemplatePreview: {
    route: 'get /templates/{id}/previews/{contentHash}.webp',
    handleRequest: createFileBytes,
  },
  downloadOccasionThumbnail: {
    route: 'get /occasions/{id}/thumbnails/{contentHash}.webp',
    handleRequest: createFileBytes,
  },
  listArtwork: {
    route: 'get /artwork',
    handleRequest: ({ query: { query = '' } }) => ({
      items: SAMPLE_ARTWORK.filter(({ id }) => id.includes(query.trim().toLowerCase())),
      nextCursor: null,
    }),
  },
  downloadArtworkThumbnail: {
    route: 'get /artwork/{id}/thumbnails/{contentHash}.webp',
    handleRequest: createFileBytes,
  },
  downloadArtwork: {
    route: 'get /artwork/{artworkId}.webp',
    handleRequest: createFileBytes,
  },
};
