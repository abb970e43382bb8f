import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext(null);

/** Hosts the sheets. A sheet is no native modal, so this hides what it covers from screen readers. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

export function useHideCoveredContent(isSheetOpen) {
  const setOpenSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isSheetOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isSheetOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
