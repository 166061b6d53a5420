import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { animatePoster, createTimeline, duplicateScene, setVideoDuration } from '@toran/design';
import sharp from 'sharp';

import { createAccount } from './support/account';
import { measureLargestDifference } from './support/images';
import { getButton, getCanvas } from './support/locators';
import { openMyDesigns } from './support/navigation';

/** Above the threshold for posters, because H.264 halves the colour resolution and blurs motion. */
const MAX_INVISIBLE_DIFFERENCE = 24;
const DURATION_SEC = 5;
const SCRUBBER_INSET = 8;
/** In pixels. The preview has rounded corners. */
const EDGE_WIDTH = 12;

const VIDEOS = [
  { language: 'hi', languageName: 'Hindi', transition: 'slide', brandName: 'शर्मा भोजनालय' },
  { language: 'ta', languageName: 'Tamil', transition: 'wipe', brandName: 'மல்லி உணவகம்' },
];

// The preview is then 360 points wide: 720 pixels, like a standard MP4.
test.use({ viewport: { width: 488, height: 1200 }, deviceScaleFactor: 2 });

async function createVideoDesign(account, { language, transition }) {
  const path = `/templates?categoryId=restaurant&language=${language}`;
  const { items } = await account.callApi('GET', path);
  const { id } = items.find(({ tier, type }) => tier === 'free' && type === 'poster');
  const { layersJson } = await account.callApi('GET', `/templates/${id}`);
  const document = duplicateScene(animatePoster(layersJson), 0, 'second');
  const video = { transition, particles: 'confetti', music: null };
  return account.callApi('PUT', '/designs', {
    id: randomUUID(),
    brandKitId: account.brandKit.id,
    templateId: null,
    source: 'blank',
    type: 'video',
    title: 'Weekend video',
    layersJson: setVideoDuration({ ...document, video }, DURATION_SEC),
    musicTrackId: null,
    updatedAt: new Date().toISOString(),
  });
}

async function renderOnServer(account, design) {
  const { id } = await account.callApi(
    'POST',
    '/exports',
    {
      designId: design.id,
      format: 'mp4',
      quality: 'standard',
      expectedUpdatedAt: design.updatedAt,
    },
    { 'Idempotency-Key': randomUUID() },
  );
  const getExport = () => account.callApi('GET', `/exports/${id}`);
  await expect.poll(async () => (await getExport()).status, { timeout: 60_000 }).toBe('ready');
  const videoPath = test.info().outputPath('server.mp4');
  await writeFile(videoPath, await account.callApi('GET', (await getExport()).fileUrl));
  return videoPath;
}

async function openDesign(page, account, { title }) {
  await openMyDesigns(page, account);
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByTestId('video-preview').getByTestId('layer-brand-name')).toBeAttached();
}

async function trimEdges(image) {
  const { width, height } = await sharp(image).metadata();
  const size = { width: width - 2 * EDGE_WIDTH, height: height - 2 * EDGE_WIDTH };
  return sharp(image)
    .extract({ left: EDGE_WIDTH, top: EDGE_WIDTH, ...size })
    .toBuffer();
}

function decodeFrame(videoPath, frameIndex) {
  const filter = `select=eq(n\\,${frameIndex}),scale=flags=accurate_rnd+full_chroma_int`;
  const output = '-frames:v 1 -f image2pipe -c:v png -'.split(' ');
  const options = { maxBuffer: 16 * 1024 * 1024 };
  return trimEdges(
    execFileSync('ffmpeg', ['-v', 'error', '-i', videoPath, '-vf', filter, ...output], options),
  );
}

/** The preview shows an exact frame for as long as the scrubber is held. */
async function capturePreviewFrame(page, frameIndex, frameCount) {
  const { x, y, width, height } = await page.getByLabel('Position in the video').boundingBox();
  const frameWidth = (width - 2 * SCRUBBER_INSET) / frameCount;
  await page.mouse.move(x + SCRUBBER_INSET + (frameIndex + 0.5) * frameWidth, y + height / 2);
  await page.mouse.down();
  const preview = page.getByTestId('video-preview');
  await expect(preview).toHaveCSS('opacity', '1');
  const image = await preview.screenshot();
  await page.mouse.up();
  await expect(preview).toHaveCSS('opacity', '0');
  return trimEdges(image);
}

for (const video of VIDEOS) {
  test(`the preview of a ${video.languageName} video shows the frames of its MP4`, async ({
    page,
  }) => {
    const { language, brandName } = video;
    const account = await createAccount({ profile: { language }, brandKit: { name: brandName } });
    const design = await createVideoDesign(account, video);
    const [videoPath] = await Promise.all([
      renderOnServer(account, design),
      openDesign(page, account, design),
    ]);
    const { frameCount, scenes } = createTimeline(design.layersJson);
    const { startFrame, enterFrameCount, settledFrame } = scenes[1];
    const frames = {
      midTransition: startFrame + Math.floor(enterFrameCount / 2),
      midEntrance: startFrame + enterFrameCount + 1,
      settled: settledFrame,
    };

    for (const [name, frameIndex] of Object.entries(frames)) {
      const serverFrame = await decodeFrame(videoPath, frameIndex);
      await writeFile(test.info().outputPath(`${name}-server.png`), serverFrame);
      let previewFrame;
      // Repeated until the scene's images have loaded.
      await expect(async () => {
        previewFrame = await capturePreviewFrame(page, frameIndex, frameCount);
        await writeFile(test.info().outputPath(`${name}-preview.png`), previewFrame);
        const difference = await measureLargestDifference(previewFrame, serverFrame);
        expect(difference, name).toBeLessThan(MAX_INVISIBLE_DIFFERENCE);
      }).toPass({ timeout: 20_000 });

      const wrongFrame = await decodeFrame(videoPath, frameIndex - 3);
      const controlDifference = await measureLargestDifference(previewFrame, wrongFrame);
      expect(controlDifference, `${name}, 3 frames off`).toBeGreaterThan(MAX_INVISIBLE_DIFFERENCE);
    }
  });
}

test('a tap on a text of the paused video opens its tools', async ({ page }) => {
  const account = await createAccount();
  const design = await createVideoDesign(account, { language: 'en', transition: 'fade' });
  await openDesign(page, account, design);
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').click();

  await getCanvas(page)
    .getByRole('button', { name: /^Text:/ })
    .first()
    .click();

  await expect(page.getByRole('tab', { name: 'Font' })).toBeVisible();
});
