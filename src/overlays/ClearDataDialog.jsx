import { useDispatch } from 'react-redux';
import { Banner, useSnackbar } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { selectOpenCount } from '../store/decisions/decisionSelectors';
import { clearLocalData } from '../store/persistence/clearLocalData';
import { Dialog } from './Dialog';

export function ClearDataDialog({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();
  const openCount = useFocusedSelector(selectOpenCount);
  const { runAction, isRunning } = useAsyncAction(async () => {
    const isCleared = await dispatch(clearLocalData());
    onClose();
    if (isCleared) {
      showSnackbar({ message: 'Local data cleared. Your music wasn’t touched.' });
    }
  });

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title="Clear local data?"
      message="This removes your decisions, bookmarks, stats and settings for good. Your music, the sort-out playlist, Pro and today’s action count stay."
      actions={[
        {
          label: 'Clear local data',
          variant: 'destructive',
          isLoading: isRunning,
          onPress: runAction,
          testID: 'confirm-button',
        },
        { label: 'Cancel', disabled: isRunning, onPress: onClose, testID: 'cancel-button' },
      ]}
      testID="clear-data-dialog"
    >
      {openCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(openCount, 'decision hasn’t', 'decisions haven’t')} been committed and will be lost.`}
        />
      )}
    </Dialog>
  );
}
