const STORE_URL_PREFIX = 'https://store.example.com/demo/';

/**
 * Song has no field for generated media, so the store URL carries the cover index and preview
 * seed. A null value marks that medium as missing.
 */
export function createStoreUrl({ songId, coverIndex, previewSeed }) {
  return `${STORE_URL_PREFIX}${songId}?cover=${coverIndex ?? ''}&preview=${previewSeed ?? ''}`;
}

/** Returns the integer parameter `name` of a URL from `createStoreUrl`, otherwise null. */
export function getStoreUrlParameter(storeUrl, name) {
  if (!storeUrl?.startsWith(STORE_URL_PREFIX)) {
    return null;
  }
  const match = storeUrl.match(new RegExp(`[?&]${name}=(\\d+)`));
  return match ? Number(match[1]) : null;
}
