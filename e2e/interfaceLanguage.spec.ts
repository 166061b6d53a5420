import { expect, test } from '@playwright/test';
import { animatePoster } from '@toran/design';

import { createAccount, createMobileNumber, FIXED_CODE } from './support/account';
import { listClippedLabels } from './support/clippedLabels';
import { createDesign } from './support/designs';
import { FEATURE_WALKS } from './support/featureWalks';
import { createLabelWalk } from './support/labelWalk';
import { createTranslatedLocators } from './support/translatedLocators';

/** Malayalam has the longest labels. */
const WALKED_LANGUAGES = (process.env.LABEL_LANGUAGES ?? 'ml').split(',');

test.use({ viewport: { width: 360, height: 640 }, actionTimeout: 20_000 });

async function enterPhoneAndCode(walk, mobileNumber) {
  await walk.find('textbox', 'signIn.phone.label').fill(mobileNumber);
  await walk.open('button', 'signIn.sendCode');
  await walk.find('textbox', 'signIn.code.label').fill(FIXED_CODE);
  await expect(walk.find('textbox', 'signIn.code.label')).toBeHidden();
}

async function walkOnboarding(page, walk) {
  await page.goto('/');
  await walk.open('button', 'signIn.useEmail');
  await walk.open('button', 'signIn.usePhone');
  await enterPhoneAndCode(walk, createMobileNumber());
  await page.getByRole('radio').first().waitFor();
  for (const step of ['category', 'language', 'brandKit']) {
    await walk.inspect(`onboarding.${step}`);
    await walk.find('button', 'onboarding.skip').click();
  }
}

async function walkTabs(page, walk) {
  await page.goto('/');
  await enterPhoneAndCode(walk, (await createAccount()).mobileNumber);
  await walk.find('button', 'home.today.editLabel').waitFor();
  await walk.inspect('home');
  await walk.inspectSheet('home.brand.switch');
  await walk.inspectSheet('home.language');
  await walk.open('button', 'home.search');
  await walk.goBack();
  await walk.open('tab', 'common.tabs.CreateWithAi');
  await walk.open('button', 'assistant.openLocked');
  await walk.goBack();
  await walk.open('tab', 'common.tabs.MyDesigns');
  await walk.inspectSheet('myDesigns.empty.blank');
  await walk.open('tab', 'common.tabs.Profile');
  await walk.inspectSheet('language.title');
  await walk.inspectSheet('profile.signOut.action');
  await walk.inspectSheet('profile.deletion.action');
  await walk.open('button', 'credits.history.title');
  await walk.goBack();
  await walk.open('button', 'credits.openStore');
}

async function walkEditors(page, walk) {
  const account = await createAccount();
  const { layersJson } = await createDesign(account, { title: 'Poster 1' });
  await createDesign(account, {
    title: 'Video 1',
    type: 'video',
    layersJson: animatePoster(layersJson),
  });
  await page.goto('/');
  await enterPhoneAndCode(walk, account.mobileNumber);
  await walk.find('tab', 'common.tabs.MyDesigns').click();
  await walk.find('button', 'myDesigns.openMenu').waitFor();
  await walk.inspect('designList');
  await walk.inspectSheet('myDesigns.openMenu');
  await page
    .getByRole('button', { name: /^Poster 1/ })
    .first()
    .click();
  await walk.inspect('posterEditor');
  await walk.inspectSheet('editor.export');
  await walk.inspectSheet('designCopy.aspect.tool');
  await walk.open('button', 'editor.layer.text');
  await walk.goBack();
  await page
    .getByRole('button', { name: /^Video 1/ })
    .first()
    .click();
  await walk.inspect('videoEditor');
  for (const tab of ['effects', 'duration', 'music']) {
    await walk.open('tab', `video.tabs.${tab}`);
  }
  await walk.inspectSheet('video.music.add');
  await walk.find('button', 'editor.export').click();
  await walk.inspect('videoExport');
}

const WALKS = {
  'sign-in and onboarding': walkOnboarding,
  'the tabs': walkTabs,
  'the editors': walkEditors,
  // These take minutes, so they run only on request.
  ...(process.env.LABEL_LANGUAGES ? FEATURE_WALKS : {}),
};

for (const language of WALKED_LANGUAGES) {
  test.describe(`on a phone in ${language}`, () => {
    test.use({ locale: `${language}-IN` });

    for (const [name, walkScreens] of Object.entries(WALKS)) {
      test(`no label of ${name} is clipped`, async ({ page }) => {
        test.slow();
        const walk = createLabelWalk(page, language);
        // A development server would reload the page when a translation is saved.
        await page.routeWebSocket(/.*/, () => {});

        await walkScreens(page, walk).finally(() => expect.soft(walk.faults).toEqual([]));
      });
    }
  });
}

test('a chosen language replaces the language of the phone, also after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'App language, English' }).click();
  await page.getByRole('radio', { name: 'Tamil' }).click();
  const languageButton = createTranslatedLocators(page, 'ta').find('button', 'language.current');
  await expect(languageButton).toHaveText('தமிழ்');

  await page.reload();

  await expect(languageButton).toHaveText('தமிழ்');
});

test('the label check reports each kind of clipping', async ({ page }) => {
  await page.setContent(`
    <div style="width: 30px; overflow: hidden; white-space: nowrap">Cut short</div>
    <div role="button" style="width: 30px"><div style="white-space: nowrap">Too wide</div></div>
    <div style="width: 30px; overflow-wrap: break-word">Unbreakable</div>
    <input style="width: 30px" placeholder="Long hint" />
    <div>Fits</div>`);

  expect(await page.evaluate(listClippedLabels, '\\w')).toEqual([
    '"Cut short" truncated',
    '"Too wide" overflows',
    '"Unbreakable" breaks inside a word',
    '"Long hint" truncated',
  ]);
});
