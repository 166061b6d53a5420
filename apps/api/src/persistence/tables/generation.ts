import type { DesignDocument } from '@toran/design';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ContentType } from '../../catalog/content/schemas';
import { AI_JOB_STATUSES, type AiJobParams } from '../../schemas/aiJobs';
import { CHAT_ROLES, type Suggestion } from '../../schemas/assistant';
import { REPORT_REASONS, REPORT_TARGET_KINDS } from '../../schemas/reports';
import { ownershipColumns } from './userContent';

export const aiJobs = pgTable(
  'ai_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    ...ownershipColumns,
    idempotencyKey: text().notNull(),
    prompt: text().notNull(),
    params: jsonb().$type<AiJobParams>().notNull(),
    /** The primary colour that the kit of `params` had when the job was created. */
    brandColor: text(),
    status: text({ enum: AI_JOB_STATUSES }).notNull().default('pending'),
    resultUrls: text().array().notNull().default([]),
    contentType: text().$type<ContentType>(),
    occasionId: text(),
    creditsCharged: integer().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index('ai_jobs_unfinished_index')
      .on(table.createdAt)
      .where(sql`${table.status} in ('pending', 'running')`),
  ],
);

export const aiResults = pgTable(
  'ai_results',
  {
    jobId: uuid()
      .notNull()
      .references(() => aiJobs.id, { onDelete: 'cascade' }),
    resultIndex: integer().notNull(),
    /** In the document version that was current when it was generated. */
    document: jsonb().notNull(),
    /** Repeats that of `document`, so that a list reads no document. */
    brandOverlay: jsonb().$type<DesignDocument['brandOverlay']>().notNull(),
    /** What the generator composed `document` from. */
    composition: jsonb(),
    combinationKey: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.resultIndex] })],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    ...ownershipColumns,
    /** A user's message and its reply share it. */
    idempotencyKey: text().notNull(),
    role: text({ enum: CHAT_ROLES }).notNull(),
    text: text().notNull(),
    suggestions: jsonb().$type<Suggestion[]>().notNull().default([]),
    /** Not foreign keys: a reply outlives its templates. */
    templateIds: uuid().array().notNull().default([]),
    followUps: text().array().notNull().default([]),
    /** What `writeReply` needs to answer a follow-up to this reply. */
    context: jsonb(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    uniqueIndex().on(table.userId, table.idempotencyKey, table.role),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownershipColumns,
    targetKind: text({ enum: REPORT_TARGET_KINDS }).notNull(),
    /** The id of the job or the reply. Not a foreign key: a report outlives a cleared chat. */
    targetId: uuid().notNull(),
    /** 0 for a reply. */
    resultIndex: integer().notNull().default(0),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    comment: text(),
    /** The prompt or message that the user sent. */
    requestText: text().notNull(),
    /** The words of the poster or the reply. */
    reportedText: text().notNull(),
  },
  (table) => [unique('reports_target_unique').on(table.userId, table.targetId, table.resultIndex)],
);
