import { createFakeMusicLibrary } from '../../dev/fakes/createFakeMusicLibrary';
import { createMusicLibrary } from '../../src/services/createMusicLibrary';
import { listImplementations } from './implementations';
import { installNativeMusicLibrary } from './nativeModules';

export const MUSIC_LIBRARY_IMPLEMENTATIONS = listImplementations({
  createFake: createFakeMusicLibrary,
  installNativeModule: installNativeMusicLibrary,
  createAdapter: createMusicLibrary,
});
