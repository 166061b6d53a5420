// The writes of exports. The caller of each function holds the user's lock.
import { ApiError } from '../../errors';
import type { Transaction } from '../../persistence/database';
import { findDesign, updateDesignStatus, type DesignRow } from '../../persistence/designs';
import {
  insertExport,
  listDesignExports,
  updateExport,
  type ExportRow,
  type ExportValues,
} from '../../persistence/exports';
import { incrementChangeSequence } from '../../persistence/users';
import type { ExportError } from '../../schemas/exports';
import { refundCredits } from '../credits';
import { deleteMedia } from '../mediaDeletion';

export function isInProgress({ status }: ExportRow): boolean {
  return status === 'queued' || status === 'rendering';
}

export async function getExportableDesign(
  transaction: Transaction,
  userId: string,
  designId: string,
): Promise<DesignRow> {
  const design = await findDesign(transaction, userId, designId);
  if (!design) {
    throw new ApiError('design_not_found', `Design ${designId} does not exist`);
  }
  if (design.deletedAt) {
    throw new ApiError('design_deleted', `Design ${designId} was deleted`);
  }
  return design;
}

/** `currentExports` is ordered newest first. */
function getDesignStatus(currentExports: ExportRow[]): DesignRow['status'] {
  if (currentExports.some(isInProgress)) {
    return 'rendering';
  }
  const [newestExport] = currentExports;
  if (!newestExport) {
    return 'draft';
  }
  return newestExport.status === 'failed' ? 'failed' : 'ready';
}

async function refreshDesignStatus(transaction: Transaction, row: ExportRow): Promise<void> {
  const rows = await listDesignExports(transaction, row.designId);
  const status = getDesignStatus(rows.filter(({ isCurrent }) => isCurrent));
  await updateDesignStatus(transaction, row.designId, status, row.changeSequence);
}

export async function addExport(
  transaction: Transaction,
  values: Omit<ExportValues, 'changeSequence'>,
): Promise<ExportRow> {
  const changeSequence = await incrementChangeSequence(transaction, values.userId);
  const row = await insertExport(transaction, { ...values, changeSequence });
  if (!row) {
    throw new ApiError('not_found', `Export ${values.id} does not exist`);
  }
  await refreshDesignStatus(transaction, row);
  return row;
}

/** Also advances the change cursors of the export and, if its status changes, of the design. */
export async function changeExport(
  transaction: Transaction,
  { id, userId }: ExportRow,
  changes: Partial<ExportValues>,
): Promise<ExportRow> {
  const changeSequence = await incrementChangeSequence(transaction, userId);
  const row = await updateExport(transaction, id, { ...changes, changeSequence });
  await refreshDesignStatus(transaction, row);
  return row;
}

/** `row` is in progress. Its worker stops when it next writes the progress. */
export async function failRender(
  transaction: Transaction,
  row: ExportRow,
  error: ExportError | null,
): Promise<void> {
  await changeExport(transaction, row, { status: 'failed', error, renderInput: null });
  await refundCredits(transaction, { userId: row.userId, reason: 'hd_export', refId: row.id });
}

/** Leaves a tombstone, so that other devices learn of the deletion and a retry cannot undo it. */
export async function removeExport(transaction: Transaction, row: ExportRow): Promise<void> {
  if (isInProgress(row)) {
    await failRender(transaction, row, null);
  }
  const mediaIds = [row.mediaId, row.thumbnailMediaId].filter((mediaId) => mediaId !== null);
  await deleteMedia(transaction, row.userId, mediaIds);
  await changeExport(transaction, row, { caption: '', deletedAt: new Date().toISOString() });
}

export async function removeDesignExports(
  transaction: Transaction,
  designId: string,
): Promise<void> {
  for (const row of await listDesignExports(transaction, designId)) {
    await removeExport(transaction, row);
  }
}
