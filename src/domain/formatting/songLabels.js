// These accept a song or a decision's `songSnapshot`.

export const DECISION_LABELS = { sortOut: 'Sort out', keep: 'Keep', bookmark: 'Bookmark' };

export const DECIDED_LABELS = { sortOut: 'Sorted out', keep: 'Kept', bookmark: 'Bookmarked' };

export const getTitleLabel = song => song.title.trim() || 'Untitled';
export const getArtistLabel = song => song.artist.trim() || 'Unknown artist';
export const getAlbumLabel = song => song.album.trim() || 'Unknown album';

/** Songs of one album share a fallback sleeve. */
export const getArtworkSeed = song => song.album.trim() || getTitleLabel(song);

/** Joins the `parts` that are present with a middle dot. */
export const joinLabels = (...parts) => parts.filter(Boolean).join(' · ');
