import type { DailyPoster } from '../api/types';
import type { Services } from '../services/types';
import type { Account } from './account';
import { keepPreview } from './previewFiles';

/** Stores each poster's document, artwork and preview, so that it is shown and shared offline. */
export async function prefetchDailyPosters(
  { api, templates, offlineImages }: Account,
  services: Services,
  posters: DailyPoster[],
): Promise<void> {
  for (const { id, previewUrl } of posters.map(({ template }) => template)) {
    const stored = await templates.readTemplate(id);
    // `previewUrl` has the content's hash. Storing a template again defers its eviction.
    const isCurrent = stored?.previewUrl === previewUrl;
    await templates.storeTemplate(isCurrent ? stored : await api.getTemplate(id));
    await keepPreview(services, previewUrl);
  }
  await offlineImages.downloadMissing();
}
