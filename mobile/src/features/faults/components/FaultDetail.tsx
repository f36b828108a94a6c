import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge, Button, Icon, Text } from '@/components/ui';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { translate } from '@/i18n';
import { RADIUS, SPACING, TONE_COLORS, useTheme } from '@/theme';

import { describeFault } from '../descriptions/describeFault';
import { getAdvice } from '../escalation';
import type { FaultEvent } from '../faultEvent';
import { faultShareRequested, selectShareFailureId } from '../faultHistorySlice';
import { formatFaultStatus } from '../faultLabels';
import { FaultFields } from './FaultFields';
import { FreezeFrameReadings } from './FreezeFrameReadings';
import { SEVERITY_STYLES } from './severityStyles';

export function FaultDetail({ fault }: { fault: FaultEvent }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const assignedTruckId = useAppSelector((state) => selectAssignedTruck(state)?.id);
  const hasShareFailed = useAppSelector((state) => selectShareFailureId(state) === fault.id);

  const { title, explanation } = describeFault(fault.spn, fault.fmi);
  const tone = fault.state === 'active' ? SEVERITY_STYLES[fault.severity].tone : 'neutral';
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Badge label={formatFaultStatus(fault, assignedTruckId)} tone={tone} />
        <Text accessibilityRole="header" variant="title">
          {title}
        </Text>
        <View accessible style={[styles.advice, { backgroundColor: colors[background] }]}>
          <Text variant="label" color={foreground}>
            {translate('faults.detail.advice')}
          </Text>
          <Text variant="heading" color={foreground}>
            {getAdvice(fault)}
          </Text>
        </View>
        <Text>{explanation}</Text>
        <View style={styles.stopLamp}>
          <Icon name="hand-left" size={18} color="danger" />
          <Text variant="label" color="textSecondary">
            {translate('faults.detail.stopLamp')}
          </Text>
        </View>
        <FaultFields fault={fault} />
        <FreezeFrameReadings fault={fault} />
      </ScrollView>
      {hasShareFailed && (
        <Text accessibilityRole="alert" color="danger">
          {translate('faults.share.failure')}
        </Text>
      )}
      <Button
        label={translate('faults.share.button')}
        icon="share-outline"
        style={styles.share}
        onPress={() => dispatch(faultShareRequested(fault))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  share: { marginBottom: SPACING.md },
  advice: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
  stopLamp: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
