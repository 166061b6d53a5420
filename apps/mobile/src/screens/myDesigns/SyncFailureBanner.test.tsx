import { screen } from '@testing-library/react-native';

import { buildDesign } from '../../../test/fixtures';
import { openTab, pressButton } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { createDraftStorage } from '../../state/draftStorage';

const TITLE = '1 draft is not backed up';
const DESIGN_LIMIT = { status: 422, code: 'design_limit_reached' };
/** One sync each for the launch, the pending change and opening My Designs. */
const SYNC_COUNT = 3;
const SYNC_WAIT_MS = 2000;
const RETRY_WAIT_MS = 30_000;

async function openWithFailedDraft(failure) {
  const app = await renderApp({
    beforeLaunch: async ({ backend }) => {
      const record = { design: buildDesign(), pendingChange: 'save' };
      await createDraftStorage(backend.records.users[0].id).writeRecord(record);
      Array.from({ length: SYNC_COUNT }, () => backend.failNextCall('saveDesign', failure));
    },
  });
  await advanceTime(SYNC_WAIT_MS);
  await openTab('My Designs');
  return app;
}

test('a draft that the server refuses is reported with the reason', async () => {
  await openWithFailedDraft(DESIGN_LIMIT);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^You can keep up to 5,000 designs/)).toBeOnTheScreen();
});

test('the report goes when the refused draft is deleted', async () => {
  await openWithFailedDraft(DESIGN_LIMIT);

  await pressButton(/^Options for/);
  await pressButton('Delete');
  await pressButton('Delete');
  await advanceTime(SYNC_WAIT_MS);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a draft that failed with status 500 is sent again after an interval', async () => {
  const { backend } = await openWithFailedDraft({ status: 500, code: 'internal_error' });
  expect(backend.records.designs).toEqual([]);

  await advanceTime(RETRY_WAIT_MS);

  expect(backend.records.designs).toHaveLength(1);
});
