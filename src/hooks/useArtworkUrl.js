import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export const ARTWORK_SIZES_PX = { small: 180, large: 900 };

// A WeakMap, so an entry is released with its song. A recycled row reads it on its first render.
const urlsBySong = new WeakMap();

/** Returns the artwork URL of `song`: null when it has none, and undefined while it loads. */
export function useArtworkUrl(song, sizePx = ARTWORK_SIZES_PX.small) {
  const { musicLibrary } = useServices();
  const [lastLoad, setLastLoad] = useState(null);
  const url = song ? (song.artworkUrl ?? urlsBySong.get(song)?.[sizePx]) : null;

  useEffect(() => {
    if (url !== undefined) {
      return undefined;
    }
    let isCurrent = true;
    const finishLoad = loadedUrl =>
      isCurrent && setLastLoad({ songId: song.id, sizePx, url: loadedUrl });
    musicLibrary.getArtworkUrl(song.id, sizePx).then(
      loadedUrl => {
        urlsBySong.set(song, { ...urlsBySong.get(song), [sizePx]: loadedUrl });
        finishLoad(loadedUrl);
      },
      // A failure is not cached, so the next mount loads the artwork again.
      () => finishLoad(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [musicLibrary, sizePx, song, url]);

  // The last result also stands in while a newer object of the same song loads, so nothing blinks.
  const isSameArtwork = lastLoad?.songId === song?.id && lastLoad?.sizePx === sizePx;
  return url === undefined && isSameArtwork ? lastLoad.url : url;
}
