import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle, Text, TileRow, Touchable, ValueTile } from '@/components/ui';
import { getMetricLabel } from '@/features/telemetry/metricLabels';
import { useFormatters } from '@/hooks';
import { translate } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import { SIZE, SPACING } from '@/theme';

import type { FaultEvent } from '../faultEvent';
import { getRelevantMetrics } from '../relevantMetrics';

const COLLAPSED_TILE_COUNT = 3;
/** Fits the word "temperature". */
const MIN_TILE_WIDTH = 104;

/** The truck's readings at the moment that `fault` began. */
export function FreezeFrameTiles({ fault }: { fault: FaultEvent }): ReactElement | null {
  const { formatMetric } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { freezeFrame } = fault;
  if (!freezeFrame) return null;

  const metricNames = getRelevantMetrics(fault.spn, freezeFrame.metrics);
  const shownNames = isExpanded ? metricNames : metricNames.slice(0, COLLAPSED_TILE_COUNT);
  const toggleLabel = translate(
    isExpanded ? 'faults.detail.showFewerReadings' : 'faults.detail.showAllReadings',
  );

  return (
    <View>
      <View style={styles.header}>
        <SectionTitle title={translate('faults.detail.readings')} />
        {metricNames.length > COLLAPSED_TILE_COUNT && (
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
      {metricNames.length === 0 && (
        <Text color="textSecondary">{translate('faults.detail.noReadings')}</Text>
      )}
      <TileRow minTileWidth={MIN_TILE_WIDTH}>
        {shownNames.map((name) => {
          const label = getMetricLabel(name);
          const { value, unit, spokenText } = formatMetric(name, freezeFrame.metrics[name]);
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    marginTop: -SPACING.sm,
  },
  toggle: { justifyContent: 'center' },
});
