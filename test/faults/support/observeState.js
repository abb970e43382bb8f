import { pick } from 'lodash-es';
import { getActionsUsed, listActiveDates } from '../../../src/domain/dailyUsage';
import { selectLedger } from '../../../src/store/decisions/decisionSelectors';
import { listDecisions } from '../../support/ledger';
import { getSongKey } from './createDevice';

function getStage({ state, confirmedAt, writeStartedAt }) {
  if (state !== 'pending') {
    return state;
  }
  if (writeStartedAt !== null) {
    return 'writing';
  }
  return confirmedAt === null ? 'unconfirmed' : 'queued';
}

const decisionsByLedger = new WeakMap();

export function listStoredDecisions(state) {
  const ledger = selectLedger(state);
  if (!decisionsByLedger.has(ledger)) {
    decisionsByLedger.set(ledger, listDecisions(ledger));
  }
  return decisionsByLedger.get(ledger);
}

function observeUsage({ usage }) {
  return Object.fromEntries(
    listActiveDates(usage).map(date => [date, getActionsUsed(usage, date)]),
  );
}

/** Returns the app's decisions and usage in the model's terms. Catalog-only songs are left out. */
export function observeState(state) {
  const decisions = {};
  listStoredDecisions(state)
    .filter(({ songId }) => !songId.startsWith('external:'))
    .forEach(decision => {
      const { songId, type, batchId, error } = decision;
      const key = getSongKey(songId);
      if (decisions[key]) {
        throw new Error(`Song has two decisions: songIds=${decisions[key].songId},${songId}`);
      }
      decisions[key] = { songId, type, stage: getStage(decision), actionId: batchId, error };
    });
  return { decisions, usage: observeUsage(state) };
}

/** Returns every part of `state` that a restart must bring back. */
export function getDurableState(state) {
  const { session } = state.swipeSession;
  return {
    decisions: Object.fromEntries(listStoredDecisions(state).map(d => [d.songId, d])),
    usage: observeUsage(state),
    keptGroups: state.duplicates.keptGroups,
    // In a resync the order is stored with its new ids before the state has them.
    swipeSession: {
      ...state.swipeSession,
      session: session && { ...session, order: session.order.map(getSongKey) },
    },
    ...pick(state, ['settings', 'achievements']),
  };
}
