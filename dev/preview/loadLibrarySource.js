import { createDemoLibrary } from '../demo/createDemoLibrary';
import { generateLibrary } from '../demo/generateLibrary';

const GENERATOR_SEED = 1;

/** Returns `{ libraryId, library }` for `?songs=N`, `LIBRARY_FILE` or the demo. */
export async function loadLibrarySource(songCountText, currentTime) {
  if (songCountText !== null) {
    if (!/^\d+$/.test(songCountText)) {
      throw new Error(`songs must be a non-negative integer: songs=${songCountText}`);
    }
    const songCount = Number(songCountText);
    const library = generateLibrary({ songCount, seed: GENERATOR_SEED, currentTime });
    return { libraryId: `generated-${songCount}`, library };
  }
  const response = await fetch('/library-file.json');
  const libraryFile = await response.json();
  return libraryFile ?? { libraryId: 'demo', library: createDemoLibrary(currentTime) };
}
