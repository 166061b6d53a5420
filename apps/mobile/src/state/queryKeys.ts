import type {
  ArtworkQuery,
  CategoryQuery,
  DailyPosterQuery,
  OccasionQuery,
  TemplateFilter,
} from '../api/types';

export const queryKeys = {
  profile: ['profile'],
  credits: ['credits'],
  /** Starts with `credits`, so that invalidating the balance also invalidates it. */
  creditHistory: ['credits', 'history'],
  products: ['products'],
  unfinishedPurchases: ['unfinishedPurchases'],
  tokenRevocation: ['tokenRevocation'],
  aiJobs: ['aiJobs'],
  aiJob: (id: string) => ['aiJob', id],
  chat: ['chat'],
  artwork: (query: ArtworkQuery) => ['artwork', query],
  categories: (language: CategoryQuery['language']) => ['categories', language],
  occasions: (language: OccasionQuery['language']) => ['occasions', language],
  templates: (filter: TemplateFilter) => ['templates', filter],
  /** Starts with `templates`, so that invalidating a row also invalidates it. */
  templateResults: (filter: TemplateFilter) => ['templates', filter, 'results'],
  dailyPosters: (filter: Omit<DailyPosterQuery, 'from'>) => ['dailyPosters', filter],
  dailyPosterFiles: (previewUrls: string[]) => ['dailyPosterFiles', previewUrls],
  template: (id: string) => ['template', id],
  render: (exportId: string) => ['render', exportId],
  exportFile: (exportId: string) => ['exportFile', exportId],
  exportThumbnail: (exportId: string, url: string | null) => ['exportThumbnail', exportId, url],
  imageFile: (path: string) => ['imageFile', path],
  notificationPermission: ['notificationPermission'],
  designCopy: (input: object) => ['designCopy', input],
  musicTracks: ['musicTracks'],
  musicFile: (url: string | undefined) => ['musicFile', url],
} as const;
