import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { updateAccess } from './accessSlice';

/** Resolves to whether access is granted. */
export function checkAuthorization() {
  return async (dispatch, getState, { musicLibrary }) => {
    const authorizationStatus = await musicLibrary.getAuthorizationStatus();
    dispatch(updateAccess({ authorizationStatus }));
    return authorizationStatus === 'granted';
  };
}

/** Resolves to whether the service answered; without an answer the last known values stand. */
export function checkSubscription() {
  return async (dispatch, getState, { musicLibrary }) => {
    try {
      const [hasSubscription, isSyncEnabled] = await Promise.all([
        musicLibrary.hasSubscription(),
        musicLibrary.isSyncEnabled(),
      ]);
      dispatch(updateAccess({ hasSubscription, isSyncEnabled }));
      return true;
    } catch (error) {
      rethrowProgrammingError(error);
      return false;
    }
  };
}

/** Opens the Permission screen when a service `error` means that access was lost. */
export function handleAccessError(error) {
  return dispatch => {
    if (error.code === 'permission_denied') {
      dispatch(updateAccess({ authorizationStatus: 'blocked' }));
    } else if (error.code === 'sync_disabled') {
      dispatch(updateAccess({ isSyncEnabled: false }));
    }
  };
}
