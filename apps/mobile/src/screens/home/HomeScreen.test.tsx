import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/formActions';
import { getRowCard, pressRowCard } from '../../../test/homeRows';
import { advanceTime, renderApp } from '../../../test/renderApp';

const ROW = 'For restaurants';
const REFUSAL = { status: 422, code: 'invalid_request' };

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

function queryPreviewText(title, text) {
  const card = getRowCard(ROW, title);
  return within(card).queryByText(text, { includeHiddenElements: true });
}

function renderWithDiwaliOn(date, fields = {}) {
  return renderApp({
    beforeLaunch: ({ backend: { records } }) => {
      records.occasions = records.occasions.map((occasion) =>
        occasion.id === 'diwali'
          ? { ...occasion, date, thumbnailUrl: '/diwali.webp', ...fields }
          : occasion,
      );
    },
  });
}

test("the user's category follows the picks", async () => {
  await renderApp({ categoryId: 'restaurant' });

  expect(listHeadings()).toEqual(['Today’s picks', 'For restaurants', 'Browse by business']);
});

test('a category without templates has no row', async () => {
  await renderApp();

  expect(listHeadings().filter((heading) => heading.startsWith('For '))).toEqual([
    'For restaurants',
  ]);
});

test('without a category, the businesses come after the picks', async () => {
  await renderApp({ categoryId: null });

  expect(listHeadings()).toEqual(['Today’s picks', 'Browse by business', 'For restaurants']);
});

test("the picks change at the phone's midnight", async () => {
  jest.setSystemTime(new Date(2030, 9, 25, 23, 59, 50));
  const { backend } = await renderApp();

  await advanceTime(10_000);

  const queries = backend.listRequests('listTemplates').map(({ query }) => query);
  expect(queries.filter(({ pickDate }) => pickDate)).toEqual([
    { pickDate: '2030-10-25', categoryId: 'restaurant', language: 'en' },
    { pickDate: '2030-10-26', categoryId: 'restaurant', language: 'en' },
  ]);
});

test('the search field opens the browser with the keyboard up', async () => {
  await renderApp();

  await pressButton('Search offers, festivals, wishes');

  expect(screen.getByLabelText('Search templates')).toHaveProp('autoFocus', true);
});

test('an upcoming festival has a row of greetings', async () => {
  await renderWithDiwaliOn('2030-10-26');

  expect(getRowCard('Diwali greetings', 'Happy Diwali')).toBeOnTheScreen();
});

test("a festival that the language's speakers do not observe is not on Home", async () => {
  await renderWithDiwaliOn('2030-10-26', { isObserved: false });

  expect(screen.queryByText(/^Diwali/)).toBeNull();
});

test('an approximate date says that it may vary', async () => {
  await renderWithDiwaliOn('2030-10-26', { isDateApproximate: true });

  expect(screen.getByText('Sat, 26 Oct · may vary')).toBeOnTheScreen();
});

