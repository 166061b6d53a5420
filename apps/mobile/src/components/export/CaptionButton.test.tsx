import { exportPoster, openEditor } from '../../../test/editorActions';
import { pressButton } from '../../../test/formActions';
import { playSuccessHaptic } from '../../services/haptics';

test('a copied caption is confirmed with a haptic', async () => {
  const { device } = await openEditor();
  await exportPoster('JPG');

  await pressButton('Copy caption');

  expect(device.clipboardText).toContain('Sample Cafe');
  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});
