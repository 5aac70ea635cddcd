import { notificationAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

it.each(['success', 'warning', 'error'] as const)('plays the system pattern for %s', (feedback) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
