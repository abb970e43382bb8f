import { isEqual, union } from 'lodash-es';
import { applyCommand, isCommittedSortOut, updateDecisions } from './model';

const REMOTE_UNDO_WINDOW_MS = 7000;

const describeDecision = decision => (decision ? `${decision.type}/${decision.stage}` : 'none');

export function assertRule(isMet, message) {
  if (!isMet) {
    throw new Error(message);
  }
}

/** Returns a description of each difference between `model` and the `observed` state. */
export function listDifferences(model, observed) {
  const differences = union(Object.keys(model.decisions), Object.keys(observed.decisions))
    .map(key => [
      key,
      ...[model, observed].map(({ decisions }) => describeDecision(decisions[key])),
    ])
    .filter(([, expected, actual]) => expected !== actual)
    .map(([key, expected, actual]) => `key=${key}, expected=${expected}, actual=${actual}`);
  if (!isEqual(model.usage, observed.usage)) {
    const [expected, actual] = [model.usage, observed.usage].map(usage => JSON.stringify(usage));
    differences.push(`expectedUsage=${expected}, actualUsage=${actual}`);
  }
  return differences;
}

function followCommand(simulation, key, actual, command) {
  const { commandId, origin, issuedAt } = command;
  const context = simulation.getContext();
  const details = `key=${key}, commandId=${commandId}`;
  const undoWindowMs = origin === 'voice' ? 0 : REMOTE_UNDO_WINDOW_MS;
  assertRule(!command.isApplied, `Command was applied twice: ${details}`);
  assertRule(!command.isUndone, `Undone command was applied: ${details}`);
  assertRule(command.keys.includes(key), `Command was applied to another song: ${details}`);
  assertRule(context.tapTime >= issuedAt + undoWindowMs, `Command was applied early: ${details}`);
  assertRule(
    issuedAt >= (simulation.model.decisions[key]?.tapTime ?? 0),
    `Command replaced a later tap: ${details}`,
  );
  command.isApplied = true;
  // After Pro has lapsed, a command from the watch or the Mac becomes a bookmark.
  const type = origin !== 'voice' && actual.type === 'bookmark' ? 'bookmark' : command.type;
  const fields = { key, type, actionId: commandId };
  return applyCommand(simulation.model, fields, { ...context, tapTime: issuedAt });
}

/** Returns the decision that the app may move `expected` to by itself, or else `expected`. */
function followBackgroundChange(simulation, key, expected, actual) {
  const isInPlaylist = simulation.listPlaylistKeys().includes(key);
  // After a resync the app looks for the song's old id, until its next refresh.
  const appearsAbsent = !isInPlaylist || simulation.hasResynced;
  if (!actual) {
    return simulation.reopenedDecisions.has(expected) && appearsAbsent ? undefined : expected;
  }
  if (isCommittedSortOut(actual)) {
    // The app's reading of the playlist can predate the user's removal of the song.
    const wasInPlaylist = isInPlaylist || simulation.recentlyRemovedKeys.has(key);
    const committed = { ...expected, ...actual, previous: undefined };
    return wasInPlaylist ? committed : expected;
  }
  const isAllowed = {
    'queued>writing': true,
    'queued>failed': simulation.isUnlisted(key),
    'writing>queued': appearsAbsent,
    'writing>failed': appearsAbsent,
    'failed>unconfirmed': expected?.error === 'not_in_library',
    'failed>queued': expected?.error === 'not_in_library',
  }[`${expected?.stage}>${actual.stage}`];
  return isAllowed ? { ...expected, stage: actual.stage, error: actual.error } : expected;
}

/** Moves the model along each change that the rules allow without a user action; throws otherwise. */
export function followBackgroundChanges(simulation, observed) {
  union(Object.keys(simulation.model.decisions), Object.keys(observed.decisions)).forEach(key => {
    const expected = simulation.model.decisions[key];
    const actual = observed.decisions[key];
    const command = simulation.commandById.get(actual?.actionId);
    if (command && actual.actionId !== expected?.actionId) {
      simulation.model = followCommand(simulation, key, actual, command);
    } else if (describeDecision(expected) !== describeDecision(actual)) {
      simulation.model = updateDecisions(simulation.model, [key], () =>
        followBackgroundChange(simulation, key, expected, actual),
      );
    }
  });
  const differences = listDifferences(simulation.model, observed);
  assertRule(differences.length === 0, `State changed without a cause: ${differences.join('; ')}`);
}
