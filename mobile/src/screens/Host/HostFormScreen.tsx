import { useMutation } from '@tanstack/react-query';
import { MAX_HOST_BIO_LENGTH, type HostProfile } from '@wayfinch/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { submitHostApplication } from '../../services/hostApplication.api';
import { playSuccessHaptic } from '../../utils/haptics';
import { LanguageField } from './LanguageField';
import { HOST_APPLICATION_QUERY_KEY } from './useHostApplication';
import { useHostForm } from './useHostForm';

export function HostFormScreen({ navigation, route }: RootScreenProps<'HostForm'>) {
  const { application } = route.params;
  const { t } = useTranslation(['moderation', 'common']);
  const { apiClient, queryClient } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const form = useHostForm(application);
  const isHost = application?.status === 'approved';

  const submission = useMutation({
    mutationFn: (profile: HostProfile) => submitHostApplication(apiClient, profile),
    onSuccess: (savedApplication) => {
      playSuccessHaptic();
      queryClient.setQueryData(HOST_APPLICATION_QUERY_KEY, savedApplication);
      void queryClient.invalidateQueries();
    },
  });

  // An effect, so that DiscardChangesGuard has stopped intercepting the navigation.
  useEffect(() => {
    if (submission.isSuccess) navigation.goBack();
  }, [navigation, submission.isSuccess]);

  function submitForm() {
    const profile = form.validateValues();
    if (profile) submission.mutate(profile);
  }

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={isHost ? t('host.form.profileTitle') : t('host.form.title')} />
          <OfflineBanner message={t('host.offline')} />
        </>
      }
      footer={
        <BottomActionBar direction="column">
          {submission.error && <FieldError message={getErrorMessage(submission.error)} />}
          <Button
            label={isHost ? t('common:save') : t('host.form.submit')}
            isLoading={submission.isPending}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </BottomActionBar>
      }
      contentStyle={styles.content}
    >
      <TextField
        label={t('host.form.city.label')}
        placeholder={t('host.form.city.placeholder')}
        hint={isHost ? t('host.form.city.changeHint') : undefined}
        value={form.values.city}
        error={form.getFieldError('city')}
        autoCapitalize="words"
        textContentType="addressCity"
        onChangeText={(city) => form.changeValues({ city })}
      />
      <TextField
        label={t('host.form.bio.label')}
        placeholder={t('host.form.bio.placeholder')}
        hint={t('host.form.bio.hint')}
        value={form.values.bio}
        error={form.getFieldError('bio')}
        characterLimit={MAX_HOST_BIO_LENGTH}
        multiline
        onChangeText={(bio) => form.changeValues({ bio })}
      />
      <LanguageField
        value={form.values.languages}
        error={form.getFieldError('languages')}
        onChange={(languages) => form.changeValues({ languages })}
      />
      <DiscardChangesGuard hasChanges={form.isEdited && !submission.isSuccess} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
