export function disconnectNetwork({ networkMonitor }) {
  networkMonitor.setConnected(false);
}

/** The demo's artwork is derived from `storeUrl`. */
export function removeArtwork({ songs, playlists }) {
  return { songs: songs.map(song => ({ ...song, storeUrl: null })), playlists };
}
