import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export const ARTWORK_SIZES_PX = { small: 180, large: 900 };

// Lets a recycled row show its artwork on the first frame. Songs dropped by a refresh leave with it.
const urlsBySong = new WeakMap();

/** Returns the artwork URL of `song`: null when it has none, and undefined while it loads. */
export function useArtworkUrl(song, sizePx = ARTWORK_SIZES_PX.small) {
  const { musicLibrary } = useServices();
  const [, setLoadedSong] = useState(null);
  const url = song ? (song.artworkUrl ?? urlsBySong.get(song)?.[sizePx]) : null;

  useEffect(() => {
    if (url !== undefined) {
      return undefined;
    }
    let isCurrent = true;
    musicLibrary
      .getArtworkUrl(song.id, sizePx)
      .catch(() => null)
      .then(loadedUrl => {
        urlsBySong.set(song, { ...urlsBySong.get(song), [sizePx]: loadedUrl });
        if (isCurrent) {
          setLoadedSong({ song, sizePx });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [musicLibrary, sizePx, song, url]);

  return url;
}
