import type { CreditEntry, CreditPage } from '../../../apps/mobile/src/api/types';
import type { AppDriver, Area } from '../appDriver';
import { INVALID_CURSOR } from '../network';
import type { AccountOptions } from '../sampleData';

const DAY_MS = 86_400_000;

async function openFromProfile(
  app: AppDriver,
  key: string,
  options?: AccountOptions,
): Promise<void> {
  await app.launch(options);
  await app.openTab('Profile');
  await app.press(key);
}

async function captureOutcome(app: AppDriver, outcome: string): Promise<void> {
  await app.waitForText(`store.outcomes.${outcome}.title`);
  await app.capture(`purchaseSheet-${outcome}`);
  await app.closeSheet();
}

/** Returns one entry of each reason, a day apart. */
function createLedger(purchase: CreditEntry, { variant }: AppDriver): CreditEntry[] {
  const { prompt, designTitles } = variant;
  const entries: Partial<CreditEntry>[] = [
    { reason: 'refund', delta: 4, refundedReason: 'ai_generate', description: prompt },
    { reason: 'ai_generate', delta: -4, description: prompt },
    { reason: 'hd_export', delta: -2, description: designTitles[2] },
    { reason: 'premium_template', delta: -2, description: designTitles[0] },
    {},
  ];
  return entries.map((fields, index) => ({
    ...purchase,
    id: crypto.randomUUID(),
    createdAt: new Date(Date.now() - index * DAY_MS).toISOString(),
    ...fields,
  }));
}

export const STORE: Area = {
  filledScenes: {
    async purchases(app) {
      await openFromProfile(app, 'credits.openStore', { plan: 'free' });
      await app.capture('store-filled');
      await app.scrollBy(2000);
      await app.capture('store-end');
      await app.press('store.restore');
      await captureOutcome(app, 'nothingToRestore');
      await app.setStoredValue('sandboxStore:nextOutcome', 'failed');
      await app.press('store.packs.buy');
      await captureOutcome(app, 'failed');
      app.network.hold('POST /purchases/verify');
      await app.press('store.packs.buy');
      await app.capture('store-purchasing');
      app.network.fail('POST /purchases/verify', 422, 'purchase_rejected');
      await captureOutcome(app, 'rejected');
      app.network.fail('POST /purchases/verify');
      await app.press('store.packs.buy');
      await captureOutcome(app, 'unconfirmed');
      await app.press('store.restore');
      await captureOutcome(app, 'restoreFailed');
      await app.setStoredValue('sandboxStore:nextOutcome', 'pending');
      await app.press('store.packs.buy');
      await captureOutcome(app, 'pending');
      await app.scrollBy(-2000);
      await app.capture('store-unconfirmed');
    },
    async premium(app) {
      await openFromProfile(app, 'credits.openStore', { plan: 'premium' });
      await app.capture('store-premium');
    },
    async history(app) {
      const { callApi } = await app.launch();
      const { items } = await callApi<CreditPage>('GET', '/credits');
      await app.waitUntilIdle();
      app.network.override('GET /credits', { items: createLedger(items[0]!, app) });
      await app.openTab('Profile');
      await app.press('credits.history.title');
      await app.waitForText('credits.history.reasons.hd_export');
      await app.capture('creditHistory-filled');
    },
  },
  otherScenes: {
    async products(app) {
      await app.launch();
      await app.openTab('Profile');
      await app.setStoredValue('sandboxStore:productOutcome', 'pending');
      await app.press('credits.openStore');
      await app.capture('store-loading');
      await app.setStoredValue('sandboxStore:productOutcome', 'failed');
      await app.page.reload();
      await app.openTab('Profile');
      await app.press('credits.openStore');
      await app.waitForText('common.loadFailed.title');
      await app.capture('store-error');
      await app.setStoredValue('sandboxStore:productOutcome', 'empty');
      await app.press('common.retry');
      await app.waitForText('store.unavailable.title');
      await app.capture('store-empty');
    },
    async offline(app) {
      await openFromProfile(app, 'credits.openStore');
      await app.network.setOnline(false);
      await app.capture('store-offline');
    },
    async historyPaging(app) {
      app.network.override('GET /credits', { nextCursor: INVALID_CURSOR });
      await openFromProfile(app, 'credits.history.title');
      await app.waitForText('common.inlineLoadFailure.creditHistory.failed');
      await app.capture('creditHistory-pageError');
    },
    async historyRequests(app) {
      app.network.hold('GET /credits');
      await openFromProfile(app, 'credits.history.title', { plan: 'free' });
      await app.capture('creditHistory-loading');
      app.network.fail('GET /credits');
      await app.find('button', 'common.retry').waitFor();
      await app.capture('creditHistory-error');
      await app.network.setOnline(false);
      await app.press('common.retry');
      await app.capture('creditHistory-offline');
      app.network.restore('GET /credits');
      await app.network.setOnline(true);
      await app.waitForText('credits.history.empty.title');
      await app.capture('creditHistory-empty');
    },
  },
};
