import { renameSortOutPlaylist } from '../../src/store/settings/settingsThunks';
import { decideLibrarySongs } from './decideLibrarySongs';
import { createTabRoute } from './support/routes';

const SETTINGS_ROUTE = createTabRoute('Settings');
const SCROLL_TO_END = { scrollTo: 'clear-data-row' };
const OPEN_NAME_DIALOG = { press: 'playlist-name-row' };

const createSettingsScenario = (name, fields) => ({ name, routes: [SETTINGS_ROUTE], ...fields });

const createDocumentScenario = (name, routeName, fields) => ({
  name,
  routes: [SETTINGS_ROUTE, { name: routeName }],
  ...fields,
});

export const settingsScenarios = [
  createSettingsScenario('settings'),
  createSettingsScenario('settings-pro', {
    isPro: true,
    afterStart: ({ store }) =>
      store.dispatch(renameSortOutPlaylist('さよならの曲 · Songs I am finally ready to let go of')),
  }),
  createSettingsScenario('settings-end', { isPro: true, steps: [SCROLL_TO_END] }),
  createSettingsScenario('settings-android', { platform: 'android' }),
  createSettingsScenario('settings-playlist-name', { steps: [OPEN_NAME_DIALOG] }),
  createSettingsScenario('settings-playlist-name-blank', {
    steps: [
      OPEN_NAME_DIALOG,
      { type: 'playlist-name-input', text: ' ' },
      { press: 'confirm-button' },
    ],
  }),
  createSettingsScenario('settings-forgotten', {
    steps: [{ press: 'forgotten-row' }, { waitFor: 'forgotten-sheet' }],
  }),
  createSettingsScenario('settings-clear-data', {
    afterStart({ store }) {
      decideLibrarySongs(store, 'keep', songs => songs.slice(0, 7));
    },
    steps: [SCROLL_TO_END, { press: 'clear-data-row' }],
  }),
  createSettingsScenario('settings-restore-nothing', {
    steps: [SCROLL_TO_END, { press: 'restore-row' }, { waitFor: 'snackbar' }],
  }),
  createDocumentScenario('settings-privacy', 'Privacy'),
  createDocumentScenario('settings-privacy-android', 'Privacy', { platform: 'android' }),
  createDocumentScenario('settings-terms', 'Terms'),
  createDocumentScenario('settings-terms-android', 'Terms', { platform: 'android' }),
  createDocumentScenario('settings-licences', 'Licences'),
  createDocumentScenario('settings-licence-text', 'Licences', {
    steps: [{ press: 'licence-Hanken Grotesk' }, { waitFor: 'licence-sheet' }],
  }),
];
