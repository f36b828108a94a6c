import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Sheet, Text, type IconName } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { RADIUS, SPACING, useTheme } from '@/theme';

import {
  permissionSetupAccepted,
  permissionSetupClosed,
  selectPermissions,
  selectPermissionSetupStep,
} from '../permissionsSlice';
import { getUndeterminedPermissions, type SetupPermission } from '../setupPermissions';

const PERMISSION_ICONS: Record<SetupPermission, IconName> = {
  bluetooth: 'bluetooth',
  notifications: 'notifications-outline',
  location: 'location-outline',
};

function PermissionList(): ReactElement {
  const { colors } = useTheme();
  const statuses = useAppSelector(selectPermissions);
  // Fixed when the sheet opens, so that rows do not vanish as the driver answers each prompt.
  const [names] = useState(() => getUndeterminedPermissions(statuses));

  return (
    <View style={styles.list}>
      {names.map((name) => (
        <View key={name} accessible style={styles.row}>
          <View style={[styles.icon, { backgroundColor: colors.infoSurface }]}>
            <Icon name={PERMISSION_ICONS[name]} color="primary" />
          </View>
          <View style={styles.texts}>
            <Text weight="medium">{formatMessage(`permissions.${name}.title`)}</Text>
            <Text variant="label" color="textSecondary">
              {formatMessage(`permissions.${name}.purpose`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Explains each permission before the system asks for it. */
export function PermissionSetupSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectPermissionSetupStep);

  return (
    <Sheet
      isVisible={step !== 'closed'}
      title={formatMessage('permissions.title')}
      onClose={() => dispatch(permissionSetupClosed())}
    >
      <Text color="textSecondary">{formatMessage('permissions.introduction')}</Text>
      <PermissionList />
      <Button
        label={formatMessage('permissions.continue')}
        isLoading={step === 'asking'}
        onPress={() => dispatch(permissionSetupAccepted())}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  icon: { padding: SPACING.md, borderRadius: RADIUS.card },
  texts: { flex: 1 },
});
