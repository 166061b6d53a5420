import { notificationAsync } from 'expo-haptics';

import { exportPoster, openEditor } from '../../../test/editorActions';
import { pressButton } from '../../../test/formActions';

test('a copied caption is confirmed with a haptic', async () => {
  const { device } = await openEditor();
  await exportPoster('JPG');

  await pressButton('Copy caption');

  expect(device.clipboardText).toContain('Sample Cafe');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
