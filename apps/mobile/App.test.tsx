import { screen } from '@testing-library/react-native';

import { renderApp } from './test/renderApp';

function queryTabBar() {
  return screen.queryByRole('tab', { name: 'Home' });
}

test('a signed-in account opens on the tabs after a relaunch without a connection', async () => {
  const app = await renderApp();

  await app.setOnline(false);
  await app.relaunch();

  expect(queryTabBar()).toBeOnTheScreen();
});
