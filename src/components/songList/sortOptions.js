const DATE_LABELS = { desc: 'Newest', asc: 'Oldest' };
const TEXT_LABELS = { asc: 'A to Z', desc: 'Z to A' };

export const SORT_OPTIONS = [
  { key: 'added', title: 'Added', labelByDirection: DATE_LABELS },
  { key: 'title', title: 'Title', labelByDirection: TEXT_LABELS },
  { key: 'artist', title: 'Artist', labelByDirection: TEXT_LABELS },
  {
    key: 'plays',
    title: 'Plays',
    labelByDirection: { desc: 'Most', asc: 'Fewest' },
    needsPlayData: true,
  },
  {
    key: 'lastPlayed',
    title: 'Last played',
    labelByDirection: { desc: 'Latest', asc: 'Earliest' },
    needsPlayData: true,
  },
  { key: 'size', title: 'Size', labelByDirection: { desc: 'Largest', asc: 'Smallest' } },
];
