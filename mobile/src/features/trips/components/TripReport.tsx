import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, KeyValueList, Text } from '@/components/ui';
import { FaultListItem } from '@/features/faults/components/FaultListItem';
import { MetricChart } from '@/features/telemetry/components/MetricChart';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { formatTripTimes } from '../formatTripTimes';
import type { TripDetail } from '../history/tripHistoryRepository';
import { MapFrame } from './MapFrame';
import { TripTiles } from './TripTiles';

interface TripReportProps {
  detail: TripDetail;
  onPressFault: (faultId: string) => void;
}

export function TripReport({ detail, onPressFault }: TripReportProps): ReactElement {
  const { trip, route, speedSeries, faults } = detail;
  const formatters = useFormatters();
  const { formatDistance, formatDuration, formatInteger, formatSpeed } = formatters;
  const topSpeed = formatSpeed(trip.topSpeedKph);

  return (
    <>
      <MapFrame
        isLive={false}
        route={route}
        endPosition={route.at(-1) ?? null}
        emptyText={formatMessage('trips.map.noRoute')}
        style={route.length > 0 && styles.map}
      />
      <TripTiles
        trip={trip}
        distanceCaption={formatMessage(`trips.distanceSource.${trip.distanceSource ?? 'none'}`)}
        durationCaption={formatTripTimes(trip, formatters)}
      />
      <Card style={styles.chart}>
        <Text variant="label" color="textSecondary">
          {formatMessage('trips.detail.speedChart', { unit: topSpeed.unit })}
        </Text>
        <MetricChart series={speedSeries} height={80} />
      </Card>
      <KeyValueList
        rows={[
          { label: formatMessage('trips.detail.moving'), value: formatDuration(trip.movingSec) },
          { label: formatMessage('trips.detail.idling'), value: formatDuration(trip.idlingSec) },
          { label: formatMessage('trips.detail.topSpeed'), value: topSpeed.text },
          {
            label: formatMessage('trips.detail.startOdometer'),
            value: formatDistance(trip.startOdometerKm).text,
          },
          {
            label: formatMessage('trips.detail.endOdometer'),
            value: formatDistance(trip.endOdometerKm).text,
          },
          {
            label: formatMessage('trips.detail.faults'),
            value:
              faults.length > 0
                ? formatInteger(faults.length)
                : formatMessage('trips.detail.noFaults'),
          },
        ]}
      />
      {faults.map((fault) => (
        <FaultListItem key={fault.id} fault={fault} onPress={onPressFault} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  chart: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
