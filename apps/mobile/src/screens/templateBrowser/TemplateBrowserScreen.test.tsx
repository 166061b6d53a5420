import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_TEMPLATES } from '../../../dev/inMemoryBackend';
import { advanceTime, renderApp } from '../../../test/renderApp';

const REFUSAL = { status: 422, code: 'invalid_request' };

async function openBrowser(filter) {
  const app = await renderApp();
  app.backend.records.templates = Array.from({ length: 35 }, (_, index) => ({
    ...SAMPLE_TEMPLATES[0],
    id: `offer-${index}`,
    title: `Offer ${index}`,
  }));
  await app.navigate('TemplateBrowser', { title: 'Offers', filter });
  return app;
}

function countCards() {
  return screen.queryAllByRole('button', { name: /^Offer \d+$/ }).length;
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('template-grid'), 'endReached');
  await advanceTime();
}

test('scrolling to the end adds the next page to the first 30 templates', async () => {
  await openBrowser({ contentType: 'offer' });
  expect(countCards()).toBe(30);

  await scrollToEnd();

  expect(countCards()).toBe(35);
});

test('nothing is requested after the last page', async () => {
  const { backend } = await openBrowser({ contentType: 'offer' });
  await scrollToEnd();
  const requestCount = backend.listRequests('listTemplates').length;

  await scrollToEnd();

  expect(backend.listRequests('listTemplates')).toHaveLength(requestCount);
});

test('a page that failed can be retried', async () => {
  const { backend } = await openBrowser({ contentType: 'offer' });
  backend.failNextCall('listTemplates', REFUSAL);
  await scrollToEnd();
  expect(countCards()).toBe(30);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();

  expect(countCards()).toBe(35);
});

test('a page that was reached offline loads on reconnect', async () => {
  const { setOnline } = await openBrowser({ contentType: 'offer' });
  await setOnline(false);
  await scrollToEnd();
  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();

  await setOnline(true);

  expect(countCards()).toBe(35);
});

test('when no template matches, clearing the filters shows all templates', async () => {
  await openBrowser({ categoryId: 'salon' });
  expect(screen.getByText('No templates match')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'All templates' })).toBeOnTheScreen();
  expect(countCards()).toBe(30);
});
