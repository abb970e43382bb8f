import { uniqueId, without } from 'lodash-es';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { spacing } from '../../theme';
import { Snackbar } from './Snackbar';

export const MESSAGE_TIMEOUT_MS = 3500;
export const ACTION_TIMEOUT_MS = 7000;
// A screen reader has to step through the screen to reach the action.
const SCREEN_READER_ACTION_TIMEOUT_MS = 30_000;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState(null);
  const [clearances, setClearances] = useState([]);
  const actionTimeoutMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_ACTION_TIMEOUT_MS
    : ACTION_TIMEOUT_MS;
  const bottom = Math.max(insets.bottom, ...clearances.map(({ height }) => height)) + spacing.md;

  const controls = useMemo(
    () => ({
      showSnackbar: options => setSnackbar({ ...options, id: uniqueId() }),
      hideSnackbar: () => setSnackbar(null),
      /** Keeps the snackbar out of the window's lowest `height` points. Returns the removal function. */
      addClearance(height) {
        const clearance = { height };
        setClearances(current => [...current, clearance]);
        return () => setClearances(current => without(current, clearance));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutMs = snackbar.actionLabel ? actionTimeoutMs : MESSAGE_TIMEOUT_MS;
    const timeoutId = setTimeout(controls.hideSnackbar, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar, controls, actionTimeoutMs]);

  function handleAction() {
    controls.hideSnackbar();
    snackbar.onAction();
  }

  return (
    <SnackbarContext value={controls}>
      {children}
      {snackbar && (
        <View style={[styles.container, { bottom }]} testID="snackbar-container">
          <Snackbar
            key={snackbar.id}
            message={snackbar.message}
            actionLabel={snackbar.actionLabel}
            onAction={handleAction}
          />
        </View>
      )}
    </SnackbarContext>
  );
}

/** Returns `{ showSnackbar, hideSnackbar, addClearance }`. A new snackbar replaces the visible one. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
