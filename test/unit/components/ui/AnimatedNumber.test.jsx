import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AnimatedNumber } from '../../../../src/components/ui';
import { durationsMs } from '../../../../src/theme';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(() => false),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows value on mount', () => {
  render(<AnimatedNumber value={3} formatValue={value => value.toFixed(2)} />);

  expect(screen.getByText('3.00')).toBeOnTheScreen();
});

test('ends exactly on a new value', () => {
  render(<AnimatedNumber value={0.1} formatValue={String} />);

  screen.rerender(<AnimatedNumber value={0.3} formatValue={String} />);
  act(() => jest.advanceTimersByTime(durationsMs.count * 2));

  expect(screen.getByText('0.3')).toBeOnTheScreen();
});

test('shows value without counting when motion is reduced', () => {
  render(<AnimatedNumber value={0} />);
  useReducedMotion.mockReturnValueOnce(true);

  screen.rerender(<AnimatedNumber value={42} />);

  expect(screen.getByText('42')).toBeOnTheScreen();
});
