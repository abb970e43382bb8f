import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  ACTION_TIMEOUT_MS,
  MESSAGE_TIMEOUT_MS,
  SnackbarProvider,
  useSnackbar,
} from '../../../../src/components/ui';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSnackbar(options) {
  const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider });
  act(() => result.current.showSnackbar(options));
  return result.current;
}

test('announces the message to screen readers', () => {
  renderSnackbar({ message: 'Kept 3 songs' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Kept 3 songs');
});

test('hides the message after MESSAGE_TIMEOUT_MS', () => {
  renderSnackbar({ message: 'Kept' });

  act(() => jest.advanceTimersByTime(MESSAGE_TIMEOUT_MS));

  expect(screen.queryByText('Kept')).toBeNull();
});

test('restarts the timeout for a replacing message', () => {
  const { showSnackbar } = renderSnackbar({ message: 'Kept' });
  act(() => jest.advanceTimersByTime(MESSAGE_TIMEOUT_MS - 1));

  act(() => showSnackbar({ message: 'Bookmarked' }));
  act(() => jest.advanceTimersByTime(MESSAGE_TIMEOUT_MS - 1));

  expect(screen.getByText('Bookmarked')).toBeOnTheScreen();
});

test('calls onAction when the action is pressed', () => {
  const onAction = jest.fn();
  renderSnackbar({ message: 'Kept', actionLabel: 'Undo', onAction });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('keeps an action beyond ACTION_TIMEOUT_MS while a screen reader is on', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  renderSnackbar({ message: 'Kept', actionLabel: 'Undo' });
  await act(async () => {});

  act(() => jest.advanceTimersByTime(ACTION_TIMEOUT_MS));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
