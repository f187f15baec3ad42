import { useCallback } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useShowToast } from './useShowToast';

export function useShowErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    [showToast, getErrorMessage],
  );
}
