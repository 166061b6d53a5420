import { expect, test } from 'vitest';

import { buildVideo, SAMPLE_LAYERS } from '../../test/sampleVideo';
import { TRANSITIONS } from '../document/document';
import { rotateVector } from '../geometry/frames';
import { createTimeline } from './createTimeline';
import { getFrameState } from './frameState';
import { getLayerState } from './layerState';
import { REST_STATE } from './motionState';
import { getParticleState } from './particleState';
import { getSceneIndex } from './sceneState';

const TIMELINE = createTimeline(buildVideo([5, 5]));

function listFrames(timeline) {
  return Array.from({ length: timeline.frameCount }, (_, frameIndex) => frameIndex);
}

function findTrack(timeline, sceneIndex, layerId) {
  return timeline.scenes[sceneIndex].layers.find((track) => track.layerId === layerId);
}

function listStates(timeline, sceneIndex, layerId) {
  const track = findTrack(timeline, sceneIndex, layerId);
  return listFrames(timeline).map((frameIndex) => getLayerState(track, frameIndex));
}

function movePoint(state, center, point) {
  const offset = rotateVector({ x: point.x - center.x, y: point.y - center.y }, state.rotation);
  return {
    x: center.x + state.translateX + offset.x * state.scale,
    y: center.y + state.translateY + offset.y * state.scale,
  };
}

function editLayer(layerId, changes) {
  return SAMPLE_LAYERS.map((layer) => (layer.id === layerId ? { ...layer, ...changes } : layer));
}

test('a transition does not change the number of frames', () => {
  expect(createTimeline(buildVideo([2.5, 3.3, 9.2])).frameCount).toBe(450);
});

test('a timeline is plain data', () => {
  const timeline = createTimeline(buildVideo([5, 5], { particles: 'confetti' }));

  expect(structuredClone(timeline)).toStrictEqual(timeline);
});

test('the same document gives the same timeline', () => {
  const document = buildVideo([5, 5], { particles: 'confetti' });

  expect(createTimeline(document)).toEqual(createTimeline(document));
});

test('frame 0 shows every layer, in place', () => {
  const [scene] = getFrameState(TIMELINE, 0);

  expect(scene.layers.slice(1)).toEqual(SAMPLE_LAYERS.slice(1).map(() => REST_STATE));
});

test('no layer of the first scene ever fades', () => {
  const states = SAMPLE_LAYERS.flatMap(({ id }) => listStates(TIMELINE, 0, id));

  expect(states.filter((state) => state.opacity !== 1)).toEqual([]);
});

test('no layer of the first scene jumps in scale', () => {
  for (const { id } of SAMPLE_LAYERS) {
    const states = listStates(TIMELINE, 0, id);
    const steps = states.slice(1).map((state, index) => state.scale - states[index].scale);

    expect(Math.max(...steps.map(Math.abs))).toBeLessThan(0.03);
  }
});

test('the headline of a 30 s scene moves in every 5 s', () => {
  const states = listStates(createTimeline(buildVideo([30])), 0, 'headline');

  for (let start = 0; start < 900; start += 150) {
    expect(states.slice(start, start + 150).some((state) => state.scale > 1.02)).toBe(true);
  }
});

test.each([3, 4, 5])('the text of a last scene of %d s rests for its last 0.5 s', (durationSec) => {
  const states = listStates(createTimeline(buildVideo([5, durationSec])), 1, 'price');

  expect(states.slice(-15)).toEqual(Array(15).fill(REST_STATE));
});

test('in a later scene, the picture enters first and the texts follow in reading order', () => {
  const startFrames = ['hero', 'eyebrow', 'headline', 'price'].map(
    (layerId) => findTrack(TIMELINE, 1, layerId).entrance.startFrame,
  );

  expect(startFrames).toEqual([151, 162, 166, 170]);
});

test('in a fade, no text shows before the earlier scene is nine tenths covered', () => {
  const timeline = createTimeline(buildVideo([5, 5], { transition: 'fade' }));

  const frameIndex = listStates(timeline, 1, 'eyebrow').findIndex(({ opacity }) => opacity > 0);

  expect(getFrameState(timeline, frameIndex)[1].state.opacity).toBeGreaterThan(0.9);
});

test('the entrances of the shortest scene end well before it does', () => {
  const [, scene] = createTimeline(buildVideo([3.8, 1.2])).scenes;

  expect(scene.endFrame - scene.settledFrame).toBeGreaterThanOrEqual(15);
});

test.each([
  [1.2, 14],
  [1.5, 18],
  [10, 18],
])('the transition to a scene of %d s takes %d frames', (durationSec, expectedFrameCount) => {
  const [earlier, later] = createTimeline(buildVideo([5, durationSec])).scenes;

  expect(later.enterFrameCount).toBe(expectedFrameCount);
  expect(earlier.exitFrameCount).toBe(expectedFrameCount);
});

