// SVG elements for a canvas of 100 by 100 units.

export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const drawRectangle = (x, y, width, height, fill, cornerRadius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;

export const fillPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const joinElements = (...elements) => elements.flat(Infinity).join('');

export const transformElements = (transform, ...elements) =>
  `<g transform="${transform}">${joinElements(elements)}</g>`;

export const clipElements = (path, ...elements) =>
  `<g style="clip-path: path('${path}') view-box">${joinElements(elements)}</g>`;

export const getCirclePath = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0Z`;

/** Returns a shape with a semicircular top centered on (x, y) that extends down to `bottom`. */
export const getArchPath = (x, y, radius, bottom) =>
  `M${x - radius} ${bottom}V${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}`;

/** Returns a line across the canvas; `getY` maps x to y. */
export const getCurvePath = getY =>
  `M${Array.from({ length: 221 }, (_, index) => `${index / 2 - 5} ${getY(index / 2 - 5)}`).join('L')}`;

/** Draws `count` by `count` cells; `drawCell` draws each on a full canvas of its own. */
export const drawGrid = (count, drawCell) =>
  Array.from({ length: count * count }, (_, index) => {
    const column = index % count;
    const row = Math.floor(index / count);
    const transform = `scale(${1 / count}) translate(${column * 100} ${row * 100})`;
    return transformElements(transform, drawCell(column, row));
  });
