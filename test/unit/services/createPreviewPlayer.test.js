import { getAudibleUrl, nativePlayer, resetNativePlayer } from '../../contract/nativeTrackPlayer';
import { DeviceEventEmitter } from 'react-native';
import { createPreviewPlayer } from '../../../src/services/createPreviewPlayer';
import { flushPromises } from '../../support/waiting';

let player;
let playbackListener;

beforeEach(() => {
  resetNativePlayer();
  player = createPreviewPlayer();
  playbackListener = jest.fn();
  player.subscribeToPlayback(playbackListener);
});

const getLastPlayback = () => playbackListener.mock.lastCall[0];

function playSong(songId) {
  const url = `content://media/${songId}`;
  return player.playPreview({ songId, url, title: 'Title', artist: 'Artist', artworkUrl: null });
}

function emitProgress(position, duration = 240) {
  DeviceEventEmitter.emit('playback-progress-updated', { position, duration });
  return flushPromises();
}

/** Holds the next call of a native method; the returned function lets it run. */
function suspendNextCall(methodName) {
  const runCall = nativePlayer[methodName].getMockImplementation();
  let resumeCall;
  const suspension = new Promise(resolve => {
    resumeCall = resolve;
  });
  nativePlayer[methodName].mockImplementationOnce(value => suspension.then(() => runCall(value)));
  return () => {
    resumeCall();
    return flushPromises();
  };
}

describe('setup', () => {
  test('does not set up the player before the first preview', async () => {
    await Promise.all([player.pausePreview(), player.resumePreview(), player.stopPreview()]);

    expect(nativePlayer.setupPlayer).not.toHaveBeenCalled();
  });

  test('sets up the player once', async () => {
    await playSong('a');
    await playSong('b');

    expect(nativePlayer.setupPlayer).toHaveBeenCalledTimes(1);
  });

  test('sets up again after a failed setup', async () => {
    nativePlayer.setupPlayer.mockRejectedValueOnce(new Error('service not bound'));
    await expect(playSong('a')).rejects.toThrow('playPreview failed: songId=a, code=unknown');

    await playSong('b');

    expect(getAudibleUrl()).toBe('content://media/b');
  });

  test('plays when the native player is already initialized', async () => {
    nativePlayer.setupPlayer.mockRejectedValue({ code: 'player_already_initialized' });

    await playSong('a');

    expect(getAudibleUrl()).toBe('content://media/a');
  });
});

describe('playPreview', () => {
  test('reports loading and then playing', async () => {
    await playSong('a');

    expect(playbackListener.mock.calls.flat()).toEqual([
      { songId: 'a', status: 'loading', positionMs: 0, durationMs: 30000 },
      { songId: 'a', status: 'playing', positionMs: 0, durationMs: 30000 },
    ]);
  });

  test('omits artwork from the track when artworkUrl is null', async () => {
    await playSong('a');

    expect(nativePlayer.track).not.toHaveProperty('artwork');
  });

  test('loads only the last of several rapid calls', async () => {
    await Promise.all(['a', 'b', 'c'].map(songId => playSong(songId)));

    expect(nativePlayer.load.mock.calls).toMatchObject([[{ url: 'content://media/c' }]]);
  });

  test('never starts a song that is replaced while it loads', async () => {
    await playSong('a');
    const resumeFirstLoad = suspendNextCall('load');
    suspendNextCall('load');
    playSong('b');
    await flushPromises();

    playSong('c');
    await resumeFirstLoad();

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
    expect(getAudibleUrl()).toBeNull();
  });

  test('silences the previous song and reports an error when load fails', async () => {
    await playSong('a');
    nativePlayer.load.mockRejectedValueOnce({ code: 'invalid_track_object' });

    await expect(playSong('b')).rejects.toMatchObject({ code: 'unknown' });

    expect(getAudibleUrl()).toBeNull();
    expect(getLastPlayback()).toMatchObject({ songId: 'b', status: 'error' });
  });

  test('does not attribute an event of the previous song to the loading song', async () => {
    await playSong('a');
    suspendNextCall('load');
    playSong('b');

    DeviceEventEmitter.emit('playback-state', { state: 'ended' });

    expect(getLastPlayback()).toMatchObject({ songId: 'b', status: 'loading' });
  });

  test('waits for a running reset before it loads', async () => {
    await playSong('a');
    const resumeReset = suspendNextCall('reset');
    player.stopPreview();
    await flushPromises();

    playSong('b');
    await flushPromises();
    await resumeReset();

    expect(getAudibleUrl()).toBe('content://media/b');
  });
});

describe('during playback', () => {
  beforeEach(() => playSong('a'));

  test.each([
    [240, 30000],
    [12.5, 12500],
    [0, 30000],
  ])('reports a track of %d s with durationMs %d', async (duration, durationMs) => {
    await emitProgress(1.25, duration);

    expect(getLastPlayback()).toMatchObject({ positionMs: 1250, durationMs });
  });

  test('ends a longer file after 30 s', async () => {
    await emitProgress(30.1);

    expect(getAudibleUrl()).toBeNull();
    expect(getLastPlayback()).toMatchObject({ status: 'ended', positionMs: 30000 });
  });

  test('starts an ended preview from the beginning on resumePreview', async () => {
    await emitProgress(30.1);

    await player.resumePreview();

    expect(nativePlayer.load).toHaveBeenCalledTimes(2);
    expect(getLastPlayback()).toMatchObject({ status: 'playing', positionMs: 0 });
  });

  test('continues a paused preview at its position on resumePreview', async () => {
    await emitProgress(5);
    await player.pausePreview();

    await player.resumePreview();

    expect(getLastPlayback()).toMatchObject({ status: 'playing', positionMs: 5000 });
  });

  test('does not start a preview that is paused while it loads', async () => {
    await Promise.all([playSong('b'), player.pausePreview()]);

    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
    expect(getLastPlayback()).toMatchObject({ songId: 'b', status: 'paused' });
  });

  test.each(['ended', 'error'])('reports the player state %s', state => {
    DeviceEventEmitter.emit('playback-state', { state });

    expect(getLastPlayback().status).toBe(state);
  });

  test('empties the queue on stopPreview, also while another song loads', async () => {
    await Promise.all([playSong('b'), player.stopPreview()]);

    expect(nativePlayer.track).toBeNull();
  });

  test('stays paused after an audio interruption', async () => {
    DeviceEventEmitter.emit('remote-duck', { paused: true });
    DeviceEventEmitter.emit('remote-duck', { paused: false });
    await flushPromises();

    expect(getAudibleUrl()).toBeNull();
    expect(getLastPlayback().status).toBe('paused');
  });

  test.each([
    ['remote-play', 'play'],
    ['remote-pause', 'pause'],
    ['remote-stop', 'pause'],
    ['remote-play-pause', 'pause'],
    ['remote-next', 'next'],
    ['remote-previous', 'previous'],
  ])('reports the event %s as the control %s', (eventName, control) => {
    const listener = jest.fn();
    player.subscribeToRemoteControls(listener);

    DeviceEventEmitter.emit(eventName);

    expect(listener.mock.calls).toEqual([[control]]);
  });
});
