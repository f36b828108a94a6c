import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, LevelBar, Text } from '@/components/ui';
import { useFormatters } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

interface DrainProgressProps {
  drainedCount: number;
  pendingCount: number;
}

export function DrainProgress({ drainedCount, pendingCount }: DrainProgressProps): ReactElement {
  const { formatInteger } = useFormatters();
  const totalCount = drainedCount + pendingCount;
  const title = formatMessage('sync.progress.title');
  const message = formatMessage('sync.progress.message', {
    sentCount: formatInteger(drainedCount),
    totalCount: formatInteger(totalCount),
  });

  return (
    <Card
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={title}
      aria-valuetext={message}
      style={styles.card}
    >
      <Text weight="medium">{title}</Text>
      <Text isTabular variant="label" color="textSecondary">
        {message}
      </Text>
      <LevelBar levelPct={(100 * drainedCount) / totalCount} color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
