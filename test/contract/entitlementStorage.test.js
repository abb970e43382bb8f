import { createFakeEntitlementStorage } from '../../dev/fakes/createFakeEntitlementStorage';
import { createEntitlementStorage } from '../../src/services/createEntitlementStorage';
import { credentialsByService } from './keychainMock';

jest.mock('react-native-keychain', () => require('./keychainMock'));

beforeEach(() => credentialsByService.clear());

describe.each([
  ['fake', createFakeEntitlementStorage],
  ['adapter', createEntitlementStorage],
])('entitlementStorage (%s)', (_name, createStorage) => {
  test('loads null before the first save', async () => {
    expect(await createStorage().loadEntitlement()).toBeNull();
  });

  test('loads the entitlement that was saved last', async () => {
    const storage = createStorage();
    const lastEntitlement = { isPro: false, expiresAt: null, lastCheckedAt: 3000 };

    await storage.saveEntitlement({ isPro: true, expiresAt: 2000, lastCheckedAt: 1000 });
    await storage.saveEntitlement(lastEntitlement);

    expect(await storage.loadEntitlement()).toEqual(lastEntitlement);
  });
});
