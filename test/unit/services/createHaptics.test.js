import { NativeModules } from 'react-native';

NativeModules.RNHapticFeedback = { trigger: jest.fn() };

// The real library runs here, and it reads its native module on import.
const { createHaptics } = require('../../../src/services/createHaptics');

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('triggers the kind %s as %s', (kind, nativeType) => {
  createHaptics().triggerFeedback(kind);

  expect(NativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe(nativeType);
});
