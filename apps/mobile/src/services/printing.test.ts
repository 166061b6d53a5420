import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';

import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const LETTER_HEIGHT_PERCENT = (100 * 11) / 8.5;

function createPoster({ name = 'poster.png', height = 1350 } = {}) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array([1, 2, 3]));
  return { uri: file.uri, width: 1080, height, format: 'png' };
}

function getPrintedHtml() {
  return jest.mocked(printAsync).mock.calls[0][0].html;
}

function rejectPrintWith(code) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('the page embeds the image as base64', async () => {
  await printing.printImage(createPoster());

  expect(getPrintedHtml()).toContain('<img src="data:image/png;base64,AQID"');
});

test.each([1080, 1350, 1920])('a 1080×%i poster fits on one page', async (height) => {
  await printing.printImage(createPoster({ height }));

  const topPercent = Number(/padding-top: ([\d.]+)%/.exec(getPrintedHtml())[1]);
  const widthPercent = Number(/ width: ([\d.]+)%/.exec(getPrintedHtml())[1]);
  expect(widthPercent).toBeLessThanOrEqual(100);
  expect(topPercent + (widthPercent * height) / 1080).toBeLessThan(LETTER_HEIGHT_PERCENT);
});

test('markup in the file name does not reach the page', async () => {
  await printing.printImage(createPoster({ name: `<b>A&B "'; --.png` }));

  expect(getPrintedHtml()).not.toContain('A&B');
});

test('cancelling the print dialog on iOS is not an error', async () => {
  rejectPrintWith('ERR_PRINT_INCOMPLETE');

  await expect(printing.printImage(createPoster())).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  rejectPrintWith('ERR_PRINTING_JOB_FAILED');

  await expect(printing.printImage(createPoster())).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('a double tap opens one print dialog', async () => {
  await Promise.all([printing.printImage(createPoster()), printing.printImage(createPoster())]);

  expect(printAsync).toHaveBeenCalledTimes(1);
});
