import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, KeyValueList, Text } from '@/components/ui';
import { selectAssignedTruck } from '@/features/assignment/assignmentSlice';
import { useAppDispatch, useAppSelector, useFormatters, useVisibleSelector } from '@/hooks';
import { formatMessage } from '@/i18n';
import { SPACING } from '@/theme';

import { selectBluetoothProblem, selectLinkDiagnosis } from '../linkSelectors';
import { linkRetryRequested, selectConnection } from '../linkSlice';
import { describeDiagnosis } from './describeDiagnosis';
import { useBluetoothAction } from './useBluetoothAction';

/** What is wrong with the link, what to try, and the facts that the fleet's support asks for. */
export function ConnectionDetails(): ReactElement {
  const dispatch = useAppDispatch();
  const { formatDayAndTime } = useFormatters();
  const truck = useAppSelector(selectAssignedTruck);
  const { status, lastDataAt, isConnecting } = useVisibleSelector(selectConnection);
  const { title, advice } = describeDiagnosis(useVisibleSelector(selectLinkDiagnosis));
  const bluetoothProblem = useVisibleSelector(selectBluetoothProblem);
  const bluetoothAction = useBluetoothAction(bluetoothProblem);

  function formatLastData(): string {
    if (status === 'connected') return formatMessage('link.sheet.justNow');
    return lastDataAt === null ? formatMessage('link.noData') : formatDayAndTime(lastDataAt);
  }

  return (
    <>
      <View style={styles.diagnosis}>
        <Text variant="heading">{title}</Text>
        <Text color="textSecondary">{advice}</Text>
      </View>
      <KeyValueList
        rows={[
          {
            label: formatMessage('link.sheet.status'),
            value: formatMessage(`link.status.${status}`),
          },
          { label: formatMessage('link.sheet.gateway'), value: truck?.gatewayId ?? '' },
          { label: formatMessage('link.sheet.lastData'), value: formatLastData() },
        ]}
      />
      {bluetoothAction && <Button {...bluetoothAction} />}
      {status !== 'connected' && !bluetoothProblem && (
        <Button
          label={formatMessage('common.retry')}
          isLoading={isConnecting}
          onPress={() => dispatch(linkRetryRequested())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  diagnosis: { gap: SPACING.xs },
});
