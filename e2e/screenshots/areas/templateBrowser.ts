import type { AppDriver, Area } from '../appDriver';
import type { AccountOptions } from '../sampleData';

const FILTER_SHEETS = {
  type: 'typeFilterSheet',
  occasionId: 'occasionFilterSheet',
  categoryId: 'categoryFilterSheet',
  language: 'languageFilterSheet',
  tier: 'priceFilterSheet',
  contentType: 'purposeFilterSheet',
  aspect: 'sizeFilterSheet',
};

async function openBrowser(app: AppDriver, options?: AccountOptions): Promise<void> {
  await app.launch(options);
  await app.press('home.search');
}

async function selectTier(app: AppDriver, tier: 'free' | 'premium'): Promise<void> {
  await app.press('templates.filters.names.tier');
  await app.press(`templates.tiers.${tier}.name`, 'radio');
  await app.waitUntilIdle();
}

async function pressFirstCard(app: AppDriver): Promise<void> {
  await app.waitUntilIdle();
  await app.page.getByTestId('template-grid').getByRole('button').first().click();
}

export const TEMPLATE_BROWSER: Area = {
  filledScenes: {
    async filters(app) {
      await openBrowser(app);
      await app.capture('templateBrowser-filled');
      for (const [key, sheetName] of Object.entries(FILTER_SHEETS)) {
        await app.captureSheet(`templates.filters.names.${key}`, `${sheetName}-filled`);
      }
      await app.captureSheet('editor.blank.title', 'blankDesignSheet-filled');
      await app.press('templates.filters.names.occasionId');
      await app.fill('templates.occasions.search', 'zzzz');
      await app.capture('occasionFilterSheet-empty');
      await app.closeSheet();
      await app.fill('templates.search', 'zzzz');
      await app.waitForText('templates.empty.title');
      await app.capture('templateBrowser-empty');
    },
    async locks(app) {
      await openBrowser(app, { plan: 'free' });
      await selectTier(app, 'premium');
      await app.capture('templateBrowser-locked');
      await pressFirstCard(app);
      await app.capture('unlockSheet-filled');
      await app.press('templates.unlock.confirm_other');
      await app.waitForText('credits.openStore');
      await app.capture('unlockSheet-insufficientCredits');
    },
  },
  otherScenes: {
    async requests(app) {
      app.network.hold('GET /(templates|occasions|categories)');
      await openBrowser(app);
      await app.capture('templateBrowser-loading');
      await app.captureSheet('templates.filters.names.occasionId', 'occasionFilterSheet-loading');
      await app.captureSheet('templates.filters.names.categoryId', 'categoryFilterSheet-loading');
      app.network.fail('GET /(templates|occasions|categories)');
      await app.find('button', 'common.retry').waitFor();
      await app.capture('templateBrowser-error');
      await app.press('templates.filters.names.occasionId');
      await app.page
        .getByRole('dialog')
        .getByText(app.getText('common.loadFailed.title'))
        .waitFor();
      await app.capture('occasionFilterSheet-error');
      await app.closeSheet();
      await app.network.setOnline(false);
      await app.fill('templates.search', 'dosa');
      await app.capture('templateBrowser-offlineWithoutCache');
      await app.captureSheet('templates.filters.names.categoryId', 'categoryFilterSheet-offline');
    },
    async paging(app) {
      await openBrowser(app);
      await app.waitUntilIdle();
      app.network.fail('GET /templates');
      await app.scrollBy(20_000);
      await app.waitForText('common.inlineLoadFailure.templates.failed');
      await app.scrollBy(20_000);
      await app.capture('templateBrowser-pageError');
      await app.scrollBy(-20_000);
      await app.network.setOnline(false);
      await app.capture('templateBrowser-offline');
    },
    async unlockRequests(app) {
      await openBrowser(app);
      await selectTier(app, 'premium');
      await pressFirstCard(app);
      app.network.hold('POST /templates/*/unlock');
      await app.press('templates.unlock.confirm_other');
      await app.capture('unlockSheet-loading');
      app.network.fail('POST /templates/*/unlock');
      await app.capture('unlockSheet-error');
      await app.network.setOnline(false);
      await app.capture('unlockSheet-offline');
    },
    async openingRequests(app) {
      await openBrowser(app);
      await selectTier(app, 'free');
      app.network.hold('GET /templates/[^/]+');
      await pressFirstCard(app);
      await app.capture('editor-loading');
      app.network.fail('GET /templates/[^/]+');
      await app.waitForText('common.loadFailed.title');
      await app.capture('editor-error');
      app.network.fail('GET /templates/[^/]+', 403, 'premium_required');
      await app.press('common.retry');
      await app.waitForText('templates.premiumRequired.body');
      await app.capture('editor-premiumRequired');
      await app.goBack();
      await app.network.setOnline(false);
      await pressFirstCard(app);
      await app.waitForText('common.offline.body');
      await app.capture('editor-offlineWithoutCache');
    },
  },
};
