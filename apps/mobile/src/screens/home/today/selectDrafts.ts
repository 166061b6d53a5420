import type { DesignDocument } from '@toran/design';

import type { DesignInput, TemplateSummary } from '../../../api/types';
import { getLocalDate, type CalendarDate } from '../../../i18n/dates';
import { listVisibleDrafts, type DraftState } from '../../../state/draftStore';

/** Returns true if the document states a price or a discount. */
export function hasOffer({ scenes }: DesignDocument): boolean {
  return scenes[0].layers.some(
    (layer) =>
      layer.kind === 'text' &&
      (layer.role === 'price' || layer.role === 'discount' || layer.text.includes('₹')),
  );
}

/** Most recently changed first. */
function listPosters(records: DraftState['records']): DesignInput[] {
  return listVisibleDrafts(records)
    .map(({ design }) => design)
    .filter(({ type }) => type === 'poster');
}

/** Returns the draft that editing or sharing `template` with this kit has made today. */
export function findTodayDraft(
  records: DraftState['records'],
  template: TemplateSummary,
  brandKitId: string | null,
  today: CalendarDate,
): DesignInput | undefined {
  return listPosters(records).find(
    (design) =>
      design.templateId === template.id &&
      design.brandKitId === brandKitId &&
      design.layersJson.aspect === template.aspect &&
      design.layersJson.language === template.language &&
      getLocalDate(new Date(design.updatedAt)) === today,
  );
}

/** Prefers an offer of `brandKitId`, so that each client's own offer is repeated. */
export function findLastOffer(
  records: DraftState['records'],
  brandKitId: string | null,
): DesignInput | undefined {
  const offers = listPosters(records).filter(({ layersJson }) => hasOffer(layersJson));
  return offers.find((design) => design.brandKitId === brandKitId) ?? offers[0];
}
