/** Held while the playlist is written, a listing is applied or local data is cleared. */
export const LIBRARY_LOCK = 'library';
