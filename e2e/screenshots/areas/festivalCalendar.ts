import type { AppDriver, Area } from '../appDriver';

async function openCalendar(app: AppDriver): Promise<void> {
  await app.launch();
  await app.page.getByRole('button', { name: app.getText('home.festivals') }).click();
  await app.waitForText('festivalCalendar.title');
}

export const FESTIVAL_CALENDAR: Area = {
  filledScenes: {
    async reminders(app) {
      await openCalendar(app);
      await app.capture('festivalCalendar-filled');
      await app.press('festivalCalendar.reminders.all', 'switch');
      await app.capture('notificationSheet-undetermined');
      // Playwright dismisses the stand-in's confirmation, which denies the permission.
      await app.press('festivalCalendar.permission.continue');
      await app.waitForText('festivalCalendar.blocked.body');
      await app.capture('notificationSheet-denied');
      await app.press('festivalCalendar.blocked.openSettings');
      await app.capture('festivalCalendar-denied');
      await app.scrollBy(20_000);
      await app.capture('festivalCalendar-end');
    },
  },
  otherScenes: {
    async requests(app) {
      app.network.hold('GET /occasions');
      await openCalendar(app);
      await app.capture('festivalCalendar-loading');
      app.network.fail('GET /occasions');
      await app.waitForText('common.loadFailed.title');
      await app.capture('festivalCalendar-error');
      await app.network.setOnline(false);
      await app.press('common.retry');
      await app.capture('festivalCalendar-offline');
      app.network.override('GET /occasions', { items: [] });
      await app.network.setOnline(true);
      await app.waitForText('festivalCalendar.empty.title');
      await app.capture('festivalCalendar-empty');
    },
  },
};
