import { sortBy } from 'lodash-es';

const PLAYLIST_DEFINITIONS = [
  { name: 'Sunday Morning', songCount: 28, genrePattern: /Folk|Songwriter|Brazilian|Gospel/ },
  { name: 'Long Drive North', songCount: 46, genrePattern: /^Rock|Country|Alternative/ },
  { name: 'Deep Focus', songCount: 32, genrePattern: /Ambient|Classical|Post-Rock|Soundtrack/ },
  { name: 'Kitchen Disco', songCount: 37, genrePattern: /Disco|Dance|Latin|Afrobeats|^Pop/ },
  { name: 'Run Club 🏃', songCount: 21, genrePattern: /Rap|Techno|Punk/ },
  { name: 'After Midnight', songCount: 24, genrePattern: /Soul|Jazz|Trip Hop/ },
  { name: 'Summer at the Lake', songCount: 18, genrePattern: /Indie Pop|Reggae|Ska/ },
  {
    name: 'Songs to Play Loudly While Assembling Flat-Pack Furniture',
    songCount: 9,
    genrePattern: /Metal|New Wave/,
    repeatsFirstSong: true,
  },
];

/** Each playlist takes a catalog-only song of its genres, where one exists, as its last song. */
export function createDemoPlaylists(random, songs) {
  return PLAYLIST_DEFINITIONS.map(({ name, songCount, genrePattern, repeatsFirstSong }, index) => {
    const matchingSongs = songs.filter(song => song.genres.some(genre => genrePattern.test(genre)));
    const shuffledSongs = sortBy(matchingSongs, random.getFraction);
    const songIds = [
      ...shuffledSongs.filter(song => song.inLibrary).slice(0, songCount),
      ...shuffledSongs.filter(song => !song.inLibrary).slice(0, 1),
    ].map(song => song.id);
    return {
      id: `demo-playlist-${index + 1}`,
      name,
      songIds: repeatsFirstSong ? [...songIds, songIds[0]] : songIds,
    };
  });
}
