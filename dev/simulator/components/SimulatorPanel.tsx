import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import type { AppStore } from '@/app/createStore';

import type { Simulator } from '../Simulator';
import { FaultSection } from './FaultSection';
import { OutputSection } from './OutputSection';
import { panelColors } from './panelColors';
import { PhoneSection } from './PhoneSection';
import { TruckSection } from './TruckSection';

export function SimulatorPanel(props: { simulator: Simulator; store: AppStore }): ReactElement {
  const { simulator, store } = props;

  return (
    <ScrollView role="complementary" style={styles.panel} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Simulator
      </Text>
      <TruckSection simulator={simulator} />
      <FaultSection simulator={simulator} store={store} />
      {simulator.phone && <PhoneSection simulator={simulator} />}
      {simulator.phone && <OutputSection phone={simulator.phone} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: panelColors.background, borderRadius: 12 },
  content: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 20, columnGap: 32, padding: 20 },
  title: { width: '100%', color: panelColors.text, fontSize: 18, fontWeight: '600' },
});
