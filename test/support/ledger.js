import { applyChangeToLedger, EMPTY_LEDGER } from '../../src/domain/decisions/decisionLedger';
import { listValues } from '../../src/domain/shardedMap';

export function listDecisions(ledger) {
  return listValues(ledger.open).concat(listValues(ledger.committed));
}

export function buildLedger(decisions) {
  return applyChangeToLedger(EMPTY_LEDGER, { savedDecisions: decisions });
}
