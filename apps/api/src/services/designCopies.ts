import { DOCUMENT_LIMITS, type DocumentOrigin } from '@toran/design';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { PosterComposition } from '../generation/composition/posterComposition';
import type { CopySource, DesignCopy } from '../generation/copies/copyTask';
import type { Database } from '../persistence/database';
import { hasTemplateGrant } from '../persistence/templateGrants';
import type { DesignCopyInput } from '../schemas/designCopies';
import { designDocumentSchema } from '../schemas/document';
import { getAiResult } from './aiResults';
import { getProfile } from './profile';
import { consumeRateLimit } from './rateLimits';
import { getTemplateRow, requiresPayment } from './templates';

/** A design's `templateId` comes from the client, so only a grant proves that it was paid for. */
async function getTemplateSource(
  database: Database,
  userId: string,
  templateId: string,
): Promise<CopySource> {
  const template = await getTemplateRow(database, templateId);
  const isLocked =
    requiresPayment(template, await getProfile(database, userId)) &&
    !(await hasTemplateGrant(database, { userId, templateId }));
  if (isLocked) {
    throw new ApiError('premium_required', `Template ${templateId} requires Premium or an unlock`);
  }
  return { kind: 'template', composition: template.composition };
}

async function getAiResultSource(
  database: Database,
  userId: string,
  { jobId, resultIndex }: NonNullable<DocumentOrigin['aiResult']>,
): Promise<CopySource> {
  const { job, result } = await getAiResult(database, userId, jobId, resultIndex);
  if (!result.composition) {
    throw new ApiError('not_found', `Result ${resultIndex} of AI job ${jobId} has no composition`);
  }
  const { brandKitId, ...params } = job.params;
  return {
    kind: 'aiResult',
    composition: result.composition as PosterComposition,
    request: { ...params, prompt: job.prompt, brandColor: job.brandColor },
    seed: job.id,
    resultIndex,
  };
}

function getCopySource(
  database: Database,
  userId: string,
  { templateId, layersJson }: DesignCopyInput,
): Promise<CopySource> {
  if (templateId) {
    return getTemplateSource(database, userId, templateId);
  }
  if (layersJson.origin?.aiResult) {
    return getAiResultSource(database, userId, layersJson.origin.aiResult);
  }
  throw new ApiError('copy_unavailable', 'Expected templateId or layersJson.origin.aiResult');
}

export async function composeDesignCopy(
  dependencies: Dependencies,
  userId: string,
  input: DesignCopyInput,
): Promise<DesignCopy> {
  const { database, copyComposer } = dependencies;
  const { layersJson: document, aspect, language } = input;
  const source = await getCopySource(database, userId, input);
  await consumeRateLimit(dependencies, 'DESIGN_COPIES_PER_USER_PER_HOUR', userId);
  const copy = await copyComposer.composeCopy({ source, document, aspect, language });
  // The app must not receive a document that `PUT /designs` would refuse.
  if (!designDocumentSchema.safeParse(copy.layersJson).success) {
    throw new ApiError('copy_unavailable', `The copy exceeds ${JSON.stringify(DOCUMENT_LIMITS)}`);
  }
  return copy;
}
