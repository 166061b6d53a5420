import { createStore, type StoreApi } from 'zustand';

import type { BrandKit, BrandKitInput } from '../api/types';
import {
  createEditingActions,
  isOnServer,
  type EditableFormat,
  type EditableRecord,
  type EditingActions,
} from './records/editableRecords';
import { createRecordStorage } from './records/recordStorage';
import { createRecordState, listVisibleRecords, type RecordState } from './records/recordStore';
import type { ReportConflict } from './sync/conflicts';

export type BrandKitRecord = EditableRecord & {
  brandKit: BrandKit;
  /** The position in the server's list, which is oldest first. */
  sortIndex: number;
};

export type BrandKitState = RecordState<BrandKitRecord> & {
  saveBrandKit: (input: BrandKitInput) => Promise<void>;
  beginEditing: EditingActions<BrandKitRecord>['beginEditing'];
};

export type BrandKitStore = StoreApi<BrandKitState>;

/** The server's limit. It is also checked here, so that the form can refuse the kit offline. */
const MAX_BRAND_KIT_COUNT = 100;

class BrandKitLimitError extends Error {
  readonly code = 'brand_kit_limit_reached';
}

function parseRecord(record: BrandKitRecord): BrandKitRecord {
  const { id, name, primaryColor, updatedAt } = record.brandKit;
  if ([name, primaryColor, updatedAt].some((field) => typeof field !== 'string')) {
    throw new Error(`Brand kit ${id} lacks a name, primaryColor or updatedAt`);
  }
  return record;
}

export const BRAND_KIT_FORMAT: EditableFormat<BrandKitRecord, BrandKit> = {
  keyName: 'brandKit',
  getId: (record) => record.brandKit.id,
  parseRecord,
  getValue: (record) => record.brandKit,
  replaceValue: (record, brandKit) => ({ ...record, brandKit }),
};

export async function loadBrandKitStore(
  userId: string,
  reportConflict: ReportConflict,
): Promise<BrandKitStore> {
  const storage = createRecordStorage(userId, BRAND_KIT_FORMAT);
  const stored = await storage.readRecords();
  return createStore<BrandKitState>()((set, get) => {
    const { saveEdit, beginEditing } = createEditingActions(BRAND_KIT_FORMAT, get, ({ brandKit }) =>
      reportConflict({ recordKind: 'brandKit', outcome: 'copied', title: brandKit.name }),
    );

    async function saveBrandKit(input: BrandKitInput): Promise<void> {
      const records = listVisibleRecords(get().records);
      if (!get().records[input.id] && records.length >= MAX_BRAND_KIT_COUNT) {
        throw new BrandKitLimitError(`The limit is ${MAX_BRAND_KIT_COUNT} brand kits`);
      }
      await saveEdit({
        brandKit: { ...input, userId, updatedAt: '' },
        sortIndex: Math.max(-1, ...records.map(({ sortIndex }) => sortIndex)) + 1,
        pendingChange: 'save',
      });
    }

    return {
      ...createRecordState(BRAND_KIT_FORMAT, storage, stored, set, get),
      saveBrandKit,
      beginEditing,
    };
  });
}

/** Returns the kits that the user has, oldest first. */
export function listBrandKits({ records }: Pick<BrandKitState, 'records'>): BrandKit[] {
  return listVisibleRecords(records)
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map((record) => record.brandKit);
}

export function findBrandKit({ records }: BrandKitState, id: string | null): BrandKit | null {
  const record = id === null ? undefined : records[id];
  return record && record.pendingChange !== 'delete' ? record.brandKit : null;
}

/** Returns true for a new kit that the server lacks, and so would refuse in another record. */
export function isUnsentBrandKit({ records }: BrandKitState, id: string | null): boolean {
  const record = id === null ? undefined : records[id];
  return record?.pendingChange === 'save' && !isOnServer(record);
}

/** As on the server, the oldest kit replaces a default that is unset or deleted. */
export function resolveDefaultBrandKitId(state: BrandKitState, id: string | null): string | null {
  return (findBrandKit(state, id) ?? listBrandKits(state)[0])?.id ?? null;
}
