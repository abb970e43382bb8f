import { times } from 'lodash-es';
import {
  clipElements,
  drawCircle,
  drawGrid,
  drawRectangle,
  fillPath,
  getArchPath,
  getCirclePath,
  getCurvePath,
  strokePath,
  transformElements,
} from './shapes.mjs';

// A composition takes a palette's colors and a variant from 0 to 3, and returns SVG elements.

export function drawWaves({ primary, highlight }, variant) {
  return times(8, index =>
    strokePath(
      getCurvePath(x => 18 + index * 9 + (3 + variant) * Math.sin(x / 12 + index * 0.4 + variant)),
      index % 3 ? primary : highlight,
      4,
    ),
  );
}

export function drawQuarterTiles({ background, primary, secondary, accent, highlight }, variant) {
  const colors = [primary, background, secondary, highlight, accent];
  return drawGrid(3 + (variant % 2), (column, row) => [
    drawRectangle(0, 0, 100, 100, colors[(column + row * 2) % 5]),
    transformElements(
      `rotate(${90 * (column * 3 + row * (variant + 1))} 50 50)`,
      fillPath('M0 0H100A100 100 0 0 1 0 100Z', colors[(column + row * 2 + 1) % 5]),
    ),
  ]);
}

export function drawRipples({ background, primary, secondary, highlight }, variant) {
  const colors = [secondary, primary, highlight, background];
  return times(8, index =>
    drawCircle(
      50 + index * (1.6 + variant * 0.4),
      50 + index * 2,
      44 - index * 5.2,
      colors[index % 4],
    ),
  );
}

export function drawRainbow({ primary, secondary, accent, highlight }, variant) {
  const horizon = 74 + variant * 2;
  return [
    drawCircle(80, 20, 8, primary),
    [secondary, primary, accent, highlight].map((color, index) =>
      strokePath(getArchPath(44, horizon - 10, 33 - index * 7.5, horizon + 1), color, 7.7),
    ),
    drawRectangle(0, horizon, 100, 30, primary),
    times(3, index => drawRectangle(0, horizon + 4 + index * 6, 100, 1 + index, secondary)),
  ];
}

export function drawStripes({ primary, secondary, accent, highlight }, variant) {
  return transformElements(
    `rotate(${variant * 90} 50 50)`,
    [highlight, primary, secondary, accent].map((color, index) => {
      const upperRadius = 32 - index * 8;
      const lowerRadius = 8 + index * 8;
      const path = `M-1 ${14 + index * 8}H30a${upperRadius} ${upperRadius} 0 0 1 ${upperRadius} ${upperRadius}V54a${lowerRadius} ${lowerRadius} 0 0 0 ${lowerRadius} ${lowerRadius}H101`;
      return strokePath(path, color, 8.2);
    }),
    drawCircle(83, 19, 7, primary),
  );
}

export function drawHalftone({ primary, accent }, variant) {
  const focusColumn = 2 + variant;
  return transformElements(
    'translate(9 9) scale(0.82)',
    drawGrid(8, (column, row) => {
      const distance = Math.hypot(column - focusColumn, row - 3);
      return drawCircle(50, 50, Math.max(8, 50 - distance * 8), distance ? primary : accent);
    }),
  );
}

export function drawSunburst({ background, primary, secondary, highlight }, variant) {
  const y = [50, 72, 100, 36][variant];
  return [
    times(12, index =>
      transformElements(
        `translate(50 ${y}) rotate(${index * 30})`,
        fillPath('M0 0L-17 -130H17Z', secondary),
      ),
    ),
    drawCircle(50, y, 27, background),
    drawCircle(50, y, 23, primary),
    drawCircle(50, y, 11, highlight),
  ];
}

export function drawEqualizer({ primary, secondary, highlight }, variant) {
  return times(9, index => {
    const height = 18 + 54 * Math.abs(Math.sin(index * 0.55 + variant * 0.9 + 0.3));
    const x = 11 + index * 9;
    return [
      drawRectangle(x, 50 - height / 2, 6, height, secondary, 3),
      drawRectangle(x, 50 - height / 4, 6, height / 2, primary, 3),
      drawCircle(x + 3, 50, 1.4, highlight),
    ];
  });
}

export function drawStackedBowls({ primary, secondary, accent, highlight }, variant) {
  const drawBowl = (y, radius, color) =>
    fillPath(`M${50 - radius} ${y}a${radius} ${radius} 0 0 0 ${2 * radius} 0Z`, color);
  return [
    drawRectangle(0, 90, 100, 10, accent),
    drawBowl(60, 30, primary),
    transformElements(
      `rotate(${[-12, 9, -7, 14][variant]} 50 40)`,
      drawBowl(40, 20, secondary),
      drawCircle(56, 29.5, 10.5, highlight),
    ),
  ];
}

export function drawSplitDisc({ background, primary, secondary, highlight }, variant) {
  const drawBars = (offset, color) =>
    times(16, index => drawRectangle(-30, index * 8 + offset - 14, 160, 4, color));
  return transformElements(
    `rotate(${[0, 45, 90, -45][variant]} 50 50)`,
    drawBars(0, secondary),
    drawCircle(50, 50, 32, background),
    clipElements(
      getCirclePath(50, 50, 32),
      drawRectangle(0, 0, 100, 100, primary),
      drawBars(0, highlight),
    ),
  );
}

export function drawCube({ background, primary, secondary, accent, highlight }, variant) {
  const drawBlock = (x, y) =>
    transformElements(
      `translate(${x} ${y})`,
      fillPath('M0 0L-19 -11L0 -22L19 -11Z', highlight),
      fillPath('M0 0L-19 -11V11L0 22Z', primary),
      fillPath('M0 0L19 -11V11L0 22Z', secondary),
    );
  return [
    drawCircle(74, 26, 12 + variant, accent),
    drawRectangle(0, 76, 100, 24, variant % 2 ? accent : background),
    drawBlock(31, 67),
    drawBlock(69, 67),
    drawBlock(50, 34),
  ];
}

export function drawMoonPhases({ background, primary, highlight }, variant) {
  return transformElements(
    `rotate(${variant % 2 ? 90 : 0} 50 50) translate(9 9) scale(0.82)`,
    drawGrid(3, (column, row) => {
      const phase = row * 3 + column - 4;
      const shadowX = 50 + Math.sign(phase) * (68 - Math.abs(phase) * 12);
      const shadow = drawCircle(shadowX, 50, 43, background);
      return phase === 0
        ? drawCircle(50, 50, 42, highlight)
        : [drawCircle(50, 50, 42, primary), clipElements(getCirclePath(50, 50, 44), shadow)];
    }),
  );
}
