import type { AppDriver, Area } from '../appDriver';
import type { AccountOptions } from '../sampleData';

const TEXT_TOOLS = ['font', 'size', 'color', 'alignment', 'shadow', 'position'];

export async function openPoster(app: AppDriver, options?: AccountOptions): Promise<void> {
  await app.launch({ hasDesigns: true, ...options });
  await app.openDesign('poster');
}

async function captureTool(app: AppDriver, tool: string, name: string): Promise<void> {
  await app.press(`editor.tools.${tool}`, 'tab');
  await app.capture(name);
}

export const POSTER_EDITOR: Area = {
  filledScenes: {
    async panels(app) {
      await openPoster(app, { hasOtherBrands: true });
      await app.capture('editor-filled');
      await app.captureSheet('editor.brand.switch', 'editorBrandSheet-filled');
      await app.captureSheet('editor.tools.brand', 'brandStyleSheet-filled');
      await app.press('editor.tools.quickEdit');
      await app.capture('editor-quickEdit');
      await app.press('common.done');
      for (const tool of ['artwork', 'layers']) {
        await captureTool(app, tool, `editor-${tool}`);
        await app.press('common.done');
      }
      await captureTool(app, 'background', 'editor-background');
      await app.press('editor.moreColors');
      await app.capture('colorSheet-filled');
      await app.fill('editor.colorCode.label', 'nothing');
      await app.press('editor.colorCode.apply');
      await app.capture('colorSheet-invalid');
    },
    async layerTools(app) {
      await openPoster(app);
      await app.press('editor.idle.addText');
      await app.capture('editor-textInput');
      await app.press('common.done');
      for (const tool of TEXT_TOOLS) {
        await captureTool(app, tool, `editorText-${tool}`);
      }
      await app.press('common.delete');
      await app.pickPhoto('editor.idle.addPhoto');
      await captureTool(app, 'mask', 'editorPhoto-mask');
      await captureTool(app, 'crop', 'editorPhoto-crop');
      await app.press('common.delete');
      await app.press('qrCode.name');
      await app.capture('editorQrCode-filled');
      await app.press('qrCode.targets.upi', 'radio');
      await app.capture('editorQrCode-hidden');
      await app.press('common.done');
      await app.press('editor.tools.layers', 'tab');
      await app.page.getByRole('radio').last().click();
      await app.press('common.done');
      await app.capture('editorShape-color');
    },
    async copies(app) {
      await openPoster(app);
      await app.press('designCopy.aspect.tool');
      await app.find('img', 'designCopy.copy').waitFor();
      await app.capture('resizeSheet-filled');
      await app.closeSheet();
      await app.press('editor.tools.quickEdit');
      await app.page.getByRole('textbox').last().fill(app.variant.designTitles[0]!);
      await app.press('common.done');
      await app.press('designCopy.language.tool');
      await app.find('img', 'designCopy.copy').waitFor();
      await app.capture('translateSheet-filled');
    },
  },
  otherScenes: {
    async blank(app) {
      app.network.override('GET /brand-kits', { items: [] });
      await app.launch({ plan: 'free' });
      await app.press('home.search');
      await app.press('editor.blank.title');
      await app.page.getByText(app.getText('editor.blank.story.label'), { exact: true }).click();
      await app.waitForText('editor.idle.emptyTitle');
      await app.capture('editor-empty');
      await app.captureSheet('editor.brand.add', 'brandSwitcherSheet-empty');
      await app.capture('editor-savedToast', () => app.press('editor.saveDraft'));
    },
    async imageRequests(app) {
      app.network.hold('GET /artwork/*');
      await openPoster(app);
      await app.capture('editor-imagesLoading');
      app.network.fail('GET /artwork/*');
      await app.waitForText('editor.images.failed');
      await app.capture('editor-imagesError');
    },
    async artworkRequests(app) {
      await openPoster(app);
      app.network.hold('GET /artwork');
      await captureTool(app, 'artwork', 'editorArtwork-loading');
      app.network.fail('GET /artwork');
      await app.waitForText('editor.artwork.failed');
      await app.capture('editorArtwork-error');
      app.network.restore('GET /artwork');
      await app.fill('editor.artwork.search', 'zzzz');
      await app.waitForText('editor.artwork.empty');
      await app.capture('editorArtwork-empty');
      await app.network.setOnline(false);
      await app.fill('editor.artwork.search', 'lamp');
      await app.waitForText('editor.artwork.offline');
      await app.capture('editorArtwork-offline');
      await app.press('common.done');
      await app.capture('editor-offline');
      await app.captureSheet('designCopy.language.tool', 'translateSheet-offline');
    },
    async copyRequests(app) {
      await openPoster(app);
      app.network.hold('POST /design-copies');
      await app.press('designCopy.aspect.tool');
      await app.capture('resizeSheet-loading');
      app.network.fail('POST /design-copies');
      await app.waitForText('common.errors.unknown');
      await app.capture('resizeSheet-error');
      app.network.fail('POST /design-copies', 422, 'copy_unavailable');
      await app.press('common.retry');
      await app.waitForText('designCopy.errors.copy_unavailable');
      await app.capture('resizeSheet-unavailable');
    },
  },
};
