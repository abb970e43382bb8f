// What each platform reports about a song. An input song may omit every field except `id`.

function getCommonFields(song) {
  return {
    id: song.id,
    catalogId: song.catalogId ?? null,
    inLibrary: song.inLibrary ?? true,
    title: song.title ?? '',
    artist: song.artist ?? '',
    album: song.album ?? '',
    genres: song.genres ?? [],
    releaseYear: song.releaseYear ?? null,
    durationMs: song.durationMs ?? null,
    playCount: song.playCount ?? null,
    lastPlayedAt: song.lastPlayedAt ?? null,
    dateAddedAt: song.dateAddedAt ?? null,
    fileSizeBytes: song.fileSizeBytes ?? null,
    artworkUrl: null,
    previewUrl: null,
    isrc: null,
    loved: null,
    bitrateKbps: null,
    isLossless: null,
    storeUrl: null,
  };
}

function getFileDetails(song) {
  return {
    previewUrl: song.previewUrl ?? null,
    isrc: null,
    bitrateKbps: song.bitrateKbps ?? null,
    isLossless: song.isLossless ?? null,
    loved: song.loved ?? null,
    storeUrl: null,
  };
}

export const LIBRARY_PLATFORMS = {
  ios: {
    capabilities: {
      provider: 'appleMusic',
      hasPlayData: true,
      requiresSubscription: true,
      hasCompanions: true,
    },
    hasCatalog: true,
    getListedSong: getCommonFields,
    getDetails: song => ({
      ...getFileDetails(song),
      isrc: song.isrc ?? null,
      storeUrl: song.storeUrl ?? null,
    }),
  },
  android: {
    capabilities: {
      provider: 'deviceFiles',
      hasPlayData: false,
      requiresSubscription: false,
      hasCompanions: false,
    },
    hasCatalog: false,
    getListedSong: song =>
      Object.assign(getCommonFields(song), getFileDetails(song), {
        catalogId: null,
        playCount: null,
        lastPlayedAt: null,
      }),
    getDetails: getFileDetails,
  },
};
