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
    const finishLoad = hasFailed => isCurrent && setLastLoad({ song, sizePx, hasFailed });
    musicLibrary.getArtworkUrl(song.id, sizePx).then(
      loadedUrl => {
        urlsBySong.set(song, { ...urlsBySong.get(song), [sizePx]: loadedUrl });
        finishLoad(false);
      },
      () => finishLoad(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [musicLibrary, sizePx, song, url]);

  // A failure is not cached, so the next mount loads the artwork again.
  const isUnavailable = lastLoad?.hasFailed && lastLoad.song === song && lastLoad.sizePx === sizePx;
  return isUnavailable ? (url ?? null) : url;
}
