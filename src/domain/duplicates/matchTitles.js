import { forEachInSlices } from '../timeSlicing';
import { clusterDurations } from './clusterDurations';
import { appendToMap, memoizeByString } from './collections';
import { describeCopy, getNamesKey } from './describeCopy';
import { isGenericTitle, parseSuffix, parseTitle } from './parseTitle';
import { createWorkTitleGetter } from './workTitles';

// A title with several new tags can take 0.2 ms to parse on a phone.
const CHECK_INTERVAL = 128;

/** Resolves to the arrays of two or more `items` that share a non-null `getKey(item)`. */
async function findCollisions(items, getKey) {
  const itemsByKey = new Map();
  const collisions = [];
  const indexItem = item => {
    const key = getKey(item);
    const keyItems = key === null ? [] : appendToMap(itemsByKey, key, item);
    if (keyItems.length === 2) {
      collisions.push(keyItems);
    }
  };
  await forEachInSlices(items, indexItem);
  return collisions;
}

async function describeCopies(songs, titleCandidates) {
  const getSuffix = memoizeByString(parseSuffix);
  const parseCandidate = ({ songIndex, artist }) => {
    const song = songs[songIndex];
    return { song, songIndex, artist, title: parseTitle(song.title, getSuffix) };
  };
  const parsedSongs = [];
  await forEachInSlices(
    titleCandidates,
    candidate => parsedSongs.push(parseCandidate(candidate)),
    CHECK_INTERVAL,
  );
  const collisions = await findCollisions(parsedSongs, ({ title }) => title.baseTitle || null);

  const isGeneric = memoizeByString(isGenericTitle);
  const copies = [];
  const addCopy = parsedSong =>
    copies.push(describeCopy(parsedSong, isGeneric(parsedSong.title.baseTitle)));
  await forEachInSlices(collisions.flat(), addCopy, CHECK_INTERVAL);
  return copies;
}

/** Merges the set of a song with that of the first song seen under the same key. */
function createKeyMerger(sets) {
  const firstIndexByKey = new Map();
  return {
    mergeByKey(key, songIndex) {
      if (!firstIndexByKey.has(key)) {
        firstIndexByKey.set(key, songIndex);
      }
      sets.mergeSets(firstIndexByKey.get(key), songIndex);
    },
    mergeIfKeyExists(key, songIndex) {
      sets.mergeSets(firstIndexByKey.get(key) ?? songIndex, songIndex);
    },
  };
}

/**
 * Resolves to the copies that may be alternates. Those exclude a copy without a duration whose
 * `recordingKey` another shares, because nothing shows that the two differ.
 */
async function mergeIdenticalCopies(copies, recordings) {
  const collisions = await findCollisions(copies, copy => copy.recordingKey);
  const unknownDurationCopies = new Set();
  const mergeByDuration = sameKeyCopies => {
    const durationsMs = sameKeyCopies.map(copy => copy.durationMs).filter(Boolean);
    const getClusterNumber = clusterDurations(durationsMs);
    const { mergeByKey } = createKeyMerger(recordings);
    sameKeyCopies.forEach(copy => {
      if (copy.durationMs === null) {
        unknownDurationCopies.add(copy);
      } else {
        mergeByKey(getClusterNumber(copy.durationMs), copy.songIndex);
      }
    });
  };
  await forEachInSlices(collisions, mergeByDuration, 8);
  return copies.filter(copy => !copy.isGeneric && !unknownDurationCopies.has(copy));
}

async function mergeVersions(copies, works) {
  const getWorkTitle = await createWorkTitleGetter(copies);
  const { mergeByKey, mergeIfKeyExists } = createKeyMerger(works);
  await forEachInSlices(copies, copy => {
    const workTitle = getWorkTitle(copy);
    mergeByKey(`${workTitle}|${getNamesKey(copy.leadNames)}`, copy.songIndex);
    mergeByKey(`${workTitle}|${copy.creditsKey}`, copy.songIndex);
  });

  // "A & B" is a version of the song by "A", while "A & B" and "A & C" alone are unrelated.
  await forEachInSlices(copies, copy => {
    for (let nameCount = 1; nameCount < copy.leadNames.length; nameCount += 1) {
      const namesKey = getNamesKey(copy.leadNames.slice(0, nameCount));
      mergeIfKeyExists(`${getWorkTitle(copy)}|${namesKey}`, copy.songIndex);
    }
  });
}

/**
 * Merges the `titleCandidates` that are identical in the disjoint sets `recordings`, and those
 * that are versions of one song in `works`. Resolves to the copies that it compared.
 */
export async function matchTitles(songs, titleCandidates, { recordings, works }) {
  const copies = await describeCopies(songs, titleCandidates);
  await mergeVersions(await mergeIdenticalCopies(copies, recordings), works);
  return copies;
}
