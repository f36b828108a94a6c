import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import { RADIUS, SPACING, TONE_COLORS, useTheme } from '@/theme';

import { describeFault } from '../descriptions/describeFault';
import { formatSeverity } from '../faultLabels';
import type { FaultSummary } from '../faultSelectors';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { SEVERITY_STYLES } from './severityStyles';
import { useIsTextLarge } from './useIsTextLarge';

interface FaultAlertCardProps {
  summary: FaultSummary;
  onOpen: () => void;
  onDismiss: () => void;
}

/** Shows an alert, and announces it to a screen reader. */
export function FaultAlertCard({ summary, onOpen, onDismiss }: FaultAlertCardProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { tone, icon } = SEVERITY_STYLES[summary.severity];
  const { foreground, background } = TONE_COLORS[tone];
  // At night a solid fill would dazzle the driver.
  const isSolid = summary.severity === 'critical' && !isDark;
  const textColor = isSolid ? 'onPrimary' : foreground;
  const backgroundColor = colors[isSolid ? foreground : background];
  const boxShadow = `0 8px 24px ${colors.scrim}`;

  const { title } = describeFault(summary.spn, summary.fmi);
  const advice = formatMessage(`faults.severities.${summary.severity}.summary`);
  const severityLabel = formatSeverity(summary.severity);
  const announcement = joinPhrases([severityLabel, title, advice]);
  const otherCount = summary.faultCount - 1;
  const otherFaults =
    otherCount > 0 ? formatMessage('faults.alert.otherCount', { count: otherCount }) : null;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <ScrollView
      bounces={false}
      style={[styles.card, { backgroundColor, borderColor: colors[foreground], boxShadow }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={joinPhrases([announcement, otherFaults])}
          accessibilityHint={formatMessage('faults.alert.hint')}
          onPress={() => onOpen()}
          style={[styles.row, styles.button]}
        >
          {!isTextLarge && <Icon name={icon} size={24} color={textColor} />}
          <View style={styles.texts}>
            <Text variant="heading" color={textColor}>
              {title}
            </Text>
            <Text color={textColor}>{advice}</Text>
            {otherFaults && (
              <Text variant="label" color={textColor}>
                {otherFaults}
              </Text>
            )}
            <View style={styles.link}>
              <Text variant="label" weight="medium" color={textColor}>
                {formatMessage('faults.alert.open')}
              </Text>
              <Icon name="chevron-forward" size={16} color={textColor} />
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label={formatMessage('faults.alert.dismiss')}
          color={textColor}
          onPress={onDismiss}
        />
      </View>
      <NotificationsOffBanner />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, borderRadius: RADIUS.card, borderWidth: 2 },
  content: { padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  button: { flex: 1, gap: SPACING.md, paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  texts: { flex: 1, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
});
