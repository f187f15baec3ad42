import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LENGTH } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useShowToast } from '../../hooks/useShowToast';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { NetworkError } from '../../services/apiClient';
import { CodeInput } from './CodeInput';
import { FormStep } from './FormStep';
import { ResendCodeLink } from './ResendCodeLink';
import { useSignInCodeRequest } from './useSignInCodeRequest';

export function CodeScreen({ route }: SignedOutScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation(['onboarding', 'common']);
  const { adapters, sessionStore } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(adapters.clock.now);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown) => setErrorMessage(getErrorMessage(error));
  const codeRequest = useSignInCodeRequest();
  const signInRequest = useMutation({
    mutationFn: sessionStore.getState().signIn,
    onError: showError,
  });

  function submitCode(submittedCode: string) {
    if (signInRequest.isPending) return;
    const isComplete = submittedCode.length === SIGN_IN_CODE_LENGTH;
    setErrorMessage(isComplete ? null : t('code.incomplete'));
    if (isComplete) signInRequest.mutate({ email, code: submittedCode });
  }

  function handleCodeChange(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
  }

  function handleCodeResent() {
    setCode('');
    setErrorMessage(null);
    setSentAt(adapters.clock.now());
    showToast({ tone: 'success', message: t('code.resent') });
  }

  return (
    <FormStep
      title={t('code.title')}
      message={
        <>
          {`${t('code.message')}\n`}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
    >
      <CodeInput code={code} error={errorMessage} onChange={handleCodeChange} />
      <View>
        <Button
          label={signInRequest.error instanceof NetworkError ? t('common:retry') : t('code.submit')}
          isLoading={signInRequest.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendCodeLink
          sentAt={sentAt}
          isSending={codeRequest.isPending}
          onPress={() =>
            codeRequest.mutate(email, { onSuccess: handleCodeResent, onError: showError })
          }
        />
      </View>
    </FormStep>
  );
}
