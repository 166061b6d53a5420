import { expect, test } from '@playwright/test';

import { createAccount, signIn } from './support/account';
import { getButton } from './support/locators';

test.use({ timezoneId: 'America/Los_Angeles' });

function readScheduledReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('scheduledReminders')));
}

test('a reminder is set in the calendar, and launches the app on its templates', async ({
  page,
}) => {
  const account = await createAccount();
  await page.clock.install({ time: new Date('2027-01-20T09:00:00-08:00') });
  await signIn(page, account.mobileNumber);
  await page.getByRole('button', { name: /^See all.*Festivals/ }).click();
  await expect(page.getByRole('heading', { name: /^(January|December) 2027$/ })).toHaveCount(2);
  await expect(getButton(page, 'Republic Day, Tue, 26 Jan')).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);

  await page.getByRole('switch', { name: 'Remind me of Republic Day' }).click();
  page.once('dialog', (permissionPrompt) => permissionPrompt.accept());
  await getButton(page, 'Continue').click();
  await expect
    .poll(() => readScheduledReminders(page))
    .toMatchObject([
      { occasionId: 'republic-day', triggerAt: Date.parse('2027-01-25T19:00:00-08:00') },
    ]);

  await page.goto('/?reminder=republic-day');
  await expect(page.getByLabel('Search templates')).toBeVisible();
  await expect(page.getByRole('button', { name: /Republic Day/ }).first()).toBeVisible();
});
