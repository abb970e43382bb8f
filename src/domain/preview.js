export const MAX_PREVIEW_DURATION_MS = 30000;

export function isPreviewActive(status) {
  return status === 'playing' || status === 'loading';
}
