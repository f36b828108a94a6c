import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TileRow, ValueTile } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { translate } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';

import type { Trip } from '../trip';

/** On a narrower phone, two large values do not fit side by side. */
const LARGE_TILES_MIN_WINDOW_WIDTH = 370;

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
  const isLarge = useWindowDimensions().width >= LARGE_TILES_MIN_WINDOW_WIDTH;
  const distance = formatDistance(trip.distanceKm);
  const distanceLabel = translate('trips.distance');

  return (
    <TileRow minTileWidth={isLarge ? 160 : 130}>
      <ValueTile
        isLarge={isLarge}
        label={distanceLabel}
        value={distance.value}
        unit={distance.unit}
        caption={distanceCaption}
        accessibilityLabel={joinPhrases([distanceLabel, distance.spokenText, distanceCaption])}
      />
      <ValueTile
        isLarge={isLarge}
        label={translate('trips.duration')}
        value={formatDuration(trip.durationSec)}
        caption={durationCaption}
      />
    </TileRow>
  );
}
