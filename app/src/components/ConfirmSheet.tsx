import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import type { ButtonVariant } from './Button';
import { FormStatus } from './FormStatus';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The mutation that `onConfirm` starts, whose progress and error the sheet shows. */
  mutation?: Pick<UseMutationResult, 'isPending' | 'error'>;
  offlineText?: string;
}

export function ConfirmSheet({
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  mutation,
  offlineText,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  // A request that has been sent cannot be cancelled.
  const isPending = mutation?.isPending ?? false;
  return (
    <Sheet {...sheetProps} isDismissible={!isPending}>
      {children}
      {mutation && <FormStatus error={mutation.error} offlineText={offlineText} />}
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isPending}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
