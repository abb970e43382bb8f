import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dialog } from '../../../src/overlays/Dialog';

test('renders nothing when isVisible is false', () => {
  render(<Dialog isVisible={false} title="Commit?" />);

  expect(screen.queryByText('Commit?')).toBeNull();
});

test('calls onPress of the pressed action', () => {
  const action = { label: 'Commit', onPress: jest.fn(), testID: 'confirm-button' };
  render(<Dialog isVisible title="Commit?" actions={[action]} />);

  fireEvent.press(screen.getByTestId('confirm-button'));

  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test('calls onClose for the Android back button', () => {
  const onClose = jest.fn();
  render(<Dialog isVisible title="Commit?" onClose={onClose} />);

  fireEvent(screen.getByText('Commit?'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
