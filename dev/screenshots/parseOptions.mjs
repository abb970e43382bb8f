import { parseArgs } from 'node:util';

const THEME_NAMES = ['light', 'dark', 'rose'];
const DEFAULT_THEME_NAME = 'light';
const DEFAULT_SIZE = '390x844';

export function parseOptions(args) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      theme: { type: 'string', default: DEFAULT_THEME_NAME },
      size: { type: 'string', default: DEFAULT_SIZE },
      scale: { type: 'string', default: '1' },
      'font-scale': { type: 'string', default: '1' },
      sheet: { type: 'boolean', default: false },
    },
  });
  if (![...THEME_NAMES, 'all'].includes(values.theme)) {
    throw new Error(`--theme must be ${THEME_NAMES.join(', ')} or all: theme=${values.theme}`);
  }
  if (!/^\d+x\d+$/.test(values.size)) {
    throw new Error(`--size must be WIDTHxHEIGHT, such as 320x568: size=${values.size}`);
  }
  for (const name of ['scale', 'font-scale']) {
    if (!(Number(values[name]) > 0)) {
      throw new Error(`--${name} must be a positive number: ${name}=${values[name]}`);
    }
  }
  const [width, height] = values.size.split('x').map(Number);
  return {
    namePrefixes: positionals,
    themeNames: values.theme === 'all' ? THEME_NAMES : [values.theme],
    viewport: { width, height },
    deviceScaleFactor: Number(values.scale),
    fontScale: Number(values['font-scale']),
    writesSheets: values.sheet,
  };
}

/** Returns `home` for the default theme and size, else a label such as `home.dark.320x568`. */
export function formatLabel({ scenarioName, themeName, viewport, fontScale }) {
  const fontLabel = fontScale === 1 ? [] : [`font${fontScale}`];
  return [scenarioName, themeName, `${viewport.width}x${viewport.height}`, ...fontLabel]
    .filter(part => part !== DEFAULT_THEME_NAME && part !== DEFAULT_SIZE)
    .join('.');
}
