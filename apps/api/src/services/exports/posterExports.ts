import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Executor } from '../../persistence/database';
import { findExportByMediaId } from '../../persistence/exports';
import { listMediaByIds, type MediaRow } from '../../persistence/media';
import { lockUser, type UserRow } from '../../persistence/users';
import type { CreatedExport, PosterExportInput } from '../../schemas/exports';
import { createThumbnail } from '../imageProcessing';
import { storeThumbnail } from '../media';
import { clampToPresent } from '../syncedWrites';
import { addExport, getExportableDesign } from './exportChanges';
import { findOwnExport, toCreatedExport } from './exports';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

async function getUploadedPoster(
  executor: Executor,
  userId: string,
  { mediaId, format }: PosterExportInput,
): Promise<MediaRow> {
  const [upload] = await listMediaByIds(executor, userId, [mediaId]);
  if (!upload) {
    throw new ApiError('media_not_found', `Media ${mediaId} does not exist`);
  }
  if (upload.purpose !== 'export' || upload.contentType !== MIME_TYPES[format]) {
    throw new ApiError(
      'invalid_request',
      `mediaId: Expected a ${format} upload with purpose export, received ${upload.contentType} with purpose ${upload.purpose}`,
    );
  }
  return upload;
}

/**
 * An upload can arrive long after an offline export, and its `createdAt` is from the phone's clock.
 * Premium that has expired is therefore accepted, so that no paid export is lost.
 */
function assertQualityAllowed({ premiumUntil }: UserRow, { quality }: PosterExportInput): void {
  if (quality === 'hd' && premiumUntil === null) {
    throw new ApiError('premium_required', 'A poster with quality hd requires Premium');
  }
}

/** The device made the file, possibly offline, so the design may have changed since. */
export async function recordPosterExport(
  { database, mediaStorage }: Dependencies,
  userId: string,
  input: PosterExportInput,
): Promise<CreatedExport> {
  const firstExport = await findOwnExport(database, userId, input.id);
  if (firstExport) {
    return toCreatedExport(database, firstExport);
  }
  // Decoding precedes the transaction, so that it does not hold the user's lock.
  const upload = await getUploadedPoster(database, userId, input);
  const thumbnail = await createThumbnail(mediaStorage.getFilePath(userId, upload.id));

  return database.transaction(async (transaction) => {
    assertQualityAllowed(await lockUser(transaction, userId), input);
    const concurrentExport = await findOwnExport(transaction, userId, input.id);
    if (concurrentExport) {
      return toCreatedExport(transaction, concurrentExport);
    }
    const design = await getExportableDesign(transaction, userId, input.designId);
    if (await findExportByMediaId(transaction, upload.id)) {
      throw new ApiError('export_conflict', `Media ${upload.id} belongs to another export`);
    }

    const createdAt = clampToPresent(input.createdAt ?? new Date().toISOString());
    const row = await addExport(transaction, {
      ...input,
      userId,
      createdAt,
      status: 'ready',
      progress: 1,
      thumbnailMediaId: await storeThumbnail(transaction, mediaStorage, userId, thumbnail),
      width: upload.width,
      height: upload.height,
      byteLength: upload.byteLength,
      isCurrent: Date.parse(createdAt) >= Date.parse(design.updatedAt),
    });
    return toCreatedExport(transaction, row);
  });
}
