import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  dragGesture,
  openEditor,
  readStoredDrafts,
  readStoredLayer,
  selectLayer,
} from '../../../../test/editorActions';
import { fillField, openTab, pressButton } from '../../../../test/formActions';
import { advanceTime } from '../../../../test/renderApp';
import { playSelectionHaptic } from '../../../services/haptics';

const mockOnEditorRender = jest.fn();
const mockOnLayerRender = jest.fn();

jest.mock('../DesignEditor', () => {
  const { Profiler } = jest.requireActual('react');
  const { DesignEditor } = jest.requireActual('../DesignEditor');
  return {
    DesignEditor: (props) => (
      <Profiler id="editor" onRender={mockOnEditorRender}>
        <DesignEditor {...props} />
      </Profiler>
    ),
  };
});

jest.mock('../../../components/poster/LayerView', () => {
  const { Profiler } = jest.requireActual('react');
  const { LayerContent, LayerView } = jest.requireActual('../../../components/poster/LayerView');
  const withProfiler = (Component) =>
    function ProfiledLayer(props) {
      return (
        <Profiler id={props.layer.id} onRender={mockOnLayerRender}>
          <Component {...props} />
        </Profiler>
      );
    };
  return { LayerContent: withProfiler(LayerContent), LayerView: withProfiler(LayerView) };
});

const HEADLINE = 'Text: Weekend Thali';

/** Starts a drag and does not release it, which `fireGestureHandler` always does. */
async function holdDrag(testId, translationX, translationY) {
  const { handlers } = getByGestureTestId(testId);
  const event = { translationX, translationY };
  await act(async () => {
    handlers.onStart(event);
    handlers.onUpdate(event);
  });
  await advanceTime(100);
  return () => act(async () => handlers.onEnd(event, true));
}

async function fireTwoFingerGesture(testId, event) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1, rotation: 0 },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]),
  );
}

async function openEditorWithSelection(name) {
  const app = await openEditor();
  await selectLayer(name);
  return app;
}

test.each(['drag-headline', 'drag-hero', 'handle(1,1)', 'handle(1,0)', 'rotation-handle'])(
  'the drag %s causes no React render until release',
  async (testId) => {
    await openEditorWithSelection(HEADLINE);
    await advanceTime(3000);
    mockOnEditorRender.mockClear();

    const releaseDrag = await holdDrag(testId, -40, 30);

    expect(mockOnEditorRender).not.toHaveBeenCalled();
    await releaseDrag();
    await advanceTime();
    expect(mockOnEditorRender).toHaveBeenCalled();
  },
);

test.each([
  ['Weekend Thali', 'Poster text'],
  ['Quick edit', 'Headline'],
])('a keystroke after "%s" renders only its layer', async (buttonName, fieldLabel) => {
  await openEditor();
  await pressButton(buttonName);
  mockOnLayerRender.mockClear();

  await fillField(fieldLabel, 'Weekend Thalis');

  const layerIds = mockOnLayerRender.mock.calls.map(([layerId]) => layerId);
  expect([...new Set(layerIds)]).toEqual(['headline']);
});

test('a drag near the centre line shows a guide', async () => {
  await openEditor();

  await holdDrag('drag-headline', 3, 50);

  const guide = screen.getByTestId('vertical-guide', { includeHiddenElements: true });
  expect(guide).toHaveAnimatedStyle({ opacity: 1 });
});

test('a drag near the centre line gives one haptic tick', async () => {
  await openEditor();
  playSelectionHaptic.mockClear();

  await holdDrag('drag-headline', 3, 50);

  expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
});

test('a drag that snaps back to its start makes no draft', async () => {
  const app = await openEditor();

  await dragGesture('drag-headline', 3, 0);

  expect(await readStoredDrafts(app)).toEqual([]);
});

test('one undo reverts a drag', async () => {
  const app = await openEditor();
  await dragGesture('drag-headline', 30, 50);

  await pressButton('Undo');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ x: 90, y: 160 });
});

test('a pinch scales the selected layer about its centre', async () => {
  const app = await openEditorWithSelection('Picture');

  await fireTwoFingerGesture('pinch', { scale: 1.5 });

  expect(await readStoredLayer(app, 'hero')).toMatchObject({ x: 165, width: 750 });
});

test('a two-finger rotation snaps to a right angle', async () => {
  const app = await openEditorWithSelection('Picture');

  await fireTwoFingerGesture('two-finger-rotation', { rotation: 1.55 });

  expect(await readStoredLayer(app, 'hero')).toMatchObject({ rotation: 90 });
});

test('a pinch cancels the drag that its first finger began on another layer', async () => {
  const app = await openEditorWithSelection('Picture');
  const releaseDrag = await holdDrag('drag-headline', 30, 50);

  await fireTwoFingerGesture('pinch', { scale: 1.5 });
  await releaseDrag();

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ x: 90, y: 160 });
});

test('a drag while cropping moves the image but not its layer', async () => {
  const app = await openEditorWithSelection('Picture');
  await openTab('Crop');
  await fireTwoFingerGesture('crop-pinch', { scale: 2 });

  await dragGesture('crop-drag', 50, 0);

  expect(await readStoredLayer(app, 'hero')).toMatchObject({
    x: 290,
    crop: { zoom: 2, focusX: expect.closeTo(0.3) },
  });
});

test.each([
  ['moveDown', { y: 536 }],
  ['enlarge', { width: 550 }],
  ['rotateLeft', { rotation: -15 }],
  ['widen', { width: 548, height: 500 }],
])('a screen reader can apply %s to a layer', async (actionName, expected) => {
  const app = await openEditorWithSelection('Picture');

  fireEvent(screen.getByRole('button', { name: 'Picture' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(await readStoredLayer(app, 'hero')).toMatchObject(expected);
});

test('a screen reader can move an image inside its mask', async () => {
  const app = await openEditorWithSelection('Picture');
  await openTab('Crop');
  await fireTwoFingerGesture('crop-pinch', { scale: 2 });
  await advanceTime();

  fireEvent(screen.getByLabelText('Picture inside its frame'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect((await readStoredLayer(app, 'hero')).crop.focusY).toBeCloseTo(0.532);
});
