import type { ReactElement } from 'react';

import { TileRow, ValueTile } from '@/components/ui';
import { useColumnWidth, useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';

import type { Trip } from '../trip';

/** In a narrower column, two large values do not fit side by side. */
const LARGE_TILES_MIN_COLUMN_WIDTH = 370;

interface TripTilesProps {
  trip: Trip;
  distanceCaption: string;
  durationCaption: string;
}

export function TripTiles({
  trip,
  distanceCaption,
  durationCaption,
}: TripTilesProps): ReactElement {
  const { formatDistance, formatDuration } = useFormatters();
  const isLarge = useColumnWidth() >= LARGE_TILES_MIN_COLUMN_WIDTH;
  const size = isLarge ? 'large' : 'regular';
  const distance = formatDistance(trip.distanceKm);
  const distanceLabel = formatMessage('trips.distance');

  return (
    <TileRow minTileWidth={isLarge ? 160 : 120}>
      <ValueTile
        size={size}
        label={distanceLabel}
        value={distance.value}
        unit={distance.unit}
        caption={distanceCaption}
        accessibilityLabel={joinPhrases([distanceLabel, distance.spokenText, distanceCaption])}
      />
      <ValueTile
        size={size}
        label={formatMessage('trips.duration')}
        value={formatDuration(trip.durationSec)}
        caption={durationCaption}
      />
    </TileRow>
  );
}
