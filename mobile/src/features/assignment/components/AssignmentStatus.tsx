import type { ReactElement } from 'react';

import { EmptyView, LoadingView } from '@/components/ui';
import { describeRequestFailure } from '@/features/auth/describeRequestFailure';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { assignmentCheckRequested, selectAssignment } from '../assignmentSlice';

/** Says why the driver has no truck: the check is running, has failed, or found none. */
export function AssignmentStatus(): ReactElement {
  const dispatch = useAppDispatch();
  const { profile, isChecking, checkFailure } = useAppSelector(selectAssignment);

  const retryAction = {
    label: formatMessage('common.retry'),
    isLoading: isChecking,
    onPress: () => dispatch(assignmentCheckRequested()),
  };

  if (checkFailure) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        action={retryAction}
        {...describeRequestFailure(checkFailure)}
      />
    );
  }
  if (!profile) return <LoadingView label={formatMessage('assignment.checking')} />;
  return (
    <EmptyView
      icon="key-outline"
      title={formatMessage('assignment.noTruck.title')}
      message={formatMessage('assignment.noTruck.message', { fleetName: profile.fleetName })}
      action={retryAction}
    />
  );
}
