import { NOT_IN_LIBRARY } from '../../domain/decisions/decision';

const ORIGIN_LABELS = {
  phone: 'On this phone',
  batch: 'In a batch',
  watch: 'From the watch',
  desktop: 'From the Mac',
  voice: 'By voice',
};

export function getOriginLabel(decision) {
  return decision.isRestored ? 'Found in the playlist' : ORIGIN_LABELS[decision.source];
}

/** Returns null while the library has `song`. */
export function getLibraryNote(decision, song) {
  if (song) {
    return null;
  }
  return decision.error === NOT_IN_LIBRARY ? 'Not in library' : 'No longer in library';
}
