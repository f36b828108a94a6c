import type { LoginRequest } from '@cabsight/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui';
import { formatMessage } from '@/i18n';

interface CredentialFieldProps extends TextInputProps {
  control: Control<LoginRequest>;
  name: keyof LoginRequest;
}

export function CredentialField({
  control,
  name,
  ...inputProps
}: CredentialFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const problem = error?.type === 'too_small' ? 'missing' : 'invalid';

  return (
    <TextField
      ref={ref}
      label={formatMessage(`auth.${name}.label`)}
      error={error && formatMessage(`auth.${name}.${problem}`)}
      isPassword={name === 'password'}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
