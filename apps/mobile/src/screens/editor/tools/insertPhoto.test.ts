import { buildPhotoDocument } from '../../../../test/openSession';
import { insertPhoto } from './insertPhoto';

const poster = buildPhotoDocument('old');
const video = { ...poster, scenes: ['first', 'second'].map((id) => ({ ...poster.scenes[0], id })) };

test('a photo replaces the layer of its scene, and not that with the same id in another', () => {
  const { scenes } = insertPhoto(video, { sceneId: 'second', layerId: 'photo', mediaId: 'new' });

  expect(scenes.map(({ layers }) => layers[0].source.mediaId)).toEqual(['old', 'new']);
});

test('a photo for a deleted scene is not inserted', () => {
  expect(insertPhoto(video, { sceneId: 'third', layerId: 'photo', mediaId: 'new' })).toBeNull();
});
