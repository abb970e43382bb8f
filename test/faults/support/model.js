/**
 * The product's rules for decisions, as pure functions. This file imports nothing from the app.
 *
 * A model is `{ decisions, usage }`, by song key and by date. A decision is
 * `{ type, stage, tapTime, actionId, previous }`, where `stage` is unconfirmed, queued, writing,
 * failed or committed, and `previous` is what Undo restores.
 */
export const EMPTY_MODEL = { decisions: {}, usage: {} };

const FREE_ACTION_LIMIT = 25;

export const isCommittedSortOut = decision =>
  decision?.type === 'sortOut' && decision.stage === 'committed';

export const isLocked = decision => isCommittedSortOut(decision) || decision?.stage === 'writing';

const isEditable = decision => decision && !['committed', 'writing'].includes(decision.stage);

export function updateDecisions(model, keys, update) {
  const decisions = { ...model.decisions };
  keys.forEach(key => {
    decisions[key] = update(decisions[key]);
  });
  return { ...model, decisions };
}

/** `context` is `{ date, isPro, tapTime }`. */
export function decideSongs(model, { keys, type, allowsPartial = false }, context) {
  const { date, isPro, tapTime } = context;
  const actionsUsed = model.usage[date] ?? 0;
  const isCharged = type !== 'bookmark';
  const allowance = isCharged && !isPro ? Math.max(0, FREE_ACTION_LIMIT - actionsUsed) : Infinity;
  const requestedKeys = keys.filter(
    key => model.decisions[key]?.type !== type && !isLocked(model.decisions[key]),
  );
  const allowedKeys = requestedKeys.slice(0, allowance);
  if (allowedKeys.length === 0 || (allowedKeys.length < requestedKeys.length && !allowsPartial)) {
    return model;
  }
  const usage = isCharged
    ? { ...model.usage, [date]: actionsUsed + allowedKeys.length }
    : model.usage;
  const createDecision = previous => ({ type, stage: 'unconfirmed', tapTime, previous });
  return updateDecisions({ ...model, usage }, allowedKeys, createDecision);
}

/** A sort-out that Undo brings back needs a new confirmation. */
export function undoSongs(model, keys) {
  const editableKeys = keys.filter(key => isEditable(model.decisions[key]));
  return updateDecisions(model, editableKeys, ({ previous }) =>
    previous?.stage === 'queued' ? { ...previous, stage: 'unconfirmed' } : previous,
  );
}

/** Reverses the Undo of `decision` at no cost. */
export function restoreSong(model, key, decision) {
  const stage = decision.stage === 'queued' ? 'unconfirmed' : decision.stage;
  return updateDecisions(model, [key], current =>
    isLocked(current) ? current : { ...decision, stage },
  );
}

export function removeBookmarks(model, keys) {
  const bookmarkKeys = keys.filter(key => model.decisions[key]?.type === 'bookmark');
  return updateDecisions(model, bookmarkKeys, () => undefined);
}

export function changeType(model, { key, type }, context) {
  const decision = model.decisions[key];
  if (!isEditable(decision)) {
    return model;
  }
  if (decision.type === 'bookmark') {
    return decideSongs(model, { keys: [key], type }, context);
  }
  const { tapTime } = context;
  return updateDecisions(model, [key], () => ({
    ...decision,
    type,
    stage: 'unconfirmed',
    tapTime,
  }));
}

function confirmSongs(model, keys) {
  return updateDecisions(model, keys, decision =>
    decision.type === 'sortOut'
      ? { ...decision, stage: 'queued' }
      : { ...decision, stage: 'committed', previous: undefined },
  );
}

export function confirmStage(model, stage) {
  const keys = Object.keys(model.decisions).filter(key => model.decisions[key]?.stage === stage);
  return confirmSongs(model, keys);
}

/** A command decides its song and confirms it. Repeating the song's decision is free. */
export function applyCommand(model, { key, type, actionId }, context) {
  const decided = decideSongs(model, { keys: [key], type }, context);
  const decision = decided.decisions[key];
  if (decision?.type !== type) {
    return model;
  }
  const { tapTime } = context;
  const tapped = updateDecisions(decided, [key], () => ({ ...decision, tapTime, actionId }));
  return isEditable(decision) ? confirmSongs(tapped, [key]) : tapped;
}

/** The usage of `date` and of later dates outlives "Clear local data". */
export function clearData({ usage }, date) {
  const retainedEntries = Object.entries(usage).filter(([usageDate]) => usageDate >= date);
  return { decisions: {}, usage: Object.fromEntries(retainedEntries) };
}
