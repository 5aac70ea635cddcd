import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

interface ConfirmationSheetProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled,
  isBusy,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const footer = (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLarge
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message !== undefined && <ThemedText color="textSecondary">{message}</ThemedText>}
      {children}
    </Sheet>
  );
}
