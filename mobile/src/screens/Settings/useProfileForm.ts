import { useMutation } from '@tanstack/react-query';
import { MAX_CITY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH, userChangesSchema } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useProfileForm() {
  const { t } = useTranslation(['settings', 'onboarding']);
  const user = useCurrentUser();
  const { sessionStore, queryClient } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [nameInput, setNameInput] = useState(user.displayName);
  const [cityInput, setCityInput] = useState(user.homeCity ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const update = useMutation({
    mutationFn: sessionStore.getState().saveProfile,
    onSuccess: () => {
      void queryClient.invalidateQueries();
      showToast({ message: t('profile.saved'), tone: 'success' });
    },
  });

  const changes = { displayName: nameInput.trim(), homeCity: cityInput.trim() || null };
  const issues = userChangesSchema.safeParse(changes).error?.issues ?? [];
  const hasChanges = changes.displayName !== user.displayName || changes.homeCity !== user.homeCity;

  function getFieldError(fieldName: keyof typeof changes, maxLength: number): string | null {
    const issue = issues.find(({ path }) => path[0] === fieldName);
    if (!isSubmitted || !issue) return null;
    return issue.code === 'too_big'
      ? t('onboarding:name.tooLong', { max: maxLength })
      : t('onboarding:name.required');
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (issues.length === 0) update.mutate(changes);
  }

  return {
    nameFieldProps: {
      value: nameInput,
      error: getFieldError('displayName', MAX_DISPLAY_NAME_LENGTH),
      onChangeText: setNameInput,
    },
    cityFieldProps: {
      value: cityInput,
      error: getFieldError('homeCity', MAX_CITY_NAME_LENGTH),
      onChangeText: setCityInput,
    },
    hasUnsavedChanges: hasChanges && !update.isSuccess,
    isSaving: update.isPending,
    isSaved: update.isSuccess,
    saveError: update.isError ? getErrorMessage(update.error) : null,
    submitForm,
  };
}
