import type { AppDriver, Area } from '../appDriver';
import { INVALID_CURSOR } from '../network';

async function openAssistant(app: AppDriver): Promise<void> {
  await app.launch();
  await app.openTab('CreateWithAi');
  await app.press('assistant.open');
}

export const ASSISTANT: Area = {
  filledScenes: {
    async chat(app) {
      await openAssistant(app);
      await app.waitForText('assistant.empty.title');
      await app.capture('assistant-empty');
      app.network.hold('POST /assistant/messages');
      await app.fill('assistant.message', app.variant.prompt);
      await app.capture('assistant-typed');
      await app.press('assistant.send');
      await app.capture('assistant-sending');
      app.network.restore('POST /assistant/messages');
      await app.find('button', 'assistant.report').waitFor();
      await app.capture('assistant-filled');
      await app.captureSheet('assistant.clear.open', 'clearChatSheet-filled');
      await app.captureSheet('assistant.report', 'reportSheet-empty');
      await app.network.setOnline(false);
      await app.capture('assistant-offline');
    },
    async locks(app) {
      await app.launch({ plan: 'free' });
      await app.openTab('CreateWithAi');
      await app.press('assistant.openLocked');
      await app.waitForText('assistant.locked.title');
      await app.capture('assistant-locked');
    },
  },
  otherScenes: {
    async paging(app) {
      const { callApi } = await app.launch();
      const message = { text: app.variant.prompt, language: app.variant.language };
      const headers = { 'Idempotency-Key': crypto.randomUUID() };
      await callApi('POST', '/assistant/messages', message, headers);
      app.network.override('GET /assistant/messages', { nextCursor: INVALID_CURSOR });
      await app.openTab('CreateWithAi');
      await app.press('assistant.open');
      await app.waitForText('common.inlineLoadFailure.chat.failed');
      await app.capture('assistant-pageError', () =>
        app.find('button', 'common.retry').scrollIntoViewIfNeeded(),
      );
    },
    async requests(app) {
      app.network.hold('GET /assistant/messages');
      await openAssistant(app);
      await app.capture('assistant-loading');
      app.network.fail('GET /assistant/messages');
      await app.waitForText('common.loadFailed.title');
      await app.capture('assistant-error');
      await app.network.setOnline(false);
      await app.press('common.retry');
      await app.capture('assistant-offlineWithoutCache');
      app.network.restore('GET /assistant/messages');
      await app.network.setOnline(true);
      app.network.fail('POST /assistant/messages');
      await app.press('assistant.starters.slowDays');
      await app.waitForText('common.errors.unknown');
      await app.capture('assistant-sendError');
      await app.fill('assistant.message', app.variant.prompt.repeat(20));
      await app.capture('assistant-invalid');
    },
  },
};
