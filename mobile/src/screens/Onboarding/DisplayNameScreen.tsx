import { useMutation } from '@tanstack/react-query';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRuntime } from '../../runtime/RuntimeContext';
import { FormStep } from './FormStep';

export function DisplayNameScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { adapters, sessionStore } = useRuntime();
  const { saveProfile, signOut } = sessionStore.getState();
  const getErrorMessage = useErrorMessage();
  const [nameInput, setNameInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const profileUpdate = useMutation({
    mutationFn: saveProfile,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function handleChangeText(text: string) {
    setNameInput(text);
    setErrorMessage(null);
  }

  function submitName() {
    const { data: displayName } = displayNameSchema.safeParse(nameInput);
    if (displayName) profileUpdate.mutate({ displayName });
    else if (nameInput.trim().length > MAX_DISPLAY_NAME_LENGTH)
      setErrorMessage(t('name.tooLong', { max: MAX_DISPLAY_NAME_LENGTH }));
    else setErrorMessage(t('name.required'));
  }

  return (
    <FormStep
      title={t('name.title')}
      message={t('name.message')}
      onBack={() => void signOut().catch(adapters.logError)}
    >
      <TextField
        label={t('name.label')}
        value={nameInput}
        error={errorMessage}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={submitName}
      />
      <Button
        label={t('common:continue')}
        isLoading={profileUpdate.isPending}
        onPress={submitName}
      />
    </FormStep>
  );
}
