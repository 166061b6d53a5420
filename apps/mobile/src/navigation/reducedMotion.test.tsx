import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';

import { openTab } from '../../test/formActions';
import { advanceTime, renderApp } from '../../test/renderApp';

beforeAll(() => jest.mocked(useReducedMotion).mockReturnValue(true));

test('with reduced motion, every screen fades in', async () => {
  const app = await renderApp();

  await app.navigate('Store');

  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(stackItems.map(({ props }) => props.stackAnimation)).toEqual(['fade', 'fade']);
});

test('with reduced motion, pressing the open tab jumps to its top', async () => {
  await renderApp();
  await openTab('Profile');

  await openTab('Profile');
  await advanceTime();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});
