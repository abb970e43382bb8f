import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../src/theme';
import { pressElement, renderApp } from '../../../support/renderApp';

const TAB_BAR_HEIGHT = 58;

function getSnackbarBottom() {
  return StyleSheet.flatten(screen.getByTestId('snackbar-container').props.style).bottom;
}

test('keeps the snackbar just above the tab bar', async () => {
  await renderApp({ scenario: 'settings-restore-nothing' });
  const tabBar = screen.getByTestId('tab-bar');

  await act(async () =>
    fireEvent(tabBar, 'layout', { nativeEvent: { layout: { height: TAB_BAR_HEIGHT } } }),
  );

  const tabBarTop = StyleSheet.flatten(tabBar.props.style).bottom + TAB_BAR_HEIGHT;
  expect(getSnackbarBottom()).toBe(tabBarTop + spacing.md);
});

test('lowers the snackbar on a screen without a bar', async () => {
  await renderApp({ scenario: 'settings-restore-nothing' });

  await pressElement('terms-row');

  expect(getSnackbarBottom()).toBe(spacing.md);
});
