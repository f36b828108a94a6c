import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { describeFault } from '../descriptions/describeFault';
import type { FaultEvent } from '../faultEvent';
import { formatFaultStatus } from '../faultLabels';
import { getAdvice } from '../rules/escalation';
import { FaultAdvice } from './FaultAdvice';
import { FaultFields } from './FaultFields';
import { FreezeFrameReadings } from './FreezeFrameReadings';
import { SEVERITY_STYLES } from './severityStyles';

export function FaultDetail({ fault }: { fault: FaultEvent }): ReactElement {
  const assignedTruckId = useAppSelector((state) => selectAssignedTruck(state)?.id);
  const { title, explanation } = describeFault(fault.spn, fault.fmi);
  const tone = fault.state === 'active' ? SEVERITY_STYLES[fault.severity].tone : 'neutral';

  return (
    <>
      <Badge label={formatFaultStatus(fault, assignedTruckId)} tone={tone} />
      <Text accessibilityRole="header" variant="title">
        {title}
      </Text>
      <FaultAdvice advice={getAdvice(fault)} tone={tone} />
      <Text>{explanation}</Text>
      <View style={styles.stopLamp}>
        <Icon name="hand-left" size={18} color="danger" />
        <Text variant="label" color="textSecondary">
          {formatMessage('faults.detail.stopLamp')}
        </Text>
      </View>
      <FaultFields fault={fault} />
      <FreezeFrameReadings fault={fault} />
    </>
  );
}

const styles = StyleSheet.create({
  stopLamp: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
