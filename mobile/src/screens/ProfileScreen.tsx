import type { Profile, Truck } from '@cabsight/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  Icon,
  KeyValueList,
  LoadingView,
  Screen,
  SectionTitle,
  Text,
  TitleBar,
} from '@/components/ui';
import { selectProfile } from '@/features/assignment/assignmentSlice';
import { selectAppVersion } from '@/features/device/deviceSlice';
import { SignOutButton } from '@/features/sync/components/SignOutButton';
import { SyncSection } from '@/features/sync/components/SyncSection';
import { useAppSelector, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { RADIUS, SPACING, useTheme } from '@/theme';

/** With less room at the default text size, the name moves under the avatar. */
const MIN_NAME_WIDTH = 160;

function DriverCard({ profile: { driver, fleetName } }: { profile: Profile }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={styles.driverCard}>
      <View style={[styles.avatar, { backgroundColor: colors.infoSurface }]}>
        <Icon name="person" size={24} color="info" />
      </View>
      <View style={[styles.driverTexts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <Text variant="heading">{driver.displayName}</Text>
        <Text variant="label" color="textSecondary">
          {fleetName}
        </Text>
        <Text variant="label" color="textSecondary">
          {formatMessage('profile.driverId', { driverCode: driver.driverCode })}
        </Text>
      </View>
    </Card>
  );
}

function TruckSection({ truck }: { truck: Truck }): ReactElement {
  const { unitNumber, year, make, model, vin } = truck;
  return (
    <>
      <SectionTitle title={formatMessage('profile.truck')} />
      <KeyValueList
        rows={[
          { label: formatMessage('profile.unitNumber'), value: unitNumber },
          {
            label: formatMessage('profile.model'),
            value: formatMessage('common.truckModel', { year, make, model }),
          },
          { label: formatMessage('profile.vin'), value: vin },
        ]}
      />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const profile = useVisibleSelector(selectProfile);
  const version = useAppSelector(selectAppVersion);

  return (
    <Screen titleBar={<TitleBar title={formatMessage('profile.title')} />}>
      {profile ? <DriverCard profile={profile} /> : <LoadingView />}
      <SyncSection />
      {profile?.truck && <TruckSection truck={profile.truck} />}
      <SignOutButton />
      <Text variant="caption" color="textSecondary" isCentered>
        {formatMessage('profile.version', { version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  driverCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  avatar: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  driverTexts: { flexGrow: 1, flexShrink: 1 },
});
