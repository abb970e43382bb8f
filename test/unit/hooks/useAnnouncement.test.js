import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ANNOUNCEMENT_DEBOUNCE_MS, useAnnouncement } from '../../../src/hooks/useAnnouncement';

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});
afterEach(() => jest.useRealTimers());

function renderAnnouncement(initialMessage, options) {
  return renderHook(message => useAnnouncement(message, options), { initialProps: initialMessage });
}

function flushAnnouncements() {
  jest.advanceTimersByTime(ANNOUNCEMENT_DEBOUNCE_MS);
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

test('announces the first message', () => {
  renderAnnouncement('You’re offline');

  expect(flushAnnouncements()).toEqual(['You’re offline']);
});

test('omits the first message when announcesOnMount is false', () => {
  renderAnnouncement('46 songs', { announcesOnMount: false });

  expect(flushAnnouncements()).toEqual([]);
});

test('announces only the last of several quick changes', () => {
  const { rerender } = renderAnnouncement('46 songs');

  rerender('12 songs');
  rerender('3 songs');

  expect(flushAnnouncements()).toEqual(['3 songs']);
});

test('drops the message of an unmounted component', () => {
  renderAnnouncement('Saving').unmount();

  expect(flushAnnouncements()).toEqual([]);
});
