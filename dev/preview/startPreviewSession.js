import { selectIsLoaded } from '../../src/store/app/appSelectors';
import { selectSettings, setSettings } from '../../src/store/settings/settingsSlice';
import { updateSettings } from '../../src/store/settings/settingsThunks';
import { attachCallLog } from '../callLog';
import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage';
import { getScenario } from '../scenarios';
import { runScenario } from '../scenarios/runner/runScenario';
import { createScenarioServices, stopScenarioServices } from '../scenarios/runner/scenarioServices';
import { createAudioPreviewPlayer } from './createAudioPreviewPlayer';
import { domDriver } from './domDriver';
import { loadLibrarySource } from './loadLibrarySource';
import { openPersistentStorage } from './openPersistentStorage';
import './simulateAccessibilityInfo';
import { simulateFontScale } from './simulatePhoneText';

// Without a scenario the app renders while it starts, as on a phone.
const INSTALLED_APP = { waitsForStart: false };

let runningServices = null;

function stopRunningSession() {
  domDriver.unmountApp();
  if (runningServices) {
    stopScenarioServices(runningServices);
  }
}

// The theme is saved only after the launch. Earlier, that could replace the stored settings.
function overrideTheme(store, themeName) {
  const unsubscribe = store.subscribe(applyTheme);
  function applyTheme() {
    const settings = selectSettings(store.getState());
    if (selectIsLoaded(store.getState())) {
      unsubscribe();
      store.dispatch(updateSettings({ themeName }));
    } else if (settings.themeName !== themeName) {
      store.dispatch(setSettings({ ...settings, themeName }));
    }
  }
  applyTheme();
}

function getScenarioFromQuery(query) {
  const scenario = query.has('scenario') ? getScenario(query.get('scenario')) : INSTALLED_APP;
  return {
    ...scenario,
    platform: query.get('platform') ?? scenario.platform ?? 'ios',
    async afterStart(context) {
      await scenario.afterStart?.(context);
      if (query.has('theme')) {
        overrideTheme(context.store, query.get('theme'));
      }
    },
  };
}

/** Replaces the running app with the one that `query` (URLSearchParams) describes. */
export async function startPreviewSession(query) {
  stopRunningSession();
  document.documentElement.classList.toggle('has-insets', query.has('insets'));
  simulateFontScale(Number(query.get('fontScale') ?? 1));

  const scenario = getScenarioFromQuery(query);
  const { libraryId, library } = await loadLibrarySource(
    query.get('songs'),
    scenario.currentTime ?? Date.now(),
  );
  const isPersistent = !query.has('scenario');
  const openStorage = name =>
    isPersistent
      ? openPersistentStorage(`${name}:${scenario.platform}:${libraryId}`)
      : createFakeKeyValueStorage();
  const [appStorage, fakeStorage] = await Promise.all([openStorage('app'), openStorage('fakes')]);

  const services = createScenarioServices(scenario, {
    baseLibrary: library,
    keyValueStorage: appStorage,
    ...(!query.has('silent') && { previewPlayer: createAudioPreviewPlayer() }),
  });
  runningServices = services;
  const callLog = await attachCallLog(services, fakeStorage);
  if (isPersistent && callLog.getCalls().length === 0) {
    services.musicLibrary.setAuthorizationStatus('notDetermined');
  }
  const { store } = await runScenario(scenario, services, domDriver);

  async function eraseStoredData() {
    stopRunningSession();
    await Promise.all([appStorage.clearDatabase?.(), fakeStorage.clearDatabase?.()]);
  }

  return { store, services, library, callLog, eraseStoredData };
}
