import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { Text } from './Text';

const STYLE = { fontSize: 10, lineHeight: 20 };

function renderOnAndroid(element, fontScale) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(element);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [1.2, { fontSize: 12, lineHeight: 24 }],
  [2, { fontSize: 14, lineHeight: 28 }],
])('on Android, font scale %d gives %j', (fontScale, expectedStyle) => {
  renderOnAndroid(<Text style={STYLE}>Offer</Text>, fontScale);

  expect(screen.getByText('Offer')).toHaveStyle(expectedStyle);
  expect(screen.getByText('Offer')).toHaveProp('allowFontScaling', false);
});

test('a title scales less than other text', () => {
  renderOnAndroid(
    <Text variant="title" style={STYLE}>
      Offer
    </Text>,
    2,
  );

  expect(screen.getByText('Offer')).toHaveStyle({ fontSize: 12 });
});

test('on Android, a text that disallows font scaling keeps its size', () => {
  renderOnAndroid(
    <Text allowFontScaling={false} style={STYLE}>
      Offer
    </Text>,
    2,
  );

  expect(screen.getByText('Offer')).toHaveStyle(STYLE);
});
