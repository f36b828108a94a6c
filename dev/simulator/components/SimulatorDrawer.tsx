import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { panelColors } from './panelColors';
import { PanelButton, PanelRow } from './panelParts';

/** Narrower than the screens' gutter, so that the handle covers none of their controls. */
const HANDLE_WIDTH = 16;
const HANDLE_HEIGHT = 84;

/** Shows `children` over the app, behind a handle on the right edge. Render it after the app. */
export function SimulatorDrawer({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open simulator"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text allowFontScaling={false} style={styles.handleLabel}>
          Simulator
        </Text>
      </Pressable>
    );
  }

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SafeAreaView style={styles.drawer}>
        {children}
        <View style={styles.footer}>
          <PanelRow>
            <PanelButton label="Close simulator" onPress={() => setIsOpen(false)} />
          </PanelRow>
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: panelColors.control,
  },
  handleLabel: {
    width: HANDLE_HEIGHT,
    color: panelColors.text,
    fontSize: 11,
    textAlign: 'center',
    transform: [{ rotate: '-90deg' }],
  },
  drawer: { flex: 1, backgroundColor: panelColors.background },
  footer: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: panelColors.control,
  },
});
