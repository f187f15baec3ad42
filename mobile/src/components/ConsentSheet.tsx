import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsentField } from '../hooks/useConsent';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useRuntime } from '../runtime/RuntimeContext';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetControlProps } from './Sheet';

export interface ConsentSheetControlProps extends SheetControlProps {
  /** Called once the API has stored the consent. */
  onAccepted: () => void;
}

interface ConsentSheetProps extends ConsentSheetControlProps {
  consentField: ConsentField;
  title: string;
  message: string;
  confirmLabel: string;
  children: ReactNode;
}

export function ConsentSheet({
  consentField,
  onClose,
  onAccepted,
  ...sheetProps
}: ConsentSheetProps) {
  const { t } = useTranslation('common');
  const { sessionStore } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const consent = useMutation({
    mutationFn: () => sessionStore.getState().saveProfile({ [consentField]: true }),
  });

  function handleClose() {
    // Detaches onSuccess, so that a request in flight does not run the declined action.
    consent.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={handleClose}
      cancelLabel={t('notNow')}
      isLoading={consent.isPending}
      error={consent.isError ? getErrorMessage(consent.error) : null}
      onConfirm={() => consent.mutate(undefined, { onSuccess: onAccepted })}
    />
  );
}
