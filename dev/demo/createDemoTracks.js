import { chunk, compact, uniq, zip } from 'lodash-es';
import catalogAlbums from './data/catalogAlbums.json';
import libraryAlbums from './data/libraryAlbums.json';
import {
  ALTERNATE_VERSIONS,
  IDENTICAL_COPIES,
  MISSING_FIELDS_BY_TITLE,
  UNTAGGED_TRACKS,
} from './data/specialTracks';
import { createIsrc, pickBitrateKbps } from './songFields';

const INTERLEAVED_ALBUM_COUNT = 10;
const FIRST_SPECIAL_TRACK_INDEX = 45;
const SPECIAL_TRACK_INTERVAL = 23;
const MAXIMUM_TRACKS_PER_ALBUM = 20;
const LONG_FORM_GENRES = ['Ambient', 'Classical', 'Jazz', 'Post-Rock', 'Techno'];
const ALBUM_NAMES = uniq(
  [...libraryAlbums, ...catalogAlbums, ...IDENTICAL_COPIES, ...ALTERNATE_VERSIONS].map(
    ({ album }) => album,
  ),
);

function createAlbumTracks(random, { titles, genre, ...albumFields }) {
  const coverIndex = ALBUM_NAMES.indexOf(albumFields.album);
  const bitrateKbps = pickBitrateKbps(random);
  const maximumDurationMs = LONG_FORM_GENRES.includes(genre) ? 520000 : 290000;
  return titles.map((title, trackIndex) => {
    const recordingIndex = coverIndex * MAXIMUM_TRACKS_PER_ALBUM + trackIndex;
    return {
      ...albumFields,
      title,
      genres: [genre],
      durationMs: random.getInteger(145000, maximumDurationMs),
      bitrateKbps,
      isrc: createIsrc(recordingIndex),
      coverIndex,
      recordingIndex,
      hasPreview: true,
      ...MISSING_FIELDS_BY_TITLE[title],
    };
  });
}

function createSpecialTracks(random, albumTracks) {
  const copyTrack = fields => ({
    ...albumTracks.find(track => track.title === fields.title),
    coverIndex: ALBUM_NAMES.indexOf(fields.album),
    ...fields,
  });
  const alternateTracks = ALTERNATE_VERSIONS.map(({ versionTag, ...fields }) => {
    const track = copyTrack(fields);
    const recordingIndex = track.coverIndex * MAXIMUM_TRACKS_PER_ALBUM;
    return {
      ...track,
      title: `${track.title} ${versionTag}`,
      durationMs: track.durationMs + random.getInteger(6000, 50000),
      isrc: createIsrc(recordingIndex),
      recordingIndex,
    };
  });
  const untaggedTracks = UNTAGGED_TRACKS.map(fields => ({
    releaseYear: 2019,
    durationMs: random.getInteger(90000, 600000),
    bitrateKbps: 128,
    isrc: null,
    coverIndex: null,
    hasPreview: false,
    isImported: true,
    ...fields,
  }));
  return compact(zip(IDENTICAL_COPIES.map(copyTrack), alternateTracks, untaggedTracks).flat());
}

/**
 * Returns the tracks from the most recently added to the oldest. Albums are interleaved so that
 * adjacent tracks have different covers.
 */
export function createLibraryTracks(random) {
  const tracksByAlbum = libraryAlbums.map(album => createAlbumTracks(random, album));
  const tracks = chunk(tracksByAlbum, INTERLEAVED_ALBUM_COUNT).flatMap(albums =>
    zip(...albums).flat(),
  );
  createSpecialTracks(random, tracks).forEach((track, index) => {
    tracks.splice(FIRST_SPECIAL_TRACK_INDEX + index * SPECIAL_TRACK_INTERVAL, 0, track);
  });
  return tracks;
}

export function createCatalogTracks(random) {
  return catalogAlbums.flatMap(album => createAlbumTracks(random, album));
}
