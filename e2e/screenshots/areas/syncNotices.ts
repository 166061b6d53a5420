import type { AppDriver, Area } from '../appDriver';
import { openPoster } from './posterEditor';

/** Runs in the page. */
function failDraftWrites(): void {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    if (key.includes(':draft:')) {
      throw new DOMException(`No space for key "${key}"`, 'QuotaExceededError');
    }
    setItem.call(this, key, value);
  };
}

async function relaunchWithValue(app: AppDriver, name: string, value: string): Promise<void> {
  const { callApi } = await app.launch({ hasDesigns: true });
  const user = await callApi<{ id: string }>('GET', '/profile');
  await app.page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), {
    key: `account:${user.id}:${name}`,
    value,
  });
  await app.page.reload();
  await app.openTab('MyDesigns');
}

export const SYNC_NOTICES: Area = {
  filledScenes: {
    async upload(app) {
      await openPoster(app);
      app.network.hold('PUT /designs');
      await app.press('qrCode.name');
      await app.goBack();
      await app.waitForText('sync.uploading');
      await app.capture('syncNotice-uploading');
      app.network.fail('PUT /designs');
      await app.waitForText('common.errors.unknown');
      await app.capture('syncNotice-error');
      await app.openTab('Profile');
      await app.capture('profile-syncError');
      await app.captureSheet('profile.signOut.action', 'signOutSheet-unsynced');
    },
    async conflict(app) {
      const conflicts = [
        { recordKind: 'design', outcome: 'copied', title: app.variant.designTitles[0] },
      ];
      const deviceState = JSON.stringify({ version: 1, state: { conflicts } });
      await relaunchWithValue(app, 'deviceState', deviceState);
      await app.waitForText('sync.conflict.title');
      await app.capture('syncNotice-conflict');
    },
  },
  otherScenes: {
    async unreadableDraft(app) {
      await relaunchWithValue(app, `draft:${crypto.randomUUID()}`, '{');
      await app.waitForText('sync.unreadable.body');
      await app.capture('syncNotice-unreadable');
    },
    async unreadableSettings(app) {
      await relaunchWithValue(app, 'deviceState', '{');
      await app.waitForText('sync.settingsReset.title');
      await app.capture('syncNotice-settingsReset');
    },
    async storageFull(app) {
      await openPoster(app);
      await app.page.evaluate(failDraftWrites);
      app.network.hold('PUT /designs');
      await app.press('qrCode.name');
      await app.capture('editor-storageFull', () => app.press('editor.saveDraft'));
      await app.goBack();
      await app.waitForText('sync.storageFull.body');
      await app.page.getByText(app.getText('editor.saveFailed')).waitFor({ state: 'hidden' });
      await app.capture('syncNotice-storageFull');
    },
  },
};
