import { getInitials } from './getInitials';

test.each([
  ['malli cafe and bakery', 'MC'],
  ['ശ്രീ കൃഷ്ണ വിലാസം', 'ശ്രീ'],
  ['शर्मा मिष्ठान', 'श'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
