import { emailSchema } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { NoticeBanner } from '../../components/NoticeBanner';
import { TextField } from '../../components/TextField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { NetworkError } from '../../services/apiClient';
import { FormStep } from './FormStep';
import { useSignInCodeRequest } from './useSignInCodeRequest';

export function EmailScreen({ navigation }: SignedOutScreenProps<'Email'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const getErrorMessage = useErrorMessage();
  const isSessionExpired = useStore(useRuntime().sessionStore, (state) => state.isExpired);
  const codeRequest = useSignInCodeRequest();
  const [emailInput, setEmailInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setEmailInput(text);
    setErrorMessage(null);
  }

  function submitEmail() {
    const { data: email } = emailSchema.safeParse(emailInput);
    if (!email) {
      setErrorMessage(emailInput.trim() ? t('email.invalid') : t('email.required'));
      return;
    }
    setErrorMessage(null);
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <FormStep
      title={t('email.title')}
      message={t('email.message')}
      onBack={() => navigation.popTo('Welcome')}
    >
      {isSessionExpired && <NoticeBanner icon="time" message={t('email.sessionExpired')} />}
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={emailInput}
        error={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={codeRequest.error instanceof NetworkError ? t('common:retry') : t('email.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </FormStep>
  );
}
