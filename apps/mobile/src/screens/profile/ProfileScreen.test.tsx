import { screen } from '@testing-library/react-native';

import { buildDesign } from '../../../test/fixtures';
import { fillField, openTab, pressButton, selectOption } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { createDraftStorage } from '../../state/draftStorage';

const TWO_KITS = { brandKits: [{}, { id: 'meera', name: 'Meera Salon' }] };

async function openProfile(options = {}) {
  const app = await renderApp(options);
  await openTab('Profile');
  return app;
}

/** The launch's sync is refused, so the draft is still unsynced when Profile has opened. */
function openProfileWithUnsyncedDraft(options = {}) {
  return openProfile({
    beforeLaunch: async ({ backend }) => {
      const record = { design: buildDesign(), pendingChange: 'save' };
      await createDraftStorage(backend.records.users[0].id).writeRecord(record);
      backend.failNextCall('saveDesign', { status: 422, code: 'invalid_request' });
    },
    ...options,
  });
}

async function deleteMeeraKit() {
  await pressButton('Options for Meera Salon');
  await pressButton('Delete');
  await pressButton('Delete brand kit');
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

function querySignIn() {
  return screen.queryByRole('button', { name: 'Send code' });
}

test('Profile shows the number, the plan and the balance', async () => {
  await openProfile({ creditBalance: 38 });

  expect(screen.getByText('+91 90000 00012')).toBeOnTheScreen();
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(screen.getByText('38')).toBeOnTheScreen();
});

test('an added kit is listed', async () => {
  await openProfile();

  await pressButton('Add a brand kit');
  await fillField('Business name (required)', 'Udaan Classes');
  await pressButton('Save brand kit');

  expect(screen.getByRole('button', { name: 'Edit Udaan Classes' })).toBeOnTheScreen();
});

test('a long list of kits is collapsed until it is expanded', async () => {
  await openProfile({ brandKits: [1, 2, 3, 4, 5, 6].map((index) => ({ name: `Kit ${index}` })) });
  expect(screen.queryByText('Kit 6')).toBeNull();

  await pressButton('Show all 6 kits');

  expect(screen.getByText('Kit 6')).toBeOnTheScreen();
});

test('another kit can become the default', async () => {
  const { records } = (await openProfile(TWO_KITS)).backend;

  await pressButton('Options for Meera Salon');
  await pressButton('Set as default');

  expect(screen.getByLabelText('Edit Meera Salon, the default kit')).toBeOnTheScreen();
  expect(records.users[0].defaultBrandKitId).toBe('meera');
});

test('a deleted kit leaves the list and the server', async () => {
  const { records } = (await openProfile(TWO_KITS)).backend;

  await deleteMeeraKit();

  expect(screen.queryByText('Meera Salon')).toBeNull();
  expect(records.brandKits).toMatchObject([{ name: 'Sample Cafe' }]);
});

test('a kit that is deleted offline leaves the list, and the server on reconnect', async () => {
  const app = await openProfile(TWO_KITS);
  await app.setOnline(false);

  await deleteMeeraKit();
  expect(screen.queryByRole('button', { name: 'Options for Meera Salon' })).toBeNull();

  await app.setOnline(true);
  expect(app.backend.records.brandKits).toMatchObject([{ name: 'Sample Cafe' }]);
});

test('the business type can be changed', async () => {
  const { records } = (await openProfile()).backend;

  await pressButton('Business type, Restaurant');
  await selectOption('Salon');

  expect(records.users[0].categoryId).toBe('salon');
});

test('signing out revokes the refresh token and opens Sign-in', async () => {
  const { backend, device } = await openProfile();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(querySignIn()).toBeOnTheScreen();
  expect(backend.records.userIdsByRefreshToken.size).toBe(0);
  expect(device.revocationQueue).toEqual([]);
});

test('a sign-out without a connection is revoked after a relaunch and a reconnect', async () => {
  const app = await openProfile();
  await app.setOnline(false);
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await app.relaunch();
  expect(app.backend.records.userIdsByRefreshToken.size).toBe(1);

  await app.setOnline(true);

  expect(app.backend.records.userIdsByRefreshToken.size).toBe(0);
});

test('signing out first syncs an unsynced draft', async () => {
  const { records } = (await openProfileWithUnsyncedDraft()).backend;
  expect(records.designs).toEqual([]);

  await pressButton('Sign out');

  expect(records.designs).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Yes, sign out' })).toBeOnTheScreen();
});

test('signing out warns of a draft that cannot be synced', async () => {
  await openProfileWithUnsyncedDraft({ isOnline: false });

  await pressButton('Sign out');

  expect(screen.getByText(/^1 change is only on this phone/)).toBeOnTheScreen();
});

test('deletion states the 30 days, the lost credits and the subscription', async () => {
  await openProfile({ creditBalance: 38 });

  await pressButton('Delete account');

  expect(screen.getByText(/within 30 days/)).toBeOnTheScreen();
  expect(screen.getByText('You lose your 38 credits.')).toBeOnTheScreen();
  expect(screen.getByText(/keeps billing until you cancel/)).toBeOnTheScreen();
});

test('a confirmed deletion removes the account and opens Sign-in', async () => {
  const { records } = (await openProfile()).backend;

  await deleteAccount();

  expect(records.users).toEqual([]);
  expect(querySignIn()).toBeOnTheScreen();
});

test('a deletion that failed says so and keeps the session', async () => {
  const { backend, device } = await openProfile();
  backend.failNextCall('deleteAccount');

  await deleteAccount();

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(device.tokens).not.toBeNull();
});

test('a deletion with an expired session says that nothing was deleted', async () => {
  const { backend } = await openProfile();
  backend.revokeSessions();

  await deleteAccount();

  expect(screen.getByText(/the account was not deleted/)).toBeOnTheScreen();
});
