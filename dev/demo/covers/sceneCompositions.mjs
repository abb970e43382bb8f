import { times } from 'lodash-es';
import {
  clipElements,
  drawCircle,
  drawRectangle,
  fillPath,
  getArchPath,
  getCirclePath,
  getCurvePath,
  strokePath,
  transformElements,
} from './shapes.mjs';

// A composition takes a palette's colors and a variant from 0 to 3, and returns SVG elements.

export function drawSunset({ background, primary, secondary, highlight }, variant) {
  const horizon = 58 + (variant % 2) * 5;
  return [
    drawCircle(50, horizon - 8, 27, primary),
    drawRectangle(0, horizon, 100, 50, variant % 2 ? secondary : background),
    times(7, index => {
      const width = 50 - index * 6.5;
      return drawRectangle(50 - width / 2, horizon + 2.5 + index * 4.5, width, 2, highlight, 1);
    }),
  ];
}

export function drawMountains({ primary, secondary, accent, highlight }, variant) {
  return [
    drawCircle(74, 24 + variant * 3, 10 + variant * 2, accent),
    fillPath('M30 100L72 46L114 100Z', secondary),
    fillPath('M-18 100L36 28L90 100Z', primary),
    fillPath('M36 28L49.5 46L42 43L37 50L31 43L22.5 46Z', highlight),
    fillPath('M40 100L82 74L124 100Z', accent),
  ];
}

export function drawDunes({ primary, secondary, accent, highlight }, variant) {
  return [
    drawCircle(30 + variant * 12, 30, 13, highlight),
    [secondary, primary, accent, highlight].map((color, index) => {
      const getY = x => 50 + index * 14 + 7 * Math.sin(x / 19 + index * 2.3 + variant);
      return fillPath(`${getCurvePath(getY)}V105H-5Z`, color);
    }),
  ];
}

export function drawPlanet({ primary, secondary, accent, highlight }, variant) {
  return [
    times(22, index =>
      drawCircle(4 + ((index * 41) % 93), 4 + ((index * index * 17) % 91), 0.5, highlight),
    ),
    transformElements(
      `rotate(${-24 + variant * 3} 50 50)`,
      strokePath('M8 50A42 11 0 0 1 92 50', highlight, 2.5),
      drawCircle(50, 50, 25, secondary),
      clipElements(getCirclePath(50, 50, 25.2), drawCircle(44, 42, 27, primary)),
      strokePath('M8 50A42 11 0 0 0 92 50', highlight, 2.5),
    ),
    drawCircle(80, 81, 4.5, accent),
  ];
}

export function drawDoorway({ primary, secondary, accent, highlight }, variant) {
  const doorway = getArchPath(50, 38, 21, 76);
  return [
    drawRectangle(0, 76, 100, 24, secondary),
    fillPath(doorway, primary),
    clipElements(
      doorway,
      drawCircle(54, 42 + variant * 5, 9, highlight),
      drawRectangle(0, 62, 100, 14, accent),
    ),
    fillPath('M29 76H71L98 100H38Z', highlight),
  ];
}

export function drawSailboat({ primary, secondary, accent, highlight }, variant) {
  return [
    drawCircle(72, 32, 14 + variant * 2, accent),
    fillPath('M47 14Q68 40 70 64H47Z', primary),
    fillPath('M44 25V64H22Z', highlight),
    fillPath('M20 67H74L66 76H28Z', accent),
    drawRectangle(0, 74, 100, 26, secondary),
    times(3, index =>
      strokePath(
        getCurvePath(x => 81 + index * 6.5 + Math.sin(x / 2.5 + index * 2)),
        highlight,
        0.9,
      ),
    ),
  ];
}

