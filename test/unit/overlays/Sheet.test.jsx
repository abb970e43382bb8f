import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Sheet } from '../../../src/overlays/Sheet';

// The test renderer has no native views, and the sheet's scroll view requires a node handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

const RENDER_OPTIONS = { wrapper: BottomSheetModalProvider };

afterEach(() => jest.restoreAllMocks());

test('presents its content when isVisible becomes true', async () => {
  render(<Sheet isVisible={false} title="Filters" />, RENDER_OPTIONS);

  screen.rerender(<Sheet isVisible title="Filters" />);

  expect(await screen.findByText('Filters')).toBeOnTheScreen();
});

test('calls onClose for the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isVisible title="Filters" onClose={onClose} />, RENDER_OPTIONS);
  await screen.findByText('Filters');

  const [, handleBackPress] = addEventListener.mock.lastCall;
  handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
});
