import { millisecondsInDay } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { setProEntitlement } from '../../scenarios/runner/scenarioServices';
import { ButtonField, FieldGroup, SelectField, SwitchField } from './Fields';

const SLOW_LATENCY_MS = 1500;
const REFUSED_SONG_INTERVAL = 3;

const ACCESS_RESULTS = { granted: 'Granted', denied: 'Denied', blocked: 'Blocked' };
const AUTHORIZATION_STATUSES = { notDetermined: 'Not asked', ...ACCESS_RESULTS };
const PURCHASE_OUTCOMES = {
  purchased: 'Succeeds',
  pending: 'Awaits approval',
  cancelled: 'Is cancelled',
  refused: 'Is refused',
};

/** The fakes have setters only, so their state is read from the calls that they received. */
function getFakeState(calls) {
  const findLastCall = (...methodNames) =>
    calls.findLast(call => methodNames.includes(call.methodName));
  const getLastValue = (...methodNames) => findLastCall(...methodNames)?.parameters[0];
  const accessCall = findLastCall('setAuthorizationStatus', 'requestAccess');
  return {
    authorizationStatus: accessCall?.result ?? accessCall?.parameters[0] ?? 'granted',
    accessRequestResult: getLastValue('setAccessRequestResult') ?? 'granted',
    hasSubscription: getLastValue('setHasSubscription') ?? true,
    isSyncEnabled: getLastValue('setSyncEnabled') ?? true,
    isConnected: getLastValue('setConnected') ?? true,
    isReachable: getLastValue('setReachable') ?? true,
    isSlow: getLastValue('setLatencyMs') > 0,
    refusesSongs: getLastValue('setRefusedSongIds')?.length > 0,
    isPro: getLastValue('setEntitlement', 'saveEntitlement')?.isPro ?? false,
    purchaseOutcome: getLastValue('setPurchaseOutcome') ?? 'purchased',
  };
}

export function FakeControls({ services, library, callLog }) {
  const { appLifecycle, billing, clock, musicLibrary, networkMonitor } = services;
  const state = getFakeState(useSyncExternalStore(callLog.subscribe, callLog.getCalls));

  // On a phone these changes are made in another app, and Tunesift sees them on its return.
  const applyInBackground = applyChange => value => {
    appLifecycle.setForeground(false);
    applyChange(value);
    appLifecycle.setForeground(true);
  };

  function setSlow(isSlow) {
    [musicLibrary, billing].forEach(fake => fake.setLatencyMs(isSlow ? SLOW_LATENCY_MS : 0));
  }

  function setUnreachable(isUnreachable) {
    [musicLibrary, billing].forEach(fake => fake.setReachable(!isUnreachable));
  }

  function setRefusesSongs(refusesSongs) {
    const songs = library.songs.filter((song, index) => index % REFUSED_SONG_INTERVAL === 0);
    musicLibrary.setRefusedSongIds(refusesSongs ? songs.map(song => song.id) : []);
  }

  return (
    <>
      <FieldGroup title="Music library">
        <SelectField
          label="Permission"
          value={state.authorizationStatus}
          options={AUTHORIZATION_STATUSES}
          onChange={applyInBackground(musicLibrary.setAuthorizationStatus)}
        />
        <SelectField
          label="Answer when asked"
          value={state.accessRequestResult}
          options={ACCESS_RESULTS}
          onChange={musicLibrary.setAccessRequestResult}
        />
        <SwitchField
          label="Music subscription"
          value={state.hasSubscription}
          onChange={applyInBackground(musicLibrary.setHasSubscription)}
        />
        <SwitchField
          label="Sync Library"
          value={state.isSyncEnabled}
          onChange={applyInBackground(musicLibrary.setSyncEnabled)}
        />
      </FieldGroup>
      <FieldGroup title="Failures">
        <SwitchField
          label="Offline"
          value={!state.isConnected}
          onChange={isOffline => networkMonitor.setConnected(!isOffline)}
        />
        <SwitchField label="Slow" value={state.isSlow} onChange={setSlow} />
        <SwitchField label="Unreachable" value={!state.isReachable} onChange={setUnreachable} />
        <SwitchField
          label="Refuse every third song"
          value={state.refusesSongs}
          onChange={setRefusesSongs}
        />
      </FieldGroup>
      <FieldGroup title="Plan and time">
        <SwitchField
          label="Pro"
          value={state.isPro}
          onChange={isPro => setProEntitlement(services, isPro)}
        />
        <SelectField
          label="A purchase"
          value={state.purchaseOutcome}
          options={PURCHASE_OUTCOMES}
          onChange={billing.setPurchaseOutcome}
        />
        <ButtonField
          label={new Date(clock.getCurrentTime()).toDateString()}
          buttonLabel="Next day"
          onClick={applyInBackground(() => clock.advanceTime(millisecondsInDay))}
        />
      </FieldGroup>
    </>
  );
}
