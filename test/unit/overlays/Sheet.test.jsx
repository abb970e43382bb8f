import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { Sheet } from '../../../src/overlays/Sheet';
import { SheetProvider } from '../../../src/overlays/SheetProvider';

const RENDER_OPTIONS = { wrapper: SheetProvider };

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

test('hides the covered content from screen readers', async () => {
  render(
    <>
      <Text>Song list</Text>
      <Sheet isVisible title="Filters" />
    </>,
    RENDER_OPTIONS,
  );

  await screen.findByText('Filters');

  expect(screen.queryByText('Song list')).toBeNull();
});

test('exposes the covered content again when isVisible becomes false', () => {
  const renderContent = isVisible => (
    <>
      <Text>Song list</Text>
      <Sheet isVisible={isVisible} title="Filters" />
    </>
  );
  render(renderContent(true), RENDER_OPTIONS);

  screen.rerender(renderContent(false));

  expect(screen.getByText('Song list')).toBeOnTheScreen();
});
