import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { ContentColumn } from './ContentColumn';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  /** Adds a Back button. */
  onBack?: () => void;
  /** A badge or button after the title. */
  trailing?: ReactNode;
}

export function TitleBar({ title, onBack, trailing }: TitleBarProps): ReactElement {
  return (
    <ContentColumn style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={formatMessage('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titleRow}>
        <Text accessibilityRole="header" variant={onBack ? 'heading' : 'title'}>
          {title}
        </Text>
        {trailing}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingVertical: SPACING.xs },
  back: { marginLeft: -SPACING.lg },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
