import { expect, type Locator, type Page } from '@playwright/test';
import { animatePoster, setVideoDuration } from '@toran/design';

import { addBrandKit, buyProduct, createAccount, signIn, type TestAccount } from './account';
import { createDesign } from './designs';
import type { LabelWalk } from './labelWalk';
import { OFFER_DAY } from './offerDay';

const VIDEO_DURATION_SEC = 5;
const JOB_TIMEOUT_MS = 90_000;

async function createAccountWithCredits(walk: LabelWalk): Promise<TestAccount> {
  const account = await createAccount({ profile: { language: walk.language } });
  await buyProduct(account, 'credits-20');
  return account;
}

async function openDesign(
  page: Page,
  walk: LabelWalk,
  account: TestAccount,
  title: string,
): Promise<void> {
  await signIn(page, account.mobileNumber);
  await walk.find('tab', 'common.tabs.MyDesigns').click();
  await page
    .getByRole('button', { name: new RegExp(`^${title}(,|$)`) })
    .first()
    .click();
}

function startExport(page: Page, walk: LabelWalk, format: string): Promise<void> {
  const name = walk.getText('export.start').replace('{{format}}', format);
  return page.getByRole('button', { name, exact: true }).click();
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function walkAi(page: Page, walk: LabelWalk): Promise<void> {
  await signIn(page, (await createAccountWithCredits(walk)).mobileNumber);
  await walk.find('tab', 'common.tabs.CreateWithAi').click();
  await walk.find('textbox', 'ai.prompt.label').fill('Masala dosa at ₹49 this Sunday');
  await scrollToTop(walk.find('radio', 'ai.aspects.status'));
  await walk.inspect('aiForm');
  // The job stays on the screen as running for as long as its status cannot be read.
  await page.route('**/ai/jobs/*', (route) => route.abort());
  await walk.find('button', 'ai.generate').click();
  await walk.find('progressbar', 'ai.job.running.title').waitFor();
  await walk.inspect('aiGenerating');
  await page.unroute('**/ai/jobs/*');
  await walk.find('button', 'ai.results.open').waitFor({ timeout: JOB_TIMEOUT_MS });
  await walk.inspect('aiResults');
  await walk.open('button', 'ai.results.enlarge');
  await walk.inspectSheet('ai.results.report');
  await walk.goBack();
  await walk.open('button', 'assistant.open');
  await walk.find('button', 'assistant.starters.slowDays').click();
  await walk.find('button', 'assistant.report').waitFor();
  await walk.inspect('assistantReplyEnd');
  await scrollToTop(page.getByText(walk.getText('assistant.starters.slowDays')));
  await walk.inspect('assistantReply');
  await walk.inspectSheet('assistant.clear.open');
}

async function walkHome(page: Page, walk: LabelWalk): Promise<void> {
  const account = await createAccountWithCredits(walk);
  await page.clock.install({ time: OFFER_DAY });
  await signIn(page, account.mobileNumber);
  await walk.find('button', 'home.today.shareLabel').click();
  await walk.find('button', 'home.today.sampleOffer.share').waitFor();
  await walk.inspect('sampleOffer');
  await walk.closeSheet();
  await page.getByRole('button', { name: walk.getText('home.festivals') }).click();
  await walk.find('switch', 'festivalCalendar.reminders.one').waitFor();
  await walk.inspect('festivalCalendar');
  await walk.open('switch', 'festivalCalendar.reminders.all');
  await walk.find('button', 'common.notNow').click();
  await walk.goBack();
  await walk.find('button', 'home.brand.switch').click();
  await walk.open('button', 'brand.switcher.add');
  await walk.find('textbox', 'brand.form.labels.upiId').fill('shop');
  await walk.open('button', 'brand.kit.save');
  await scrollToTop(walk.find('textbox', 'brand.form.labels.upiId'));
  await walk.inspect('brandKitFormEnd');
  await walk.goBack();
  await walk.inspect('brandKitDiscard');
  await walk.find('button', 'brand.kit.discard.confirm').click();
  await walk.find('button', 'home.search').click();
  await walk.open('button', 'templates.filters.names.tier');
  await walk.find('radio', 'templates.tiers.premium.name').click();
  await walk.open('button', 'templates.locked_other');
}

async function walkPosterTools(page: Page, walk: LabelWalk): Promise<void> {
  const account = await createAccount();
  await createDesign(account, { title: 'Poster 1' });
  await openDesign(page, walk, account, 'Poster 1');
  await walk.open('button', 'editor.tools.quickEdit');
  await walk.find('button', 'common.done').click();
  await walk.open('button', 'editor.layer.image');
  await walk.open('tab', 'editor.tools.crop');
  await walk.open('tab', 'editor.tools.position');
  await walk.find('button', 'common.done').click();
  await walk.open('button', 'qrCode.name');
  await walk.open('radio', 'qrCode.targets.upi');
  await walk.find('button', 'common.done').click();
  await walk.find('button', 'designCopy.language.tool').click();
  await walk.find('img', 'designCopy.copy').waitFor({ timeout: JOB_TIMEOUT_MS });
  await walk.inspect('languageCopy');
  await walk.closeSheet();
  await walk.open('tab', 'editor.tools.layers');
}

async function walkPosterExport(page: Page, walk: LabelWalk): Promise<void> {
  const account = await createAccount();
  await addBrandKit(account, { name: 'Bright Salon' });
  await createDesign(account, { title: 'Poster 1' });
  await openDesign(page, walk, account, 'Poster 1');
  await walk.open('button', 'editor.export');
  await startExport(page, walk, 'PNG');
  await walk.find('button', 'export.caption.copy').waitFor({ timeout: JOB_TIMEOUT_MS });
  await walk.inspect('posterResult');
  await walk.find('button', 'common.done').click();
  await walk.find('button', 'editor.export').click();
  await walk.open('button', 'export.allBrands.open');
  await walk.open('button', 'export.allBrands.start_other');
  await page.getByRole('dialog').getByRole('alert').waitFor({ timeout: JOB_TIMEOUT_MS });
  await walk.inspect('allBrandsResult');
}

async function walkVideoExport(page: Page, walk: LabelWalk): Promise<void> {
  const account = await createAccount();
  const { layersJson } = await createDesign(account, { title: 'Poster 1' });
  await createDesign(account, {
    title: 'Video 1',
    type: 'video',
    layersJson: setVideoDuration(animatePoster(layersJson!), VIDEO_DURATION_SEC),
  });
  await openDesign(page, walk, account, 'Video 1');
  await walk.find('tab', 'video.tabs.music').click();
  await walk.find('button', 'video.music.add').click();
  await walk.find('button', 'video.music.listen').waitFor();
  await walk.inspect('musicPicker');
  await walk.closeSheet();
  await walk.find('button', 'editor.export').click();
  await startExport(page, walk, 'MP4');
  await walk.find('heading', 'export.render.title').waitFor();
  await walk.inspect('renderProgress');
  await walk.find('button', 'export.caption.copy').waitFor({ timeout: JOB_TIMEOUT_MS });
  await walk.inspect('videoResult');
}

async function walkSync(page: Page, walk: LabelWalk): Promise<void> {
  const account = await createAccount();
  await createDesign(account, { title: 'Poster 1' });
  await openDesign(page, walk, account, 'Poster 1');
  await page.route('**/designs', (route) => route.abort());
  await walk.find('button', 'qrCode.name').click();
  await walk.goBack();
  await walk.find('button', 'sync.retry').waitFor();
  await walk.inspect('syncFailure');
  // A request without a response keeps the upload in progress.
  await page.route('**/designs', () => {});
  await walk.open('button', 'sync.retry');
  await page.context().setOffline(true);
  await expect(page.getByText(walk.getText('common.offline.title')).last()).toBeVisible();
  await walk.inspect('offlineBanner');
}

/** The walks through screens that need a job, an export or a failure. Each signs in by itself. */
export const FEATURE_WALKS = {
  'AI posters and the Assistant': walkAi,
  'the screens that Home opens': walkHome,
  'the poster tools': walkPosterTools,
  'a poster export': walkPosterExport,
  'a video export': walkVideoExport,
  'the sync status': walkSync,
};
