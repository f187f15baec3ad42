import { MAX_DISPLAY_NAME_LENGTH } from '@wayfinch/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routes';
import { AvatarEditor } from './AvatarEditor';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'onboarding', 'common']);
  const { email } = useCurrentUser();
  const isOnline = useIsOnline();
  const form = useProfileForm();

  // An effect runs after DiscardChangesGuard has stopped blocking the navigation.
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  const header = (
    <>
      <ScreenHeader title={t('profile.edit')} />
      <OfflineBanner message={t('profile.offline')} />
    </>
  );
  const footer = (
    <BottomActionBar direction="column">
      {form.saveError ? <FieldError message={form.saveError} /> : null}
      <Button
        label={t('common:save')}
        isDisabled={!isOnline}
        isLoading={form.isSaving}
        onPress={form.submitForm}
      />
    </BottomActionBar>
  );

  return (
    <FormScreen header={header} footer={footer} contentStyle={styles.content}>
      <AvatarEditor />
      <TextField
        label={t('onboarding:name.label')}
        hint={t('onboarding:name.message')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        {...form.nameFieldProps}
      />
      <TextField
        label={t('profile.homeCity')}
        hint={t('profile.homeCityHint')}
        // React Native maps this cross-platform value to Android's hint for a city.
        autoComplete="address-line2"
        textContentType="addressCity"
        autoCapitalize="words"
        enterKeyHint="done"
        {...form.cityFieldProps}
      />
      <ListGroup footnote={t('profile.emailHint')}>
        <ListRow title={t('profile.email')} subtitle={email} icon="mail" />
      </ListGroup>
      <DiscardChangesGuard hasChanges={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
