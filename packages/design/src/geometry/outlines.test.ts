import { expect, test } from 'vitest';

import { getShapeOutline } from './outlines';

test('the box of a path is at least 1 unit, which bounds the scale at which it is drawn', () => {
  const geometry = { kind: 'path', data: 'M0 0L24 24', width: 24, height: 1e-9 };

  expect(getShapeOutline({ geometry, width: 600, height: 600 })).toEqual({
    data: 'M0 0L24 24',
    width: 24,
    height: 1,
  });
});
