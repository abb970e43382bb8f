import { fireEvent, render, screen } from '@testing-library/react-native';
import { Artwork } from '../../../../src/components/ui';

function queryElement(testID) {
  return screen.queryByTestId(testID, { hidden: true });
}

test('shows the fallback when url is null', () => {
  render(<Artwork url={null} seedText="Blue" />);

  expect(queryElement('artwork-fallback')).toBeOnTheScreen();
});

test('shows the fallback after a load error', () => {
  render(<Artwork url="file:///a.jpg" seedText="Blue" />);

  fireEvent(queryElement('artwork-image'), 'error');

  expect(queryElement('artwork-fallback')).toBeOnTheScreen();
});

test('loads a new url after the previous url failed', () => {
  render(<Artwork url="file:///a.jpg" seedText="Blue" />);
  fireEvent(queryElement('artwork-image'), 'error');

  screen.rerender(<Artwork url="file:///b.jpg" seedText="Blue" />);

  expect(queryElement('artwork-image')).toHaveProp('source', { uri: 'file:///b.jpg' });
});
