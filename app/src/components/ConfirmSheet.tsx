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
  return (
    <Sheet {...sheetProps}>
      {children}
      {mutation && <FormStatus error={mutation.error} offlineText={offlineText} />}
      <Button
        variant={confirmVariant}
        label={confirmLabel}
        isLoading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
