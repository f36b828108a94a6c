import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { AssignmentStatus } from '@/features/assignment/components/AssignmentStatus';
import { SignOutButton } from '@/features/sync/components/SignOutButton';

export function AssignmentCheckScreen(): ReactElement {
  return (
    <Screen>
      <AssignmentStatus />
      <SignOutButton />
    </Screen>
  );
}
