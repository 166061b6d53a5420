import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Executor } from '../persistence/database';
import { insertTemplateGrant } from '../persistence/templateGrants';
import { findTemplate, type ListedTemplateRow, type TemplateRow } from '../persistence/templates';
import type { Template, TemplateSummary } from '../schemas/catalog';
import type { User } from '../schemas/users';
import { getProfile } from './profile';

export function getPreviewUrl({
  id,
  contentHash,
}: Pick<TemplateRow, 'id' | 'contentHash'>): string {
  return `/templates/${id}/previews/${contentHash}.webp`;
}

export function toTemplateSummary(row: ListedTemplateRow): TemplateSummary {
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    categoryId: row.categoryId,
    occasionId: row.occasionId,
    contentType: row.contentType,
    language: row.language,
    aspect: row.aspect,
    tier: row.tier,
    creditCost: row.creditCost,
    previewUrl: getPreviewUrl(row),
    durationSec: row.durationSec,
    brandOverlay: row.brandOverlay,
  };
}

export async function getTemplateRow(executor: Executor, templateId: string): Promise<TemplateRow> {
  const row = await findTemplate(executor, templateId);
  if (!row) {
    throw new ApiError('not_found', `Template ${templateId} does not exist`);
  }
  return row;
}

export function requiresPayment(template: TemplateRow, user: User): boolean {
  return template.tier === 'premium' && !user.isPremium;
}

export async function getTemplate(
  { database, catalog }: Dependencies,
  userId: string,
  templateId: string,
): Promise<Template> {
  const row = await getTemplateRow(database, templateId);
  if (requiresPayment(row, await getProfile(database, userId))) {
    throw new ApiError('premium_required', `Template ${templateId} requires Premium or an unlock`);
  }
  if (row.tier === 'premium') {
    await insertTemplateGrant(database, { userId, templateId });
  }
  return { ...toTemplateSummary(row), layersJson: catalog.composeDocument(row.composition) };
}
