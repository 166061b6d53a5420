import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDesign } from '../../test/fixtures';
import { createDraftStorage } from './draftStorage';
import { listVisibleDrafts, loadDraftStore } from './draftStore';

beforeEach(() => AsyncStorage.clear());

function loadDrafts() {
  return loadDraftStore(createDraftStorage('user-1'), jest.fn());
}

async function saveDrafts(...designs) {
  const drafts = await loadDrafts();
  for (const design of designs) {
    await drafts.getState().saveDraft(design);
  }
  return drafts;
}

function listVisibleIds(drafts) {
  return listVisibleDrafts(drafts.getState().records).map(({ design }) => design.id);
}

test('a saved draft survives a relaunch, still waiting to be sent', async () => {
  const design = buildDesign({ title: '<b>A&B</b> "\'; --' });
  await saveDrafts(design);

  const { records } = (await loadDrafts()).getState();

  expect(records[design.id]).toEqual({
    design: { ...design, updatedAt: expect.any(String) },
    pendingChange: 'save',
    editId: expect.any(String),
    baseUpdatedAt: null,
  });
});

test('each draft is a stored value of its own', async () => {
  await saveDrafts(buildDesign({ id: 'first' }), buildDesign({ id: 'second' }));

  expect(await AsyncStorage.getAllKeys()).toEqual([
    'account:user-1:draft:first',
    'account:user-1:draft:second',
  ]);
});

test.each([
  ['truncated', '{"formatVersion":1,"design":{"id'],
  ['without layers', '{"formatVersion":1,"design":{"layersJson":{"version":1}}}'],
  ['of a newer record format', '{"formatVersion":2}'],
  ['of a newer document version', '{"formatVersion":1,"design":{"layersJson":{"version":2}}}'],
])('a record that is %s costs no other draft, and stays in storage', async (_, json) => {
  await saveDrafts(buildDesign({ id: 'intact' }));
  await AsyncStorage.setItem('account:user-1:draft:unreadable', json);

  const drafts = await loadDrafts();

  expect(listVisibleIds(drafts)).toEqual(['intact']);
  expect(drafts.getState().unreadableIds).toEqual(['unreadable']);
  expect(await AsyncStorage.getItem('account:user-1:draft:unreadable')).toBe(json);
});

test('a draft that cannot be stored fails the save and stays in memory', async () => {
  const drafts = await loadDrafts();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

  const save = drafts.getState().saveDraft(buildDesign({ id: 'unstored' }));

  await expect(save).rejects.toMatchObject({ code: 'storageFull' });
  expect(listVisibleIds(drafts)).toEqual(['unstored']);
});

test('an edit is newer than a version from a faster clock', async () => {
  const drafts = await loadDrafts();
  const design = buildDesign({ updatedAt: '2999-01-01T00:00:00.000Z' });
  await drafts.getState().putRecord({ design, pendingChange: null });

  await drafts.getState().saveDraft(design);

  expect(drafts.getState().records[design.id].design.updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

test('a deleted draft stays hidden after a relaunch', async () => {
  const design = buildDesign();
  await (await saveDrafts(design)).getState().deleteDraft(design);

  expect(listVisibleIds(await loadDrafts())).toEqual([]);
});

test('drafts are listed most recently changed first', async () => {
  const drafts = await loadDrafts();
  const design = buildDesign({ id: 'older' });
  await drafts.getState().putRecord({ design, pendingChange: null });

  await drafts.getState().saveDraft(buildDesign({ id: 'newer' }));

  expect(listVisibleIds(drafts)).toEqual(['newer', 'older']);
});

test('a value that fails its whole batch costs no other draft', async () => {
  await saveDrafts(buildDesign({ id: 'oversized' }), buildDesign({ id: 'intact' }));
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));

  expect(listVisibleIds(await loadDrafts())).toEqual(['intact']);
});

test('a draft that could not be stored is stored by a retry', async () => {
  const drafts = await loadDrafts();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  await Promise.allSettled([drafts.getState().saveDraft(buildDesign({ id: 'unstored' }))]);

  await drafts.getState().retryWrites();

  expect(listVisibleIds(await loadDrafts())).toEqual(['unstored']);
});

test('a late autosave does not undo a deletion', async () => {
  const design = buildDesign();
  const drafts = await saveDrafts(design);
  await drafts.getState().deleteDraft(design);

  await drafts.getState().saveDraft(design);

  expect(listVisibleIds(drafts)).toEqual([]);
});
