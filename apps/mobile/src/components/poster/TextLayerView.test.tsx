import { render, screen } from '@testing-library/react-native';
import { createTextLayer, layoutText } from '@toran/design';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { computeWithMeasurements, useMeasurementQueue } from '../../state/textMeasurements';
import { TextLayerView } from './TextLayerView';

const FONT_SIZE = 40;
const WORD_WIDTH_EM = 2;

useMeasurementQueue.subscribe(({ requests }) => {
  requests.forEach(({ resolveWidth }) => resolveWidth(WORD_WIDTH_EM));
});

async function renderRunStyle(overrides) {
  const layer = createTextLayer({
    id: 'headline',
    role: 'headline',
    x: 0,
    y: 0,
    width: 900,
    height: 200,
    text: 'Sale',
    fontId: 'poppins-bold',
    fontSize: FONT_SIZE,
    color: '#000000',
    ...overrides,
  });
  await computeWithMeasurements((measureText) => layoutText(layer, measureText));
  render(<TextLayerView layer={layer} scale={1} />);
  return StyleSheet.flatten(screen.getByText('Sale').props.style);
}

test('text without letter spacing sets none, which keeps kerning on iOS', async () => {
  const style = await renderRunStyle({ letterSpacing: 0 });

  expect(style).not.toHaveProperty('letterSpacing');
});

test('letter spacing is converted from em to points', async () => {
  const style = await renderRunStyle({ letterSpacing: 0.1 });

  expect(style.letterSpacing).toBeCloseTo(0.1 * FONT_SIZE);
});

test('the blur of a shadow is in pixels on Android and in points on iOS', async () => {
  const shadow = { color: '#000000', opacity: 0.5, offsetX: 0, offsetY: 0, blur: 0.1 };

  const style = await renderRunStyle({ shadow });

  const unitsPerPoint = Platform.OS === 'android' ? PixelRatio.get() : 1;
  expect(style.textShadowRadius).toBeCloseTo(0.1 * FONT_SIZE * unitsPerPoint);
});
