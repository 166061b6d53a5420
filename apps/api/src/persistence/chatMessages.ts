import { and, desc, eq, lt } from 'drizzle-orm';
import { getOnlyRow, type Executor } from './database';
import { chatMessages } from './tables/generation';

export type ChatMessageRow = typeof chatMessages.$inferSelect;
export type ChatExchangeRows = { message: ChatMessageRow; reply: ChatMessageRow };

export async function insertChatMessage(
  executor: Executor,
  values: typeof chatMessages.$inferInsert,
): Promise<ChatMessageRow> {
  return getOnlyRow(await executor.insert(chatMessages).values(values).returning());
}

export async function findChatMessage(
  executor: Executor,
  userId: string,
  messageId: string,
): Promise<ChatMessageRow | undefined> {
  const [row] = await executor
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.id, messageId), eq(chatMessages.userId, userId)));
  return row;
}

export async function findChatExchange(
  executor: Executor,
  userId: string,
  idempotencyKey: string,
): Promise<ChatExchangeRows | undefined> {
  const [message, reply] = await executor
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), eq(chatMessages.idempotencyKey, idempotencyKey)))
    .orderBy(chatMessages.sequence);
  return message && reply && { message, reply };
}

export function listChatMessagesBefore(
  executor: Executor,
  userId: string,
  sequence: number,
  limit: number,
): Promise<ChatMessageRow[]> {
  return executor
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.userId, userId), lt(chatMessages.sequence, sequence)))
    .orderBy(desc(chatMessages.sequence))
    .limit(limit);
}

export async function deleteChatMessages(executor: Executor, userId: string): Promise<void> {
  await executor.delete(chatMessages).where(eq(chatMessages.userId, userId));
}
