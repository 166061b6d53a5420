import { expect, test } from 'vitest';
import { separateLookalikes } from './lookalikes';

/** `A1` has the layout A and the artwork 1. */
function parseAppearance(name) {
  return { name, layoutId: name[0], mainArtworkId: name[1] };
}

function arrangeNames(names, previousName) {
  const previous = previousName && parseAppearance(previousName);
  return separateLookalikes(names.map(parseAppearance), previous).map(({ name }) => name);
}

test('a varied list keeps its order', () => {
  expect(arrangeNames(['A1', 'B2', 'A3'])).toEqual(['A1', 'B2', 'A3']);
});

test.each(['A2', 'B1'])('%s does not directly follow A1', (name) => {
  expect(arrangeNames(['A1', name, 'C3'])).toEqual(['A1', 'C3', name]);
});

test('the first item differs from the previous one', () => {
  expect(arrangeNames(['A1', 'B2'], 'A3')).toEqual(['B2', 'A1']);
});

test('a lookalike at the end moves back to a gap where it fits', () => {
  expect(arrangeNames(['A1', 'B2', 'C3', 'C4'])).toEqual(['A1', 'C4', 'B2', 'C3']);
});

test('with one illustration, neighbours still differ in layout', () => {
  expect(arrangeNames(['A1', 'B1', 'C1', 'C1'])).toEqual(['A1', 'C1', 'B1', 'C1']);
});
