import { fireEvent, screen } from '@testing-library/react-native';

import { imagesByUri, SIGNATURES } from '../../../test/fakeImageManipulator';
import { createPickedPhoto } from '../../../test/fixtures';
import { fillField, pressButton, selectOption } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

const NAME_LABEL = 'Business name (required)';

async function openNewKit() {
  const app = await renderApp();
  await app.navigate('BrandKit', {});
  return app;
}

async function openSavedKit(fields = {}) {
  const app = await renderApp({ brandKits: [fields] });
  await app.navigate('BrandKit', { brandKitId: app.backend.records.brandKits[0].id });
  return app;
}

async function pickWordmark(device) {
  device.pickImageResult = createPickedPhoto({
    signature: SIGNATURES.png,
    width: 1280,
    height: 320,
  });
  await pressButton('Add a logo');
}

function zoomIn(stepCount) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

function getLastImage() {
  return [...imagesByUri.values()].at(-1);
}

test('a new kit becomes the active one', async () => {
  await openNewKit();

  await fillField(NAME_LABEL, 'Meera Salon');
  await pressButton('Save brand kit');

  expect(await screen.findByLabelText('Switch brand, Meera Salon')).toBeOnTheScreen();
});

test('an edit replaces the kit with normalized values', async () => {
  const { backend } = await openSavedKit();

  await fillField('Phone', '0452-2345678');
  await fillField('E-mail', ' Owner@Example.COM ');
  await fillField('Website', 'samplecafe.example');
  await selectOption('Teal');
  await pressButton('Save brand kit');

  expect(backend.records.brandKits).toMatchObject([
    {
      name: 'Sample Cafe',
      phone: '+914522345678',
      email: 'owner@example.com',
      website: 'https://samplecafe.example',
      primaryColor: '#0F6E70',
    },
  ]);
});

test('a script as the website is a field error', async () => {
  const { backend } = await openSavedKit();

  await fillField('Website', 'javascript:alert(1)');
  await pressButton('Save brand kit');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a website/);
  expect(backend.listRequests('saveBrandKit')).toEqual([]);
});

test('a kit beyond the limit is refused, and keeps the typed text', async () => {
  const app = await renderApp({ brandKits: Array.from({ length: 100 }, () => ({})) });
  await app.navigate('BrandKit', {});

  await fillField(NAME_LABEL, 'Meera Salon');
  await pressButton('Save brand kit');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 100 brand kits/);
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Meera Salon');
});

test('leaving an unchanged kit asks nothing', async () => {
  await openSavedKit();

  await pressButton('Back');

  expect(screen.queryByText('Edit brand kit')).toBeNull();
});

test('cancelling the question on leaving keeps the typed text', async () => {
  await openSavedKit();
  await fillField('Tagline', 'Since 1998');

  await pressButton('Back');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Tagline')).toHaveDisplayValue('Since 1998');
});

test('discarding leaves without saving', async () => {
  const { backend } = await openSavedKit();
  await fillField('Tagline', 'Since 1998');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.queryByText('Edit brand kit')).toBeNull();
  expect(backend.listRequests('saveBrandKit')).toEqual([]);
});

test('a kit that no longer exists shows no form', async () => {
  const { navigate } = await renderApp();

  await navigate('BrandKit', { brandKitId: 'deleted-kit' });

  expect(screen.getByText('This kit is gone')).toBeOnTheScreen();
});

test('a cropped logo is uploaded and saved with the kit', async () => {
  const { backend, device } = await openSavedKit();
  await pickWordmark(device);

  await pressButton('Use this logo');
  await pressButton('Save brand kit');

  const { media, brandKits } = backend.records;
  expect(media).toMatchObject([{ purpose: 'logo' }]);
  expect(brandKits[0].logoPath).toBe(`/media/${media[0].id}`);
});

test('zooming in crops the logo square', async () => {
  await pickWordmark((await openSavedKit()).device);

  zoomIn(20);
  await pressButton('Use this logo');

  const { width, height } = getLastImage();
  expect(Math.abs(width - height)).toBeLessThanOrEqual(1);
});

test('Fit whole logo keeps all of a wide wordmark', async () => {
  await pickWordmark((await openSavedKit()).device);
  zoomIn(5);

  await pressButton('Fit whole logo');
  await pressButton('Use this logo');

  expect(getLastImage()).toMatchObject({ signature: SIGNATURES.png, width: 640, height: 160 });
});

test('a logo can be removed', async () => {
  const { backend } = await openSavedKit({
    logoPath: '/media/00000000-0000-4000-8000-000000000001',
  });

  await pressButton('Change or remove the logo');
  await pressButton('Remove logo');
  await pressButton('Save brand kit');

  expect(backend.records.brandKits).toMatchObject([{ logoPath: null }]);
});

test('denied photo access links to Settings', async () => {
  const { device } = await openSavedKit();
  device.pickImageResult = { status: 'denied' };

  await pressButton('Add a logo');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
