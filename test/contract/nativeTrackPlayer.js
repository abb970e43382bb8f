import { DeviceEventEmitter, NativeModules } from 'react-native';

const NATIVE_METHOD_NAMES = ['setupPlayer', 'updateOptions', 'load', 'play', 'pause', 'reset'];

export const nativePlayer = {};

/** The native player has a loaded `track` and is audible while `playWhenReady` is true. */
export function resetNativePlayer() {
  DeviceEventEmitter.removeAllListeners();
  Object.assign(nativePlayer, { track: null, playWhenReady: false });
  NATIVE_METHOD_NAMES.forEach(methodName => nativePlayer[methodName].mockReset());
  nativePlayer.load.mockImplementation(async track => {
    nativePlayer.track = track;
  });
  nativePlayer.play.mockImplementation(async () => setPlayWhenReady(true));
  nativePlayer.pause.mockImplementation(async () => setPlayWhenReady(false));
  nativePlayer.reset.mockImplementation(async () => {
    nativePlayer.track = null;
  });
}

function setPlayWhenReady(playWhenReady) {
  if (playWhenReady !== nativePlayer.playWhenReady) {
    nativePlayer.playWhenReady = playWhenReady;
    DeviceEventEmitter.emit('playback-state', { state: playWhenReady ? 'playing' : 'paused' });
  }
}

export function getAudibleUrl() {
  return nativePlayer.playWhenReady && nativePlayer.track ? nativePlayer.track.url : null;
}

[...NATIVE_METHOD_NAMES, 'getConstants', 'addListener', 'removeListeners'].forEach(methodName => {
  nativePlayer[methodName] = jest.fn();
});

// Import this file before the library, whose real JavaScript then runs over `nativePlayer`.
NativeModules.TrackPlayer = nativePlayer;
