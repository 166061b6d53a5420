import type { AppDriver, Area } from '../appDriver';
import { startExport } from './exports';
import { openPoster } from './posterEditor';

function openMenu(app: AppDriver): Promise<void> {
  const name = app.getText('myDesigns.openMenu').replace('{{title}}', app.variant.designTitles[0]!);
  return app.page.getByRole('button', { name, exact: true }).click();
}

export const MY_DESIGNS: Area = {
  filledScenes: {
    async drafts(app) {
      await app.launch({ hasDesigns: true, hasOtherBrands: true });
      await app.openTab('MyDesigns');
      await app.find('button', 'myDesigns.openMenu').waitFor();
      await app.capture('myDesigns-filled');
      await openMenu(app);
      await app.capture('designMenuSheet-filled');
      await app.press('myDesigns.menu.rename');
      await app.capture('renameSheet-filled');
      await app.fill('myDesigns.rename.label', '');
      await app.press('common.save');
      await app.capture('renameSheet-invalid');
      await app.closeSheet();
      await openMenu(app);
      await app.press('common.delete');
      await app.capture('deleteDesignSheet-filled');
      await app.closeSheet();
      await app.press('myDesigns.sections.exports', 'radio');
      await app.capture('myDesigns-withoutExports');
      await app.press('myDesigns.brandFilter.open');
      await app.capture('brandFilterSheet-filled');
      await app.page.getByRole('radio', { name: app.variant.otherBrandNames[0] }).click();
      await app.capture('myDesigns-withoutMatches');
    },
    async files(app) {
      await openPoster(app);
      await app.press('editor.export');
      await startExport(app, 'PNG');
      await app.waitForText('export.poster.ready');
      await app.closeSheet();
      await app.goBack();
      await openMenu(app);
      await app.press('myDesigns.exports.title');
      await app.capture('designExportsSheet-filled');
      await app.closeSheet();
      await app.press('myDesigns.sections.exports', 'radio');
      await app.capture('myDesigns-exports');
      await openMenu(app);
      await app.capture('exportMenuSheet-filled');
      await app.press('myDesigns.exportMenu.delete');
      await app.capture('deleteExportSheet-filled');
      await app.closeSheet();
      await app.press('myDesigns.sections.all', 'radio');
      await app.network.setOnline(false);
      await app.capture('myDesigns-offline');
    },
    async empty(app) {
      await app.launch();
      await app.openTab('MyDesigns');
      await app.waitForText('myDesigns.empty.title');
      await app.capture('myDesigns-empty');
      await app.network.setOnline(false);
      await app.capture('myDesigns-emptyOffline');
    },
  },
  otherScenes: {
    async deletedDesign(app) {
      const { callApi, designs } = await app.launch({ hasDesigns: true });
      await app.openTab('MyDesigns');
      await openMenu(app);
      await app.network.setOnline(false);
      await callApi('DELETE', `/designs/${designs[0]!.id}`);
      await app.network.setOnline(true);
      await app.page.getByLabel(designs[0]!.title, { exact: true }).waitFor({ state: 'detached' });
      await app.page
        .getByRole('dialog')
        .getByRole('button', { name: app.getText('editor.export'), exact: true })
        .click();
      await app.waitForText('editor.missing.title');
      await app.capture('editor-missing');
    },
    async requests(app) {
      app.network.hold('GET /designs');
      await app.launch();
      await app.openTab('MyDesigns');
      await app.capture('myDesigns-loading');
      app.network.fail('GET /designs');
      await app.waitForText('common.loadFailed.title');
      await app.capture('myDesigns-error');
    },
  },
};
