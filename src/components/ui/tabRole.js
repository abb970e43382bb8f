import { Platform } from 'react-native';

// iOS has no trait for `tab`, so VoiceOver would not say that the element can be pressed.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
