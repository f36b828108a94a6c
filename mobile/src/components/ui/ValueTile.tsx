import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '@/lib/joinPhrases';
import { SPACING, TONE_COLORS, useTheme } from '@/theme';

import { Card } from './Card';
import { LevelBar } from './LevelBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueTileProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  isLarge?: boolean;
  /** Adds a level bar. */
  levelPct?: number;
  tone?: 'warning' | 'danger';
  /** Greys out the value. */
  isStale?: boolean;
  /** Uses the muted background, for a tile on the navy header or on a sheet. */
  isMuted?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onPress?: () => void;
}

export function ValueTile({
  label,
  value,
  unit,
  caption,
  isLarge = false,
  levelPct,
  tone,
  isStale = false,
  isMuted = false,
  accessibilityLabel = joinPhrases([label, unit ? `${value} ${unit}` : value, caption]),
  accessibilityHint,
  onPress,
}: ValueTileProps): ReactElement {
  const { colors } = useTheme();
  const stateColor = isStale ? 'textStale' : tone;
  const detailColor = tone ?? 'textSecondary';

  const card = (
    <Card
      style={[
        styles.fill,
        styles.card,
        isMuted && { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
        tone && {
          backgroundColor: colors[TONE_COLORS[tone].background],
          borderColor: colors[tone],
        },
      ]}
    >
      <Text variant="label" color={detailColor}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text
          variant={isLarge ? 'display' : 'title'}
          weight={isStale ? 'regular' : 'medium'}
          color={stateColor}
        >
          {value}
        </Text>
        {unit ? (
          <Text variant="caption" color={detailColor}>
            {unit}
          </Text>
        ) : null}
      </View>
      {levelPct !== undefined && <LevelBar levelPct={levelPct} color={stateColor ?? 'primary'} />}
      {caption ? (
        <Text variant="caption" color={detailColor}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );

  if (!onPress) {
    return (
      <View accessible accessibilityLabel={accessibilityLabel} style={styles.fill}>
        {card}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.fill}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
