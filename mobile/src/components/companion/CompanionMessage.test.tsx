import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { CompanionMessage } from './CompanionMessage';

afterEach(() => jest.clearAllMocks());

it('shows the first message without announcing it', async () => {
  await render(<CompanionMessage pose="idle" message="Hello" />);

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

it('queues an announcement of a changed message only on iOS', async () => {
  const expectedCalls = Platform.OS === 'ios' ? [['Two down', { queue: true }]] : [];
  await render(<CompanionMessage pose="idle" message="Hello" />);

  await screen.rerender(<CompanionMessage pose="sweeping" message="Two down" />);

  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  expect(announce.mock.calls).toEqual(expectedCalls);
});
