import { createCirclePath, createRectanglePath } from './svgPaths';

const RING = createCirclePath(12, 12, 9);
const BOOKMARK = 'M6.5 5A1.5 1.5 0 0 1 8 3.5h8A1.5 1.5 0 0 1 17.5 5v15.5L12 16.5l-5.5 4z';
const HEART =
  'M12 20c-5-3.3-8.5-6.7-8.5-10.5A4.6 4.6 0 0 1 8 4.8c1.7 0 3.1.9 4 2.4.9-1.5 2.3-2.4 4-2.4a4.6 4.6 0 0 1 4.5 4.7C20.5 13.3 17 16.7 12 20z';
const PLAY = 'M8 5.5v13L18.5 12z';

/** Path data on a 24 x 24 grid. Names that end in `Filled` are filled as well as stroked. */
export const ICON_PATHS = {
  alert:
    'M10.3 4.8 3 17.5a1.9 1.9 0 0 0 1.7 2.8h14.6a1.9 1.9 0 0 0 1.7-2.8L13.7 4.8a2 2 0 0 0-3.4 0zM12 9.5v4M12 16.7v.1',
  archive: `${createRectanglePath(3.5, 4.5, 17, 4.5, 1)}M5 9v9a1.5 1.5 0 0 0 1.5 1.5h11A1.5 1.5 0 0 0 19 18V9M10 13h4`,
  bell: 'M6 10a6 6 0 0 1 12 0v4l1.8 3H4.2L6 14zM10 20.3h4',
  bookmark: BOOKMARK,
  bookmarkFilled: BOOKMARK,
  cards: `${createRectanglePath(9, 4, 12, 16, 2.5)}M5.8 6.5 4.3 7a2 2 0 0 0-1.4 2.4l2.3 8.4`,
  chart: 'M6 20v-7M12 20V4.5M18 20V10',
  check: 'm5 12.5 4.5 4.5L19 7',
  chevronDown: 'm5.5 9 6.5 6.5L18.5 9',
  chevronLeft: 'M15 5.5 8.5 12l6.5 6.5',
  chevronRight: 'm9 5.5 6.5 6.5L9 18.5',
  chevronUp: 'M5.5 15 12 8.5l6.5 6.5',
  clock: `${RING}M12 7v5l3.2 2`,
  close: 'M6 6l12 12M18 6 6 18',
  copy: `${createRectanglePath(8.5, 8.5, 12, 12, 2)}M4 15.5V6a2 2 0 0 1 2-2h9.5`,
  document:
    'M13.5 3.5H7.5a2 2 0 0 0-2 2v13a2 2 0 0 0 2 2h9a2 2 0 0 0 2-2v-10zM13.5 3.5v5h5M9 13h6M9 16.5h4',
  externalLink: 'M14 4h6v6M20 4l-8.5 8.5M18 14v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h4',
  filter: 'M4 7h16M7 12h10M10 17h4',
  flame:
    'M12 3c.7 4 6.5 6.2 6.5 11.5a6.5 6.5 0 0 1-13 0c0-2 1-3.6 2.2-4.8.3 1.2 1 2 1.8 2.3C9.3 8.5 10 5.3 12 3z',
  headphones: `M4 16v-4a8 8 0 0 1 16 0v4${createRectanglePath(4, 13.5, 4.5, 7, 2)}${createRectanglePath(15.5, 13.5, 4.5, 7, 2)}`,
  heart: HEART,
  heartFilled: HEART,
  history: 'M4 12.5A8.3 8.3 0 1 0 6 6.6L3.8 9M3.5 4.5V9H8M12.3 8v4.3l3 1.8',
  home: 'M3.5 11 12 3.8l8.5 7.2M5.5 9.5v9A1.5 1.5 0 0 0 7 20h10a1.5 1.5 0 0 0 1.5-1.5v-9',
  infinity:
    'M12 12c-1.6-2.5-3.2-4-5.2-4a4 4 0 0 0 0 8c2 0 3.6-1.5 5.2-4s3.2-4 5.2-4a4 4 0 0 1 0 8c-2 0-3.6-1.5-5.2-4z',
  info: `${RING}M12 11v5.5M12 7.7v.1`,
  laptop: `${createRectanglePath(4.5, 5, 15, 11, 1.8)}M2.5 19.3h19`,
  list: 'M9 6.5h11M9 12h11M9 17.5h11M4.3 6.5h.4M4.3 12h.4M4.3 17.5h.4',
  lock: `${createRectanglePath(5, 10.5, 14, 10, 2.2)}M8 10.5V7.7a4 4 0 0 1 8 0v2.8`,
  microphone: `${createRectanglePath(9, 3, 6, 11.5, 3)}M5.5 11.5a6.5 6.5 0 0 0 13 0M12 18v3`,
  minus: 'M5 12h14',
  music: `M9 17.5V6l10.5-2v11.5${createCirclePath(6.5, 17.5, 2.5)}${createCirclePath(17, 15.5, 2.5)}`,
  offline:
    'M4 4l16 16M17 18.5H7a4.3 4.3 0 0 1-.6-8.6c.1-.7.4-1.4.8-2M10.5 5.7a6 6 0 0 1 7.3 4.8 4 4 0 0 1 3.2 5.7',
  pause: 'M9 6v12M15 6v12',
  play: PLAY,
  playFilled: PLAY,
  playlist: `M4 6h9M4 11h9M4 16h5M17 17.5V5l3.5 1.3${createCirclePath(14.5, 17.5, 2.5)}`,
  plus: 'M5 12h14M12 5v14',
  refresh: 'M20 12.5A8.1 8.1 0 1 1 18 6.6L20.2 9M20.5 4.5V9H16',
  search: `${createCirclePath(11, 11, 6.8)}M16 16l4.5 4.5`,
  settings: `M4 7.5h2.5M11.5 7.5H20M4 16.5h8.5M17.5 16.5H20${createCirclePath(9, 7.5, 2.5)}${createCirclePath(15, 16.5, 2.5)}`,
  shield: 'M12 3 4.5 5.8v5.7c0 4.6 3 7.8 7.5 9.5 4.5-1.7 7.5-4.9 7.5-9.5V5.8zM9 12l2.2 2.2L15.3 10',
  shuffle:
    'M3.5 7h2c5.5 0 5.5 10 11 10h4M3.5 17h2c1.4 0 2.5-.7 3.4-1.7M20.5 7h-4c-1.4 0-2.5.7-3.4 1.7M17.5 4l3 3-3 3M17.5 14l3 3-3 3',
  sort: 'M8 19V5M4.5 8.5 8 5l3.5 3.5M16 5v14M12.5 15.5 16 19l3.5-3.5',
  sparkle: 'M12 3c.8 5.5 3.5 8.2 9 9-5.5.8-8.2 3.5-9 9-.8-5.5-3.5-8.2-9-9 5.5-.8 8.2-3.5 9-9z',
  storage: 'M4.5 6.5c0-4 15-4 15 0s-15 4-15 0v11c0 4 15 4 15 0v-11M4.5 12c0 4 15 4 15 0',
  swap: 'M4.5 8h15M16 4.5 19.5 8 16 11.5M19.5 16h-15M8 12.5 4.5 16 8 19.5',
  trophy:
    'M7.5 4h9v6a4.5 4.5 0 0 1-9 0zM7.5 6H4v1.5A3.5 3.5 0 0 0 7.6 11M16.5 6H20v1.5a3.5 3.5 0 0 1-3.6 3.5M12 14.5V20M8.5 20h7',
  undo: 'M8.5 5 4 9.5 8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H11',
  vibrate: `${createRectanglePath(8, 4, 8, 16, 2)}M4.8 8.5v7M19.2 8.5v7M2 10.5v3M22 10.5v3`,
  watch: `${createRectanglePath(6.5, 6.5, 11, 11, 3)}M9 6.5 9.5 3h5l.5 3.5M9 17.5l.5 3.5h5l.5-3.5`,
};
