import {
  hasFields,
  hasOptionalFields,
  isCount,
  isDictionaryOf,
  isFlag,
  isListOf,
  isNullableNumber,
  isNullableText,
  isObject,
  isText,
  isTextList,
} from '../domain/typeChecks';
import { decodeDecision, encodeDecision, isDecisionState } from './decisionRows';

const isStep = hasFields({ songId: isText, position: isCount, batchId: isNullableText });

const hasMovePosition = hasFields({ swipeSessionId: isText, position: isCount, isPinned: isFlag });

const hasMoveSteps = hasOptionalFields({
  step: isStep,
  allSteps: isListOf(isStep),
  undoneStepCount: isCount,
});

const isUpdate = hasFields({
  songIds: isTextList,
  fields: hasOptionalFields({
    state: isDecisionState,
    batchId: isText,
    createdAt: Number.isFinite,
    confirmedAt: isNullableNumber,
    writeStartedAt: isNullableNumber,
    committedAt: isNullableNumber,
    playlistId: isNullableText,
    error: isNullableText,
    hasRemainingCopy: isFlag,
    replacedDecision: value => value === null,
  }),
});

const CHECK_BY_CHANGE_FIELD = {
  isReset: isFlag,
  undoneSongIds: isTextList,
  savedDecisions: Array.isArray,
  updates: isListOf(isUpdate),
  usage: hasFields({ date: isText, actionsUsed: isCount }),
  actionsUsedByDate: isDictionaryOf(isCount),
  swipeMove: move => hasMovePosition(move) && hasMoveSteps(move),
};

function isChange(change) {
  const names = isObject(change) ? Object.keys(change) : [];
  return names.length > 0 && names.every(name => CHECK_BY_CHANGE_FIELD[name]?.(change[name]));
}

export function encodeChange(change) {
  return JSON.stringify({ ...change, savedDecisions: change.savedDecisions?.map(encodeDecision) });
}

/** Throws unless the whole line is valid, so that no part of a damaged change is applied. */
export function decodeChange(line) {
  const change = JSON.parse(line);
  if (!isChange(change)) {
    throw new Error(`Invalid journal line: length=${line.length}`);
  }
  change.savedDecisions = change.savedDecisions?.map(decodeDecision);
  return change;
}
