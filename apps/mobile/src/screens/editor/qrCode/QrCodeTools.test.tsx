import { screen } from '@testing-library/react-native';

import { openEditor, readStoredDrafts } from '../../../../test/editorActions';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/formActions';

const HIDDEN = { includeHiddenElements: true };

async function addPaymentCode() {
  await openEditor();
  await pressButton('QR code');
  await selectOption('UPI');
}

async function readStoredCode(app) {
  const [design] = await readStoredDrafts(app);
  return design.layersJson.scenes[0].layers.find(({ kind }) => kind === 'qrCode');
}

test('a code whose field is empty names the field', async () => {
  await addPaymentCode();

  expect(screen.getByText('Hidden until your brand kit has a UPI ID.')).toBeOnTheScreen();
});

test('a hidden code appears once its field is filled in', async () => {
  await addPaymentCode();

  await pressButton('Add UPI ID');
  await fillField('UPI ID (for a “Scan to pay” code)', 'cafe@okbank');
  await pressButton('Save brand kit');

  expect(await screen.findByTestId(/-modules$/, HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByTestId('hidden-qr-code', HIDDEN)).toBeNull();
});

test('a code is hidden while the brand is switched off', async () => {
  await addPaymentCode();

  await toggleSwitch('Show brand');

  expect(screen.getByText('Hidden while your brand is switched off.')).toBeOnTheScreen();
});

test('duplicates of a code stop at the edge of the canvas', async () => {
  const app = await openEditor({ brandKits: [{ phone: '+919000000012' }] });
  await pressButton('QR code');

  for (let count = 0; count < 4; count++) {
    await pressButton('Duplicate');
  }

  const [design] = await readStoredDrafts(app);
  const { x, width } = design.layersJson.scenes[0].layers.at(-1);
  expect(x + width).toBeCloseTo(1080);
});

test('a code cannot be made too small to scan', async () => {
  const app = await openEditor({ brandKits: [{ phone: '+919000000012' }] });
  await pressButton('QR code');
  await openTab('Position');

  await pressButton('Make smaller');

  expect(await readStoredCode(app)).toMatchObject({ width: 240 });
});
