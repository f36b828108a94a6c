import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Sheet, Text, Touchable } from '@/components/ui';
import { useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { joinPhrases } from '@/lib/joinPhrases';
import type { Tone } from '@/theme';

import { selectConnection } from '../linkSlice';
import type { ConnectionStatus } from '../rules/linkState';
import { ConnectionDetails } from './ConnectionDetails';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'success',
  reconnecting: 'warning',
  disconnected: 'neutral',
};

export function ConnectionBadge(): ReactElement {
  const { status, attempt, lastDataAt } = useVisibleSelector(selectConnection);
  const { formatTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatDetail(): string | null {
    if (status === 'connected') return null;
    if (status === 'reconnecting') return formatMessage('link.attempt', { attempt });
    if (lastDataAt === null) return formatMessage('link.noData');
    return formatMessage('link.lastData', { time: formatTime(lastDataAt) });
  }

  const label = formatMessage(`link.status.${status}`);
  const detail = formatDetail();

  return (
    <>
      <Touchable
        accessibilityLabel={formatMessage('link.badgeLabel', {
          status: joinPhrases([label, detail]),
        })}
        accessibilityHint={formatMessage('link.badgeHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Badge label={label} tone={STATUS_TONES[status]} />
        {detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </Touchable>
      <Sheet
        isVisible={isSheetOpen}
        title={formatMessage('link.sheet.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ConnectionDetails />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, maxWidth: '100%' },
});
