import type { AppDriver, Area } from '../appDriver';
import type { AccountOptions } from '../sampleData';

export async function openVideo(app: AppDriver, options?: AccountOptions): Promise<void> {
  await app.launch({ hasDesigns: true, ...options });
  await app.openDesign('video');
}

async function closeOpenSheet(app: AppDriver): Promise<void> {
  await app.waitUntilIdle();
  if (await app.page.getByRole('dialog').isVisible()) {
    await app.closeSheet();
  }
}

/** A taller screen can have the music options outside the tabs, so a resize may close their sheet. */
async function captureMusicSheet(app: AppDriver, state: string, textKey: string): Promise<void> {
  await app.capture(`musicSheet-${state}`, async () => {
    await closeOpenSheet(app);
    await app.press('video.music.changeLabel');
    await app.waitForText(textKey);
  });
  await closeOpenSheet(app);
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
      await captureMusicSheet(app, 'filled', 'video.music.groups.festivals');
      await app.press('video.music.changeLabel');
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
    async manyScenes(app) {
      const { callApi, designs } = await app.launch({ hasDesigns: true });
      const video = designs[2]!;
      const layersJson = video.layersJson!;
      const scenes = Array.from({ length: 5 }, (_, index) => ({
        ...layersJson.scenes[index % layersJson.scenes.length],
        id: `scene-${index}`,
        durationSec: 1.2,
      }));
      await callApi('PUT', '/designs', {
        ...video,
        layersJson: { ...layersJson, scenes },
        updatedAt: new Date().toISOString(),
      });
      await app.page.reload();
      await app.openTab('MyDesigns');
      await app.page.getByText('0:06').waitFor();
      await app.openDesign('video');
      await app.press('video.tabs.duration', 'tab');
      await app.capture('videoEditor-minimumDuration');
    },
  },
  otherScenes: {
    async imageRequests(app) {
      app.network.fail('GET /artwork/*');
      await openVideo(app);
      await app.waitForText('editor.images.failed');
      await app.capture('videoEditor-imagesError');
    },
    async requests(app) {
      app.network.hold('GET /music');
      await openVideo(app);
      await app.press('video.tabs.music', 'tab');
      await app.capture('videoEditor-musicLoading');
      await captureMusicSheet(app, 'loading', 'video.music.subtitle');
      app.network.fail('GET /music');
      await captureMusicSheet(app, 'error', 'common.loadFailed.title');
      await app.network.setOnline(false);
      // The failed list is requested again when its tab reopens.
      await app.press('video.tabs.effects', 'tab');
      await app.press('video.tabs.music', 'tab');
      await captureMusicSheet(app, 'offline', 'common.offline.body');
      await app.capture('videoEditor-offline');
    },
  },
};
