import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '@/lib/joinPhrases';
import { SIZE, SPACING } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NavigationRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function NavigationRow({
  title,
  subtitle,
  icon,
  accessibilityLabel = joinPhrases([title, subtitle]),
  onPress,
}: NavigationRowProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()}>
      <Card style={styles.row}>
        {icon && <Icon name={icon} />}
        <View style={styles.titles}>
          <Text weight={subtitle ? 'medium' : 'regular'}>{title}</Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.control,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1, gap: 2 },
});
