import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createInMemoryBackend, SAMPLE_TEMPLATES } from '../../dev/inMemoryBackend';
import { buildDesign } from '../../test/fixtures';
import { listDraftTitles, restoreAccount, signInOnNewDevice } from '../../test/openSession';
import { openTemplate } from './openTemplate';
import { queryKeys } from './queryKeys';
import { getAccountStorageKey } from './storageKeys';

const [TEMPLATE] = SAMPLE_TEMPLATES;
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

let backend, services, account;

beforeEach(async () => {
  onlineManager.setOnline(true);
  backend = createInMemoryBackend();
  ({ services, account } = await signInOnNewDevice(backend));
});

async function viewTemplate(id) {
  const template = await openTemplate(account, id);
  // The template is stored after it has opened.
  await new Promise(setImmediate);
  return template;
}

/** Each is about 10 KB, so that 300 of them exceed what one value can hold. */
async function viewTemplates(count) {
  const title = 'x'.repeat(8000);
  backend.records.templates = Array.from({ length: count }, (_, index) => ({
    ...TEMPLATE,
    id: `template-${index}`,
    title,
  }));
  for (const { id } of backend.records.templates) {
    await viewTemplate(id);
  }
}

async function relaunchOffline() {
  backend.setReachable(false);
  onlineManager.setOnline(false);
  account = await restoreAccount(services);
}

function setPremiumUntil(premiumUntil) {
  const user = { ...account.initialUser, isPremium: true, premiumUntil };
  account.queryClient.setQueryData(queryKeys.profile, user);
}

test('300 viewed templates and a draft survive a relaunch with a limit of 2 MB a value', async () => {
  await account.drafts.getState().saveDraft(buildDesign({ title: 'Survivor' }));
  await viewTemplates(300);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const oversizedEntries = entries.filter(([, value]) => value.length > MAX_VALUE_LENGTH);
  await AsyncStorage.multiRemove(oversizedEntries.map(([key]) => key));

  await relaunchOffline();

  expect(listDraftTitles(account)).toEqual(['Survivor']);
  expect(await viewTemplate('template-0')).toMatchObject({ id: 'template-0' });
});

test('the 301st template evicts the one that was viewed longest ago', async () => {
  await viewTemplates(300);
  await viewTemplate('template-0');
  backend.records.templates.push(TEMPLATE);

  await viewTemplate(TEMPLATE.id);

  expect(await account.templates.readTemplate('template-0')).not.toBeNull();
  expect(await account.templates.readTemplate('template-1')).toBeNull();
});

test('a stored template opens without waiting for the server', async () => {
  await viewTemplate(TEMPLATE.id);
  backend.holdNextResponse('getTemplate');

  expect(await viewTemplate(TEMPLATE.id)).toEqual(TEMPLATE);
});

test('a stored template is refreshed for its next opening', async () => {
  await viewTemplate(TEMPLATE.id);
  backend.records.templates = [{ ...TEMPLATE, title: 'Revised' }];

  await viewTemplate(TEMPLATE.id);

  expect(await viewTemplate(TEMPLATE.id)).toMatchObject({ title: 'Revised' });
});

test('a template that was never viewed needs a connection', async () => {
  await relaunchOffline();

  await expect(viewTemplate(TEMPLATE.id)).rejects.toMatchObject({ code: 'unreachable' });
});

test('a stored premium template opens offline during the subscription', async () => {
  await account.templates.storeTemplate({ ...TEMPLATE, tier: 'premium' });
  await relaunchOffline();
  setPremiumUntil('2999-01-01T00:00:00.000Z');

  expect(await viewTemplate(TEMPLATE.id)).toMatchObject({ tier: 'premium' });
});

test('a stored premium template does not open after the subscription has ended', async () => {
  await account.templates.storeTemplate({ ...TEMPLATE, tier: 'premium' });
  await relaunchOffline();
  setPremiumUntil('2020-01-01T00:00:00.000Z');

  await expect(viewTemplate(TEMPLATE.id)).rejects.toMatchObject({ code: 'premium_required' });
});

test('a corrupt template is downloaded again', async () => {
  const key = getAccountStorageKey(account.initialUser.id, `template:${TEMPLATE.id}`);
  await AsyncStorage.setItem(key, '{"formatVersion":1,"template":{"layersJson":{"version":1}}}');

  expect(await viewTemplate(TEMPLATE.id)).toEqual(TEMPLATE);
});

test('a corrupt index is rebuilt from the stored templates', async () => {
  await viewTemplate(TEMPLATE.id);
  await AsyncStorage.setItem(getAccountStorageKey(account.initialUser.id, 'templateIndex'), '[{');

  expect(await account.templates.listImageSources()).toEqual([
    { kind: 'artwork', artworkId: 'sample-hero' },
  ]);
});

test('a template opens although the disk is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

  expect(await viewTemplate(TEMPLATE.id)).toEqual(TEMPLATE);
});
