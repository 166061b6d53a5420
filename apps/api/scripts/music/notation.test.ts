import { expect, test } from 'vitest';
import { parseNotation } from './notation';

test('the symbols of a beat divide it evenly', () => {
  expect(parseNotation('1 23', 2, 1).map((step) => step.startBeat)).toEqual([0, 1, 1.5]);
});

test('a hold extends the previous note across a bar line', () => {
  expect(parseNotation('. 1 | - .', 2, 2)).toMatchObject([{ startBeat: 1, durationBeats: 2 }]);
});

test('a pattern repeats to fill the section', () => {
  expect(parseNotation('1 .', 2, 3).map((step) => step.startBeat)).toEqual([0, 2, 4]);
});

test('a bar with the wrong beat count is rejected', () => {
  expect(() => parseNotation('1 2 3', 4, 1)).toThrow('has 3 beats, expected 4');
});

test('an apostrophe raises a note by an octave, and a comma lowers it', () => {
  expect(parseNotation("1' 1 1,", 3, 1).map((step) => step.octave)).toEqual([1, 0, -1]);
});
