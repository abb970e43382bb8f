import { compact, groupBy, uniq } from 'lodash-es';
import { createDemoLibrary } from '../../../../dev/demo/createDemoLibrary';
import { resolveArtworkUrl, resolvePreviewUrl } from '../../../../dev/demo/demoMedia';

const WAV_HEADER_BYTE_COUNT = 44;
const { songs } = createDemoLibrary(new Date(2027, 0, 11).getTime());
const findSong = title => songs.find(song => song.title === title);
const decodeDataUri = uri => Buffer.from(uri.split(',')[1], 'base64');
const listCoverUrls = songList => uniq(compact(songList.map(resolveArtworkUrl)));

describe('resolveArtworkUrl', () => {
  test('returns a PNG', () => {
    expect(decodeDataUri(resolveArtworkUrl(songs[0])).toString('ascii', 1, 4)).toBe('PNG');
  });

  test('gives each album one cover of its own', () => {
    const albums = Object.values(groupBy(songs, 'album'));

    expect(albums.flatMap(listCoverUrls)).toHaveLength(95);
    expect(listCoverUrls(songs)).toHaveLength(95);
  });

  test('returns null for a demo song without artwork', () => {
    expect(resolveArtworkUrl(findSong('Bin Day'))).toBeNull();
  });
});

describe('resolvePreviewUrl', () => {
  test('returns a WAV whose header declares its data size', () => {
    const wav = decodeDataUri(resolvePreviewUrl(songs[0]));

    expect(wav.readUInt32LE(40)).toBe(wav.length - WAV_HEADER_BYTE_COUNT);
  });

  test('returns 30 seconds of audio', () => {
    const wav = decodeDataUri(resolvePreviewUrl(songs[0]));

    expect(wav.readUInt32LE(40) / wav.readUInt32LE(28)).toBeCloseTo(30);
  });

  test('returns different audio for different songs', () => {
    expect(new Set(songs.slice(0, 3).map(resolvePreviewUrl)).size).toBe(3);
  });

  test('returns null for a demo song without a preview', () => {
    expect(resolvePreviewUrl(findSong('Spare Key'))).toBeNull();
  });
});

test.each([null, 'https://music.example.com/1?cover=1&preview=1'])(
  'resolves no media for a song whose storeUrl is %s',
  storeUrl => {
    expect([resolveArtworkUrl({ storeUrl }), resolvePreviewUrl({ storeUrl })]).toEqual([
      null,
      null,
    ]);
  },
);
