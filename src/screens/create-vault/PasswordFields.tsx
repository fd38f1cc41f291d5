import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import type { VaultForm } from './form';
import { PasswordField } from '../../components/TextField';
import { useAsyncValue } from '../../hooks/use-async-value';
import { isLongEnough, PASSWORD_TOO_SHORT } from '../../lib/format/header';

/** Evaluating the module indexes its dictionaries, which must not delay the app's launch. */
const loadEstimator = (): Promise<typeof import('./password-strength')> =>
  import('./password-strength');

export function PasswordFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<VaultForm>;
}): ReactElement {
  const [name, password, confirmation] = useWatch({
    control,
    name: ['name', 'password', 'confirmation'],
  });
  const deferredPassword = useDeferredValue(password);
  const { value: estimator } = useAsyncValue(loadEstimator);
  const strengthHint = useMemo(
    () =>
      estimator && isLongEnough(deferredPassword)
        ? estimator.describePasswordStrength(deferredPassword, name)
        : PASSWORD_TOO_SHORT,
    [estimator, deferredPassword, name],
  );

  return (
    <>
      <Controller
        control={control}
        name="password"
        rules={{ deps: confirmation === '' ? [] : ['confirmation'] }}
        render={({ field, fieldState }) => (
          <PasswordField
            isNew
            ref={field.ref}
            label="Password"
            value={field.value}
            hint={strengthHint}
            errorMessage={fieldState.error?.message}
            returnKeyType="next"
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('confirmation')}
          />
        )}
      />
      <Controller
        control={control}
        name="confirmation"
        render={({ field, fieldState }) => (
          <PasswordField
            isNew
            ref={field.ref}
            label="Confirm password"
            value={field.value}
            errorMessage={field.value === '' ? null : fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
}
