import type { AppDriver, Area } from '../appDriver';
import type { AccountOptions } from '../sampleData';

export async function openVideo(app: AppDriver, options?: AccountOptions): Promise<void> {
  await app.launch({ hasDesigns: true, ...options });
  await app.openDesign('video');
}

export const VIDEO_EDITOR: Area = {
  filledScenes: {
    async tools(app) {
      await openVideo(app);
      await app.capture('videoEditor-filled');
      for (const tab of ['effects', 'duration', 'music']) {
        await app.press(`video.tabs.${tab}`, 'tab');
        await app.capture(`videoEditor-${tab}`);
      }
      await app.press('video.music.changeLabel');
      await app.capture('musicSheet-filled');
      await app.press('video.music.none', 'radio');
      await app.capture('videoEditor-withoutMusic');
      await app.press('video.actions.brand');
      await app.capture('videoEditor-brand');
      await app.press('common.done');
      await app.page.getByRole('tab', { selected: true }).first().click();
      await app.capture('sceneSheet-filled');
      await app.press('video.scenes.edit');
      await app.capture('videoEditor-scene');
      await app.press('editor.tools.quickEdit');
      await app.capture('videoEditor-quickEdit');
    },
  },
  otherScenes: {
    async requests(app) {
      app.network.hold('GET /music');
      await openVideo(app);
      await app.press('video.tabs.music', 'tab');
      await app.capture('videoEditor-musicLoading');
      await app.press('video.music.changeLabel');
      await app.capture('musicSheet-loading');
      app.network.fail('GET /music');
      await app.waitForText('common.loadFailed.title');
      await app.capture('musicSheet-error');
      await app.network.setOnline(false);
      await app.press('common.retry');
      await app.capture('musicSheet-offline');
      await app.closeSheet();
      await app.capture('videoEditor-offline');
    },
  },
};
