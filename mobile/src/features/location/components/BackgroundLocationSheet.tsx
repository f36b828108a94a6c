import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { translate } from '@/i18n';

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
      title={translate('trips.backgroundLocation.title')}
      onClose={declineRequest}
    >
      <Text color="textSecondary">{translate('trips.backgroundLocation.purpose')}</Text>
      <Text color="textSecondary">{translate('trips.backgroundLocation.limit')}</Text>
      <Text weight="medium">{translate(`trips.backgroundLocation.${stepKey}`)}</Text>
      <Button
        label={translate('trips.backgroundLocation.accept')}
        onPress={() => dispatch(explanationAnswered({ isAccepted: true }))}
      />
      <Button
        variant="link"
        label={translate('trips.backgroundLocation.decline')}
        onPress={declineRequest}
      />
    </Sheet>
  );
}
