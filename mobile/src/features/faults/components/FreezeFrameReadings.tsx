import { METRIC_NAMES, type MetricName } from '@cabsight/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyValueList, SectionTitle, Text, TileRow, Touchable, ValueTile } from '@/components/ui';
import { getMetricLabel } from '@/features/telemetry/metricLabels';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import { SIZE, SPACING } from '@/theme';

import type { FaultEvent } from '../faultEvent';
import { getRelevantMetrics } from './relevantMetrics';

/** Fits the word "temperature". */
const MIN_TILE_WIDTH = 104;

function getTileLabel(name: MetricName): string {
  // The other short labels, such as "Oil", are ambiguous without the Dashboard's section titles.
  return name === 'coolantC'
    ? formatMessage('dashboard.metrics.coolantC.shortLabel')
    : getMetricLabel(name);
}

/** The truck's readings at the moment that `fault` began. */
export function FreezeFrameReadings({ fault }: { fault: FaultEvent }): ReactElement | null {
  const { formatMetric } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { freezeFrame } = fault;
  if (!freezeFrame) return null;

  const { metrics } = freezeFrame;
  const tileNames = getRelevantMetrics(fault.spn).filter((name) => metrics[name] !== null);
  const otherNames = METRIC_NAMES.filter(
    (name) => metrics[name] !== null && !tileNames.includes(name),
  );
  const toggleLabel = formatMessage(
    isExpanded ? 'faults.detail.showFewerReadings' : 'faults.detail.showAllReadings',
  );

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionTitle title={formatMessage('faults.detail.readings')} />
        {otherNames.length > 0 && (
          <Touchable
            accessibilityLabel={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <Text variant="label" weight="medium" color="primary">
              {toggleLabel}
            </Text>
          </Touchable>
        )}
      </View>
      {tileNames.length + otherNames.length === 0 && (
        <Text color="textSecondary">{formatMessage('faults.detail.noReadings')}</Text>
      )}
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        {tileNames.map((name) => {
          const label = getTileLabel(name);
          const { value, unit, spokenText } = formatMetric(name, metrics[name]);
          return (
            <ValueTile
              key={name}
              label={label}
              value={value}
              unit={unit}
              accessibilityLabel={joinPhrases([label, spokenText])}
            />
          );
        })}
      </TileRow>
      {isExpanded && (
        <KeyValueList
          rows={otherNames.map((name) => ({
            label: getMetricLabel(name),
            value: formatMetric(name, metrics[name]).text,
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.sm,
  },
  toggle: { justifyContent: 'center' },
});
