import { render, renderHook, screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { palettes, ThemeProvider, useTheme } from '../../../src/theme';

test.each([
  ['system', 'dark', 'dark'],
  ['system', 'light', 'light'],
  ['rose', 'dark', 'rose'],
  ['dark', 'light', 'dark'],
])('resolves themeName=%s with a %s system scheme to %s', (themeName, scheme, expectedName) => {
  useColorScheme.mockReturnValue(scheme);

  const { result } = renderHook(useTheme, {
    wrapper: props => <ThemeProvider themeName={themeName} {...props} />,
  });

  expect(result.current.colors).toBe(palettes[expectedName]);
});

test('uses light status bar content in the dark theme', () => {
  render(<ThemeProvider themeName="dark" />);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});
