import type { CategoryQuery, OccasionQuery, TemplateFilter } from '../api/types';

export const queryKeys = {
  profile: ['profile'],
  brandKits: ['brandKits'],
  credits: ['credits'],
  /** Starts with `credits`, so that invalidating the balance also invalidates it. */
  creditHistory: ['credits', 'history'],
  products: ['products'],
  unfinishedPurchases: ['unfinishedPurchases'],
  tokenRevocation: ['tokenRevocation'],
  categories: (language: CategoryQuery['language']) => ['categories', language],
  draftSync: ['draftSync'],
  occasions: (language: OccasionQuery['language']) => ['occasions', language],
  templates: (filter: TemplateFilter) => ['templates', filter],
  template: (id: string) => ['template', id],
  imageFile: (path: string) => ['imageFile', path],
} as const;
