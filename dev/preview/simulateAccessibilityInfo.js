import { AccessibilityInfo } from 'react-native';

// react-native-web lacks the first function, and always reports a screen reader.
Object.assign(AccessibilityInfo, {
  announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
  isScreenReaderEnabled: async () => false,
});
