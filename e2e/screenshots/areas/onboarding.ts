import { FIXED_CODE } from '../../support/account';
import type { AppDriver, Area } from '../appDriver';
import { requestCode } from './signIn';

async function openOnboarding(app: AppDriver): Promise<void> {
  await app.page.goto('/');
  await requestCode(app);
  await app.fill('signIn.code.label', FIXED_CODE);
  await app.waitForText('onboarding.category.title');
}

export const ONBOARDING: Area = {
  filledScenes: {
    async steps(app) {
      const { name, address } = app.variant.brandKit;
      await openOnboarding(app);
      await app.page.getByRole('radio').first().click();
      await app.capture('onboardingCategory-filled');
      await app.fill('onboarding.category.search', 'zzzz');
      await app.capture('onboardingCategory-empty');
      await app.press('common.continue');
      await app.capture('onboardingLanguage-filled');
      await app.press('common.continue');
      await app.capture('onboardingBrand-empty');
      await app.press('onboarding.brandKit.finish');
      await app.capture('onboardingBrand-invalid');
      await app.fill('brand.form.labels.phone', '90000 00042');
      await app.fill('brand.form.labels.address', address ?? '12, Market Road, Madurai');
      await app.fill('brand.form.labels.name', name);
      await app.scrollBy(-2000);
      await app.capture('onboardingBrand-filled');
      await app.captureSheet('onboarding.skip', 'onboardingSkipSheet-filled');
    },
  },
  otherScenes: {
    async requests(app) {
      app.network.hold('GET /categories');
      await openOnboarding(app);
      await app.capture('onboardingCategory-loading');
      app.network.fail('GET /categories');
      await app.waitForText('common.loadFailed.title');
      await app.capture('onboardingCategory-error');
      await app.network.setOnline(false);
      await app.press('common.retry');
      await app.waitForText('common.needsConnection');
      await app.capture('onboardingCategory-offline');
      await app.press('onboarding.skip');
      await app.press('common.continue');
      await app.fill('brand.form.labels.name', app.variant.brandKit.name);
      await app.press('onboarding.brandKit.finish');
      await app.capture('home-offlineAfterOnboarding');
    },
  },
};
