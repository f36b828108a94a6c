import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadingScrim } from './FadingScrim';
import { SheetPanel, type SheetContent } from './SheetPanel';

/** Opens or updates the sheet `id`, or closes it for null. */
type SetSheet = (id: string, content: SheetContent | null) => void;

export const SetSheetContext = createContext<SetSheet>(() => {
  throw new Error('Sheet must be rendered inside SheetHost');
});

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
  const [sheets, setSheets] = useState(new Map<string, SheetContent>());
  const [hasShownSheet, setHasShownSheet] = useState(false);
  const [topId, topContent] = [...sheets].at(-1) ?? [];

  const setSheet = useCallback<SetSheet>((id, content) => {
    setHasShownSheet(true);
    setSheets((previousSheets) => {
      const nextSheets = new Map(previousSheets);
      if (content) nextSheets.set(id, content);
      else nextSheets.delete(id);
      return nextSheets;
    });
  }, []);

  return (
    <SetSheetContext value={setSheet}>
      <View aria-hidden={topContent !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {topContent && <SheetPanel key={topId} {...topContent} />}
      {!topContent && hasShownSheet && <FadingScrim />}
      {overlay}
    </SetSheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
