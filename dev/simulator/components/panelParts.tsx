import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { panelColors } from './panelColors';

export function PanelSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.sectionTitle}>
        {props.title}
      </Text>
      {props.children}
    </View>
  );
}

export function PanelRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface PanelButtonProps {
  label: string;
  /** Given for one of several choices. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PanelButton({
  label,
  isSelected,
  isDisabled,
  onPress,
}: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

interface PanelSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PanelSwitch({ label, isOn, onChange }: PanelSwitchProps): ReactElement {
  return (
    <PanelRow>
      <Text style={[styles.text, styles.switchLabel]}>{label}</Text>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: panelColors.switchOn, false: panelColors.switchOff }}
      />
    </PanelRow>
  );
}

export function PanelValue({ label, value }: { label: string; value?: string }): ReactElement {
  return (
    <View style={styles.value}>
      <Text style={styles.valueLabel}>{label}</Text>
      <Text selectable style={styles.text}>
        {value ?? 'None yet'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexBasis: 270, flexGrow: 1, flexShrink: 1 },
  sectionTitle: {
    color: panelColors.textSecondary,
    fontSize: 13,
    fontWeight: '600',
    marginBottom: 6,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  text: { color: panelColors.text, fontSize: 14 },
  button: {
    flex: 1,
    minHeight: 44,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: panelColors.control,
  },
  selectedButton: { backgroundColor: panelColors.selected },
  selectedText: { color: panelColors.background, fontWeight: '600' },
  dimmed: { opacity: 0.55 },
  switchLabel: { flex: 1 },
  value: { gap: 2, paddingVertical: 6 },
  valueLabel: { color: panelColors.textSecondary, fontSize: 12 },
});
