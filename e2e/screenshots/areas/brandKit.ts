import type { Area } from '../appDriver';

export const BRAND_KIT: Area = {
  filledScenes: {
    async editing(app) {
      await app.launch();
      await app.openTab('Profile');
      await app.press('profile.kits.editDefault');
      await app.capture('brandKit-filled');
      await app.pickPhoto('brand.logo.add');
      await app.waitForText('brand.logo.crop.title');
      await app.capture('logoCropSheet-filled');
      await app.press('brand.logo.crop.confirm');
      await app.find('button', 'brand.logo.edit').waitFor();
      await app.capture('brandKit-withLogo');
      await app.captureSheet('brand.logo.edit', 'logoMenuSheet-filled');
      await app.scrollBy(2000);
      await app.capture('brandKit-end');
      await app.captureSheet('common.back', 'discardBrandKitSheet-filled');
    },
    async adding(app) {
      await app.launch();
      await app.openTab('Profile');
      await app.press('brand.switcher.add');
      await app.capture('brandKit-empty');
      for (const field of ['phone', 'email', 'website', 'upiId']) {
        await app.fill(`brand.form.labels.${field}`, 'not valid');
      }
      await app.press('brand.kit.save');
      await app.capture('brandKit-invalid');
      await app.scrollBy(2000);
      await app.capture('brandKit-invalidEnd');
    },
  },
  otherScenes: {
    async offline(app) {
      await app.launch();
      await app.openTab('Profile');
      await app.press('brand.switcher.add');
      await app.fill('brand.form.labels.name', app.variant.otherBrandNames[0]!);
      await app.network.setOnline(false);
      await app.press('brand.kit.save');
      await app.waitForText('brand.kit.saved');
      await app.capture('brandKit-savedOffline');
    },
  },
};
