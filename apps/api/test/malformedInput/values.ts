import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { encodeCursor } from '../../src/services/paging';

const SEED = Number(process.env.MALFORMED_SEED ?? 1);

/** Multiplies the number of cases. */
export const SCALE = Number(process.env.MALFORMED_SCALE ?? 1);

/** Source text that `JSON.stringify` cannot produce. It is sent without escaping. */
export class RawText {
  constructor(readonly text) {}
}

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 50_000;

export const EDGE_CASE_TEXTS = [
  ...['', ' ', '\n', '\0', 'a\0b', 'Sale \ud83c', '\udc00', '\uffff', '\u202e\u200d', '्ि'],
  ...['__proto__', 'constructor', '../../a', '%_\\', `<b>A&B</b> "'; --`, '$1 ${a} $&', '(a+)+[*'],
  ...['-1', '1e400', '9'.repeat(400), 'İßﷺ'.repeat(20), '🪔'.repeat(50), 'a'.repeat(4000)],
];
const EDGE_CASE_NUMBERS = [
  ...[0, -1, 0.5, 1e-9, Number.MIN_VALUE, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, Number.MAX_VALUE],
  ...['1e400', '-1e400', '-0'].map((text) => new RawText(text)),
];
const EDGE_CASE_DATES = [
  ...['0000-01-01', '0001-01-01', '1969-12-31', '1970-01-01', '2027-02-29', '2028-02-29'],
  ...['9998-12-31', '9999-12-31', '+275760-09-13', '275760-09-14', '-000001-01-01'],
];
const EDGE_CASE_TIMES = ['00:00:00Z', '00:00:00+23:59', '23:59:59.999999999-23:59', '23:59:60Z'];
const EDGE_CASE_TIMESTAMPS = [
  ...EDGE_CASE_DATES.flatMap((date) => EDGE_CASE_TIMES.map((time) => `${date}T${time}`)),
  `2020-01-01T00:00:00.${'1'.repeat(4000)}Z`,
];
const EDGE_CASE_IDS = [
  NIL_UUID,
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  `{${NIL_UUID}}`,
  `${NIL_UUID}\n`,
];
const EDGE_CASE_POSITIONS = [
  -1,
  0.5,
  2 ** 31 - 2,
  2 ** 31,
  -(2 ** 31),
  Number.MAX_SAFE_INTEGER,
  1e21,
  '\0',
  null,
];
const EDGE_CASE_CURSORS = EDGE_CASE_POSITIONS.flatMap((position) => [
  position,
  [position, NIL_UUID],
  [0, position],
  { sortKeys: [position] },
  { sortKeys: [0], previous: { layoutId: String(position), mainArtworkId: position } },
]).map(encodeCursor);
const WRONG_TYPES = [
  ...[undefined, null, true, 7, 'text', [], [null], {}, { toString: null }, { length: 1e9 }],
  new RawText('{"__proto__":{"isPolluted":true},"constructor":{"prototype":{"isPolluted":true}}}'),
  new RawText('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  new RawText('{"a":'.repeat(NESTING_DEPTH) + '1' + '}'.repeat(NESTING_DEPTH)),
];
const BAD_PERCENT_ENCODINGS = ['%', '%zz', '%E0%A4', '%ED%A0%80', '%C0%AF', '..%2F..%2Fa'].map(
  (text) => new RawText(text),
);

function listBoundaryValues({ minimum, maximum, maxLength, enum: members = [] }) {
  const numbers = [minimum, maximum].filter(Number.isFinite);
  const texts = maxLength
    ? ['W', '🪔', 'ക്ഷ', '\n', ' a'].map((unit) => repeatText(unit, maxLength))
    : [];
  return [...members, ...numbers, ...texts];
}

function repeatText(unit, length) {
  return [...unit.repeat(length)].slice(0, length).join('');
}

/** Returns values of the field's own type and format, some of which pass validation. */
export function listEdgeCaseValues({ path, schema }) {
  const types = [schema.type].flat();
  const formatValues = {
    uuid: [...EDGE_CASE_IDS, randomUUID()],
    date: EDGE_CASE_DATES,
    'date-time': EDGE_CASE_TIMESTAMPS,
  }[schema.format];
  const isText = types.includes('string') && !schema.enum;
  return [
    ...listBoundaryValues(schema),
    ...(path.at(-1) === 'cursor' ? EDGE_CASE_CURSORS : []),
    ...(formatValues ?? (isText ? EDGE_CASE_TEXTS : [])),
    ...(types.includes('number') || types.includes('integer') ? EDGE_CASE_NUMBERS : []),
    ...(types.includes('boolean') ? [true, false] : []),
    ...(types.includes('array') ? [[]] : []),
    ...(types.includes('null') ? [null] : []),
  ];
}

export function listInvalidValues({ path }) {
  const isInUrl = path[0] === 'params' || path[0] === 'query';
  return [...WRONG_TYPES, '\0', '\ud83c', ...(isInUrl ? BAD_PERCENT_ENCODINGS : [])];
}

/** Returns up to `count` of `items`. The choice depends only on the seed and on `name`. */
export function sampleItems(items, count, name) {
  const length = Math.min(count, items.length);
  const arbitrary = fc.shuffledSubarray(items, { minLength: length, maxLength: length });
  return fc.sample(fc.noBias(arbitrary), { seed: fc.hash(`${SEED} ${name}`), numRuns: 1 })[0];
}
