import { fireEvent, screen } from '@testing-library/react-native';
import packageManifest from '../../package.json';
import { selectOpenCount } from '../../src/store/decisions/decisionSelectors';
import { selectSettings } from '../../src/store/settings/settingsSlice';
import { palettes } from '../../src/theme';
import { pressElement, renderApp } from '../support/renderApp';

const typeName = name => fireEvent.changeText(screen.getByTestId('playlist-name-input'), name);

describe('playlist name', () => {
  test('appears in its row after Save', async () => {
    await renderApp({ scenario: 'settings-playlist-name' });

    typeName(' さよなら ');
    await pressElement('confirm-button');

    expect(screen.getByTestId('playlist-name-row')).toHaveTextContent('Sort-out playlistさよなら');
  });

  test('shows an error when blank', async () => {
    await renderApp({ scenario: 'settings-playlist-name-blank' });

    expect(screen.getByText('Give the playlist a name.')).toBeOnTheScreen();
  });

  test.each([
    ['discards the draft on Cancel', () => pressElement('cancel-button'), 'Sorted Out'],
    [
      'keeps the draft on dismissal',
      () => fireEvent(screen.getByTestId('playlist-name-dialog'), 'accessibilityEscape'),
      'Farewell',
    ],
  ])('%s', async (title, closeDialog, expectedValue) => {
    await renderApp({ scenario: 'settings-playlist-name' });
    typeName('Farewell');

    await closeDialog();
    await pressElement('playlist-name-row');

    expect(await screen.findByTestId('playlist-name-input')).toHaveDisplayValue(expectedValue);
  });
});

test.each([
  ['auto-preview-switch', 'autoPreview'],
  ['haptics-switch', 'isHapticsEnabled'],
])('%s turns %s off', async (testId, settingName) => {
  const { store } = await renderApp({ scenario: 'settings' });

  await pressElement(testId);

  expect(screen.getByTestId(testId)).not.toBeChecked();
  expect(selectSettings(store.getState())[settingName]).toBe(false);
});

test('sets the Forgotten threshold', async () => {
  await renderApp({ scenario: 'settings-forgotten' });

  await pressElement('forgotten-months-24');

  expect(await screen.findByText('Not played for 24 months')).toBeOnTheScreen();
});

test('applies the selected theme', async () => {
  await renderApp({ scenario: 'settings' });

  await pressElement('theme-rose');

  expect(screen.getByTestId('settings')).toHaveStyle({ backgroundColor: palettes.rose.background });
});

test.each([
  ['settings', 'Voice, watch and Mac'],
  ['settings-android', 'Voice and earbuds'],
])('%s titles the Companions row %j', async (scenario, expectedTitle) => {
  await renderApp({ scenario });

  expect(screen.getByTestId('companions-row')).toHaveTextContent(expectedTitle, { exact: false });
});

test('shows the version in package.json', async () => {
  await renderApp({ scenario: 'settings' });

  expect(screen.getByText(packageManifest.version)).toBeOnTheScreen();
});

test.each(['settings-android', 'settings-privacy-android', 'settings-terms-android'])(
  '%s names nothing that only iOS has',
  async scenario => {
    await renderApp({ scenario });

    expect(screen.queryByText(/Apple|App Store|iPhone|\bMac\b|watch|Forgotten/i)).toBeNull();
  },
);

describe('subscription', () => {
  test('a restore updates the Pro card', async () => {
    const { services } = await renderApp({ scenario: 'settings' });
    services.billing.setRestorableEntitlement({ isPro: true });

    await pressElement('restore-row');

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  test('reports a management page that fails to open', async () => {
    const { services } = await renderApp({ scenario: 'settings-pro' });
    services.billing.failNextCall('openSubscriptionManagement', 'unknown');

    await pressElement('manage-subscription-row');

    expect(await screen.findByText(/Couldn’t open the App Store/)).toBeOnTheScreen();
  });
});

describe('Clear local data', () => {
  test('warns of the uncommitted decisions', async () => {
    await renderApp({ scenario: 'settings-clear-data' });

    expect(screen.getByText(/^7 decisions haven’t been committed/)).toBeOnTheScreen();
  });

  test('keeps the decisions on Cancel', async () => {
    const { store } = await renderApp({ scenario: 'settings-clear-data' });

    await pressElement('cancel-button');

    expect(selectOpenCount(store.getState())).toBe(7);
  });

  test('removes the decisions on confirmation', async () => {
    const { store } = await renderApp({ scenario: 'settings-clear-data' });

    await pressElement('confirm-button');

    await screen.findByText(/Local data cleared/);
    expect(selectOpenCount(store.getState())).toBe(0);
  });
});

test('Licences shows the text of the selected entry', async () => {
  await renderApp({ scenario: 'settings-licences' });

  await pressElement('licence-react-redux');

  expect(await screen.findByText(/Copyright .* Dan Abramov/)).toBeOnTheScreen();
});
