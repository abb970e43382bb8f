export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const credentialsByService = new Map();

export const getGenericPassword = jest.fn(
  async ({ service }) => credentialsByService.get(service) ?? false,
);

export const setGenericPassword = jest.fn(async (username, password, { service, storage }) => {
  credentialsByService.set(service, { username, password });
  return { service, storage };
});
