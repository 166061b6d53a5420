import { screen } from '@testing-library/react-native';

import { finishAiJob } from '../../../dev/inMemoryBackend';
import { readStoredDrafts } from '../../../test/editorActions';
import { fillField, openTab, pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { resetWindowSize, setWindowSize } from '../../../test/windowSize';

const FIELD = 'Describe your poster';
const PROMPT = 'Masala dosa at ₹49 on Sunday';
const GENERATE = 'Make 4 posters, 4 credits';
const POLLING_TIMEOUT_MS = 120_000;

async function openForm(options = {}, prompt = PROMPT) {
  const app = await renderApp({ creditBalance: 10, ...options });
  await openTab('Create with AI');
  await fillField(FIELD, prompt);
  return app;
}

async function startJob() {
  const app = await openForm();
  await pressButton(GENERATE);
  return app;
}

async function finishJob(status = 'succeeded') {
  const app = await startJob();
  finishAiJob(app.backend.records, status);
  await advanceTime(300);
  return app;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

beforeEach(resetWindowSize);

test.each([
  [9, true],
  [10, false],
  [500, false],
  [501, true],
])('with a prompt of %i characters, the button is disabled: %s', async (length, isDisabled) => {
  await openForm({}, 'a'.repeat(length));

  expect(getButton(GENERATE).props.accessibilityState.disabled).toBe(isDisabled);
});

test("an example of the user's category fills the empty prompt", async () => {
  await openForm({ categoryId: 'salon' }, '');

  await pressButton(/^Example: Haircut/);

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Haircut and facial at ₹499 this week');
});

test('the prompt survives a relaunch', async () => {
  const app = await openForm();

  await app.relaunch();
  await openTab('Create with AI');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(PROMPT);
});

test('the job has the chosen category, language, style and aspect', async () => {
  const { backend } = await openForm();
  await pressButton('Category, Restaurant');
  await selectOption('Salon');
  await pressButton('Language, English');
  await selectOption('Tamil');
  await selectOption('Bold');
  await selectOption('Status, 9:16');

  await pressButton(GENERATE);

  expect(backend.records.aiJobs).toMatchObject([
    {
      prompt: PROMPT,
      params: { categoryId: 'salon', language: 'ta', style: 'bold', aspect: '9:16' },
    },
  ]);
});

test('a free user sees a lock on the button and on the Assistant', async () => {
  await openForm({ creditBalance: 0 });

  expect(getButton(`${GENERATE}, locked`)).toBeOnTheScreen();
  expect(getButton('Ask AI Assistant, locked')).toBeOnTheScreen();
});

test('a 402 offers the Store', async () => {
  const { backend } = await openForm();
  backend.failNextCall('createAiJob', { status: 402, code: 'insufficient_credits' });

  await pressButton(GENERATE);

  expect(getButton('Open Store')).toBeOnTheScreen();
});

test('a blocked prompt shows its error until it is edited', async () => {
  const { backend } = await openForm();
  backend.failNextCall('createAiJob', { status: 422, code: 'prompt_blocked' });

  await pressButton(GENERATE);
  expect(screen.getByText("This prompt can't be used")).toBeOnTheScreen();

  await fillField(FIELD, 'Another prompt');
  expect(screen.queryByText("This prompt can't be used")).toBeNull();
});

test('offline, the button is disabled above "Needs connection"', async () => {
  const app = await openForm();

  await app.setOnline(false);

  expect(getButton(GENERATE)).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a request that spent the last credits and lost its response resumes after a relaunch', async () => {
  const app = await openForm({ creditBalance: 4 });
  app.backend.dropNextResponse('createAiJob');
  await pressButton(GENERATE);
  await app.relaunch();
  await openTab('Create with AI');

  await pressButton(/^Make 4 posters/);

  expect(screen.getByText('Working on 4 designs')).toBeOnTheScreen();
  expect(app.backend.records.aiJobs).toHaveLength(1);
});

test('a job that finished while the app was closed opens from the recent list', async () => {
  const app = await startJob();
  await app.relaunch();
  finishAiJob(app.backend.records, 'succeeded');
  await openTab('Create with AI');

  await pressButton(/^Masala dosa at ₹49/);

  expect(screen.getAllByRole('radio', { name: /^Poster/ })).toHaveLength(4);
});

test('a job that fails after the user left it restores the balance on the tab', async () => {
  const { backend } = await startJob();
  await pressButton('Back');

  finishAiJob(backend.records, 'failed');
  await advanceTime(4000);

  expect(screen.getByText('Failed. 4 credits refunded.')).toBeOnTheScreen();
  expect(getButton('10 credits')).toBeOnTheScreen();
});

test('Retry after the polling timeout resumes the same job', async () => {
  const { backend } = await startJob();
  await advanceTime(POLLING_TIMEOUT_MS);
  finishAiJob(backend.records, 'succeeded');

  await pressButton('Retry');

  expect(screen.getAllByRole('radio', { name: /^Poster/ })).toHaveLength(4);
  expect(backend.listRequests('createAiJob')).toHaveLength(1);
});

test('Retry after a failure starts a new job', async () => {
  const { backend } = await finishJob('failed');

  await pressButton('Retry, 4 credits');

  expect(backend.records.aiJobs.map(({ status }) => status)).toEqual(['pending', 'failed']);
});

test('the selected result becomes a design that is named after its headline', async () => {
  const app = await finishJob();
  await selectOption('Poster 4');

  await pressButton('Open in editor');
  await pressButton('Save draft');

  expect(await readStoredDrafts(app)).toMatchObject([{ source: 'ai', title: 'Happy Diwali' }]);
});

test('"Make 4 more" starts a new job with the same prompt', async () => {
  const { backend } = await finishJob();

  await pressButton('Make 4 more, 4 credits');

  expect(backend.records.aiJobs.map(({ prompt }) => prompt)).toEqual([PROMPT, PROMPT]);
});

test("editing a job's prompt asks before it replaces an unsent one", async () => {
  await finishJob();
  await pressButton('Back');
  await fillField(FIELD, 'An unsent prompt');
  await pressButton(/^Masala dosa at ₹49/);

  await pressButton('Edit prompt');
  await pressButton('Replace it');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(PROMPT);
});

test('a report names the enlarged result and the reason', async () => {
  const { backend } = await finishJob();
  await pressButton('Enlarge');
  await pressButton('Next poster');
  await pressButton('Report this poster');

  await selectOption('Wrong words or details');
  await pressButton('Send report');

  expect(backend.records.reports).toMatchObject([
    { target: { jobId: backend.records.aiJobs[0].id, resultIndex: 1 }, reason: 'wrong_details' },
  ]);
});

test('the pinned button of a short window starts a job', async () => {
  setWindowSize(360, 640);

  await startJob();

  expect(screen.getByText('Making your posters')).toBeOnTheScreen();
});
