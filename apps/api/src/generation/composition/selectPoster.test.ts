import { expect, test } from 'vitest';
import { selectPoster } from './selectPoster';

const ranked = ['arch', 'flow-card', 'flow-tower'].map((layoutId, index) => ({
  look: { layoutId, slots: { hero: 'dumbbell', header: 'party-bunting' } },
  score: -index,
}));

/** The document of a look is the look itself. */
function buildDependencies(overrides) {
  return {
    compose: (look) => look,
    scoreLayout: () => 0,
    countFaults: () => Promise.resolve(0),
    isNew: () => true,
    ...overrides,
  };
}

test('a layout that sets the text better outranks a better look', async () => {
  const dependencies = buildDependencies({
    scoreLayout: ({ layoutId }) => (layoutId === 'flow-tower' ? 5 : 0),
  });

  expect((await selectPoster(ranked, dependencies)).look.layoutId).toBe('flow-tower');
});

test('ornaments are removed if every ornamented look has a fault', async () => {
  const dependencies = buildDependencies({
    countFaults: ({ slots }) => Promise.resolve(slots.header ? 1 : 0),
  });

  expect((await selectPoster(ranked, dependencies)).look.slots).toEqual({ hero: 'dumbbell' });
});

test('a look repeats if none is new', async () => {
  const dependencies = buildDependencies({ isNew: () => false });

  expect((await selectPoster(ranked, dependencies)).look.layoutId).toBe('flow-card');
});

test('the look with the fewest faults is selected if none passes', async () => {
  const dependencies = buildDependencies({
    countFaults: ({ layoutId }) => Promise.resolve(layoutId === 'flow-tower' ? 1 : 2),
  });

  expect((await selectPoster(ranked, dependencies)).look.layoutId).toBe('flow-tower');
});
