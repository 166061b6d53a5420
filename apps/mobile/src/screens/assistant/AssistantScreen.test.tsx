import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import { insertChatMessage, SAMPLE_REPLY } from '../../../dev/inMemoryBackend';
import {
  openEditor,
  readStoredDrafts,
  readStoredLayer,
  selectLayer,
} from '../../../test/editorActions';
import { fillField, pressButton, selectOption } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const MESSAGE = 'Mondays are slow';
const HEADLINE = SAMPLE_REPLY.suggestions[0].text;
const [FREE_TEMPLATE, OTHER_TEMPLATE] = SAMPLE_REPLY.templates;
const PREMIUM_TEMPLATE = { ...OTHER_TEMPLATE, tier: 'premium', creditCost: 2 };

/** `replies` are oldest first, and override the fields of `SAMPLE_REPLY`. */
function buildOptions(replies) {
  return {
    creditBalance: 10,
    beforeLaunch: ({ backend: { records } }) =>
      replies.forEach((reply) =>
        insertChatMessage(records, records.users[0], {
          role: 'assistant',
          ...SAMPLE_REPLY,
          ...reply,
        }),
      ),
  };
}

async function openAssistant(replies = [], options = {}) {
  const app = await renderApp({ ...buildOptions(replies), ...options });
  await app.navigate('Assistant');
  return app;
}

async function sendMessage() {
  await fillField('Message', MESSAGE);
  await pressButton('Send');
}

function listTexts(design) {
  return design.layersJson.scenes[0].layers.map(({ text }) => text);
}

test('a starter question shows the typing state until its reply arrives', async () => {
  const { backend } = await openAssistant();
  const releaseResponse = backend.holdNextResponse('sendChatMessage');

  await pressButton('What do I post this week?');
  expect(screen.getByLabelText('The Assistant is writing')).toBeOnTheScreen();

  releaseResponse();
  await advanceTime();
  expect(screen.getByText(SAMPLE_REPLY.text)).toBeOnTheScreen();
});

test('a screen reader announces the reply', async () => {
  await openAssistant();

  await sendMessage();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(SAMPLE_REPLY.text);
});

test('a message whose response was lost is stored once when it is sent again', async () => {
  const { backend } = await openAssistant();
  backend.dropNextResponse('sendChatMessage');
  await sendMessage();

  await pressButton('Send');

  expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
  expect(backend.records.chatMessages).toHaveLength(2);
});

test.each([
  [{ status: 429, code: 'rate_limited', retryAfterSec: 610 }, /again in 11 minutes/],
  [{ status: 422, code: 'prompt_blocked' }, /This message can't be used/],
  [{ status: 503, code: 'database_unavailable' }, /not available right now/],
])('a message refused with %j stays in the composer', async (failure, explanation) => {
  const { backend } = await openAssistant();
  backend.failNextCall('sendChatMessage', failure);

  await sendMessage();

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('a follow-up is sent as a message', async () => {
  const { backend } = await openAssistant([{}]);

  await pressButton('Make it shorter');

  expect(backend.records.chatMessages[1]).toMatchObject({ role: 'user', text: 'Make it shorter' });
});

test('the top of the chat loads older messages', async () => {
  const { backend } = await openAssistant(Array(31).fill({ suggestions: [], templates: [] }));

  fireEvent(screen.getByTestId('chat-messages'), 'endReached');
  await advanceTime();

  expect(backend.listRequests('listChatMessages').at(-1).query).toEqual({ cursor: '30' });
});

test('a free user is offered the Store instead of the composer', async () => {
  await openAssistant([], { creditBalance: 0 });

  expect(screen.getByRole('button', { name: 'Open Store' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a message that the server refuses for a spent balance brings the lock', async () => {
  const { backend } = await openAssistant();
  backend.records.ledgerEntries = [];
  backend.failNextCall('sendChatMessage', { status: 402, code: 'assistant_locked' });

  await sendMessage();

  expect(await screen.findByRole('button', { name: 'Open Store' })).toBeOnTheScreen();
});

test('a subscriber without credits has the composer', async () => {
  await openAssistant([], { creditBalance: 0, premiumUntil: '2040-01-01T00:00:00.000Z' });

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('without an open design, Use fills the first free template', async () => {
  const app = await openAssistant([{ templates: [PREMIUM_TEMPLATE, FREE_TEMPLATE] }]);

  await pressButton(`Use: ${HEADLINE}`);

  const [design] = await readStoredDrafts(app);
  expect(design.templateId).toBe(FREE_TEMPLATE.id);
  expect(listTexts(design)).toContain(HEADLINE);
});

test('with only a premium template, Use fills it after the unlock', async () => {
  const app = await openAssistant([{ templates: [PREMIUM_TEMPLATE] }]);

  await pressButton(`Use: ${HEADLINE}`);
  await pressButton('Unlock for 2 credits');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text: HEADLINE });
});

test('without a template, Use fills a blank design', async () => {
  const app = await openAssistant([{ templates: [] }]);

  await pressButton(`Use: ${HEADLINE}`);

  expect((await readStoredDrafts(app)).map(listTexts)).toEqual([[HEADLINE]]);
});

test('from the editor, Use fills the selected text of the open design', async () => {
  const app = await openEditor(buildOptions([{}]));
  await selectLayer('Text: Flat 30% Off');
  await pressButton('Ideas');

  await pressButton(`Use: ${HEADLINE}`);

  expect(await readStoredDrafts(app)).toHaveLength(1);
  expect(await readStoredLayer(app, 'body')).toMatchObject({ text: HEADLINE });
});

test('a report names the reply and the reason', async () => {
  const { backend } = await openAssistant([{}]);
  await pressButton('Report this reply');

  await selectOption('Offensive or unsafe');
  await pressButton('Send report');

  expect(backend.records.reports).toMatchObject([
    { target: { messageId: backend.records.chatMessages[0].id }, reason: 'offensive' },
  ]);
});

test('clearing the chat deletes its messages', async () => {
  const { backend } = await openAssistant([{}]);

  await pressButton('Clear chat');
  await pressButton('Delete messages');

  expect(backend.records.chatMessages).toEqual([]);
  expect(screen.getByText('What do you need today?')).toBeOnTheScreen();
});

function reportHeight(testId, height) {
  const layout = { x: 0, y: 0, width: 360, height };
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}

test('a reply that is taller than the list opens at its first line', async () => {
  await openAssistant([{}]);
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  reportHeight('chat-messages', 400);
  reportHeight('chat-reply', 650);

  expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 250, animated: false });
});

test('a list that the user has dragged keeps its position when its height changes', async () => {
  await openAssistant([{}]);
  reportHeight('chat-reply', 650);
  fireEvent(screen.getByTestId('chat-messages'), 'scrollBeginDrag', { nativeEvent: {} });
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset').mockClear();

  reportHeight('chat-messages', 200);

  expect(scrollToOffset).not.toHaveBeenCalled();
});
