import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const POSTER = { uri: 'file:///cache/poster.jpg', width: 1080, height: 1350, format: 'jpg' };

test('a poster is shared as a local file with its MIME type', async () => {
  await sharing.shareFile(POSTER);

  expect(shareAsync).toHaveBeenCalledWith(POSTER.uri, { mimeType: 'image/jpeg' });
});

test('a video is shared with its MIME type', async () => {
  await sharing.shareFile({ uri: 'file:///documents/video.mp4', format: 'mp4' });

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/video.mp4', { mimeType: 'video/mp4' });
});

test('a double tap opens one sheet and gives no error', async () => {
  await Promise.all([sharing.shareFile(POSTER), sharing.shareFile(POSTER)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('sharing again after a cancelled sheet opens a second one', async () => {
  // Both platforms resolve on cancel.
  await sharing.shareFile(POSTER);
  await sharing.shareFile(POSTER);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('sharing works again after a failure', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(sharing.shareFile(POSTER)).rejects.toThrow('Failed to share');

  await sharing.shareFile(POSTER);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
