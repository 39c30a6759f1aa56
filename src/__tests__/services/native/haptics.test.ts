import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from '@/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: {
    selection: 'selection',
    notificationSuccess: 'notificationSuccess',
    notificationWarning: 'notificationWarning',
  },
  trigger: jest.fn(),
}));

it.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['selection', 'selection'],
] as const)('plays %s as %s', (feedback, expectedType) => {
  nativeHaptics.playFeedback(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