test('a business without templates has no shortcut', async () => {
  await renderApp();

  expect(screen.getByLabelText('Restaurant')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Salon')).toBeNull();
});

test('a content type has a row only if it has templates', async () => {
  await renderApp({
    beforeLaunch: ({ backend: { records } }) => {
      records.templates.push({ ...records.templates[0], id: 'quote', contentType: 'quote' });
    },
  });

  expect(listHeadings()).toContain('Quotes to share');
  expect(listHeadings()).not.toContain('Good morning');
});

test('a language without templates suggests another', async () => {
  await renderApp({ language: 'ur' });

  expect(screen.getByText(/no templates in Urdu/)).toBeOnTheScreen();
});

test('the header shows the credit balance', async () => {
  await renderApp({ creditBalance: 42 });

  expect(screen.getByLabelText('42 credits')).toBeOnTheScreen();
});

test('switching the brand changes the previews', async () => {
  await renderApp({ brandKits: [{ name: 'Malli' }, { name: 'Meera' }] });
  expect(queryPreviewText('Weekend Thali', 'Malli')).not.toBeNull();

  await pressButton('Switch brand, Malli');
  await selectOption('Meera');

  expect(queryPreviewText('Weekend Thali', 'Meera')).not.toBeNull();
  expect(queryPreviewText('Weekend Thali', 'Malli')).toBeNull();
});

test('without a brand kit, the header invites the user to add one', async () => {
  await renderApp({
    beforeLaunch: ({ backend }) => {
      backend.records.brandKits = [];
    },
  });

  expect(screen.getByRole('button', { name: 'Add your brand' })).toBeOnTheScreen();
});

test('switching the language saves it and shows its templates', async () => {
  const { backend } = await renderApp();

  await pressButton('Poster language, English');
  await selectOption('Tamil');

  expect(getRowCard(ROW, 'சிறப்பு விருந்து')).toBeOnTheScreen();
  expect(backend.records.users[0].language).toBe('ta');
});

test('a language change that is refused is reported and undone', async () => {
  const { backend } = await renderApp();
  backend.failNextCall('updateProfile', REFUSAL);

  await pressButton('Poster language, English');
  await selectOption('Tamil');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Poster language, English' })).toBeOnTheScreen();
});

test('a festival without templates is not shown', async () => {
  await renderWithDiwaliOn('2030-10-26');

  expect(screen.getByRole('button', { name: 'Diwali, Sat, 26 Oct' })).toBeOnTheScreen();
  expect(screen.queryByText('Holi')).toBeNull();
});

test('a festival opens its templates', async () => {
  const { backend } = await renderWithDiwaliOn('2030-10-26');

  await pressButton(/^Diwali, /);

  expect(backend.listRequests('listTemplates').at(-1).query).toEqual({
    occasionId: 'diwali',
    language: 'en',
  });
});

test('"Tomorrow" becomes "Today" at midnight while the app is open', async () => {
  jest.setSystemTime(new Date(2030, 9, 25, 23, 59, 50));
  await renderWithDiwaliOn('2030-10-26');
  expect(screen.getByRole('button', { name: 'Diwali, Tomorrow' })).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Diwali, Today' })).toBeOnTheScreen();
});

test('a cached festival drops off once it has passed', async () => {
  jest.setSystemTime(new Date(2030, 9, 26, 23, 59, 50));
  const { setOnline } = await renderWithDiwaliOn('2030-10-26');
  expect(listHeadings()).toContain('Festivals coming up');
  await setOnline(false);

  await advanceTime(10_000);

  expect(listHeadings()).not.toContain('Festivals coming up');
});

test('after a launch offline, Home shows the templates that it last had', async () => {
  const { relaunch, setOnline } = await renderApp();
  await setOnline(false);

  await relaunch();

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(getRowCard(ROW, 'Weekend Thali')).toBeOnTheScreen();
});

test('offline with nothing cached, Home loads on reconnect', async () => {
  const { setOnline } = await renderApp({ isOnline: false });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  await setOnline(true);

  expect(getRowCard(ROW, 'Weekend Thali')).toBeOnTheScreen();
});

test('a row that failed to load can be retried', async () => {
  await renderApp({
    beforeLaunch: ({ backend }) => backend.failNextCall('listTemplates', REFUSAL),
  });

  await pressButton('Try again');

  expect(getRowCard('Today’s picks', 'Weekend Thali')).toBeOnTheScreen();
});

test('pulling down loads new templates', async () => {
  const { backend } = await renderApp();
  const { templates } = backend.records;
  templates.push({ ...templates[0], id: 'new', title: 'Dosa Combo' });

  fireEvent(screen.getByTestId('home-sections'), 'refresh');
  await advanceTime();

  expect(getRowCard(ROW, 'Dosa Combo')).toBeOnTheScreen();
});

test('a template opens in the editor', async () => {
  const { backend } = await renderApp();

  await pressRowCard(ROW, 'Weekend Thali');

  expect(backend.listRequests('getTemplate')).toMatchObject([{ path: { id: 'restaurant-en' } }]);
});

function renderWithVideos() {
  return renderApp({
    beforeLaunch: ({ backend: { records } }) => {
      const videos = records.templates.map((template) => ({
        ...template,
        id: `${template.id}-video`,
        type: 'video',
        durationSec: 12,
      }));
      records.templates = [...records.templates, ...videos];
      records.occasions = records.occasions.map((occasion) => ({
        ...occasion,
        thumbnailUrl: occasion.id === 'diwali' ? '/diwali.webp' : null,
      }));
    },
  });
}

test("the video row has the user's category and the coming festival", async () => {
  await renderWithVideos();

  const cards = within(screen.getByTestId('row-Videos')).getAllByRole('button', { name: /video/ });

  expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Weekend Thali, video, 12 seconds',
    'Happy Diwali, video, 12 seconds',
  ]);
});

test('a video is in no other row than the video row', async () => {
  await renderWithVideos();

  expect(screen.getAllByRole('button', { name: /^Weekend Thali, video/ })).toHaveLength(1);
});

test('a video card shows its duration', async () => {
  await renderWithVideos();

  const card = within(getRowCard('Videos', 'Weekend Thali, video, 12 seconds'));

  expect(card.getByText('0:12', { includeHiddenElements: true })).toBeOnTheScreen();
});
