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

/** False without songs, which say nothing about the provider. */
export function lacksPlayData(songs) {
  return (
    songs.length > 0 && songs.every(song => song.playCount === null && song.lastPlayedAt === null)
  );
}

/** Omits the `options` that set `needsPlayData` when the provider has no play data. */
export function listSupportedOptions(options, { hasPlayData }) {
  return options.filter(option => hasPlayData || !option.needsPlayData);
}

export function getCompanionsTitle({ hasCompanions }) {
  return hasCompanions ? 'Voice, watch and Mac' : 'Voice and earbuds';
}
