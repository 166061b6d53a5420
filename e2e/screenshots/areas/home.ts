import { OFFER_DAY } from '../../support/offerDay';
import type { Area } from '../appDriver';

export const HOME: Area = {
  filledScenes: {
    async rows(app) {
      await app.launch({ hasOtherBrands: true, hasDesigns: true });
      await app.find('button', 'home.today.editLabel').waitFor();
      await app.capture('home-filled');
      await app.captureSheet('home.brand.switch', 'brandSwitcherSheet-filled');
      await app.captureSheet('home.language', 'posterLanguageSheet-filled');
      for (const position of [1, 2, 3]) {
        await app.scrollBy(560);
        await app.capture(`home-scrolled${position}`);
      }
      await app.scrollBy(-1200);
      await app.page.getByRole('button', { name: app.getText('home.businesses') }).click();
      await app.capture('businessSheet-filled');
    },
    async sampleOffer(app) {
      await app.page.clock.install({ time: OFFER_DAY });
      app.network.fail('GET /artwork/*');
      await app.launch();
      await app.press('home.today.shareLabel');
      await app.waitForText('home.today.sampleOffer.title');
      await app.capture('sampleOfferSheet-filled');
      await app.press('home.today.sampleOffer.share');
      await app.waitForText('home.today.shareFailed');
      await app.capture('home-shareError');
    },
  },
  otherScenes: {
    async requests(app) {
      app.network.hold('GET /(categories|occasions|daily-posters|templates|brand-kits|credits)');
      await app.launch();
      await app.capture('home-loading');
      app.network.fail('GET /(categories|occasions|daily-posters|templates|brand-kits|credits)');
      await app.waitForText('common.loadFailed.title');
      await app.capture('home-error');
    },
    async rowRequests(app) {
      app.network.hold('GET /(daily-posters|templates)');
      await app.launch();
      await app.capture('home-rowsLoading');
      app.network.fail('GET /(daily-posters|templates)');
      await app.waitForText('common.inlineLoadFailure.todayPoster.failed');
      await app.capture('home-rowsError');
    },
    async empty(app) {
      app.network.override('GET /(categories|occasions|brand-kits)', { items: [] });
      await app.launch({ plan: 'free' });
      await app.waitForText('home.empty.title');
      await app.capture('home-empty');
    },
    async offline(app) {
      await app.launch();
      await app.find('button', 'home.today.editLabel').waitFor();
      await app.waitUntilIdle();
      await app.network.setOnline(false);
      await app.capture('home-offline');
    },
    async offlineWithoutCache(app) {
      await app.network.setOnline(false);
      await app.launch();
      await app.capture('home-offlineWithoutCache');
    },
    async crash(app) {
      app.network.override('GET /categories', { items: [null] });
      await app.launch();
      await app.waitForText('common.crash.title');
      await app.capture('crash-error');
    },
  },
};
