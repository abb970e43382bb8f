const DRIVING_COMPILATION = { album: 'Windows Down, Vol. 2', releaseYear: 2026 };
const EVENING_COMPILATION = { album: 'Lamplight: Songs for Late Evenings', releaseYear: 2025 };

/**
 * Second copies of a recording. `title` names the original, and the other fields replace its own.
 * A copy with `isrc: null` matches only by title, artist and duration.
 */
export const IDENTICAL_COPIES = [
  { title: 'Last Boat to Arran', ...EVENING_COMPILATION, bitrateKbps: 1024 },
  { title: 'Top Down Tonight', ...DRIVING_COMPILATION, bitrateKbps: 128 },
  { title: 'Plot Twist', album: 'Plot Twist - Single', bitrateKbps: 320 },
  { title: 'Slow to Answer', ...EVENING_COMPILATION, bitrateKbps: 192, isrc: null },
  { title: 'Mesa Woman', ...DRIVING_COMPILATION, bitrateKbps: 921 },
  { title: 'Exact Change', album: 'Exact Change - Single', bitrateKbps: 128, isrc: null },
  { title: 'Top Down Tonight', album: 'The Best of Sunroof Committee', bitrateKbps: 1024 },
  { title: 'Métro Fantôme', ...EVENING_COMPILATION, bitrateKbps: 320 },
  { title: 'Half a Tank of Sorry', ...DRIVING_COMPILATION, bitrateKbps: 192, isrc: null },
  { title: '窓際の約束', album: '窓際の約束 - Single', bitrateKbps: 921 },
];

/** Other recordings of a song; `versionTag` is appended to the original's title. */
export const ALTERNATE_VERSIONS = [
  { title: 'Dartboard Heart', versionTag: '(Live)', album: 'Live at the Corn Exchange' },
  { title: 'Carry the One', versionTag: '(Acoustic)', album: 'Velvet Arithmetic (Unplugged)' },
  { title: 'Dial Tone Lover', versionTag: '- 2013 Remaster', album: 'Refiled', releaseYear: 2013 },
  { title: 'Coat Check', versionTag: '[Kessler Vogt Remix]', album: 'Afters: The Remixes' },
  { title: 'Ice Machine', versionTag: '(Demo)', album: 'Lost Property', releaseYear: 2004 },
];

/** Imported files with incomplete tags. */
export const UNTAGGED_TRACKS = [
  { title: 'Track 07', artist: '', album: '', genres: [], releaseYear: null },
  { title: 'garage rehearsal take 3', artist: '', album: '', genres: [], releaseYear: null },
  { title: 'Wedding First Dance Mix', artist: 'DJ Almond Milk', album: '', genres: ['Dance'] },
  { title: 'Harbour Festival Set', artist: 'Brass Meridian', album: '', genres: [] },
  { title: 'Lullaby for Junie', artist: 'Arlo Finchley', album: '', genres: ['Folk'] },
];

/** Fields that album tracks lack, by title. */
export const MISSING_FIELDS_BY_TITLE = {
  'Country Bus': { durationMs: null },
  Depot: { durationMs: null },
  Lapwing: { dateAddedAt: null },
  Buoy: { dateAddedAt: null },
  Arroyo: { releaseYear: null },
  Pirogue: { genres: [] },
  'Bin Day': { coverIndex: null },
  'Supply Drop': { coverIndex: null },
  'Spare Key': { hasPreview: false },
  Fenfire: { hasPreview: false },
  Sprinkler: { hasPreview: false },
};
