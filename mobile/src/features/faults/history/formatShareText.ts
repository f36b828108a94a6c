import type { Truck } from '@cabsight/contract';

import type { TruckPosition } from '@/features/location/truckPosition';
import { getMetricLabel } from '@/features/telemetry/metricLabels';
import type { Samples } from '@/features/telemetry/samples';
import { formatMessage } from '@/i18n';
import { getFormatters } from '@/lib/formatters';
import type { LocaleSettings } from '@/services/device/DeviceService';

import { describeFault } from '../descriptions/describeFault';
import type { FaultEvent } from '../faultEvent';
import { formatFaultCode, formatFaultStatus, formatReporter } from '../faultLabels';

interface LiveState {
  locale: LocaleSettings;
  assignedTruck: Truck | null;
  samples: Samples;
  truckPosition: TruckPosition | null;
}

function formatLine(label: string, value: string | null | undefined): string {
  return formatMessage('faults.share.line', {
    label,
    value: value ?? formatMessage('faults.share.unknown'),
  });
}

/** The reader may be in another time zone, or read the text on another day. */
function formatAbsoluteTime(timestampMs: number, locale: LocaleSettings): string {
  const { formatDay, formatTime } = getFormatters(locale);
  return formatMessage('faults.share.time', {
    day: formatDay(timestampMs),
    time: formatTime(timestampMs),
    timeZone: locale.timeZone,
  });
}

/** Describes a fault for the fleet. An active fault also says where the truck is now. */
export function formatShareText(fault: FaultEvent, live: LiveState): string {
  const { locale, assignedTruck, samples, truckPosition } = live;
  const { formatCoordinates, formatDistance } = getFormatters(locale);
  const { freezeFrame } = fault;
  const truck = freezeFrame ?? assignedTruck;
  const isLive = fault.state === 'active' && fault.truckId === assignedTruck?.id;
  // A fault in the first frame after key-on can precede the first odometer value.
  const odometerKm = freezeFrame?.metrics.odometerKm ?? (isLive ? samples.odometerKm?.value : null);
  const startPosition = freezeFrame?.position;

  const lines = [
    formatMessage('faults.share.heading', {
      unitNumber: truck?.unitNumber,
      title: describeFault(fault.spn, fault.fmi).title,
    }),
    formatLine(formatMessage('faults.share.status'), formatFaultStatus(fault, assignedTruck?.id)),
    formatLine(formatMessage('faults.detail.code'), formatFaultCode(fault)),
    formatLine(formatMessage('faults.detail.reporter'), formatReporter(fault)),
    formatLine(formatMessage('faults.share.vin'), truck?.vin),
    formatLine(
      formatMessage('faults.detail.firstSeen'),
      formatAbsoluteTime(fault.firstSeen, locale),
    ),
    formatLine(getMetricLabel('odometerKm'), odometerKm ? formatDistance(odometerKm).text : null),
    formatLine(
      formatMessage('faults.share.startPosition'),
      startPosition && formatCoordinates(startPosition),
    ),
  ];
  if (isLive && truckPosition) {
    const timedPosition = formatMessage('faults.share.timedPosition', {
      position: formatCoordinates(truckPosition),
      time: formatAbsoluteTime(truckPosition.timestampMs, locale),
    });
    lines.push(formatLine(formatMessage('faults.share.latestPosition'), timedPosition));
  }
  return lines.join('\n');
}
