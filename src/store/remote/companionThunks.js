import { isEqual } from 'lodash-es';
import { isPairingLink, parsePairingLink } from '../../domain/remote/parsePairingLink';
import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { selectCapabilities } from '../app/appSelectors';
import {
  selectCompanionStatus,
  selectPairingRequest,
  setCompanionStatus,
  setPairingRequest,
} from './remoteSlice';

/** Resolves to whether the status could be read; the last one stays if not. */
export function refreshCompanionStatus() {
  return async (dispatch, getState, { remoteChannel }) => {
    const status = await remoteChannel.getStatus().catch(() => null);
    if (status && !isEqual(status, selectCompanionStatus(getState()))) {
      dispatch(setCompanionStatus(status));
    }
    return status !== null;
  };
}

/** Any app or web page can open a link, so it only asks; `confirmPairing` pairs. */
export function handleIncomingUrl(url) {
  return (dispatch, getState) => {
    if (isPairingLink(url) && selectCapabilities(getState()).hasCompanions) {
      const pairing = parsePairingLink(url);
      dispatch(setPairingRequest({ status: pairing ? 'asking' : 'invalid', pairing }));
    }
  };
}

/** Resolves to whether the Mac of the current request was paired. */
export function confirmPairing() {
  return async (dispatch, getState, { remoteChannel }) => {
    const pairing = selectPairingRequest(getState())?.pairing;
    if (!pairing) {
      return false;
    }
    dispatch(setPairingRequest({ status: 'saving', pairing }));
    const isPaired = await remoteChannel.pairDevice(pairing).then(
      () => true,
      () => false,
    );
    if (selectPairingRequest(getState())?.pairing === pairing) {
      dispatch(setPairingRequest(isPaired ? null : { status: 'failed', pairing }));
    }
    await dispatch(refreshCompanionStatus());
    return isPaired;
  };
}

/** Resolves to whether the Mac's key was deleted. */
export function unpairMac(deviceId) {
  return async (dispatch, getState, { remoteChannel }) => {
    try {
      await remoteChannel.unpairDevice(deviceId);
    } catch (error) {
      rethrowProgrammingError(error);
      return false;
    }
    await dispatch(refreshCompanionStatus());
    return true;
  };
}
