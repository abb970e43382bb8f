import { sortInSlices } from '../sortInSlices';
import { forEachInSlices } from '../timeSlicing';
import { appendToMap } from './collections';
import { createDisjointSets } from './disjointSets';
import { findBestCopy } from './findBestCopy';
import { findIsrcPairs } from './findIsrcPairs';
import { findTitleCandidates } from './findTitleCandidates';
import { matchTitles } from './matchTitles';

// The share of a typical scan's time that finding the candidates takes.
const CANDIDATE_PROGRESS_SHARE = 0.5;

function createGroup(matchKind, songIds, identifyingSongIds) {
  const id = `${matchKind}:${identifyingSongIds.join(',')}`;
  return { id, songIds, matchKind, resolvedKeepId: null };
}

function sortGroups(groups) {
  return sortInSlices(groups, (left, right) => (left.id < right.id ? -1 : 1));
}

function getSortedIds(songs) {
  return songs.map(song => song.id).sort();
}

/** Resolves to an array of works, each an array of recordings, each an array of songs. */
async function collectWorks(songs, songIndexes, { recordings, works }) {
  // Copies of one recording are one work too, whatever their titles say.
  await forEachInSlices(songIndexes, index => works.mergeSets(recordings.findRoot(index), index));

  const copiesByRecording = new Map();
  const recordingsByWork = new Map();
  await forEachInSlices(songIndexes, index => {
    const copies = appendToMap(copiesByRecording, recordings.findRoot(index), songs[index]);
    if (copies.length === 1) {
      appendToMap(recordingsByWork, works.findRoot(index), copies);
    }
  });
  return Array.from(recordingsByWork.values());
}

async function createGroups(works, getPlaylistCount) {
  const identicalGroups = [];
  const alternateGroups = [];
  const addIdenticalGroup = copies => {
    const songIds = getSortedIds(copies);
    identicalGroups.push(createGroup('identical', songIds, songIds));
  };
  const getBestId = copies =>
    copies.length === 1 ? copies[0].id : findBestCopy(copies, { getPlaylistCount }).songId;

  const addGroups = recordings => {
    recordings.filter(copies => copies.length > 1).forEach(addIdenticalGroup);
    if (recordings.length > 1) {
      // The best copy changes with play counts, so the group's id uses each recording's lowest id.
      const lowestIds = recordings.map(copies => getSortedIds(copies)[0]).sort();
      alternateGroups.push(createGroup('alternate', recordings.map(getBestId).sort(), lowestIds));
    }
  };
  await forEachInSlices(works, addGroups, 64);
  return (await sortGroups(identicalGroups)).concat(await sortGroups(alternateGroups));
}

/**
 * Resolves to the DuplicateGroup records of `songs`, identical groups first. Neither the groups
 * nor their ids depend on the order of `songs`. An alternate group holds the best copy of each
 * recording, chosen with `getPlaylistCount(songId)`. `onProgress` receives a fraction from 0 to 1.
 */
export async function findDuplicateGroups(songs, { onProgress, getPlaylistCount } = {}) {
  const titleCandidates = await findTitleCandidates(songs, fraction =>
    onProgress?.(CANDIDATE_PROGRESS_SHARE * fraction),
  );
  const isrcPairs = await findIsrcPairs(songs);
  onProgress?.(CANDIDATE_PROGRESS_SHARE);

  const sets = {
    recordings: createDisjointSets(songs.length),
    works: createDisjointSets(songs.length),
  };
  const matchedIndexes = new Set();
  const comparedCopies = await matchTitles(songs, titleCandidates, sets);
  await forEachInSlices(comparedCopies, copy => matchedIndexes.add(copy.songIndex));
  await forEachInSlices(isrcPairs, ([firstIndex, secondIndex]) => {
    sets.recordings.mergeSets(firstIndex, secondIndex);
    matchedIndexes.add(firstIndex).add(secondIndex);
  });

  const works = await collectWorks(songs, Array.from(matchedIndexes), sets);
  const groups = await createGroups(works, getPlaylistCount);
  onProgress?.(1);
  return groups;
}
