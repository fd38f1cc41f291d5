import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '../../hooks/use-async-action';
import { getErrorMessage } from '../../lib/errors';
import { nameProblem, tidyName } from '../../lib/tree/names';
import { Button } from '../Buttons';
import { TextField } from '../TextField';
import { BaseDialog } from './BaseDialog';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  initialName?: string;
  maxLength?: number;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({
  title,
  message,
  confirmLabel,
  initialName = '',
  maxLength,
  onSubmit,
  onClose,
}: Props): ReactElement {
  // The field is uncontrolled, because a Portal delays props and would move the cursor.
  const [name, setName] = useState(initialName);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const validationError = nameProblem(name, maxLength);

  const [submitName, isBusy] = useAsyncAction(
    async () => {
      if (tidyName(name) !== initialName) await onSubmit(name);
      onClose();
    },
    (error) => setSubmitError(getErrorMessage(error)),
  );

  function handleChange(text: string): void {
    setName(text);
    setSubmitError(null);
  }

  const buttons = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={validationError !== null}
        onPress={submitName}
      />
    </>
  );
  return (
    <BaseDialog
      title={title}
      message={message}
      buttons={buttons}
      onDismiss={name === initialName ? onClose : undefined}
    >
      <TextField
        label="Name"
        defaultValue={initialName}
        autoFocus
        errorMessage={submitError ?? (name === '' ? null : validationError)}
        onChangeText={handleChange}
        onSubmitEditing={() => submitName()}
      />
    </BaseDialog>
  );
}
