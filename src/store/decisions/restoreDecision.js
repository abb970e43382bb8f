import { canReplace } from '../../domain/decisions/decision';
import { saveChange } from '../persistence/persistenceThunks';
import { selectDecision } from './decisionSelectors';

/**
 * Reverses the Undo of `decision` without a second charge, unless its song has been decided since.
 * The decision needs a new confirmation. Returns whether it was restored.
 */
export function restoreDecision(decision) {
  return (dispatch, getState) => {
    const currentDecision = selectDecision(getState(), decision.songId);
    const isAsUndoLeftIt = currentDecision
      ? currentDecision.id === decision.replacedDecision?.id && canReplace(currentDecision)
      : true;
    return (
      isAsUndoLeftIt &&
      dispatch(saveChange({ savedDecisions: [{ ...decision, confirmedAt: null }] }))
    );
  };
}
