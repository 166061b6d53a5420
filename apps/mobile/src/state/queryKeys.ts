import type { CategoryQuery, OccasionQuery, TemplateFilter } from '../api/types';

export const queryKeys = {
  profile: ['profile'],
  brandKits: ['brandKits'],
  credits: ['credits'],
  categories: (language: CategoryQuery['language']) => ['categories', language],
  draftSync: ['draftSync'],
  occasions: (language: OccasionQuery['language']) => ['occasions', language],
  templates: (filter: TemplateFilter) => ['templates', filter],
  template: (id: string) => ['template', id],
  imageFile: (path: string) => ['imageFile', path],
} as const;
