import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { CountdownNotice } from '../components/companions/CountdownNotice';
import { undoPendingRemote } from '../store/remote/decisionCommands';
import { selectPendingRemotes } from '../store/remote/remoteSlice';
import { layout, spacing } from '../theme';
import { PairingDialog } from './PairingDialog';

export function RemoteOverlays() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const pendingRemote = useSelector(state => selectPendingRemotes(state).at(-1));
  // Below the header, so that Back stays reachable and the snackbar keeps the foot of the screen.
  const top = Math.max(insets.top, spacing.sm) + layout.headerHeight + spacing.md;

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
