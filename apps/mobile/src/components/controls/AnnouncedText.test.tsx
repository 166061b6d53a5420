import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AnnouncedText } from './AnnouncedText';

function Messages({ messages }) {
  return messages.map((message, index) => <AnnouncedText key={index}>{message}</AnnouncedText>);
}

async function listAnnouncements() {
  await act(async () => {});
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test('a text is announced when it appears and when it changes, but not on other renders', async () => {
  render(<Messages messages={['1 of 2']} />);
  await listAnnouncements();
  screen.rerender(<Messages messages={['1 of 2']} />);
  await listAnnouncements();
  screen.rerender(<Messages messages={['2 of 2']} />);

  expect(await listAnnouncements()).toEqual(['1 of 2', '2 of 2']);
});

test('texts that appear together are one announcement, without repeats', async () => {
  render(<Messages messages={['Offline', 'Enter a name', 'Offline']} />);

  expect(await listAnnouncements()).toEqual(['Offline\nEnter a name']);
});
