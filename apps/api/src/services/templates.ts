import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Database, Executor } from '../persistence/database';
import {
  countTemplates,
  findTemplate,
  listTemplatesAfter,
  type TemplateRow,
} from '../persistence/templates';
import type { Template, TemplatePage, TemplateQuery, TemplateSummary } from '../schemas/catalog';
import { uuidSchema } from '../schemas/common';
import type { User } from '../schemas/users';
import { buildPage, decodeCursor } from './paging';
import { getProfile } from './profile';

const PAGE_SIZE = 30;

const positionSchema = z.tuple([z.int32(), uuidSchema]);

export function getPreviewUrl({
  id,
  contentHash,
}: Pick<TemplateRow, 'id' | 'contentHash'>): string {
  return `/templates/${id}/previews/${contentHash}.webp`;
}

function toTemplateSummary(row: TemplateRow): TemplateSummary {
  const { composition, contentHash, sortKey, ...fields } = row;
  return { ...fields, previewUrl: getPreviewUrl(row) };
}

export async function listTemplates(
  database: Database,
  { cursor, query, pickDate, ...filters }: TemplateQuery,
): Promise<TemplatePage> {
  const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const [rows, totalCount] = await Promise.all([
    listTemplatesAfter(database, filters, position, PAGE_SIZE + 1),
    countTemplates(database, filters),
  ]);
  const { items, nextCursor } = buildPage(rows, PAGE_SIZE, (row) => [row.sortKey, row.id]);
  return { items: items.map(toTemplateSummary), nextCursor, totalCount };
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
  return { ...toTemplateSummary(row), layersJson: catalog.composeDocument(row.composition) };
}
