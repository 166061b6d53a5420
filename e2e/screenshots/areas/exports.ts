import { addBrandKit } from '../../support/account';
import type { AppDriver, Area } from '../appDriver';
import { openPoster } from './posterEditor';
import { openVideo } from './videoEditor';

const CLIENT_NAMES = ['Anand Sweets', 'Kaveri Silks', 'Lotus Dental', 'Nila Jewels'];
const RENDER = 'GET /exports/*';
const RENDER_TIMEOUT_MS = 300_000;

export function startExport(app: AppDriver, format: 'PNG' | 'MP4'): Promise<void> {
  const name = app.getText('export.start').replace('{{format}}', format);
  return app.page.getByRole('button', { name }).click();
}

function selectHd(app: AppDriver): Promise<void> {
  return app.press('export.qualities.hd', 'radio');
}

export const EXPORTS: Area = {
  filledScenes: {
    async poster(app) {
      await openPoster(app, { hasOtherBrands: true });
      await app.press('editor.export');
      await app.capture('posterExportSheet-filled');
      await selectHd(app);
      await app.capture('posterExportSheet-locked');
      await app.press('export.formats.mp4.name', 'radio');
      await app.capture('posterExportSheet-animation');
      await app.press('export.formats.png.name', 'radio');
      await app.press('export.qualities.standard', 'radio');
      await startExport(app, 'PNG');
      await app.waitForText('export.poster.ready');
      await app.capture('posterResultSheet-filled');
      await app.setStoredValue('photoPermission', 'denied');
      await app.press('export.save');
      await app.waitForText('common.photoAccess.save');
      await app.capture('photoAccessSheet-denied');
    },
    async allBrands(app) {
      await openPoster(app, { hasOtherBrands: true });
      await app.press('editor.export');
      await app.press('export.allBrands.open');
      await app.capture('allBrandsSheet-filled');
      await app.press('export.allBrands.clear');
      await app.capture('allBrandsSheet-empty');
      await app.press('export.allBrands.selectAll');
      await app.press('export.allBrands.start_other');
      await app.waitForText('export.allBrands.kept');
      await app.capture('allBrandsSheet-saved');
    },
    async brandSearch(app) {
      const account = await app.launch({ hasDesigns: true, hasOtherBrands: true });
      for (const name of CLIENT_NAMES) {
        await addBrandKit(account, { name });
      }
      await app.page.reload();
      await app.openDesign('poster');
      await app.press('editor.export');
      await app.press('export.allBrands.open');
      await app.page.getByLabel(app.getText('export.allBrands.search')).waitFor();
      await app.capture('allBrandsSheet-searchable');
      await app.fill('export.allBrands.search', 'silks');
      await app.capture('allBrandsSheet-searched');
      await app.fill('export.allBrands.search', 'zzzz');
      await app.capture('allBrandsSheet-withoutMatches');
    },
    async video(app) {
      await openVideo(app);
      await app.press('editor.export');
      await app.capture('videoExportSheet-filled');
      // A sync would bring the real status of the render.
      app.network.override('GET /exports', { items: [] });
      app.network.override(RENDER, { status: 'queued', progress: 0 });
      await startExport(app, 'MP4');
      await app.waitForText('export.render.waiting');
      await app.capture('renderSheet-queued');
      app.network.override(RENDER, { status: 'rendering', progress: 0.42 });
      await app.page.getByText('42').last().waitFor();
      await app.capture('renderSheet-rendering');
      await app.network.setOnline(false);
      await app.capture('renderSheet-renderingOffline');
      await app.network.setOnline(true);
      app.network.hold('GET /media/*');
      app.network.restore(RENDER);
      await app.find('heading', 'export.video.ready').waitFor({ timeout: RENDER_TIMEOUT_MS });
      await app.capture('videoResultSheet-loading');
      app.network.fail('GET /media/*');
      await app.waitForText('export.download.failed');
      await app.capture('videoResultSheet-error');
      app.network.restore('GET /media/*');
      await app.press('export.retry');
      await app.waitForText('export.shareHint');
      await app.capture('videoResultSheet-filled');
    },
  },
  otherScenes: {
    async posterRequests(app) {
      app.network.hold('GET /artwork/*');
      await openPoster(app, { hasOtherBrands: true, plan: 'premium' });
      await app.press('editor.export');
      await selectHd(app);
      await app.capture('posterExportSheet-premium');
      await startExport(app, 'PNG');
      await app.capture('posterExportSheet-loading');
      app.network.fail('GET /artwork/*');
      await app.waitForText('export.poster.failed');
      await app.capture('posterExportSheet-error');
      await app.press('export.allBrands.open');
      app.network.hold('GET /artwork/*');
      await app.press('export.allBrands.start_other');
      await app.capture('allBrandsSheet-loading');
      app.network.fail('GET /artwork/*');
      await app.waitForText('export.allBrands.partlySaved');
      await app.capture('allBrandsSheet-error');
      await app.closeSheet();
      await app.network.setOnline(false);
      await app.press('editor.export');
      await startExport(app, 'PNG');
      await app.waitForText('export.poster.imagesUnavailable');
      await app.capture('posterExportSheet-offline');
    },
    async renderRequests(app) {
      await openVideo(app, { plan: 'free' });
      await app.press('editor.export');
      await selectHd(app);
      await startExport(app, 'MP4');
      await app.waitForText('credits.openStore');
      await app.capture('videoExportSheet-insufficientCredits');
      await app.press('common.notNow');
      await app.press('export.qualities.standard', 'radio');
      app.network.hold('POST /exports');
      await startExport(app, 'MP4');
      await app.capture('videoExportSheet-loading');
      app.network.fail('POST /exports', 503, 'rendering_unavailable');
      await app.waitForText('export.errors.rendering_unavailable');
      await app.capture('videoExportSheet-error');
      await app.network.setOnline(false);
      await app.capture('videoExportSheet-offline');
      await app.network.setOnline(true);
      app.network.restore('POST /exports');
      app.network.override('GET /exports', { items: [] });
      app.network.override(RENDER, { status: 'rendering', progress: 0.42 });
      await startExport(app, 'MP4');
      await app.press('export.render.openMyDesigns');
      await app.page.getByText('42%').last().waitFor();
      await app.capture('myDesigns-rendering');
      app.network.override(RENDER, { status: 'failed', error: 'render_failed' });
      await app.waitForText('export.render.failedToast');
      await app.capture('myDesigns-failedRender');
      await app.page
        .getByText(app.getText('export.render.failedToast'))
        .waitFor({ state: 'hidden' });
      await app.page.getByText(app.getText('export.retry'), { exact: true }).click();
      await app.waitForText('export.render.notCharged');
      await app.capture('renderSheet-failed');
    },
  },
};
