import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@wayfinch/common';
import { useRuntime } from '../../runtime/RuntimeContext';
import { requestSignInCode } from '../../services/user.api';

export function useSignInCodeRequest() {
  const { apiClient } = useRuntime();

  return useMutation({
    mutationFn: async (email: string) => {
      try {
        await requestSignInCode(apiClient, email);
      } catch (error) {
        // The code that was sent moments ago is still valid.
        if (!hasErrorCode(error, 'SIGN_IN_CODE_ALREADY_SENT')) throw error;
      }
    },
  });
}
