import { fireEvent, render, screen } from '@testing-library/react-native';
import { FloatingTabBar } from '../../../../src/components/navigation';
import { SnackbarProvider, TAB_ROLE } from '../../../../src/components/ui';

function renderTabBar() {
  const routes = ['Home', 'Stats'].map(name => ({ name, key: name }));
  const navigation = { emit: jest.fn(() => ({ defaultPrevented: false })), navigate: jest.fn() };
  render(<FloatingTabBar state={{ index: 0, routes }} navigation={navigation} />, {
    wrapper: SnackbarProvider,
  });
  return navigation;
}

test('marks the current route as selected', () => {
  renderTabBar();

  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Home');
});

test('navigates to the pressed route', () => {
  const navigation = renderTabBar();

  fireEvent.press(screen.getByTestId('tab-stats'));

  expect(navigation.navigate).toHaveBeenCalledWith('Stats', undefined);
});

test('does not navigate when the current route is pressed', () => {
  const navigation = renderTabBar();

  fireEvent.press(screen.getByTestId('tab-home'));

  expect(navigation.navigate).not.toHaveBeenCalled();
});
