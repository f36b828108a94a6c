import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPanel, type SheetContent } from './SheetPanel';

/** Opens or updates the sheet `id`, or closes it for null. */
type SetSheet = (id: string, content: SheetContent | null) => void;

export const SetSheetContext = createContext<SetSheet>(() => {
  throw new Error('Sheet must be rendered inside SheetHost');
});

interface SheetEntry {
  id: string;
  content: SheetContent;
}

interface SheetHostProps {
  /** Drawn above any sheet. */
  overlay?: ReactNode;
  children: ReactNode;
}

/**
 * Draws the most recently opened sheet above `children`. React Native's Modal does not fit: sheets
 * and fault alerts open unprompted, iOS presents one Modal at a time, and it would cover an alert.
 */
export function SheetHost({ overlay, children }: SheetHostProps): ReactElement {
  const [sheets, setSheets] = useState(new Map<string, SheetEntry>());
  const topSheet = [...sheets.values()].at(-1);
  const isOpen = topSheet !== undefined;

  // The last sheet stays mounted until its closing animation ends.
  const [mountedSheet, setMountedSheet] = useState<SheetEntry | null>(null);
  if (topSheet && topSheet !== mountedSheet) setMountedSheet(topSheet);
  const unmountSheet = useCallback(() => setMountedSheet(null), []);

  const setSheet = useCallback<SetSheet>((id, content) => {
    setSheets((previousSheets) => {
      const nextSheets = new Map(previousSheets);
      if (content) nextSheets.set(id, { id, content });
      else nextSheets.delete(id);
      return nextSheets;
    });
  }, []);

  return (
    <SetSheetContext value={setSheet}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {mountedSheet && (
        <SheetPanel
          key={mountedSheet.id}
          {...mountedSheet.content}
          isOpen={isOpen}
          onHidden={unmountSheet}
        />
      )}
      {overlay}
    </SetSheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
