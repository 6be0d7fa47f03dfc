import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Android ignores the sheet's `aria-modal`.
          aria-hidden={sheetCount > 0}
          // React Native would otherwise flatten this view while it is exposed, and reparent the screens.
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterSheet() {
  const setSheetCount = use(SetSheetCountContext);

  useLayoutEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
