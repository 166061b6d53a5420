import { renderHook } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { useFontPreload } from './useFontPreload';

test('the fonts of the poster language are loaded', async () => {
  await renderHook(() => useFontPreload('ta'));

  const fontIds = jest.mocked(loadAsync).mock.calls.map(([fontId]) => fontId);
  expect(fontIds).toEqual(['baloo-tamil', 'anek-tamil', 'noto-sans-tamil']);
});
