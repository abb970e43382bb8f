import { CONNECTORS, MODIFIERS, NON_ASCII_SCRIPTS, NOUNS } from './data/vocabulary';

const NON_ASCII_SHARE = 0.15;

/** Returns two words; 4,200 names exist. */
export function generateShortName({ pickItem }) {
  return `${pickItem(MODIFIERS)} ${pickItem(NOUNS)}`;
}

function generateNonAsciiTitle({ pickItem, getInteger }) {
  const { separator, words } = pickItem(NON_ASCII_SCRIPTS);
  return Array.from({ length: getInteger(3, 5) }, () => pickItem(words)).join(separator);
}

/** Returns a title without a version tag. */
export function generateTitle(random) {
  if (random.getBoolean(NON_ASCII_SHARE)) {
    return generateNonAsciiTitle(random);
  }
  const name = generateShortName(random);
  if (random.getBoolean(0.1)) {
    return name;
  }
  const suffix = random.getBoolean(0.3) ? generateShortName(random) : random.pickItem(NOUNS);
  return `${name} ${random.pickItem(CONNECTORS)} ${suffix}`;
}
