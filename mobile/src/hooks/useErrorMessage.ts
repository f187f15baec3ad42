import { ApiError } from '@wayfinch/common';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../services/apiClient';

/** Returns a function that describes an error in the traveler's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (error instanceof ApiError) return t(error.code);
      return t(error instanceof NetworkError ? 'network' : 'unknown');
    },
    [t],
  );
}
