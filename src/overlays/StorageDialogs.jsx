import { useDispatch, useSelector } from 'react-redux';
import { selectHasSaveFailed, selectHasUnreadableData } from '../store/app/appSelectors';
import { setHasSaveFailed, setHasUnreadableData } from '../store/app/appSlice';
import { Dialog } from './Dialog';

export function StorageDialogs() {
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const hasUnreadableData = useSelector(selectHasUnreadableData);
  const dismissSaveFailure = () => dispatch(setHasSaveFailed(false));
  const dismissUnreadableData = () => dispatch(setHasUnreadableData(false));

  return (
    <>
      <Dialog
        isVisible={hasSaveFailed}
        onClose={dismissSaveFailure}
        icon="storage"
        title="That didn’t save"
        message="Your phone may be out of space. Free a little, then try again. Everything from before is safe."
        actions={[{ label: 'OK', onPress: dismissSaveFailure }]}
        testID="save-failed-dialog"
      />
      <Dialog
        isVisible={hasUnreadableData && !hasSaveFailed}
        onClose={dismissUnreadableData}
        icon="alert"
        title="Some saved data was damaged"
        message="Tunesift set it aside and loaded the rest. A few songs or settings may need another look. Your music wasn’t touched."
        actions={[{ label: 'OK', onPress: dismissUnreadableData }]}
        testID="unreadable-data-dialog"
      />
    </>
  );
}
