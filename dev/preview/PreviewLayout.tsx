import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { panelColors } from '../simulator/components/panelColors';
import { SimulatorDrawer } from '../simulator/components/SimulatorDrawer';

/** A smaller window stands for a phone or a tablet, and the app fills it. */
const MIN_DOCKED_WINDOW = { width: 900, height: 500 };

export function PreviewLayout({ app, panel }: { app: ReactNode; panel: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const isDocked = width >= MIN_DOCKED_WINDOW.width && height >= MIN_DOCKED_WINDOW.height;

  return (
    <View style={[styles.container, isDocked && styles.dockedContainer]}>
      <View role="main" style={isDocked ? styles.phoneSizedApp : styles.container}>
        {app}
      </View>
      {isDocked ? (
        <View style={styles.dock}>{panel}</View>
      ) : (
        <SimulatorDrawer>{panel}</SimulatorDrawer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  dockedContainer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: panelColors.control,
  },
  phoneSizedApp: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 12,
    overflow: 'hidden',
  },
  dock: { flex: 1, maxWidth: 700, height: '100%', maxHeight: 844 },
});
