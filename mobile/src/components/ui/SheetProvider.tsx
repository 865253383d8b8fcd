import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the presented sheets, from bottom to top, and their setter. */
type SheetStack = [string[], Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack>([[], () => {}]);

/** Hosts sheets. Android ignores `aria-modal`, so whatever a sheet covers is hidden explicitly. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const stack = useState<string[]>([]);
  const [sheetIds] = stack;

  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        {/* A flattened view would reparent the native screens whenever `aria-hidden` changes. */}
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Wraps one sheet for as long as it is on the screen. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = use(SheetStackContext);
  const isCovered = sheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return (
    <View role="dialog" aria-modal={!isCovered} aria-hidden={isCovered} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
