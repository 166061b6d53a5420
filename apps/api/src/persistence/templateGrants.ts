import { and, eq } from 'drizzle-orm';
import type { Executor } from './database';
import { templateGrants } from './tables/userContent';

type GrantKey = { userId: string; templateId: string };

export async function insertTemplateGrant(executor: Executor, key: GrantKey): Promise<void> {
  await executor.insert(templateGrants).values(key).onConflictDoNothing();
}

export async function hasTemplateGrant(executor: Executor, key: GrantKey): Promise<boolean> {
  const { userId, templateId } = templateGrants;
  const condition = and(eq(userId, key.userId), eq(templateId, key.templateId));
  return (await executor.$count(templateGrants, condition)) > 0;
}
