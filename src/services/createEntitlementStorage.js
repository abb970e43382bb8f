import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createPlatformCaller } from './serviceErrors';

const KEYCHAIN_SERVICE = 'app.tunesift.entitlement';
const KEYCHAIN_ACCOUNT = 'entitlement';

// Voice and watch commands read the entitlement while the phone is locked, with no prompt.
const SAVE_OPTIONS = {
  service: KEYCHAIN_SERVICE,
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const callPlatform = createPlatformCaller();

/** A malformed record counts as absent: it only caches what billing reports. */
function parseEntitlement(json) {
  try {
    const { isPro, expiresAt = null, lastCheckedAt } = JSON.parse(json);
    const isValid = typeof isPro === 'boolean' && Number.isFinite(lastCheckedAt);
    return isValid ? { isPro, expiresAt, lastCheckedAt } : null;
  } catch {
    return null;
  }
}

export function createEntitlementStorage() {
  return {
    loadEntitlement: () =>
      callPlatform('loadEntitlement', {}, async () => {
        const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
        return credentials ? parseEntitlement(credentials.password) : null;
      }),

    saveEntitlement: ({ isPro, expiresAt, lastCheckedAt }) =>
      callPlatform('saveEntitlement', { isPro }, async () => {
        const json = JSON.stringify({ isPro, expiresAt, lastCheckedAt });
        if (!(await setGenericPassword(KEYCHAIN_ACCOUNT, json, SAVE_OPTIONS))) {
          throw new Error('setGenericPassword returned false');
        }
      }),
  };
}
