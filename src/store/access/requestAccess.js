import { synchronizeLibrary } from '../library/synchronizeLibrary';
import { updateAccess } from './accessSlice';

export function requestAccess() {
  return async (dispatch, getState, { musicLibrary }) => {
    const authorizationStatus = await musicLibrary.requestAccess();
    dispatch(updateAccess({ authorizationStatus }));
    if (authorizationStatus === 'granted') {
      await dispatch(synchronizeLibrary());
    }
  };
}
