import { range } from 'lodash-es';
import { createCirclePath, createRectanglePath } from '../ui/svgPaths';

export const BADGE_GRID_SIZE = 64;

const CENTER = BADGE_GRID_SIZE / 2;

/** Returns `count` points around the centre, starting at the top. */
function listRingPoints(count, getRadius) {
  return range(count).map(index => {
    const angle = (index / count) * 2 * Math.PI;
    return [
      CENTER + getRadius(index) * Math.sin(angle),
      CENTER - getRadius(index) * Math.cos(angle),
    ];
  });
}

const createPolygonPath = (count, getRadius) => `M${listRingPoints(count, getRadius).join('L')}z`;
const createStarPath = (pointCount, outerRadius, innerRadius) =>
  createPolygonPath(pointCount * 2, index => (index % 2 === 0 ? outerRadius : innerRadius));

const createFillLayer = (color, ...paths) => ({ color, d: paths.join('') });
const createStrokeLayer = (color, strokeWidth, pathData) => ({ color, strokeWidth, d: pathData });

export const FRAME_PATHS_BY_METRIC = {
  reviewedCount: createCirclePath(CENTER, CENTER, 28),
  freedBytes: createPolygonPath(6, () => 29.5),
  longestStreak: createStarPath(12, 29.5, 26),
  finishedMonthCount: createRectanglePath(6, 6, 52, 52, 12),
  resolvedDuplicateCount: 'M32 3.5 55 11v21c0 14-10 23-23 28.5C19 55 9 46 9 32V11z',
};

