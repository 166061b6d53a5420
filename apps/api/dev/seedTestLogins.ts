import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../src/dependencies';
import { findOrCreateUser, findUserByRecipient, updateUser } from '../src/persistence/users';
import { brandKitInputSchema } from '../src/schemas/brandKits';
import type { PurchaseInput } from '../src/schemas/purchases';
import { saveBrandKit } from '../src/services/brandKits';
import { chargeCredits } from '../src/services/credits';
import { hashPassword } from '../src/services/passwords';
import { updateProfile } from '../src/services/profile';
import { redeemPurchase } from '../src/services/purchases';
import { listTemplates } from '../src/services/templateLists';
import { unlockTemplate } from '../src/services/templateUnlocks';
import { TEST_LOGINS, type SampleBrandKit, type TestLogin } from './testLogins';

const DESIGNS_PER_BRAND_KIT = 2;

async function buyProduct(
  dependencies: Dependencies,
  userId: string,
  productId: PurchaseInput['productId'],
): Promise<number> {
  const storeTransactionId = `sandbox-${productId}-${randomUUID()}`;
  return (await redeemPurchase(dependencies, userId, { productId, storeTransactionId })).balance;
}

/** Leaves a credit history: one pack, then batches of AI posters and a template for the remainder. */
async function seedBalance(
  dependencies: Dependencies,
  userId: string,
  balance: number,
): Promise<void> {
  let excess = (await buyProduct(dependencies, userId, 'credits-50')) - balance;
  await dependencies.database.transaction(async (transaction) => {
    while (excess > 0) {
      const charge =
        excess >= 4
          ? ({ amount: 4, reason: 'ai_generate', description: 'Weekend offer' } as const)
          : ({ amount: excess, reason: 'premium_template', description: 'Hiring post' } as const);
      await chargeCredits(transaction, { ...charge, userId, refId: randomUUID() });
      excess -= charge.amount;
    }
  });
}

async function seedBrandKit(
  dependencies: Dependencies,
  userId: string,
  { designCategoryId, ...fields }: SampleBrandKit,
): Promise<void> {
  const { database } = dependencies;
  const brandKitId = randomUUID();
  await saveBrandKit(database, userId, brandKitInputSchema.parse({ ...fields, id: brandKitId }));
  if (!designCategoryId) {
    return;
  }
  const { items } = await listTemplates(dependencies, {
    categoryId: designCategoryId,
    language: 'en',
    tier: 'free',
  });
  for (const { id: templateId } of items.slice(0, DESIGNS_PER_BRAND_KIT)) {
    const designId = randomUUID();
    await unlockTemplate(dependencies, userId, {
      templateId,
      designId,
      brandKitId,
      idempotencyKey: designId,
    });
  }
}

async function seedTestLogin(dependencies: Dependencies, login: TestLogin): Promise<void> {
  const { database } = dependencies;
  const { id: userId } = await findOrCreateUser(database, login.recipient);
  await updateProfile(database, userId, login.profile);
  if (login.password) {
    await updateUser(database, userId, { passwordHash: await hashPassword(login.password) });
  }
  if (login.balance > 0) {
    await seedBalance(dependencies, userId, login.balance);
  }
  if (login.isPremium) {
    await buyProduct(dependencies, userId, 'premium-monthly');
  }
  for (const brandKit of login.brandKits) {
    await seedBrandKit(dependencies, userId, brandKit);
  }
}

/** Leaves an existing account unchanged, so that edits survive a restart. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  for (const login of TEST_LOGINS) {
    if (!(await findUserByRecipient(dependencies.database, login.recipient))) {
      await seedTestLogin(dependencies, login);
    }
  }
}
