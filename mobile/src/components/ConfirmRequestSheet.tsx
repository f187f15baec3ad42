import { useMutation } from '@tanstack/react-query';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmRequestSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest: () => Promise<unknown>;
  onClose: () => void;
}

/** Open while mounted. Closes when `sendRequest` resolves, and shows its error otherwise. */
export function ConfirmRequestSheet({ sendRequest, ...sheetProps }: ConfirmRequestSheetProps) {
  const getErrorMessage = useErrorMessage();
  const request = useMutation({ mutationFn: sendRequest, onSuccess: () => sheetProps.onClose() });

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      isLoading={request.isPending}
      error={request.error && getErrorMessage(request.error)}
      onConfirm={() => request.mutate()}
    />
  );
}
