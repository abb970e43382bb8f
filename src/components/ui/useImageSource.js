import { useState } from 'react';

/** Returns Image props for `url`, or null when `url` is missing or has failed to load. */
export function useImageSource(url) {
  // Storing the URL, not a flag, lets a recycled list row load its next image.
  const [failedUrl, setFailedUrl] = useState(null);
  if (!url || url === failedUrl) {
    return null;
  }
  return { source: { uri: url }, onError: () => setFailedUrl(url) };
}
