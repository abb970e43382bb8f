// The platforms report an unknown number as 0 and an unknown text as '', hence `||`. Only
// `playCount` and the booleans have a meaningful falsy value, hence `??`.

// MediaPlayer's `playbackStoreID` for a song that has no catalog match.
const MISSING_CATALOG_ID = '0';

export function normalizeSongDetails(nativeSong) {
  return {
    id: nativeSong.id,
    previewUrl: nativeSong.previewUrl || null,
    isrc: nativeSong.isrc || null,
    bitrateKbps: nativeSong.bitrateKbps || null,
    isLossless: nativeSong.isLossless ?? null,
    loved: nativeSong.loved ?? null,
    storeUrl: nativeSong.storeUrl || null,
  };
}

export function normalizeSong(nativeSong) {
  const { catalogId } = nativeSong;
  return Object.assign(normalizeSongDetails(nativeSong), {
    catalogId: catalogId && catalogId !== MISSING_CATALOG_ID ? catalogId : null,
    inLibrary: nativeSong.inLibrary ?? true,
    title: nativeSong.title ?? '',
    artist: nativeSong.artist ?? '',
    album: nativeSong.album ?? '',
    genres: nativeSong.genres ? nativeSong.genres.filter(Boolean) : [],
    releaseYear: nativeSong.releaseYear || null,
    durationMs: nativeSong.durationMs || null,
    playCount: nativeSong.playCount ?? null,
    lastPlayedAt: nativeSong.lastPlayedAt || null,
    dateAddedAt: nativeSong.dateAddedAt || null,
    fileSizeBytes: nativeSong.fileSizeBytes || null,
    artworkUrl: nativeSong.artworkUrl || null,
  });
}
