import { millisecondsInDay } from 'date-fns/constants';
import { createDemoLibrary } from '../../demo/createDemoLibrary';
import { resolveArtworkUrl, resolvePreviewUrl } from '../../demo/demoMedia';
import { createFakeServices, dropSubscriptions } from '../../fakes/createFakeServices';
import { createRunningClock } from './createRunningClock';

const PRO_DURATION_MS = 365 * millisecondsInDay;

export function setProEntitlement({ billing, clock }, isPro) {
  const expiresAt = isPro ? clock.getCurrentTime() + PRO_DURATION_MS : null;
  billing.setEntitlement({ isPro, expiresAt });
}

/**
 * Returns the fakes for `scenario`. `baseLibrary` replaces the demo library, and the remaining
 * options override those of `createFakeServices`.
 */
export function createScenarioServices(scenario, { baseLibrary, ...fakeOptions } = {}) {
  const { platform, currentTime = Date.now(), library = demoLibrary => demoLibrary } = scenario;
  const { songs, playlists } = library(baseLibrary ?? createDemoLibrary(currentTime));
  return createFakeServices({
    songs,
    playlists,
    platform,
    resolveArtworkUrl: song => song.artworkUrl ?? resolveArtworkUrl(song),
    resolvePreviewUrl: song => song.previewUrl ?? resolvePreviewUrl(song),
    clock: createRunningClock(currentTime),
    ...fakeOptions,
  });
}

export function stopScenarioServices(services) {
  dropSubscriptions(services);
  services.clock.stopTicking();
}
