import type { Area } from '../appDriver';

export const PROFILE: Area = {
  filledScenes: {
    async settings(app) {
      await app.launch({ hasOtherBrands: true });
      await app.openTab('Profile');
      await app.capture('profile-filled');
      await app.press('profile.kits.menu');
      await app.capture('brandKitMenuSheet-filled');
      await app.press('common.delete');
      await app.capture('deleteBrandKitSheet-filled');
      await app.closeSheet();
      await app.scrollBy(2000);
      await app.capture('profile-end');
      await app.captureSheet('language.title', 'appLanguageSheet-filled');
      await app.captureSheet('profile.category.title', 'businessTypeSheet-filled');
      await app.captureSheet('profile.signOut.action', 'signOutSheet-filled');
      await app.press('profile.deletion.action');
      await app.capture('deleteAccountSheet-filled');
      app.network.hold('DELETE /account');
      await app.press('profile.deletion.confirm');
      await app.capture('deleteAccountSheet-loading');
      app.network.fail('DELETE /account');
      await app.capture('deleteAccountSheet-error');
    },
    async premiumByEmail(app) {
      app.network.override('GET /profile', { phone: null, email: app.variant.email });
      await app.launch({ plan: 'premium' });
      await app.openTab('Profile');
      await app.capture('profile-premium');
      await app.network.setOnline(false);
      await app.capture('profile-offline');
    },
    async legal(app) {
      await app.launch();
      await app.openTab('Profile');
      for (const documentId of ['terms', 'privacy']) {
        await app.press(`legal.${documentId}.title`);
        await app.capture(`${documentId}-filled`);
        await app.goBack();
      }
      await app.press('legal.licenses.title');
      await app.capture('licenses-filled');
      await app.page
        .getByRole('button', { name: /, MIT$/ })
        .first()
        .click();
      await app.capture('licenseSheet-filled');
    },
  },
  otherScenes: {
    async requests(app) {
      app.network.hold('GET /(brand-kits|credits|categories)');
      await app.launch();
      await app.openTab('Profile');
      await app.capture('profile-loading');
      await app.captureSheet('profile.category.title', 'businessTypeSheet-loading');
      app.network.fail('GET /(brand-kits|credits|categories)');
      await app.waitForText('common.inlineLoadFailure.brandKits.failed');
      await app.scrollBy(-2000);
      await app.capture('profile-error');
      await app.captureSheet('profile.category.title', 'businessTypeSheet-error');
    },
    async empty(app) {
      app.network.override('GET /brand-kits', { items: [] });
      await app.launch({ plan: 'free' });
      await app.openTab('Profile');
      await app.capture('profile-empty');
    },
  },
};
