import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../i18n';
import { LogoCropper } from './LogoCropper';

const PHOTO = { uri: 'file:///logo.png', width: 1000, height: 1000 };

function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a screen reader zooms and moves the logo without a drag', () => {
  const onConfirm = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <LogoCropper photo={PHOTO} isSaving={false} onConfirm={onConfirm} />
    </I18nextProvider>,
  );

  performAction('Zoom', 'increment');
  performAction('Picture inside its frame', 'moveRight');
  fireEvent.press(screen.getByRole('button', { name: 'Use this logo' }));

  expect(onConfirm).toHaveBeenCalledWith(
    expect.objectContaining({ x: 0, width: expect.closeTo(1000 / 1.1) }),
  );
});
