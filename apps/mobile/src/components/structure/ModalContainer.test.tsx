import { render, screen, within } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { ModalBackground, ModalContainer } from './ModalContainer';

/** Each container has its own parent, so that a modal view hides nothing, as on Android. */
function Layers({ sheetNames }) {
  return (
    <>
      <ModalBackground>
        <Text>Screen</Text>
      </ModalBackground>
      {sheetNames.map((name) => (
        <View key={name}>
          <ModalContainer>
            <Text>{name}</Text>
          </ModalContainer>
        </View>
      ))}
    </>
  );
}

function listReachableTexts() {
  return screen.getAllByRole('text').map(({ props }) => props.children);
}

test('a screen reader reaches only the top sheet', () => {
  render(<Layers sheetNames={['Lower', 'Upper']} />);

  expect(listReachableTexts()).toEqual(['Upper']);
});

test('a screen reader reaches the screen again once the last sheet has closed', () => {
  render(<Layers sheetNames={['Lower']} />);

  screen.rerender(<Layers sheetNames={[]} />);

  expect(listReachableTexts()).toEqual(['Screen']);
});

test('only the top sheet is a modal view for VoiceOver', () => {
  render(<Layers sheetNames={['Lower', 'Upper']} />);

  const modalView = screen.UNSAFE_getByProps({ accessibilityViewIsModal: true });
  expect(within(modalView).getByText('Upper')).toBeOnTheScreen();
});
