import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Banner } from '../ui';

/** A Banner that reports the result of an action. iOS has no live regions, so it is announced. */
export function Notice({ title, message, ...bannerProps }) {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
    }
  }, [title, message]);

  return <Banner title={title} message={message} {...bannerProps} />;
}
