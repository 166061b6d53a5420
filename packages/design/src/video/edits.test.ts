import { expect, test } from 'vitest';

import { buildVideo, SAMPLE_LAYERS } from '../../test/sampleVideo';
import { createBlankDocument } from '../document/createBlankDocument';
import { animatePoster, extractScene } from './conversions';
import { findVideoFault, getVideoDuration, setVideoDuration } from './duration';
import { addScene, duplicateScene, moveScene, removeScene } from './sceneEdits';

const POSTER = {
  ...createBlankDocument('4:5', 'en'),
  scenes: [{ id: 'scene-1', backgroundColor: '#FFFFFF', layers: SAMPLE_LAYERS }],
};
const NEW_SCENE = { id: 'new', backgroundColor: '#000000', layers: [] };

function listDurations(document) {
  return document.scenes.map((scene) => scene.durationSec);
}

function listIds(document) {
  return document.scenes.map((scene) => scene.id);
}

/** Videos of 1 to 10 scenes, each set to every duration from 5 to 30 s. */
function listResizedVideos() {
  const sceneDurationsSec = [1.5, 9, 2.2, 1.5, 3.7, 1.6, 2, 4.9, 1.5, 2.1];
  const durationsSec = Array.from({ length: 26 }, (_, index) => 5 + index);
  return sceneDurationsSec.flatMap((_, lastIndex) => {
    const video = buildVideo(sceneDurationsSec.slice(0, lastIndex + 1));
    return durationsSec.map((durationSec) => ({
      durationSec,
      video: setVideoDuration(video, durationSec),
    }));
  });
}

test('an animated poster is a valid video', () => {
  expect(findVideoFault(animatePoster(POSTER))).toBeNull();
});

test('a poster of lamps gets sparkles', () => {
  expect(animatePoster(POSTER).video.particles).toBe('sparkles');
});

test('animating a video leaves it unchanged', () => {
  const video = buildVideo([5, 5]);

  expect(animatePoster(video)).toBe(video);
});

test('the scene extracted from an animated poster is that poster', () => {
  expect(extractScene(animatePoster(POSTER), 0)).toStrictEqual(POSTER);
});

test.each([
  [[4, 6], 20, [8, 12]],
  [[2, 28], 5, [1.2, 3.8]],
  [[5, 5, 5], 10, [3.3, 3.4, 3.3]],
  [[10], 2, [5]],
  [[10], 99, [30]],
  [[3, 3, 3, 3], 5, [1.3, 1.2, 1.3, 1.2]],
  [[3, 3, 3, 3, 3], 5, [1.2, 1.2, 1.2, 1.2, 1.2]],
])('scenes of %j s set to %d s last %j s', (durationsSec, durationSec, expected) => {
  expect(listDurations(setVideoDuration(buildVideo(durationsSec), durationSec))).toEqual(expected);
});

test('every duration gives a valid video, for any number of scenes', () => {
  expect(listResizedVideos().filter(({ video }) => findVideoFault(video))).toEqual([]);
});

test('a video gets the chosen duration, unless its scenes need longer', () => {
  for (const { video, durationSec } of listResizedVideos()) {
    const minDurationSec = Math.ceil(1.2 * video.scenes.length);

    expect(getVideoDuration(video)).toBe(Math.max(durationSec, minDurationSec));
  }
});

test('a new scene makes the video longer', () => {
  expect(listDurations(addScene(buildVideo([5, 5]), NEW_SCENE, 1))).toEqual([5, 4, 5]);
});

test('a scene added to a 30 s video takes its time from the others', () => {
  expect(listDurations(duplicateScene(buildVideo([30]), 0, 'copy'))).toEqual([15, 15]);
});

test('a duplicate follows its original', () => {
  const video = duplicateScene(buildVideo([5, 5]), 0, 'copy');

  expect(listIds(video)).toEqual(['scene-1', 'copy', 'scene-2']);
});

test('an eleventh scene is not added', () => {
  const video = buildVideo(Array(10).fill(2));

  expect(addScene(video, NEW_SCENE, 0)).toBe(video);
});

test('a scene moves to the given index', () => {
  expect(listIds(moveScene(buildVideo([2, 3, 4]), 0, 2))).toEqual([
    'scene-2',
    'scene-3',
    'scene-1',
  ]);
});

test('removing a scene leaves at least 5 s', () => {
  expect(listDurations(removeScene(buildVideo([3, 3]), 0))).toEqual([5]);
});

test('the only scene is not removed', () => {
  const video = buildVideo([5]);

  expect(removeScene(video, 0)).toBe(video);
});

test.each([
  [POSTER, 'no video settings'],
  [buildVideo([5, undefined]), 'scene-2 has durationSec undefined'],
  [buildVideo([5, 1]), 'scene-2 has durationSec 1'],
  [buildVideo([2, 2]), 'lasts 4 s'],
  [buildVideo([20, 20]), 'lasts 40 s'],
])('fault %# names its cause', (document, expected) => {
  expect(findVideoFault(document)).toContain(expected);
});
