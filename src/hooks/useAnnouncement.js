import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// A message that changes with every keystroke or slider step is spoken once.
export const ANNOUNCEMENT_DEBOUNCE_MS = 500;

/**
 * Has the screen reader speak each new `message` of the focused screen. It replaces `aria-live`,
 * which iOS lacks and which Android ignores on Text.
 */
export function useAnnouncement(message, { announcesOnMount = true } = {}) {
  const navigation = useContext(NavigationContext);
  const previousMessageRef = useRef(announcesOnMount ? null : message);

  useEffect(() => {
    const isNew = message !== previousMessageRef.current;
    previousMessageRef.current = message;
    if (!message || !isNew) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      if (navigation?.isFocused() ?? true) {
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
      }
    }, ANNOUNCEMENT_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [message, navigation]);
}
