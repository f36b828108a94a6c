import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useColumnWidth';
import { joinPhrases } from '@/lib/joinPhrases';
import { RADIUS, SPACING, TONE_COLORS, useTheme } from '@/theme';

import { Card } from './Card';
import { LevelBar } from './LevelBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_REGULAR_COLUMN_WIDTH = 375;

const TEXT_VARIANTS = {
  regular: { label: 'label', value: 'title', detail: 'caption' },
  large: { label: 'label', value: 'display', detail: 'caption' },
  extraLarge: { label: 'body', value: 'displayLarge', detail: 'body' },
} as const;

export type TileSize = keyof typeof TEXT_VARIANTS;

interface ValueTileProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  size?: TileSize;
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
  size = 'regular',
  levelPct,
  warning,
  isStale = false,
  accessibilityLabel = joinPhrases([label, unit ? `${value} ${unit}` : value, caption]),
  accessibilityHint,
  onPress,
}: ValueTileProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useColumnWidth() < MIN_REGULAR_COLUMN_WIDTH;
  const variants = TEXT_VARIANTS[size];
  const tone = warning?.tone;
  const stateColor = isStale ? 'textStale' : tone;
  const detailColor = tone ?? 'textSecondary';

  const card = (
    <Card
      style={[
        styles.fill,
        styles.card,
        isCompact && styles.compactCard,
        size === 'extraLarge' && styles.extraLargeCard,
        tone && {
          backgroundColor: colors[TONE_COLORS[tone].background],
          borderColor: colors[tone],
        },
      ]}
    >
      <Text variant={isCompact ? 'caption' : variants.label} color={detailColor}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text
          isTabular
          variant={variants.value}
          weight={isStale ? 'regular' : 'medium'}
          color={stateColor}
        >
          {value}
        </Text>
        {unit ? (
          <Text variant={variants.detail} color={detailColor}>
            {unit}
          </Text>
        ) : null}
      </View>
      {levelPct !== undefined && <LevelBar levelPct={levelPct} color={stateColor ?? 'primary'} />}
      {caption ? (
        <Text isTabular variant={variants.detail} color={detailColor}>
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
  extraLargeCard: {
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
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
