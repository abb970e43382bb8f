import { createEntitlementStorage } from '../../../src/services/createEntitlementStorage';
import { getGenericPassword, setGenericPassword } from '../../contract/keychainMock';

jest.mock('react-native-keychain', () => require('../../contract/keychainMock'));

const ENTITLEMENT = { isPro: true, expiresAt: null, lastCheckedAt: 1000 };
const storage = createEntitlementStorage();

test('saves an item that is readable after the first unlock without biometrics', async () => {
  await storage.saveEntitlement(ENTITLEMENT);

  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'app.tunesift.entitlement',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when setGenericPassword resolves false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(storage.saveEntitlement(ENTITLEMENT)).rejects.toMatchObject({ code: 'unknown' });
});

test('rejects instead of loading null when the keychain is unreadable', async () => {
  getGenericPassword.mockRejectedValueOnce({ code: 'E_AUTH_INTERACTION_NOT_ALLOWED' });

  await expect(storage.loadEntitlement()).rejects.toMatchObject({ code: 'unknown' });
});

test.each(['{', 'null', '{"isPro":"yes","lastCheckedAt":1}', '{"isPro":true}'])(
  'loads null from the malformed record %s',
  async password => {
    getGenericPassword.mockResolvedValueOnce({ password });

    expect(await storage.loadEntitlement()).toBeNull();
  },
);
