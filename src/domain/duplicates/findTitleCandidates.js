import { forEachInSlices } from '../timeSlicing';
import { parseArtist } from './artistCredits';
import { memoizeByString } from './collections';
import { findSecondWord, memoizeByFirstWord } from './leadingWords';

const PROGRESS_INTERVAL = 2048;
const BUCKETS_PER_CHECK = 8;

/** Returns a memoized `parseArtist` that adds `credits`: one record per name, shared by artists. */
function createArtistGetter() {
  const getCredit = memoizeByString(() => ({ bucket: null, firstIndex: 0, collision: null }));
  return memoizeByString(artistText => {
    const { mainNames, guestNames } = parseArtist(artistText);
    const names = mainNames.length > 0 ? mainNames.concat(guestNames) : [];
    return { mainNames, guestNames, credits: names.map(getCredit) };
  });
}

/** Resolves to `buckets`, the song indexes of each first word, and `artists` by song index. */
async function indexSongs(songs, onProgress) {
  const buckets = [];
  const artists = new Array(songs.length);
  const getArtist = createArtistGetter();
  const getBucket = memoizeByFirstWord(() => {
    const bucket = [];
    buckets.push(bucket);
    return bucket;
  });

  await forEachInSlices(songs, ({ title, artist, inLibrary }, songIndex) => {
    if (title && artist && inLibrary !== false) {
      getBucket(title).push(songIndex);
      artists[songIndex] = getArtist(artist);
    }
    if (songIndex % PROGRESS_INTERVAL === 0) {
      onProgress(songIndex / songs.length);
    }
  });
  return { buckets, artists };
}

/**
 * Resolves to the arrays of two or more song indexes that share a bucket and an artist name.
 * A credit holds its name's songs in the current bucket, which spares a Map entry for every song.
 */
async function findNameCollisions(buckets, artists) {
  const collisions = [];

  function addSong(songIndex, _index, bucket) {
    const { credits } = artists[songIndex];
    for (let creditIndex = 0; creditIndex < credits.length; creditIndex += 1) {
      const credit = credits[creditIndex];
      if (credit.bucket !== bucket) {
        credit.bucket = bucket;
        credit.firstIndex = songIndex;
        credit.collision = null;
      } else if (credit.collision) {
        credit.collision.push(songIndex);
      } else {
        credit.collision = [credit.firstIndex, songIndex];
        collisions.push(credit.collision);
      }
    }
  }

  await forEachInSlices(buckets, bucket => bucket.forEach(addSong), BUCKETS_PER_CHECK);
  return collisions;
}

/** Returns those of `songIndexes` whose title may share its second word with another of them. */
function filterBySecondWord(songIndexes, songs) {
  const words = songIndexes.map(songIndex => findSecondWord(songs[songIndex].title));
  if (words.includes(null)) {
    return songIndexes;
  }
  const wordCounts = new Map();
  words.forEach(word => wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1));
  return songIndexes.filter((_songIndex, index) => wordCounts.get(words[index]) > 1);
}

/**
 * Resolves to the `{ songIndex, artist }` of each song that shares an artist name and the leading
 * words of its title with another. Only these few titles need a full parse.
 */
export async function findTitleCandidates(songs, onProgress) {
  const { buckets, artists } = await indexSongs(songs, onProgress);
  const candidates = [];
  const isCandidate = new Uint8Array(songs.length);

  function addCandidate(songIndex) {
    if (!isCandidate[songIndex]) {
      isCandidate[songIndex] = 1;
      candidates.push({ songIndex, artist: artists[songIndex] });
    }
  }

  await forEachInSlices(
    await findNameCollisions(buckets, artists),
    songIndexes => filterBySecondWord(songIndexes, songs).forEach(addCandidate),
    BUCKETS_PER_CHECK,
  );
  return candidates;
}
