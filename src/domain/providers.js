const PROVIDER_NAMES = {
  appleMusic: { storeName: 'the App Store', accountName: 'Apple Account', deviceName: 'iPhone' },
  deviceFiles: { storeName: 'Google Play', accountName: 'Google Account', deviceName: 'phone' },
};

/** Returns `{ storeName, accountName, deviceName }`, as written in the middle of a sentence. */
export function getProviderNames({ provider }) {
  return PROVIDER_NAMES[provider];
}

export function isAppleMusic({ provider }) {
  return provider === 'appleMusic';
}
