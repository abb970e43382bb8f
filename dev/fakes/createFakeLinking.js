import { createEmitter } from '../../src/domain/createEmitter';

export const SETTINGS_URL = 'app-settings:';

export function createFakeLinking() {
  const incomingUrls = createEmitter();
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return {
    openUrl,
    openSettings: () => openUrl(SETTINGS_URL),
    subscribeToUrls: incomingUrls.subscribe,

    /** `openSettings()` appears as `SETTINGS_URL`. */
    getOpenedUrls: () => openedUrls.slice(),
    emitUrl: incomingUrls.emit,
    dropSubscriptions: incomingUrls.removeAllListeners,
  };
}
