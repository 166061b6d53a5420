import { createBlankDocument, createShapeLayer, createTextLayer } from '@toran/design';

import { createEditorStore, findLayer, getLayers, getSelectedLayer } from './editorStore';

const BOX = { x: 100, y: 100, width: 200, height: 200 };
const TEXT = { ...BOX, fontId: 'poppins-bold', fontSize: 80, color: '#000000' };
const HEADLINE = createTextLayer({ ...TEXT, id: 'headline', role: 'headline', text: 'Dosa' });
const SEAL = createShapeLayer({ ...BOX, id: 'seal', geometry: { kind: 'ellipse' } });
const PRICE = createTextLayer({ ...TEXT, id: 'price', role: 'price', text: '₹99' });

function createStore(...sceneLayers) {
  const scenes = sceneLayers.map((layers, index) => ({
    id: `scene-${index}`,
    backgroundColor: '#FFFFFF',
    layers,
  }));
  const store = createEditorStore({ layersJson: { ...createBlankDocument('1:1', 'en'), scenes } });
  return { ...store.getState(), getState: store.getState };
}

test('an edit changes only the selected scene', () => {
  const store = createStore([HEADLINE], [HEADLINE]);
  store.selectScene(1);

  store.editLayer({ ...HEADLINE, text: 'Idli' });

  const { scenes } = store.getState().design.layersJson;
  expect(scenes.map(({ layers }) => layers[0].text)).toEqual(['Dosa', 'Idli']);
});

test('undo shows the scene that it changes', () => {
  const store = createStore([HEADLINE], [HEADLINE]);
  store.editLayer({ ...HEADLINE, text: 'Idli' });
  store.selectScene(1);

  store.undo();

  expect(store.getState().sceneIndex).toBe(0);
});

test('removing the selected scene selects one that exists', () => {
  const store = createStore([], []);
  const { layersJson } = store.design;
  store.selectScene(1);

  store.editDesign({ layersJson: { ...layersJson, scenes: [layersJson.scenes[0]] } });

  expect(store.getState().sceneIndex).toBe(0);
});

test('undoing an added layer clears the selection', () => {
  const store = createStore([]);
  store.addLayer(HEADLINE);

  store.undo();

  expect(store.getState().selectedLayerId).toBeNull();
});

test('choosing the value that a layer has makes no undo step', () => {
  const store = createStore([HEADLINE]);

  store.editLayer({ ...HEADLINE, color: '#000000' });

  expect(store.getState().undoStack).toEqual([]);
});

test('a seal moves with its price', () => {
  const store = createStore([SEAL, PRICE]);

  store.transformLayer('price', { ...PRICE, x: 500 });

  expect(findLayer(store.getState(), 'seal').x).toBe(500);
});

test('a layer cannot be moved off the canvas', () => {
  const store = createStore([HEADLINE]);

  store.transformLayer('headline', { ...HEADLINE, x: 9000 });

  expect(findLayer(store.getState(), 'headline').x).toBe(980);
});

test('a suggestion replaces the selected text', () => {
  const store = createStore([HEADLINE, PRICE]);
  store.selectLayer('price');

  store.applySuggestion({ kind: 'headline', text: 'Idli' });

  expect(getLayers(store.getState()).map(({ text }) => text)).toEqual(['Dosa', 'Idli']);
});

test('without a selection, a suggestion replaces the text of its role', () => {
  const store = createStore([PRICE, HEADLINE]);

  store.applySuggestion({ kind: 'headline', text: 'Idli' });

  expect(getLayers(store.getState()).map(({ text }) => text)).toEqual(['₹99', 'Idli']);
});

test('a suggestion whose role the scene lacks becomes a new layer', () => {
  const store = createStore([HEADLINE]);

  store.applySuggestion({ kind: 'callToAction', text: 'Order now' });

  expect(getLayers(store.getState())).toHaveLength(2);
  expect(getSelectedLayer(store.getState())).toMatchObject({ text: 'Order now' });
});

test('closing the panel while typing keeps the selection', () => {
  const store = createStore([HEADLINE]);
  store.startTyping('headline');

  store.closePanel();

  expect(store.getState()).toMatchObject({ isTyping: false, selectedLayerId: 'headline' });
});

test('closing Quick edit also clears the selection', () => {
  const store = createStore([HEADLINE]);
  store.openTool('quickEdit', 'headline');

  store.closePanel();

  expect(store.getState()).toMatchObject({ activeTool: null, selectedLayerId: null });
});
