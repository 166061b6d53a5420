import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '../../i18n';
import { BottomSheet } from './BottomSheet';

const mockDismiss = jest.fn();

// A sheet whose animation each test drives.
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetScrollView: () => null,
  BottomSheetModal({ ref }) {
    ref.current = { present: jest.fn(), dismiss: mockDismiss };
    return null;
  },
}));

function Sheet({ isOpen }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <BottomSheet isOpen={isOpen} onClose={jest.fn()}>
        {null}
      </BottomSheet>
    </SafeAreaInsetsContext>
  );
}

function startOpening() {
  act(() => void screen.UNSAFE_getByType(BottomSheetModal).props.onAnimate(-1, 0));
}

function finishOpening() {
  act(() => void screen.UNSAFE_getByType(BottomSheetModal).props.onChange(0));
}

beforeEach(() => {
  mockDismiss.mockClear();
  render(<Sheet isOpen />);
});

test('a sheet that is closed before it appears is dismissed once it starts to open', () => {
  screen.rerender(<Sheet isOpen={false} />);
  expect(mockDismiss).not.toHaveBeenCalled();

  startOpening();

  expect(mockDismiss).toHaveBeenCalledTimes(1);
});

test('a sheet that finishes opening despite its dismissal is dismissed again', () => {
  startOpening();
  screen.rerender(<Sheet isOpen={false} />);

  finishOpening();

  expect(mockDismiss).toHaveBeenCalledTimes(2);
});
