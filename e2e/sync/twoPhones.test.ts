// The app's stores and sync queue on two simulated phones, against the real server.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTestContext } from '../../apps/api/test/testContext';
import { createPhone, IMAGE_BYTES, loadApp } from './phone';
import { createScenario, getTitle, listValues } from './scenario';

const SEED = Number(process.env.SYNC_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);
const DAY_MS = 86_400_000;
/** Each round lets one more conflict copy travel to the other phone. */
const SETTLING_ROUND_COUNT = 3;

const { anonymousClient, signIn } = await createTestContext();
const serverUrl = new URL(anonymousClient.get('/health').url).origin;
const apps = [await loadApp(), await loadApp()];

function weigh(weight, fields) {
  return { weight, arbitrary: fc.record(fields, { noNullPrototype: true }) };
}

const phoneIndex = fc.constantFrom(0, 1);
const target = { kind: fc.constantFrom('design', 'design', 'brandKit'), index: fc.nat(1) };
const stepDuringRequest = fc.option(
  fc.record({ type: fc.constantFrom('edit', 'edit', 'delete'), ...target }),
  { freq: 2 },
);
const fault = fc.record({
  type: fc.constantFrom('dropRequest', 'dropResponse', 'otherPhoneSyncsFirst', 'delayResponse'),
  methods: fc.constantFrom(['put'], ['put'], ['post', 'delete'], ['get']),
  requestIndex: fc.constantFrom(0, 0, 1),
  step: stepDuringRequest,
});
const step = fc.oneof(
  weigh(9, { type: fc.constant('edit'), phoneIndex, ...target }),
  weigh(8, { type: fc.constant('sync'), phoneIndex, fault: fc.option(fault, { freq: 3 }) }),
  weigh(2, { type: fc.constant('relaunch'), phoneIndex }),
  weigh(1, { type: fc.constant('create'), phoneIndex, ...target, hasImage: fc.boolean() }),
  weigh(1, { type: fc.constant('openEditor'), phoneIndex, ...target }),
  weigh(1, { type: fc.constant('delete'), phoneIndex, ...target }),
  weigh(1, { type: fc.constant('export'), phoneIndex, index: target.index }),
);
const clockOffsetMs = fc.constantFrom(0, -DAY_MS, DAY_MS, 5000);

/** Gives both phones a kit and a design to contend for. */
const OPENING_STEPS = [
  { type: 'create', phoneIndex: 0, kind: 'brandKit' },
  { type: 'create', phoneIndex: 0, kind: 'design' },
  { type: 'sync', phoneIndex: 0 },
  { type: 'sync', phoneIndex: 1 },
];

const EDIT = { type: 'edit', kind: 'design', index: 0 };
const SYNC_DURING_WRITE = { type: 'otherPhoneSyncsFirst', methods: ['put'], requestIndex: 0 };

/** Interleavings that a short random run rarely reaches. */
const EXAMPLES = [
  // The other phone writes between this phone's pull and its write.
  [
    [0, DAY_MS],
    [
      { ...EDIT, phoneIndex: 0 },
      { ...EDIT, phoneIndex: 1 },
      { type: 'sync', phoneIndex: 1, fault: SYNC_DURING_WRITE },
    ],
  ],
  // The other phone's edit arrives while the editor is open.
  [
    [0, 0],
    [
      { ...EDIT, type: 'openEditor', phoneIndex: 0 },
      { ...EDIT, phoneIndex: 1 },
      { type: 'sync', phoneIndex: 1 },
      { type: 'sync', phoneIndex: 0 },
      { ...EDIT, phoneIndex: 0 },
    ],
  ],
];

function sortById(values) {
  return values.toSorted((left, right) => left.id.localeCompare(right.id));
}

function readPhone({ account }) {
  return {
    designs: sortById(listValues(account, 'design')),
    brandKits: sortById(listValues(account, 'brandKit')),
    exports: sortById(Object.values(account.exports.getState().records).map(({ item }) => item)),
  };
}

async function readServer(client) {
  const listItems = async (path) =>
    sortById((await client.get(path)).body.items.filter((item) => !item.deletedAt));
  return {
    designs: (await listItems('/designs')).map(
      ({ userId, status, deletedAt, ...design }) => design,
    ),
    brandKits: await listItems('/brand-kits'),
    exports: await listItems('/exports'),
  };
}

/** An edit may be gone only if the user was told, or deleted a record that had received it. */
function listSilentlyLostEdits(history, phones, survivors) {
  const droppedTitles = phones
    .flatMap(({ account }) => account.deviceState.getState().conflicts)
    .filter(({ outcome }) => outcome === 'dropped')
    .map(({ title }) => title);
  const accountedLetters = [
    ...survivors.map(getTitle),
    ...droppedTitles,
    ...history.deletedTitles,
    ...[...history.deletedIds].map((id) => history.serverTitles.get(id)),
  ].join('');
  return history.letters.filter((letter) => !accountedLetters.includes(letter));
}

async function checkScenario(clockOffsetsMs, steps) {
  const { client, ...session } = await signIn();
  const phones = await Promise.all(apps.map((app) => createPhone(app, serverUrl, session)));
  const { history, playStep } = createScenario(phones, clockOffsetsMs);
  for (const currentStep of [...OPENING_STEPS, ...steps]) {
    await playStep(currentStep);
  }
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const phone of phones) {
      await phone.account.sync.syncNow();
    }
  }
  await Promise.all(phones.map((phone) => phone.relaunch()));

  const server = await readServer(client);
  const survivors = [...server.designs, ...server.brandKits];
  expect(phones.map(readPhone), 'converges').toEqual([server, server]);
  expect(
    survivors.filter(({ id }) => history.deletedIds.has(id)),
    'brings back no deleted record',
  ).toEqual([]);
  expect(listSilentlyLostEdits(history, phones, survivors), 'loses no edit silently').toEqual([]);

  const keptExports = history.exports.filter(({ designId }) => !history.deletedIds.has(designId));
  expect(server.exports.map(({ id }) => id)).toEqual(sortById(keptExports).map(({ id }) => id));
  for (const { fileUrl } of server.exports) {
    expect((await client.get(fileUrl)).body).toEqual(IMAGE_BYTES);
  }
}

test('two phones converge, bring back nothing deleted and lose no edit silently', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(clockOffsetMs, clockOffsetMs),
      fc.array(step, { maxLength: 40, size: 'max' }),
      checkScenario,
    ),
    { seed: SEED, numRuns: RUN_COUNT, examples: EXAMPLES, includeErrorInReport: true },
  ));
