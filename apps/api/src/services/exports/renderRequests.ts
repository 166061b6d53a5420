import { randomUUID } from 'node:crypto';
import {
  buildCaption,
  getCanvasSize,
  getVideoDuration,
  listMediaIds,
  migrateDocument,
  parseMediaPath,
  type BrandDetails,
} from '@toran/design';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findBrandKit } from '../../persistence/brandKits';
import type { Transaction } from '../../persistence/database';
import type { DesignRow } from '../../persistence/designs';
import { findExportByIdempotencyKey, type ExportRow } from '../../persistence/exports';
import { enqueueJob } from '../../persistence/jobQueue';
import { listRendersInProgress } from '../../persistence/renders';
import { lockUser } from '../../persistence/users';
import type { CreatedExport, VideoExportInput } from '../../schemas/exports';
import type { User } from '../../schemas/users';
import { chargeCredits } from '../credits';
import { assertMediaOwned, assertStorageAvailable } from '../media';
import { toUser } from '../profile';
import { addExport, getExportableDesign } from './exportChanges';
import { toCreatedExport } from './exports';
import { assertArtworkExists, assertMusicUsable, assertValidVideo } from './renderChecks';
import { failOverdueRenders } from './renderTimeouts';

const HD_VIDEO_COST = 2;
const MAX_RENDER_COUNT = 3;
const MAX_VIDEO_BYTE_LENGTH = 16 * 1024 * 1024;
const OUTPUT_WIDTHS = { standard: 720, hd: 1080 };
const QUEUE_PENALTY_MS = 60_000;

async function findBrandDetails(
  transaction: Transaction,
  { userId, brandKitId }: DesignRow,
): Promise<BrandDetails | null> {
  const brandKit = brandKitId && (await findBrandKit(transaction, userId, brandKitId));
  if (!brandKit) {
    return null;
  }
  const { name, logoPath, phone, email, website, address, tagline, upiId, primaryColor } = brandKit;
  return { name, logoPath, phone, email, website, address, tagline, upiId, primaryColor };
}

/**
 * The queue is ordered by `runAt`. Each render that the user has in progress moves the new one
 * behind a further `QUEUE_PENALTY_MS` of other users' requests. The result is in the past, so that
 * an idle worker starts at once.
 */
function getRunAt(renderCount: number): Date {
  return new Date(Date.now() - (MAX_RENDER_COUNT - renderCount) * QUEUE_PENALTY_MS);
}

async function queueRender(
  transaction: Transaction,
  { catalog, musicLibrary, isRenderingAvailable }: Dependencies,
  user: User,
  { designId, quality, expectedUpdatedAt }: VideoExportInput,
  idempotencyKey: string | undefined,
): Promise<ExportRow> {
  const design = await getExportableDesign(transaction, user.id, designId);
  if (Date.parse(design.updatedAt) !== Date.parse(expectedUpdatedAt)) {
    throw new ApiError('design_stale', `Design ${designId} was updated at ${design.updatedAt}`);
  }
  const document = migrateDocument(design.layersJson);
  assertValidVideo(document);
  assertArtworkExists(catalog, document);
  assertMusicUsable(musicLibrary, user, document);
  const brand = await findBrandDetails(transaction, design);
  const logoMediaIds = brand?.logoPath ? [parseMediaPath(brand.logoPath).mediaId] : [];
  const mediaIds = [...listMediaIds(document), ...logoMediaIds];
  await assertMediaOwned(transaction, user.id, mediaIds);

  const renderCount = (await listRendersInProgress(transaction, user.id)).length;
  if (renderCount >= MAX_RENDER_COUNT) {
    throw new ApiError('render_limit_reached', `The limit is ${MAX_RENDER_COUNT} renders at once`);
  }
  await assertStorageAvailable(transaction, user.id, (renderCount + 1) * MAX_VIDEO_BYTE_LENGTH);
  if (!isRenderingAvailable) {
    throw new ApiError('rendering_unavailable', 'ffmpeg is not installed on the server');
  }

  const id = randomUUID();
  const creditsCharged = quality === 'hd' && !user.isPremium ? HD_VIDEO_COST : 0;
  if (creditsCharged > 0) {
    await chargeCredits(transaction, {
      userId: user.id,
      amount: creditsCharged,
      reason: 'hd_export',
      refId: id,
      description: design.title,
    });
  }
  await enqueueJob(transaction, 'renderVideo', id, { exportId: id }, getRunAt(renderCount));
  const canvasSize = getCanvasSize(document.aspect);
  const width = OUTPUT_WIDTHS[quality];
  return addExport(transaction, {
    id,
    userId: user.id,
    designId,
    format: 'mp4',
    quality,
    status: 'queued',
    width,
    height: (width * canvasSize.height) / canvasSize.width,
    durationSec: getVideoDuration(document),
    brandKitId: design.brandKitId,
    caption: buildCaption(document, brand),
    creditsCharged,
    isCurrent: true,
    renderInput: { document, brand, mediaIds },
    idempotencyKey,
  });
}

/** A repeat of `idempotencyKey` returns the export of the first call as it is now. */
export async function requestRender(
  dependencies: Dependencies,
  userId: string,
  input: VideoExportInput,
  idempotencyKey: string | undefined,
): Promise<CreatedExport> {
  // An overdue render must not count towards MAX_RENDER_COUNT, and its refund can pay for this one.
  await failOverdueRenders(dependencies.database, userId);

  return dependencies.database.transaction(async (transaction) => {
    const user = toUser(await lockUser(transaction, userId));
    const firstExport = idempotencyKey
      ? await findExportByIdempotencyKey(transaction, userId, idempotencyKey)
      : undefined;
    if (!firstExport) {
      const row = await queueRender(transaction, dependencies, user, input, idempotencyKey);
      return toCreatedExport(transaction, row);
    }
    if (firstExport.designId !== input.designId || firstExport.quality !== input.quality) {
      throw new ApiError(
        'export_conflict',
        `Idempotency-Key was used for design ${firstExport.designId} in quality ${firstExport.quality}`,
      );
    }
    return toCreatedExport(transaction, firstExport);
  });
}
