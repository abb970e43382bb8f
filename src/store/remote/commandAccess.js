import { rethrowProgrammingError } from '../../domain/rethrowProgrammingError';
import { selectAccessProblem } from '../access/accessSelectors';
import { checkAuthorization, handleAccessError } from '../access/accessThunks';
import { selectIsPro } from '../entitlement/entitlementSlice';
import { refreshEntitlement } from '../entitlement/entitlementThunks';

const OUTCOME_BY_ERROR_CODE = {
  permission_denied: 'permissionDenied',
  notification_access_denied: 'notificationAccessDenied',
  ambiguous_match: 'ambiguousMatch',
};

/** Returns the outcome that reports a failed `musicLibrary` call. */
export function handleServiceError(error) {
  return dispatch => {
    rethrowProgrammingError(error);
    dispatch(handleAccessError(error));
    return OUTCOME_BY_ERROR_CODE[error.code] ?? 'serviceFailed';
  };
}

/** Resolves to whether the entitlement covers `origin`. Billing is asked before any refusal. */
export function checkEntitlement(origin) {
  return async (dispatch, getState) => {
    if (origin === 'voice' || selectIsPro(getState())) {
      return true;
    }
    await dispatch(refreshEntitlement());
    return selectIsPro(getState());
  };
}

/** Resolves to whether the library is usable. Access can change while the app is in the background. */
export function checkLibraryAccess() {
  return async (dispatch, getState) => {
    await dispatch(checkAuthorization());
    return selectAccessProblem(getState()) === null;
  };
}
