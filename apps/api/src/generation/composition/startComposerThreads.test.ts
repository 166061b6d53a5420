import { afterAll, expect, test } from 'vitest';
import { buildTask } from '../../../test/posterBriefs';
import { resolvePackagePath } from '../../packagePaths';
import { createBuiltInGenerator } from '../createBuiltInGenerator';
import { startComposerThreads } from './startComposerThreads';

const posterComposer = startComposerThreads(resolvePackagePath('dev/composerThread.mjs'));

afterAll(() => posterComposer.stop());

test('the generator returns four previews from a thread', { timeout: 60_000 }, async () => {
  const { input, brief } = buildTask();
  const briefWriter = { writeBrief: () => Promise.resolve(brief) };

  const { posters } = await createBuiltInGenerator({ briefWriter, posterComposer }).generatePosters(
    input,
  );

  expect(posters.map(({ preview }) => preview.toString('ascii', 8, 12))).toEqual(
    Array(4).fill('WEBP'),
  );
});
