import { truncate } from 'lodash-es';
import { DAILY_ACTION_LIMIT } from '../dailyLimit';
import { DECIDED_LABELS, getTitleLabel } from '../formatting/songLabels';
import { isAppleMusic } from '../providers';
import { PROTOCOL_VERSION } from './parseCommand';

const MAX_TITLE_LENGTH = 100;

export const PENDING_LABELS = { sortOut: 'Sorting out', keep: 'Keeping', bookmark: 'Bookmarking' };

const DONE_LABELS = { ...DECIDED_LABELS, love: 'Loved' };

/** Each outcome's protocol status and sentence. `song` is the quoted title. */
const REPLY_BY_OUTCOME = {
  done: ['done', ({ song, type }) => (DONE_LABELS[type] ? `${DONE_LABELS[type]} ${song}.` : '')],
  scheduled: ['scheduled', ({ song, type }) => `${PENDING_LABELS[type]} ${song}.`],
  queuedOffline: ['queued', ({ song }) => `${song} will be sorted out when you’re back online.`],
  queued: ['queued', ({ song }) => `${song} is queued and will be sorted out shortly.`],
  undone: ['undone', ({ song }) => (song ? `Undone. ${song} is unchanged.` : 'Undone.')],
  bookmarkedInstead: [
    'bookmarked_instead',
    ({ song }) => `Pro has ended, so ${song} was bookmarked instead.`,
  ],
  notInLibrary: ['not_in_library', ({ song }) => `${song} is not in your library.`],
  undoTooLate: [
    'undo_too_late',
    ({ song, type }) =>
      DONE_LABELS[type]
        ? `Too late to undo. ${song} is ${DONE_LABELS[type].toLowerCase()}.`
        : 'Too late to undo.',
  ],
  alreadySortedOut: ['already_sorted_out', ({ song }) => `${song} is already sorted out.`],
  stillInPlaylist: [
    'already_sorted_out',
    ({ song }) => `${song} is already sorted out. Take it out of the playlist first.`,
  ],
  superseded: ['superseded', ({ song }) => `You’ve made a newer choice for ${song}.`],
  nothingPlaying: ['nothing_playing', () => 'Nothing is playing.'],
  ambiguousMatch: [
    'ambiguous_match',
    ({ song }) => `More than one song matches ${song ?? 'what’s playing'}, so nothing changed.`,
  ],
  limitReached: [
    'limit_reached',
    () => `That’s today’s ${DAILY_ACTION_LIMIT}. You get ${DAILY_ACTION_LIMIT} more at midnight.`,
  ],
  proRequired: ['pro_required', () => 'Sorting from here needs Tunesift Pro.'],
  permissionDenied: ['permission_denied', () => 'Open Tunesift and allow access to your music.'],
  notificationAccessDenied: [
    'permission_denied',
    () => 'Tunesift needs notification access to see what’s playing. Turn it on in its Settings.',
  ],
  expired: ['expired', () => 'That took too long, so nothing changed.'],
  duplicateCommand: ['duplicate_command', () => 'Your iPhone already has that one.'],
  invalidCommand: ['invalid_command', () => 'Tunesift couldn’t read that. Check for an update.'],
  writeInProgress: ['failed', ({ song }) => `${song} is already on its way to the playlist.`],
  writeFailed: ['failed', ({ song, service }) => `${service} couldn’t add ${song}.`],
  loveFailed: ['failed', ({ song, service }) => `${service} couldn’t love ${song}.`],
  serviceFailed: ['failed', () => 'Couldn’t reach your music, so nothing changed.'],
};

export const isOutcome = value => Object.keys(REPLY_BY_OUTCOME).includes(value);

/** The title as replies speak it, or null without a `song`. */
export function getReplyTitle(song) {
  return song ? truncate(getTitleLabel(song), { length: MAX_TITLE_LENGTH, omission: '…' }) : null;
}

/** `type` and `title` describe the action that the message names. */
export function createReply({ outcome, type, title, provider, ...fields }) {
  const { commandId, isPro, fireAt, nowPlaying } = fields;
  const [status, getMessage] = REPLY_BY_OUTCOME[outcome];
  const service = isAppleMusic({ provider }) ? 'Apple Music' : 'Tunesift';
  const message = getMessage({ type, service, song: title ? `“${title}”` : null });
  return { version: PROTOCOL_VERSION, commandId, status, message, isPro, fireAt, nowPlaying };
}
