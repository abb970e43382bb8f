import { sleevePalettes } from '../../theme';
import { SLEEVE_PATTERNS } from './sleevePatterns';

const PATTERN_NAMES = Object.keys(SLEEVE_PATTERNS);
const PALETTE_NAMES = Object.keys(sleevePalettes);
const HASH_MULTIPLIER = 48271;
const HASH_MODULUS = 2147483647;

// A letter or digit with its combining marks. Hermes has no `Intl.Segmenter`.
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

function hashText(text) {
  let hash = 1;
  for (let index = 0; index < text.length; index += 1) {
    hash = ((hash + text.charCodeAt(index)) * HASH_MULTIPLIER) % HASH_MODULUS;
  }
  return hash;
}

/** Returns the Sleeve props for `seedText`. Case, padding and Unicode form do not affect them. */
export function getSleeveDesign(seedText) {
  const normalizedText = (seedText ?? '').trim().normalize().toUpperCase();
  const hash = hashText(normalizedText);
  return {
    pattern: PATTERN_NAMES[hash % PATTERN_NAMES.length],
    palette: PALETTE_NAMES[Math.floor(hash / PATTERN_NAMES.length) % PALETTE_NAMES.length],
    initial: normalizedText.match(INITIAL_PATTERN)?.[0],
  };
}
