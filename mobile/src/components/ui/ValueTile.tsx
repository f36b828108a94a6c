import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { joinPhrases } from '@/lib/joinPhrases';
import { RADIUS, SPACING, TONE_COLORS, useTheme } from '@/theme';

import { Card } from './Card';
import { LevelBar } from './LevelBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_REGULAR_WINDOW_WIDTH = 375;

interface ValueTileProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  isLarge?: boolean;
  /** Adds a level bar. */
  levelPct?: number;
  /** Colors the tile, and names the problem on its top edge. */
  warning?: { tone: 'warning' | 'danger'; label: string };
  /** Greys out the value. */
  isStale?: boolean;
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
  warning,
  isStale = false,
  accessibilityLabel = joinPhrases([label, unit ? `${value} ${unit}` : value, caption]),
  accessibilityHint,
  onPress,
}: ValueTileProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const tone = warning?.tone;
  const stateColor = isStale ? 'textStale' : tone;
  const detailColor = tone ?? 'textSecondary';

  const card = (
    <Card
      style={[
        styles.fill,
        styles.card,
        isCompact && styles.compactCard,
        tone && {
          backgroundColor: colors[TONE_COLORS[tone].background],
          borderColor: colors[tone],
        },
      ]}
    >
      <Text variant={isCompact ? 'caption' : 'label'} color={detailColor}>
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
      {warning && (
        <View style={[styles.warningTag, { backgroundColor: colors[warning.tone] }]}>
          <Text variant="caption" weight="medium" color="onPrimary">
            {warning.label}
          </Text>
        </View>
      )}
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
  compactCard: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  // Out of the layout flow, so that a warning moves no tile.
  warningTag: {
    position: 'absolute',
    top: -SPACING.sm,
    right: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
