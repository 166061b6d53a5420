import { migrateDocument } from '@toran/design';

import type { Design, DesignInput } from '../api/types';
import type { EditableFormat, EditableRecord } from './records/editableRecords';
import { createRecordStorage, type RecordStorage } from './records/recordStorage';

export type DraftRecord = EditableRecord & {
  design: DesignInput;
  /** Belongs to the server. Absent until the server has sent one, which means `draft`. */
  status?: Design['status'];
};

function parseRecord(record: DraftRecord): DraftRecord {
  const { design } = record;
  const layersJson = migrateDocument(design.layersJson);
  const hasLayers = layersJson.scenes.every((scene) => Array.isArray(scene.layers));
  if (!hasLayers || typeof design.title !== 'string' || isNaN(Date.parse(design.updatedAt))) {
    throw new Error(`Draft ${design.id} lacks layers, a title or updatedAt`);
  }
  return { ...record, design: { ...design, layersJson } };
}

export const DRAFT_FORMAT: EditableFormat<DraftRecord, DesignInput> = {
  keyName: 'draft',
  getId: (record) => record.design.id,
  parseRecord,
  getValue: (record) => record.design,
  replaceValue: (record, design) => ({
    ...record,
    design,
    status: design.id === record.design.id ? record.status : undefined,
  }),
};

export function createDraftStorage(userId: string): RecordStorage<DraftRecord> {
  return createRecordStorage(userId, DRAFT_FORMAT);
}
