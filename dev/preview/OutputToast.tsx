import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ValueEmitter } from '../fakes/Emitter';
import { panelColors } from '../simulator/components/panelColors';
import { useEmitterValue } from '../simulator/components/useEmitterValue';

const VISIBLE_DURATION_MS = 4_000;

interface OutputToastProps {
  label: string;
  outputs: ValueEmitter<string[]>;
}

/** Shows each new output briefly, where a phone would leave the app. */
export function OutputToast({ label, outputs }: OutputToastProps): ReactElement | null {
  const values = useEmitterValue(outputs);
  const [expiredCount, setExpiredCount] = useState(values.length);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredCount(values.length), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [values.length]);

  if (values.length === expiredCount) return null;
  return (
    <Text role="status" style={styles.toast}>
      {`Simulator: ${label}\n${values.at(-1)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: 12,
    left: 12,
    right: 12,
    padding: 12,
    borderRadius: 6,
    backgroundColor: panelColors.control,
    color: panelColors.text,
    pointerEvents: 'none',
  },
});