export function drawFlower({ background, primary, secondary, accent, highlight }, variant) {
  const petalCount = [8, 12, 6, 10][variant];
  const drawPetals = (path, color, offset) =>
    times(petalCount, index =>
      transformElements(
        `rotate(${((index + offset) * 360) / petalCount} 50 50)`,
        fillPath(path, color),
      ),
    );
  return [
    drawPetals('M50 50Q32 26 50 6Q68 26 50 50', secondary, 0.5),
    drawPetals('M50 50Q34 28 50 13Q66 28 50 50', primary, 0),
    drawCircle(50, 50, 12, background),
    drawCircle(50, 50, 9.5, accent),
    drawCircle(50, 50, 3.5, highlight),
  ];
}

export function drawEye({ background, primary, secondary, accent, highlight }, variant) {
  const outline = 'M10 54Q50 12 90 54Q50 96 10 54Z';
  const pupilX = 44 + variant * 4;
  return [
    times(7, index =>
      transformElements(
        `rotate(${(index - 3) * 14} 50 84)`,
        drawRectangle(48.5, 15, 3, 12, primary, 1.5),
      ),
    ),
    fillPath(outline, highlight),
    clipElements(
      outline,
      drawCircle(pupilX, 53, 18, secondary),
      drawCircle(pupilX, 53, 12.5, accent),
      drawCircle(pupilX, 53, 7, background),
      drawCircle(pupilX + 6, 47, 3, highlight),
    ),
  ];
}

export function drawSkyline({ primary, secondary, accent, highlight }, variant) {
  return [
    drawCircle(64, 36, 23, primary),
    times(7, index =>
      drawRectangle(index * 15 - 4, 38 + ((index * 19 + variant * 7) % 31), 15.5, 70, secondary),
    ),
    times(5, index => {
      const top = 56 + ((index * 17 + variant * 5) % 26);
      return [
        drawRectangle(index * 20 + 1, top, 18, 50, accent),
        times(18, cell => cell)
          .filter(cell => (cell * 7 + index * 3) % 5 < 3)
          .map(cell => {
            const y = top + 4 + Math.floor(cell / 3) * 7;
            return drawRectangle(index * 20 + 4 + (cell % 3) * 5, y, 2, 3, highlight);
          }),
      ];
    }),
  ];
}

export function drawRoad({ primary, secondary, accent, highlight }, variant) {
  return [
    [secondary, primary, highlight].map((color, index) =>
      drawCircle(50, 56, 42 - index * (11 + variant), color),
    ),
    drawRectangle(0, 56, 100, 44, accent),
    fillPath('M49 56H51L88 100H12Z', secondary),
    clipElements(
      'M50 56L52.5 100H47.5Z',
      times(5, index =>
        drawRectangle(40, 59 + index * (index + 4), 20, 2 + index * 1.3, highlight),
      ),
    ),
  ];
}

export function drawRecord({ background, primary, secondary, accent, highlight }, variant) {
  const x = 44 + variant * 2;
  return [
    fillPath('M0 100L100 20V100Z', secondary),
    drawCircle(x, 52, 37, primary),
    times(5, index => strokePath(getCirclePath(x, 52, 18 + index * 3.8), background, 0.4)),
    drawCircle(x, 52, 13, accent),
    drawCircle(x, 52, 1.8, highlight),
    strokePath('M89 13V50L72 68', highlight, 2),
    drawCircle(89, 13, 5, highlight),
    drawCircle(72, 68, 3.2, highlight),
  ];
}

export function drawBranch({ primary, secondary, accent, highlight }, variant) {
  const drawLeaf = (index, direction) =>
    transformElements(
      `translate(50 ${92 - index * 16}) scale(${direction * (1 - index * 0.1)} ${1 - index * 0.1})`,
      fillPath('M0 0Q2 -22 28 -22Q26 0 0 0Z', direction > 0 ? primary : secondary),
    );
  return [
    drawCircle(50, 26, 13 + variant, accent),
    times(4, index => [drawLeaf(index, 1), drawLeaf(index, -1)]),
    drawRectangle(49.3, 26, 1.4, 74, highlight),
    drawCircle(50, 26, 3.5, highlight),
  ];
}
