import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text accessibilityRole="header" variant="label" weight="medium" color="textSecondary">
      {title}
    </Text>
  );
}
