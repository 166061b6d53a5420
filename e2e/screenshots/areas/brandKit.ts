import type { BrandKit } from '../../../apps/mobile/src/api/types';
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
    async photoAccess(app) {
      await app.launch();
      await app.openTab('Profile');
      await app.press('profile.kits.editDefault');
      await app.setStoredValue('photoPermission', 'denied');
      await app.captureSheet('brand.logo.add', 'logoAccessSheet-denied');
    },
    async remoteDeletion(app) {
      const { callApi } = await app.launch();
      await app.openTab('Profile');
      await app.press('profile.kits.editDefault');
      await app.network.setOnline(false);
      const { items } = await callApi<{ items: BrandKit[] }>('GET', '/brand-kits');
      await callApi('DELETE', `/brand-kits/${items[0]!.id}`);
      await app.network.setOnline(true);
      await app.waitForText('brand.kit.missing.title');
      await app.capture('brandKit-deleted');
    },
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
