import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { useDayAndTimeFormatter } from '@/hooks';
import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import { RADIUS, SPACING, TONE_COLORS, useTheme } from '@/theme';

import { describeFault } from '../descriptions/describeFault';
import type { FaultEvent } from '../faultEvent';
import { formatFaultCode, formatSeverity } from '../faultLabels';
import { SEVERITY_STYLES } from './severityStyles';
import { useIsTextLarge } from './useIsTextLarge';

interface FaultListItemProps {
  fault: FaultEvent;
  onPress: (faultId: string) => void;
}

export const FaultListItem = memo(function FaultListItem({
  fault,
  onPress,
}: FaultListItemProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const formatDayAndTime = useDayAndTimeFormatter();
  const { tone, icon } = SEVERITY_STYLES[fault.severity];
  const { foreground, background } = TONE_COLORS[tone];
  const isActive = fault.state === 'active';

  const { title } = describeFault(fault.spn, fault.fmi);
  const severityLabel = formatSeverity(fault.severity);
  const clearedLabel = isActive ? null : formatMessage('faults.states.cleared');
  const time = formatDayAndTime(fault.firstSeen);
  const code = formatFaultCode(fault);

  return (
    <Touchable
      accessibilityLabel={joinPhrases([title, severityLabel, clearedLabel, time, code])}
      onPress={() => onPress(fault.id)}
    >
      <Card style={styles.row}>
        {!isTextLarge && (
          <View
            style={[
              styles.icon,
              { backgroundColor: colors[isActive ? background : 'surfaceMuted'] },
            ]}
          >
            <Icon
              name={isActive ? icon : 'checkmark'}
              color={isActive ? foreground : 'textSecondary'}
            />
          </View>
        )}
        <View style={styles.texts}>
          <Text weight={isActive ? 'medium' : 'regular'}>{title}</Text>
          <View style={styles.details}>
            <Text variant="label" weight="medium" color={foreground}>
              {severityLabel}
            </Text>
            <Text variant="label" color="textSecondary">
              {time}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {code}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.control },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
