import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { explanationAnswered, selectIsExplanationVisible } from '../locationSlice';

/** Explains background location before the system asks for it. */
export function BackgroundLocationSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectIsExplanationVisible);
  const stepKey = Platform.OS === 'ios' ? 'iosStep' : 'androidStep';

  function declineRequest(): void {
    dispatch(explanationAnswered({ isAccepted: false }));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={formatMessage('trips.backgroundLocation.title')}
      onClose={declineRequest}
    >
      <Text color="textSecondary">{formatMessage('trips.backgroundLocation.purpose')}</Text>
      <Text color="textSecondary">{formatMessage('trips.backgroundLocation.limit')}</Text>
      <Text weight="medium">{formatMessage(`trips.backgroundLocation.${stepKey}`)}</Text>
      <Button
        label={formatMessage('trips.backgroundLocation.accept')}
        onPress={() => dispatch(explanationAnswered({ isAccepted: true }))}
      />
      <Button
        variant="link"
        label={formatMessage('trips.backgroundLocation.decline')}
        onPress={declineRequest}
      />
    </Sheet>
  );
}
