import { expect, test } from 'vitest';

import { getBackgroundColor, setBackgroundColor } from './background';
import { createBlankDocument } from './createBlankDocument';
import { createShapeLayer } from './createLayer';

test('a new background colour replaces the gradient that covers a template', () => {
  const document = createBlankDocument('1:1', 'en');
  const stops = [{ offset: 0, color: '#8E0F35', opacity: 1 }];
  document.scenes[0].layers = [
    createShapeLayer({
      ...{ id: 'background', x: 0, y: 0, width: 1080, height: 1080 },
      geometry: { kind: 'rectangle', cornerRadius: 0 },
      fill: { kind: 'gradient', direction: 'vertical', stops },
    }),
  ];

  const { scenes } = setBackgroundColor(document, 0, '#19703F');

  expect(getBackgroundColor(scenes[0], '1:1')).toBe('#19703F');
});

test('a dark background turns the brand name above it white', () => {
  const { brandOverlay } = setBackgroundColor(createBlankDocument('1:1', 'en'), 0, '#000000');

  expect(brandOverlay.headerTextColor).toBe('#FFFFFF');
});
