import { BYTES_PER_GB } from '../songSize';

const BYTES_PER_MB = 1024 ** 2;

const createDecimalFormat = digitCount =>
  new Intl.NumberFormat(undefined, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });

const INTEGER_FORMAT = createDecimalFormat(0);
const MEGABYTE_FORMAT = createDecimalFormat(1);
const GIGABYTE_FORMAT = createDecimalFormat(2);

export function formatInteger(value) {
  return INTEGER_FORMAT.format(value);
}

/** `formatCount(2, 'song')` is "2 songs". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatUnreviewedCount(count) {
  return count === 0 ? 'Done' : `${formatInteger(count)} left`;
}

/** Returns the GB counter's number, without its unit. */
export function formatGigabytes(byteCount) {
  return GIGABYTE_FORMAT.format(byteCount / BYTES_PER_GB);
}

export function formatGigabytesWithUnit(byteCount) {
  return `${formatGigabytes(byteCount)} GB`;
}

/** A tilde marks a size that is estimated from the duration. */
export function markEstimate(sizeText, isEstimated) {
  return isEstimated ? `~${sizeText}` : sizeText;
}

export function formatSize(byteCount) {
  return byteCount >= BYTES_PER_GB
    ? formatGigabytesWithUnit(byteCount)
    : `${MEGABYTE_FORMAT.format(byteCount / BYTES_PER_MB)} MB`;
}

export function formatDuration(durationMs) {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
