const ESTIMATED_BITRATE_KBPS = 256;
const BITS_PER_BYTE = 8;

export const BYTES_PER_GB = 1024 ** 3;

export function isSizeEstimated(song) {
  return song.fileSizeBytes === null;
}

/** Accepts a song or a decision's `songSnapshot`. One kbps is one bit per millisecond. */
export function getSongSizeBytes(song) {
  return (
    song.fileSizeBytes ??
    Math.round(((song.durationMs ?? 0) * ESTIMATED_BITRATE_KBPS) / BITS_PER_BYTE)
  );
}
