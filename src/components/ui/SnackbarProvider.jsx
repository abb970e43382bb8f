import { uniqueId } from 'lodash-es';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '../../theme';
import { Snackbar } from './Snackbar';

export const MESSAGE_TIMEOUT_MS = 3500;
export const ACTION_TIMEOUT_MS = 7000;

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState(null);
  const controls = useMemo(
    () => ({
      showSnackbar: options => setSnackbar({ ...options, id: uniqueId() }),
      hideSnackbar: () => setSnackbar(null),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutMs = snackbar.actionLabel ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeoutId = setTimeout(controls.hideSnackbar, timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar, controls]);

  function handleAction() {
    controls.hideSnackbar();
    snackbar.onAction();
  }

  return (
    <SnackbarContext value={controls}>
      {children}
      {snackbar && (
        <View style={[styles.container, { bottom: insets.bottom + layout.snackbarClearance }]}>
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

/** Returns `{ showSnackbar, hideSnackbar }`. A new snackbar replaces the visible one. */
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
