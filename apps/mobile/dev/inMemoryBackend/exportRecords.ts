import { getMediaPath } from '@toran/design';
import { randomUUID } from 'expo-crypto';

import type { Export, User } from '../../src/api/types';
import { createFileBytes, requireRecord } from './handler';
import { insertLedgerEntry, storeDesignStatus, type Records } from './records';

type StoredExport = Records['exports'][number];

type RenderStep =
  | { status: 'rendering'; progress: number }
  | { status: 'ready' }
  | { status: 'failed'; error?: Export['error'] };

export function toExport({
  userId,
  idempotencyKey,
  changeSequence,
  ...fields
}: StoredExport): Export {
  return fields;
}

function requireExport(records: Records, exportId: string): StoredExport {
  return requireRecord(records.exports.find(({ id }) => id === exportId));
}

function storeChange(records: Records, changedExport: StoredExport): Export {
  const changeSequence = (records.exports.at(-1)?.changeSequence ?? 0) + 1;
  const otherExports = records.exports.filter(({ id }) => id !== changedExport.id);
  records.exports = [...otherExports, { ...changedExport, changeSequence }];

  const { designId } = changedExport;
  const latestExport = records.exports
    .filter((stored) => stored.designId === designId && !stored.deletedAt)
    .at(-1);
  const status = latestExport?.status ?? 'draft';
  storeDesignStatus(records, designId, status === 'queued' ? 'rendering' : status);
  return toExport(changedExport);
}

/** Returns the URL of a new file of `userId`. */
function insertFile(records: Records, userId: string, contentType: string): string {
  const id = randomUUID();
  const url = getMediaPath(id);
  const size = { width: 640, height: 640, byteLength: createFileBytes().byteLength };
  records.media.push({ ...size, id, url, contentType, userId, purpose: 'export' });
  return url;
}

function attachFiles(records: Records, stored: StoredExport): StoredExport {
  const contentType = { jpg: 'image/jpeg', png: 'image/png', mp4: 'video/mp4' }[stored.format];
  return {
    ...stored,
    progress: 1,
    fileUrl: stored.fileUrl ?? insertFile(records, stored.userId, contentType),
    thumbnailUrl: insertFile(records, stored.userId, 'image/webp'),
    byteLength: createFileBytes().byteLength,
  };
}

function refundRender(records: Records, { id, userId }: StoredExport): void {
  const user = requireRecord(records.users.find((stored) => stored.id === userId));
  const latestEntry = records.ledgerEntries.find(({ refId }) => refId === id);
  if (latestEntry?.reason === 'hd_export') {
    const refund = { delta: -latestEntry.delta, refId: id, description: latestEntry.description };
    insertLedgerEntry(records, user, { ...refund, reason: 'refund', refundedReason: 'hd_export' });
  }
}

/** By default, a finished PNG poster. Sets the status of the design. */
export function insertExport(
  records: Records,
  user: User,
  fields: Pick<Export, 'designId'> & Partial<StoredExport>,
): Export {
  const newExport: StoredExport = {
    id: randomUUID(),
    userId: user.id,
    format: 'png',
    quality: 'standard',
    status: 'ready',
    progress: 0,
    error: null,
    fileUrl: null,
    thumbnailUrl: null,
    width: 1080,
    height: 1350,
    byteLength: null,
    durationSec: null,
    brandKitId: null,
    caption: '',
    creditsCharged: 0,
    createdAt: new Date().toISOString(),
    deletedAt: null,
    idempotencyKey: null,
    changeSequence: 0,
    ...fields,
  };
  return storeChange(
    records,
    newExport.status === 'ready' ? attachFiles(records, newExport) : newExport,
  );
}

/** Does the worker's part: `ready` adds the files, and `failed` refunds the charge. */
export function advanceRender(records: Records, exportId: string, step: RenderStep): Export {
  const render = { ...requireExport(records, exportId), ...step };
  if (step.status === 'failed') {
    refundRender(records, render);
    return storeChange(records, { ...render, error: step.error ?? 'render_failed' });
  }
  return storeChange(records, step.status === 'ready' ? attachFiles(records, render) : render);
}

/** Leaves a tombstone, and refunds a render in progress. */
export function removeExport(records: Records, exportId: string): void {
  const stored = requireExport(records, exportId);
  if (stored.status !== 'ready') {
    refundRender(records, stored);
  }
  records.media = records.media.filter(
    ({ url }) => url !== stored.fileUrl && url !== stored.thumbnailUrl,
  );
  const deletedAt = new Date().toISOString();
  storeChange(records, { ...stored, fileUrl: null, thumbnailUrl: null, deletedAt });
}

export function removeDesignExports(records: Records, designId: string): void {
  records.exports
    .filter((stored) => stored.designId === designId && !stored.deletedAt)
    .forEach(({ id }) => removeExport(records, id));
}
