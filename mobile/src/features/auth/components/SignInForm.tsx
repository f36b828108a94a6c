import { loginRequestSchema, type LoginRequest } from '@cabsight/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { formatMessage } from '@/i18n';

import { selectAuth, signInRequested } from '../authSlice';
import { describeRequestFailure } from '../describeRequestFailure';
import { CredentialField } from './CredentialField';

export function SignInForm(): ReactElement {
  const dispatch = useAppDispatch();
  const { status, signInFailure, expiredAccount } = useAppSelector(selectAuth);
  const { control, handleSubmit, setFocus } = useForm<LoginRequest>({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: {
      fleetId: expiredAccount?.fleetId ?? '',
      username: expiredAccount?.username ?? '',
      password: '',
    },
  });

  const submitForm = handleSubmit((credentials) => {
    Keyboard.dismiss();
    dispatch(signInRequested(credentials));
  });

  useEffect(() => {
    if (!signInFailure) return;
    AccessibilityInfo.announceForAccessibility(describeRequestFailure(signInFailure).title);
  }, [signInFailure]);

  return (
    <>
      <CredentialField
        control={control}
        name="fleetId"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <CredentialField
        control={control}
        name="username"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        control={control}
        name="password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {signInFailure && (
        <Banner tone="danger" icon="alert-circle" {...describeRequestFailure(signInFailure)} />
      )}
      <Button
        label={formatMessage('auth.signIn')}
        isLoading={status === 'signingIn'}
        onPress={submitForm}
      />
    </>
  );
}