test('a badge and its text move as one', () => {
  const [badge, price] = ['badge', 'price'].map((id) => findTrack(TIMELINE, 1, id));

  for (const frameIndex of listFrames(TIMELINE)) {
    const onBadge = movePoint(getLayerState(badge, frameIndex), badge.center, price.center);
    const onPrice = movePoint(getLayerState(price, frameIndex), price.center, price.center);

    expect(Math.hypot(onBadge.x - onPrice.x, onBadge.y - onPrice.y)).toBeCloseTo(0);
  }
});

test.each([
  ['Today', 'wipe'],
  ['शिक्षा की नई किरण', 'rise'],
  ['கொண்டாட்டம்', 'rise'],
])('the eyebrow %s enters with a %s', (text, kind) => {
  const timeline = createTimeline(buildVideo([5, 5], {}, editLayer('eyebrow', { text })));

  expect(findTrack(timeline, 1, 'eyebrow').entrance.kind).toBe(kind);
});

test("a layer's own animation replaces that of its role", () => {
  const layers = editLayer('headline', { animation: { entrance: 'pop', motion: 'pulse' } });

  expect(findTrack(createTimeline(buildVideo([5, 5], {}, layers)), 1, 'headline')).toMatchObject({
    entrance: { kind: 'pop' },
    motion: { kind: 'pulse' },
  });
});

test('a hero that stands on a floor never leaves it', () => {
  const { center } = findTrack(TIMELINE, 1, 'hero');

  for (const state of listStates(TIMELINE, 1, 'hero')) {
    expect(movePoint(state, center, { x: 350, y: 1010 }).y).toBeCloseTo(1010);
  }
});

test('a hero without a floor floats', () => {
  const timeline = createTimeline(buildVideo([5], {}, editLayer('hero', { y: 300 })));

  expect(findTrack(timeline, 0, 'hero').motion.kind).toBe('float');
});

test('a garland never comes away from the top edge', () => {
  expect(listStates(TIMELINE, 0, 'header').every((state) => state.translateY <= 0)).toBe(true);
});

test('turning rays always cover the corners of the canvas', () => {
  for (const { rotation, scale } of listStates(TIMELINE, 0, 'rays')) {
    for (const x of [-540, 540]) {
      const corner = rotateVector({ x: x / scale, y: 675 / scale }, -rotation);

      expect(Math.max(Math.abs(corner.x) / 540, Math.abs(corner.y) / 675)).toBeLessThan(1.0001);
    }
  }
});

test.each(TRANSITIONS)('with the transition %s, opaque scenes cover every frame', (transition) => {
  const timeline = createTimeline(buildVideo([2, 1.5, 2], { transition }));

  for (const frameIndex of listFrames(timeline)) {
    const states = getFrameState(timeline, frameIndex).map(({ state }) => state);
    for (const x of [1, 270, 540, 810, 1079]) {
      const isCovered = states.some(
        ({ opacity, translateX, scale, clipX }) =>
          opacity === 1 && Math.abs(x - 540 - translateX) <= 540 * scale && x <= 1080 + clipX,
      );

      expect(isCovered).toBe(true);
    }
  }
});

test.each([
  ['none', [{}]],
  ['fade', [{}, { opacity: 0.5 }]],
  ['slide', [{ translateX: -189 }, { translateX: 540 }]],
  ['zoom', [{ scale: 1.225 }, { opacity: 0.5, scale: 1.09 }]],
  ['wipe', [{}, { clipX: -540 }]],
])(
  'halfway through the transition %s, the scenes differ from rest by %j',
  (transition, changes) => {
    const frameState = getFrameState(createTimeline(buildVideo([5, 5], { transition })), 159);

    expect(frameState.map(({ state }) => state)).toEqual(
      changes.map((change) => ({ ...REST_STATE, ...change })),
    );
  },
);

test('an Urdu scene slides in from the left', () => {
  const document = { ...buildVideo([5, 5], { transition: 'slide' }), language: 'ur' };

  expect(getFrameState(createTimeline(document), 159)[1].state.translateX).toBe(-540);
});

test('a frame belongs to the latest scene that has started', () => {
  expect([0, 149, 150, 300].map((frame) => getSceneIndex(TIMELINE, frame))).toEqual([0, 0, 1, 1]);
});

test('particles are almost transparent over text', () => {
  const timeline = createTimeline(buildVideo([10], { particles: 'confetti' }));
  const opacities = timeline.scenes[0].particles
    .flatMap((particle) => listFrames(timeline).map((frame) => getParticleState(particle, frame)))
    .filter(({ translateX: x, translateY: y }) => x > 64 && x < 1016 && y > 220 && y < 420)
    .map((state) => state.opacity);

  expect(Math.max(...opacities)).toBeCloseTo(0.12);
});

test('a video stored without the particles field has none', () => {
  expect(TIMELINE.scenes[0].particles).toEqual([]);
});
