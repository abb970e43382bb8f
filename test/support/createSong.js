export function createSong(id, fields = {}) {
  return {
    id,
    catalogId: `catalog-${id}`,
    inLibrary: true,
    title: `Title ${id}`,
    artist: 'The Lanterns',
    album: 'Night Road',
    genres: ['Pop'],
    releaseYear: 2020,
    durationMs: 200000,
    playCount: 3,
    lastPlayedAt: new Date(2026, 4, 1).getTime(),
    dateAddedAt: new Date(2026, 2, 10).getTime(),
    fileSizeBytes: 8000000,
    artworkUrl: null,
    previewUrl: `https://example.com/${id}.m4a`,
    isrc: null,
    loved: false,
    bitrateKbps: 256,
    isLossless: false,
    storeUrl: null,
    ...fields,
  };
}

/** Returns `songCount` songs with the ids s0, s1, …, all added in March 2026. */
export function createSongs(songCount, fields) {
  return Array.from({ length: songCount }, (_, index) => createSong(`s${index}`, fields));
}
