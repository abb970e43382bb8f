import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  Button,
  Checkbox,
  Chip,
  ProgressBar,
  SearchField,
  Switch,
} from '../../../../src/components/ui';

test.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ isLoading: true }, 0],
])('Button with props %j calls onPress %i times', (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Commit" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Commit' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['switch', Switch],
  ['checkbox', Checkbox],
])('a checked %s reports false when pressed', (role, Toggle) => {
  const onValueChange = jest.fn();
  render(<Toggle label="Preview" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole(role, { name: 'Preview', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('Chip with onRemove is a button named for the removal', () => {
  const onRemove = jest.fn();
  render(<Chip label="Jazz" onRemove={onRemove} />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove Jazz' }));

  expect(onRemove).toHaveBeenCalledTimes(1);
});

test('SearchField reports an empty string when cleared', () => {
  const onChangeText = jest.fn();
  render(<SearchField value="blue" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test.each([
  [0.25, 25],
  [1.5, 100],
  [NaN, 0],
])('ProgressBar reports progress=%p as %i percent', (progress, expectedPercent) => {
  render(<ProgressBar label="Sorted" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});
