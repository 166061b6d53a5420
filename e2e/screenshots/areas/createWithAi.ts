import type { AppDriver, Area } from '../appDriver';
import type { AccountOptions } from '../sampleData';

const JOB = 'GET /ai/jobs/[^/]+';

async function openForm(app: AppDriver, options?: AccountOptions): Promise<void> {
  await app.launch(options);
  await app.openTab('CreateWithAi');
}

async function requestPosters(app: AppDriver): Promise<void> {
  await app.fill('ai.prompt.label', app.variant.prompt);
  await app.press('ai.generate');
}

export const CREATE_WITH_AI: Area = {
  filledScenes: {
    async results(app) {
      await openForm(app);
      await app.capture('aiForm-empty');
      await app.captureSheet('ai.category.label', 'aiCategorySheet-filled');
      await app.captureSheet('ai.language.label', 'aiLanguageSheet-filled');
      await app.fill('ai.prompt.label', app.variant.prompt);
      await app.capture('aiForm-filled');
      app.network.override(JOB, { status: 'running' });
      await app.press('ai.generate');
      await app.waitForText('ai.job.running.body');
      await app.capture('aiJob-running');
      app.network.restore(JOB);
      await app.waitForText('ai.results.open');
      await app.capture('aiJob-filled');
      await app.press('ai.results.enlarge');
      await app.capture('aiResultSheet-filled');
      await app.press('ai.results.report');
      await app.press('ai.report.reasons.poor_quality', 'radio');
      await app.capture('reportSheet-filled');
      app.network.fail('POST /reports');
      await app.press('ai.report.send');
      await app.capture('reportSheet-error');
      await app.closeSheet();
      await app.goBack();
      await app.fill('ai.prompt.label', 'Another offer for Monday');
      await app.scrollBy(2000);
      await app.capture('aiRecent-filled');
      await app.page.getByRole('button', { name: app.variant.prompt }).last().click();
      await app.captureSheet('ai.job.editPrompt', 'replacePromptSheet-filled');
      await app.network.setOnline(false);
      await app.capture('aiJob-offline');
    },
    async locks(app) {
      await openForm(app, { plan: 'free' });
      await app.fill('ai.prompt.label', app.variant.prompt);
      await app.scrollBy(2000);
      await app.capture('aiForm-locked');
      await app.captureSheet('ai.generate', 'aiForm-insufficientCredits');
    },
  },
  otherScenes: {
    async formRequests(app) {
      app.network.fail('GET /ai/jobs');
      await openForm(app);
      await app.waitForText('common.inlineLoadFailure.aiJobs.failed');
      await app.scrollBy(2000);
      await app.capture('aiRecent-error');
      app.network.hold('POST /ai/jobs');
      await requestPosters(app);
      await app.capture('aiForm-loading');
      app.network.fail('POST /ai/jobs');
      await app.capture('aiForm-error');
      app.network.fail('POST /ai/jobs', 422, 'prompt_blocked');
      await app.press('ai.generate');
      await app.capture('aiForm-blocked');
      await app.fill('ai.prompt.label', app.variant.prompt.repeat(20));
      await app.capture('aiForm-invalid');
      await app.fill('ai.prompt.label', app.variant.prompt);
      await app.network.setOnline(false);
      await app.scrollBy(2000);
      await app.capture('aiForm-offline');
    },
    async jobRequests(app) {
      await app.page.clock.install();
      await openForm(app);
      await app.waitUntilIdle();
      app.network.hold('GET /ai/jobs');
      app.network.override(JOB, { status: 'running' });
      await requestPosters(app);
      await app.waitForText('ai.job.running.body');
      await app.network.setOnline(false);
      await app.capture('aiJob-runningOffline');
      await app.network.setOnline(true);
      await app.page.clock.fastForward('02:05');
      await app.waitForText('ai.job.timedOut.title');
      await app.capture('aiJob-timedOut');
      app.network.override(JOB, { status: 'failed', balance: 20 });
      app.network.override('GET /credits', { balance: 20 });
      await app.press('ai.job.retry');
      await app.waitForText('ai.job.failed.body');
      await app.capture('aiJob-failed');
    },
    async recentJobs(app) {
      const account = await app.launch();
      const job = await account.callApi<{ id: string }>(
        'POST',
        '/ai/jobs',
        {
          prompt: app.variant.prompt,
          categoryId: 'restaurant',
          language: 'en',
          style: 'bold',
          aspect: '9:16',
        },
        { 'Idempotency-Key': crypto.randomUUID() },
      );
      const failedJob = { ...job, id: crypto.randomUUID(), status: 'failed', resultUrls: [] };
      const runningJob = { ...job, status: 'running', resultUrls: [] };
      app.network.override('GET /ai/jobs', { items: [runningJob, failedJob] });
      await app.openTab('CreateWithAi');
      await app.scrollBy(2000);
      await app.capture('aiRecent-runningAndFailed');
      app.network.fail(JOB);
      await app.page.getByText(app.getText('ai.recent.running')).click();
      await app.waitForText('common.loadFailed.title');
      await app.capture('aiJob-error');
      app.network.hold('GET /ai/jobs/*/results/*');
      app.network.restore(JOB);
      await app.press('common.retry');
      await app.waitForText('ai.results.open');
      await app.capture('aiJob-loading');
      app.network.restore('GET /ai/jobs/*/results/*');
      await app.capture('aiJob-storySize');
    },
  },
};
