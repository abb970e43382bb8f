import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dialog } from '../../../src/overlays/Dialog';
import { DIALOG_DISMISSAL_MS, DialogQueue } from '../../../src/overlays/DialogQueue';

const RENDER_OPTIONS = { wrapper: DialogQueue };

afterEach(() => jest.useRealTimers());

test('renders nothing when isVisible is false', () => {
  render(<Dialog isVisible={false} title="Commit?" />, RENDER_OPTIONS);

  expect(screen.queryByText('Commit?')).toBeNull();
});

test('calls onPress of the pressed action', () => {
  const action = { label: 'Commit', onPress: jest.fn(), testID: 'confirm-button' };
  render(<Dialog isVisible title="Commit?" actions={[action]} />, RENDER_OPTIONS);

  fireEvent.press(screen.getByTestId('confirm-button'));

  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test('calls onClose for the Android back button', () => {
  const onClose = jest.fn();
  render(<Dialog isVisible title="Commit?" onClose={onClose} />, RENDER_OPTIONS);

  fireEvent(screen.getByText('Commit?'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [90, 0],
  [1000, 1],
])('after %i ms, a press on the scrim calls onClose %i times', (elapsedMs, expectedCallCount) => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(<Dialog isVisible title="Commit?" onClose={onClose} />, RENDER_OPTIONS);
  act(() => jest.advanceTimersByTime(elapsedMs));

  fireEvent.press(screen.getByTestId('dialog-scrim', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

describe('with two dialogs', () => {
  function Dialogs({ isFirstVisible }) {
    return (
      <>
        <Dialog isVisible={isFirstVisible} title="Commit?" />
        <Dialog isVisible title="Pair?" />
      </>
    );
  }

  beforeEach(() => {
    jest.useFakeTimers();
    render(<Dialogs isFirstVisible />, RENDER_OPTIONS);
  });

  test('holds the second back while the first is visible', () => {
    act(() => jest.advanceTimersByTime(DIALOG_DISMISSAL_MS));

    expect(screen.queryByText('Pair?')).toBeNull();
  });

  test('holds the second back while the first fades out', () => {
    screen.rerender(<Dialogs isFirstVisible={false} />);

    expect(screen.queryByText('Pair?')).toBeNull();
  });

  test('shows the second DIALOG_DISMISSAL_MS after the first closes', () => {
    screen.rerender(<Dialogs isFirstVisible={false} />);

    act(() => jest.advanceTimersByTime(DIALOG_DISMISSAL_MS));

    expect(screen.getByText('Pair?')).toBeOnTheScreen();
  });
});
