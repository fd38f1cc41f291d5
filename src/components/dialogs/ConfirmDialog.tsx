import type { PropsWithChildren, ReactElement } from 'react';

import { useAsyncAction } from '../../hooks/use-async-action';
import { Button } from '../Buttons';
import { BaseDialog } from './BaseDialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** If this returns a promise, the dialog stays open until it resolves. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const [confirmAction, isBusy] = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const buttons = (
    <>
      <Button label="Cancel" isDisabled={isBusy} onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'text'}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={confirmAction}
      />
    </>
  );
  return (
    <BaseDialog
      title={title}
      message={message}
      buttons={buttons}
      onDismiss={isBusy ? undefined : onClose}
    >
      {children}
    </BaseDialog>
  );
}
