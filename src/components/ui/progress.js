import { clamp } from 'lodash-es';

/** Limits `progress` to 0..1. NaN, the result of 0 / 0 for an empty source, becomes 0. */
export function clampProgress(progress) {
  return clamp(progress || 0, 0, 1);
}

export function getProgressAccessibilityProps(fraction, label) {
  if (!label) {
    return { 'aria-hidden': true };
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}
