import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createRemoteSong } from '../../src/domain/remote/parseCommand';
import { REMOTE_UNDO_WINDOW_MS } from '../../src/domain/remote/commandTiming';
import { selectCapabilities } from '../../src/store/app/appSelectors';
import { DEMO_PAIRING_LINK } from '../demo/demoPairing';
import { createRemoteSender } from '../fakes/createRemoteSender';
import { ButtonField, FieldGroup, SelectField, SwitchField } from './workbench/Fields';
import './workbench/remoteControls.css';

const POLL_INTERVAL_MS = 200;
const SONG_OPTION_COUNT = 12;

function listSongOptions(songs) {
  const catalogOnlySong = songs.find(song => song.inLibrary === false);
  const librarySongs = songs.filter(song => song.inLibrary !== false).slice(0, SONG_OPTION_COUNT);
  return Object.fromEntries([
    ['', 'Nothing'],
    ...librarySongs.map(song => [song.id, song.title || 'Untitled']),
    ...(catalogOnlySong ? [[catalogOnlySong.id, `${catalogOnlySong.title} (not in library)`]] : []),
  ]);
}

/** The fakes emit no events, so `readValue` is polled. It must keep its identity. */
function usePolledValue(readValue) {
  const [value, setValue] = useState();
  useEffect(() => {
    const intervalId = setInterval(async () => setValue(await readValue?.()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readValue]);
  return value;
}

function ButtonRow({ buttons, isDisabled = false }) {
  return (
    <div className="field button-row">
      {Object.entries(buttons).map(([label, onClick]) => (
        <button
          key={label}
          type="button"
          disabled={isDisabled || !onClick}
          onClick={onClick || undefined}
        >
          {label}
        </button>
      ))}
    </div>
  );
}

function ReplyField({ delivery }) {
  const reply = usePolledValue(delivery?.getReply);
  return (
    <output className="field reply">
      {reply ? <code>{reply.status}</code> : 'No reply yet'}
      {reply?.message || reply?.nowPlaying?.song.title}
    </output>
  );
}

function VoiceControls({ services, sender, songs }) {
  const { musicLibrary, previewPlayer } = services;
  const [songId, setSongId] = useState('');
  const [delivery, setDelivery] = useState(null);
  const songOptions = useMemo(() => listSongOptions(songs), [songs]);

  function playSong(nextSongId) {
    setSongId(nextSongId);
    musicLibrary.setCurrentSong(nextSongId || null);
  }

  const createControlHandler = control => () => previewPlayer.emitRemoteControl(control);

  return (
    <FieldGroup title="Voice and earbuds">
      <SelectField label="Now playing" value={songId} options={songOptions} onChange={playSong} />
      <ButtonField
        label="“Sort out this song”"
        buttonLabel="Say"
        onClick={() => setDelivery(sender.sendCommand('voice', 'sortOut'))}
      />
      <ReplyField delivery={delivery} />
      <ButtonRow
        buttons={{
          Previous: createControlHandler('previous'),
          Play: createControlHandler('play'),
          Pause: createControlHandler('pause'),
          Next: createControlHandler('next'),
        }}
      />
    </FieldGroup>
  );
}

function WatchControls({ services: { remoteChannel }, sender }) {
  const [delivery, setDelivery] = useState(null);
  const [targetCommandId, setTargetCommandId] = useState(null);
  const status = usePolledValue(remoteChannel.getStatus);
  const sendCommand = (type, fields) => setDelivery(sender.sendCommand('watch', type, fields));

  // Like the watch, it acts on the song that the phone reports.
  const createSongHandler = type => async () => {
    const nowPlaying = sender.sendCommand('watch', 'nowPlaying');
    setDelivery(nowPlaying);
    while (!nowPlaying.getReply()) {
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    const song = nowPlaying.getReply().nowPlaying?.song;
    if (song) {
      const tap = sender.sendCommand('watch', type, { song });
      setDelivery(tap);
      setTargetCommandId(type === 'love' ? null : tap.command.commandId);
    }
  };

  return (
    <FieldGroup title="Watch">
      <SwitchField
        label="Watch app installed"
        value={status?.isWatchAppInstalled ?? false}
        onChange={isOn =>
          remoteChannel.setStatus({ isWatchPaired: true, isWatchAppInstalled: isOn })
        }
      />
      <ButtonRow
        isDisabled={!status?.isWatchAppInstalled}
        buttons={{
          'Sort Out': createSongHandler('sortOut'),
          Bookmark: createSongHandler('bookmark'),
          Love: createSongHandler('love'),
          'Play/Pause': () => sendCommand('togglePlayback'),
          Undo: targetCommandId && (() => sendCommand('undo', { targetCommandId })),
        }}
      />
      <ReplyField delivery={delivery} />
    </FieldGroup>
  );
}

function MacControls({ services: { clock, linking, remoteChannel }, sender, songs }) {
  const [song, setSong] = useState(null);
  const [delivery, setDelivery] = useState(null);
  const [countdown, setCountdown] = useState(null);
  const status = usePolledValue(remoteChannel.getStatus);
  const songOptions = useMemo(() => listSongOptions(songs), [songs]);

  // Like the Mac, it sends no id and holds a decision through the undo window.
  const createCommand = type =>
    sender.createCommand(type, {
      song: createRemoteSong({ title: '', artist: '', album: '', ...song, id: null }),
    });
  const deliverCommand = command => setDelivery(sender.deliverCommands('desktop', [command])[0]);

  function startCountdown(type) {
    const command = createCommand(type);
    const cancelTimer = clock.startTimer(() => {
      setCountdown(null);
      deliverCommand(command);
    }, REMOTE_UNDO_WINDOW_MS);
    setDelivery(null);
    setCountdown({ cancelTimer });
  }

  function cancelCountdown() {
    countdown.cancelTimer();
    setCountdown(null);
  }

  const createDecisionHandler = type => song && !countdown && (() => startCountdown(type));

  return (
    <FieldGroup title="Mac">
      <ButtonField
        label="Pairing code"
        buttonLabel="Scan"
        onClick={() => linking.emitUrl(DEMO_PAIRING_LINK)}
      />
      <SelectField
        label="Playing on the Mac"
        value={song?.id ?? ''}
        options={songOptions}
        onChange={songId => setSong(songs.find(({ id }) => id === songId))}
      />
      <ButtonRow
        isDisabled={!status?.pairedDevices.length}
        buttons={{
          'Sort Out': createDecisionHandler('sortOut'),
          Keep: createDecisionHandler('keep'),
          Bookmark: createDecisionHandler('bookmark'),
          Love: song && (() => deliverCommand(createCommand('love'))),
          Undo: countdown && cancelCountdown,
        }}
      />
      <ReplyField delivery={delivery} />
    </FieldGroup>
  );
}

function NotificationAccessControls({ services: { remoteChannel } }) {
  const status = usePolledValue(remoteChannel.getStatus);
  return (
    <FieldGroup title="Android">
      <SwitchField
        label="Notification access"
        value={status?.hasNotificationAccess ?? false}
        onChange={hasNotificationAccess => remoteChannel.setStatus({ hasNotificationAccess })}
      />
    </FieldGroup>
  );
}

/** The workbench's controls for voice, watch and Mac. */
export function RemoteControls({ store, services, library }) {
  const props = { services, sender: createRemoteSender(services), songs: library.songs };
  const capabilities = useSyncExternalStore(store.subscribe, () =>
    selectCapabilities(store.getState()),
  );
  return (
    <>
      <VoiceControls {...props} />
      {capabilities?.hasCompanions && <WatchControls {...props} />}
      {capabilities?.hasCompanions && <MacControls {...props} />}
      {capabilities?.provider === 'deviceFiles' && <NotificationAccessControls {...props} />}
    </>
  );
}
