import { forEachInSlices } from '../timeSlicing';
import { clusterDurations } from './clusterDurations';
import { appendToMap, memoizeByString } from './collections';
import { describeCopy, getNamesKey } from './describeCopy';
import { parseSegment } from './parseSegment';
import { isGenericTitle, parseTitle } from './parseTitle';
import { createWorkTitleGetter } from './workTitles';

// Parsing a title can take 0.1 ms on a phone.
const CHECK_INTERVAL = 32;

/** Returns the values of `getKey` that several of `items` share, each with those items. */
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
  await forEachInSlices(items, indexItem, CHECK_INTERVAL);
  return collisions;
}

async function describeCopies(songs, titleCandidates) {
  const getSegment = memoizeByString(parseSegment);
  const getTitle = memoizeByString(title => parseTitle(title, getSegment));
  const getBaseTitle = ({ songIndex }) => getTitle(songs[songIndex].title).baseTitle || null;
  const collisions = await findCollisions(titleCandidates, getBaseTitle);

  const isGeneric = memoizeByString(isGenericTitle);
  const copies = [];
  const addCopy = ({ songIndex, artist }) => {
    const song = songs[songIndex];
    const title = getTitle(song.title);
    copies.push(describeCopy(song, songIndex, artist, title, isGeneric(title.baseTitle)));
  };
  await forEachInSlices(collisions.flat(), addCopy, CHECK_INTERVAL);
  return copies;
}

/** Returns a function that merges the set of each song with the first song seen under its key. */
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

/** Resolves to the copies that may be alternates: nothing shows an untimed twin to differ. */
async function mergeIdenticalCopies(copies, recordings) {
  const collisions = await findCollisions(copies, copy => copy.recordingKey);
  const untimedTwins = new Set();
  const mergeByDuration = twins => {
    const durationsMs = twins.map(copy => copy.durationMs).filter(Boolean);
    const getClusterNumber = clusterDurations(durationsMs);
    const { mergeByKey } = createKeyMerger(recordings);
    twins.forEach(copy => {
      if (copy.durationMs === null) {
        untimedTwins.add(copy);
      } else {
        mergeByKey(getClusterNumber(copy.durationMs), copy.songIndex);
      }
    });
  };
  await forEachInSlices(collisions, mergeByDuration, 8);
  return copies.filter(copy => !copy.isGeneric && !untimedTwins.has(copy));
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
 * that are versions of one song in `works`. Resolves to the song indexes that it compared.
 */
export async function matchTitles(songs, titleCandidates, { recordings, works }) {
  const copies = await describeCopies(songs, titleCandidates);
  await mergeVersions(await mergeIdenticalCopies(copies, recordings), works);
  return copies.map(copy => copy.songIndex);
}
