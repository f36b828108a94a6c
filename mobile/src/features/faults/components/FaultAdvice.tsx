import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatMessage } from '@/i18n';
import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from '@/theme';

const SENTENCE_SEPARATOR = /(?<=\.) /;

/** Shows the first sentence of `advice` large enough to read at a glance. */
export function FaultAdvice({ advice, tone }: { advice: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const [firstSentence, ...otherSentences] = advice.split(SENTENCE_SEPARATOR);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground}>
        {formatMessage('faults.detail.advice')}
      </Text>
      <Text variant="heading" color={foreground}>
        {firstSentence}
      </Text>
      {otherSentences.length > 0 && <Text>{otherSentences.join(' ')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
});
