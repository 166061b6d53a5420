import { migrateDocument } from '@toran/design';
import { randomUUID } from 'expo-crypto';

import type { Template } from '../api/types';
import type { DraftContent } from './draftStore';

export function createDesignFromTemplate(
  template: Template,
  brandKitId: string | null,
): DraftContent {
  const layersJson = migrateDocument(template.layersJson);
  return {
    id: randomUUID(),
    brandKitId,
    templateId: template.id,
    source: 'template',
    type: template.type,
    title: template.title,
    layersJson,
    musicTrackId: layersJson.video?.music?.trackId ?? null,
  };
}