/** `palette` names a sleeve palette, and each layer's `color` one of that palette's colours. */
export const BADGE_DESIGNS = {
  reviewed10: {
    palette: 'harbor',
    layers: [
      createFillLayer('primary', createCirclePath(29, 34, 15)),
      createStrokeLayer('base', 1, createCirclePath(29, 34, 10.5)),
      createFillLayer('highlight', createCirclePath(29, 34, 5), createCirclePath(46, 18, 3.5)),
      createFillLayer('base', createCirclePath(29, 34, 1.5)),
      createStrokeLayer('highlight', 2.5, 'M46 18v15l-7 8'),
    ],
  },
  reviewed100: {
    palette: 'cobalt',
    layers: [
      createFillLayer('primary', createRectanglePath(13, 19, 38, 26, 4)),
      createFillLayer('base', createRectanglePath(18, 25, 28, 10, 5)),
      createFillLayer(
        'highlight',
        createCirclePath(23.5, 30, 2.8),
        createCirclePath(40.5, 30, 2.8),
        'M21 45l3-6h16l3 6z',
      ),
    ],
  },
  reviewed1000: {
    palette: 'plum',
    layers: [
      createFillLayer('secondary', createCirclePath(26, 29, 10)),
      createFillLayer('highlight', createCirclePath(37, 26, 11)),
      createFillLayer('base', createCirclePath(37, 26, 2.8)),
      createFillLayer('primary', createRectanglePath(14, 31, 36, 16, 3)),
      createFillLayer('base', createRectanglePath(26, 36, 12, 4, 2)),
    ],
  },
  reviewed10000: {
    palette: 'graphite',
    layers: [
      createFillLayer(
        'primary',
        createRectanglePath(16, 20, 6, 23, 1),
        'M39.5 22.5 45 21l5.5 20.5L45 43z',
      ),
      createFillLayer(
        'highlight',
        createRectanglePath(24, 15, 6, 28, 1),
        createRectanglePath(15, 45, 34, 3, 1.5),
      ),
      createFillLayer('secondary', createRectanglePath(32, 21, 6, 22, 1)),
    ],
  },
  freed1: {
    palette: 'forest',
    layers: [
      createFillLayer('secondary', 'M32 37c-10 0-15-6-15-14 10 0 15 5 15 14z'),
      createFillLayer('primary', 'M32 32c0-10 5-15 15-15 0 9-5 15-15 15z'),
      createStrokeLayer('highlight', 2.5, 'M32 47V32l6-6M24 47h16'),
    ],
  },
  freed5: {
    palette: 'pine',
    layers: [
      createFillLayer(
        'primary',
        'M32 13a14 14 0 0 1 14 14c0 7-6 11-10 15h-8c-4-4-10-8-10-15a14 14 0 0 1 14-14z',
      ),
      createFillLayer(
        'highlight',
        'M32 13c8 4 7 19 2 29h-4c-5-10-6-25 2-29z',
        createRectanglePath(28, 45, 8, 6, 1.5),
      ),
    ],
  },
  freed25: {
    palette: 'indigo',
    layers: [
      createFillLayer('primary', createCirclePath(40, 23, 7)),
      createFillLayer('secondary', 'M29 44l11-17 11 17z'),
      createFillLayer('highlight', 'M13 44l14-24 14 24z'),
    ],
  },
  streak3: {
    palette: 'brick',
    layers: [
      createFillLayer('primary', 'M32 12c1 6 9 9 9 17a9 9 0 0 1-18 0c0-7 7-10 9-17z'),
      createStrokeLayer('highlight', 3.5, 'M32 33v17'),
      createFillLayer('secondary', createRectanglePath(28.5, 26, 7, 10, 3.5)),
    ],
  },
  streak7: {
    palette: 'violet',
    layers: [
      createStrokeLayer('primary', 3.5, 'M18 32v-2a7 7 0 0 1 7-7h19M39 18l5 5-5 5'),
      createStrokeLayer('highlight', 3.5, 'M46 32v2a7 7 0 0 1-7 7H20M25 36l-5 5 5 5'),
    ],
  },
  streak30: {
    palette: 'ember',
    layers: [
      createFillLayer(
        'secondary',
        'M32 12c1.5 8.5 14 13 14 24a14 14 0 0 1-28 0c0-4 2-7.5 4.5-10 .7 2.5 2 4 4 5-.5-8 1-14 5.5-19z',
      ),
      createFillLayer('primary', 'M32 30c1 4.5 7 7 7 13a7 7 0 0 1-14 0c0-5 5-8 7-13z'),
    ],
  },
  streak100: {
    palette: 'olive',
    layers: [
      createFillLayer(
        'primary',
        'M19 40l-3-17 9 8 7-13 7 13 9-8-3 17z',
        createRectanglePath(19, 42, 26, 4, 1.5),
      ),
      createFillLayer(
        'highlight',
        createCirclePath(16, 23, 2.8),
        createCirclePath(32, 17, 2.8),
        createCirclePath(48, 23, 2.8),
      ),
    ],
  },
  months1: {
    palette: 'lagoon',
    layers: [
      createFillLayer('highlight', createRectanglePath(17, 18, 30, 30, 4)),
      createFillLayer('primary', 'M17 27v-5a4 4 0 0 1 4-4h22a4 4 0 0 1 4 4v5z'),
      createStrokeLayer('highlight', 2.5, 'M25 15v6M39 15v6'),
      createStrokeLayer('secondary', 3, 'M26 37.5l4.5 4.5 8-9'),
    ],
  },
  months3: {
    palette: 'blush',
    layers: [
      createFillLayer('primary', 'M17 33a15 15 0 0 1 30 0z'),
      createStrokeLayer('highlight', 2.5, 'M16 37.5h32M21 42.5h22M27 47.5h10'),
    ],
  },
  months12: {
    palette: 'plum',
    layers: [
      createFillLayer(
        'highlight',
        ...listRingPoints(12, () => 18).map(([x, y]) => createCirclePath(x, y, 2.3)),
      ),
      createFillLayer('primary', createStarPath(5, 12, 5.2)),
    ],
  },
  duplicates1: {
    palette: 'pine',
    layers: [
      createFillLayer('secondary', createRectanglePath(18, 17, 20, 20, 3.5)),
      createFillLayer('highlight', createRectanglePath(25, 24, 20, 20, 3.5)),
      createStrokeLayer('base', 3, 'M30 34.5l3.5 3.5 6.5-8'),
    ],
  },
  duplicates25: {
    palette: 'violet',
    layers: [
      createFillLayer('primary', 'M23 19h18l8 10-17 20-17-20z'),
      createFillLayer('highlight', 'M32 19l7 10-7 20-7-20z'),
      createStrokeLayer('base', 1, 'M15 29h34'),
    ],
  },
};
