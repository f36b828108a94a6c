import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import { appSettingsRequested } from '@/features/device/deviceSlice';
import { useAppDispatch } from '@/hooks';
import { formatMessage, type MessageKey } from '@/i18n';
import { SPACING } from '@/theme';

import type { LocationProblem } from '../locationProblem';
import { locationPermissionRequested } from '../locationSlice';

const MESSAGE_KEYS: Record<LocationProblem, { title: MessageKey; hint?: MessageKey }> = {
  undetermined: { title: 'trips.map.undetermined' },
  denied: { title: 'trips.map.locationOff' },
  servicesOff: { title: 'trips.map.locationOff', hint: 'trips.map.servicesOffHint' },
  approximate: { title: 'trips.map.approximate', hint: 'trips.map.approximateHint' },
};

export function LocationNotice({ problem }: { problem: LocationProblem }): ReactElement {
  const dispatch = useAppDispatch();
  const { title, hint } = MESSAGE_KEYS[problem];
  // iOS lists a permission in Settings only after the app has asked for it.
  const action =
    problem === 'undetermined'
      ? {
          label: formatMessage('trips.map.allow'),
          onPress: () => dispatch(locationPermissionRequested()),
        }
      : {
          label: formatMessage('common.settings'),
          onPress: () => dispatch(appSettingsRequested()),
        };

  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        icon="location-outline"
        title={formatMessage(title)}
        message={hint && formatMessage(hint)}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm },
});
