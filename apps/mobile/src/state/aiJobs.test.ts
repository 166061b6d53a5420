import { createInMemoryBackend } from '../../dev/inMemoryBackend';
import { AI_JOB_INPUT, buildBrandKit } from '../../test/fixtures';
import { signInOnNewDevice } from '../../test/openSession';
import { startAiJob } from './aiJobs';

test('a double tap sends one key, also when its second call waits longer for the kit', async () => {
  const backend = createInMemoryBackend();
  const { account } = await signInOnNewDevice(backend);
  const brandKit = buildBrandKit();
  await account.brandKits.getState().saveBrandKit(brandKit);
  backend.failNextCall('saveBrandKit');
  const releaseResponse = backend.holdNextResponse('saveBrandKit');

  const calls = [1, 2].map(() => startAiJob(account, { ...AI_JOB_INPUT, brandKitId: brandKit.id }));
  const firstJob = await calls[0];
  releaseResponse();

  expect((await calls[1]).id).toBe(firstJob.id);
});
