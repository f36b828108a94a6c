import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING, useTheme, type ColorName } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

export interface KeyValueRow {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A card of rows. A value that does not fit beside its label moves under it. */
export function KeyValueList({ rows }: { rows: KeyValueRow[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {rows.map(({ label, value, valueColor }, index) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}, ${value}`}
          style={[styles.row, index > 0 && styles.divided, { borderColor: colors.border }]}
        >
          <Text color="textSecondary">{label}</Text>
          <Text weight="medium" color={valueColor} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '100%' },
  divided: { borderTopWidth: SIZE.border },
});
