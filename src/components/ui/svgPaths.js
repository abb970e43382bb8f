export function createCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0z`;
}

export function createRectanglePath(x, y, width, height, radius = 0) {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - radius * 2;
  const innerHeight = height - radius * 2;
  return [
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}
