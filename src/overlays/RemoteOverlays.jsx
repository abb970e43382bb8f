import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CountdownNotice } from '../components/companions/CountdownNotice';
import { useFloatingBarOffsets } from '../components/navigation';
import { undoPendingRemote } from '../store/remote/decisionCommands';
import { selectPendingRemotes } from '../store/remote/remoteSlice';
import { layout, spacing } from '../theme';
import { PairingDialog } from './PairingDialog';

export function RemoteOverlays() {
  const dispatch = useDispatch();
  const pendingRemote = useSelector(state => selectPendingRemotes(state).at(-1));
  // Below the header, so that it covers neither Back nor the snackbar.
  const top = useFloatingBarOffsets().headerBottom + spacing.sm;

  return (
    <>
      {pendingRemote && (
        <View style={[styles.notice, { top }]}>
          <CountdownNotice
            key={pendingRemote.commandId}
            pendingRemote={pendingRemote}
            onUndo={() => dispatch(undoPendingRemote(pendingRemote.commandId))}
          />
        </View>
      )}
      <PairingDialog />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: layout.floatingInset, right: layout.floatingInset },
});
