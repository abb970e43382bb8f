import { range } from 'lodash-es';
import { createCirclePath, createRectanglePath } from '../ui/svgPaths';

function joinPaths(values, createPath) {
  return values.map(createPath).join('');
}

function createWavePath(y) {
  return `M0 ${y}c16-9 30-8 48 0s34 9 52-2v4.5c-18 11-34 10-52 2s-32-9-48 0z`;
}

function createArchPath(radius) {
  return `M${50 - radius} 100V58a${radius} ${radius} 0 0 1 ${radius * 2} 0v42z`;
}

function createRayPath(index) {
  const [start, end] = [index, index + 0.5].map(step => {
    const angle = (step * Math.PI) / 6;
    return `${(50 + 120 * Math.cos(angle)).toFixed(1)} ${(62 + 120 * Math.sin(angle)).toFixed(1)}`;
  });
  return `M50 62L${start}L${end}z`;
}

function createHalftonePath(index) {
  const [column, row] = [index % 6, Math.floor(index / 6)];
  const radius = (column + row - 2) * 0.875;
  return radius > 0 ? createCirclePath(12.5 + column * 15, 12.5 + row * 15, radius) : '';
}

function createBarPath(height, index) {
  return createRectanglePath(11 + index * 11.5, 88 - height, 8.5, height, 4.25);
}

const CORNER_INITIAL = { x: 18, y: 18, color: 'highlight' };

/**
 * Sleeve designs on a 100 x 100 grid. `layers` are `[palette key, path data]`, back to front, with
 * shapes merged into few paths so that a list row mounts few native views.
 */
export const SLEEVE_PATTERNS = {
  sunset: {
    layers: [
      ['primary', 'M23.7 58a27 27 0 1 1 52.6 0z'],
      [
        'highlight',
        joinPaths(range(3), row =>
          createRectanglePath(26 + row * 4, 61 + row * 5.5, 48 - row * 8, 2.2),
        ),
      ],
      [
        'secondary',
        joinPaths(range(3), row =>
          createRectanglePath(37 + row * 4, 77.5 + row * 5.5, 26 - row * 8, 2.2),
        ),
      ],
    ],
    initial: { x: 50, y: 44, color: 'base' },
  },
  waves: {
    layers: [
      ['primary', joinPaths([48, 57, 75, 84], createWavePath)],
      ['highlight', joinPaths([39, 66, 93], createWavePath)],
      ['secondary', createCirclePath(76, 21, 11)],
    ],
    initial: CORNER_INITIAL,
  },
  rings: {
    layers: [
      ['secondary', createCirclePath(38, 66, 66)],
      ['primary', createCirclePath(40, 63, 52)],
      ['highlight', createCirclePath(42, 60, 40)],
      ['primary', createCirclePath(44, 57, 28)],
      ['base', createCirclePath(46, 54, 17)],
    ],
    initial: { x: 46, y: 54, color: 'highlight' },
  },
  mountains: {
    layers: [
      ['highlight', createCirclePath(72, 26, 14)],
      ['secondary', 'M28 100 70 50l30 34v16z'],
      ['primary', 'M0 82l32-46 46 64H0z'],
      ['highlight', 'M32 36 21.2 51.5l7-2.5 4.3 5.5 4-5.5 6.6 2.5z'],
    ],
    initial: { x: 72, y: 26, color: 'base' },
  },
  quarters: {
    layers: [
      ['secondary', 'M50 0h50v50H50zM0 50h50v50H0z'],
      ['primary', 'M50 50V0a50 50 0 0 1 50 50zM50 50v50A50 50 0 0 1 0 50z'],
      [
        'highlight',
        `M50 100a50 50 0 0 1 50-50v25a25 25 0 0 0-25 25z${createCirclePath(25, 25, 17)}`,
      ],
    ],
    initial: { x: 25, y: 25, color: 'base' },
  },
  arches: {
    layers: [
      ['secondary', createArchPath(42)],
      ['primary', createArchPath(33)],
      ['highlight', createArchPath(24)],
      ['base', createArchPath(15)],
    ],
    initial: { x: 50, y: 62, color: 'highlight' },
  },
  equalizer: {
    layers: [
      ['secondary', createCirclePath(72, 36, 38)],
      ['primary', joinPaths([20, 34, 48, 38, 70, 54, 30], createBarPath)],
      ['highlight', joinPaths([8.5, 14, 22, 16, 34, 24, 12], createBarPath)],
    ],
    initial: CORNER_INITIAL,
  },
  record: {
    layers: [
      ['secondary', 'M0 100 100 0v100z'],
      ['primary', createCirclePath(50, 50, 39)],
      [
        'base',
        joinPaths([33, 32.2, 27.5, 26.7, 22, 21.2], radius => createCirclePath(50, 50, radius)),
      ],
      ['base', createCirclePath(50, 50, 15)],
    ],
    initial: { x: 50, y: 50, color: 'highlight' },
  },
  sunburst: {
    layers: [
      ['secondary', joinPaths(range(12), createRayPath)],
      ['highlight', createCirclePath(50, 62, 25)],
      ['primary', createCirclePath(50, 62, 19)],
    ],
    initial: { x: 50, y: 62, color: 'base' },
  },
  halftone: {
    layers: [
      ['secondary', createCirclePath(100, 100, 72)],
      ['primary', joinPaths(range(36), createHalftonePath)],
    ],
    initial: CORNER_INITIAL,
  },
  dunes: {
    layers: [
      ['highlight', createCirclePath(36, 34, 19)],
      ['secondary', 'M0 66c24 6 56-32 100-20v54H0z'],
      ['primary', 'M0 62c34-12 56 22 100 10v28H0z'],
      ['base', 'M0 94c36 2 60-16 100-8v14H0z'],
    ],
    initial: { x: 36, y: 34, color: 'base' },
  },
  ribbons: {
    layers: [
      ['secondary', 'M0 88h44a44 44 0 0 0 44-44V0H75v44a31 31 0 0 1-31 31H0z'],
      ['primary', 'M0 75h44a31 31 0 0 0 31-31V0H62v44a18 18 0 0 1-18 18H0z'],
      ['highlight', 'M0 62h44a18 18 0 0 0 18-18V0H49v44a5 5 0 0 1-5 5H0z'],
    ],
    initial: { x: 24, y: 24, color: 'primary' },
  },
};
