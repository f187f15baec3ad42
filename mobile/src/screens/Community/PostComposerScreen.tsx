import { MAX_POST_LENGTH } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { NoticeBanner } from '../../components/NoticeBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { useConsent } from '../../hooks/useConsent';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CityField } from './composer/CityField';
import { ComposerHeader } from './composer/ComposerHeader';
import { PhotoField } from './composer/PhotoField';
import { PlaceField } from './composer/PlaceField';
import { PlanField } from './composer/PlanField';
import { RoutePreview } from './composer/RoutePreview';
import { usePostDraft } from './composer/usePostDraft';
import { usePostForm, type PostForm } from './composer/usePostForm';
import { usePublishPost } from './composer/usePublishPost';
import { TermsSheet } from './TermsSheet';

const POST_TYPES = ['recommendation', 'route'] as const;

export function PostComposerScreen() {
  const { t } = useTranslation('community', { keyPrefix: 'composer' });
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { runWithConsent, consentSheetProps } = useConsent('hasAcceptedTerms');
  const { newPost, errors, ...form } = usePostForm(usePostDraft().draft);
  const publish = usePublishPost();
  const [showsErrors, setShowsErrors] = useState(false);

  function submitDraft() {
    setShowsErrors(!newPost);
    if (newPost) runWithConsent(() => publish.mutate(newPost));
  }

  const footer = (
    <BottomActionBar direction="column">
      <OfflineBanner message={t('offline')} style={null} />
      {isOnline && publish.isError && (
        <NoticeBanner tone="error" title={t('failed')} message={getErrorMessage(publish.error)} />
      )}
      {showsErrors && !newPost && <FieldError message={t('errors.summary')} />}
      <Button
        label={t('submit')}
        icon="paper-plane"
        isLoading={publish.isPending}
        isDisabled={!isOnline}
        onPress={submitDraft}
      />
    </BottomActionBar>
  );

  return (
    <FormScreen header={<ComposerHeader />} footer={footer} contentStyle={styles.form}>
      <PostFields {...form} errors={showsErrors ? errors : {}} />
      <TermsSheet {...consentSheetProps} />
    </FormScreen>
  );
}

function PostFields({ planResult, route, city, errors }: Omit<PostForm, 'newPost'>) {
  const { t } = useTranslation('community');
  const { draft, updateDraft } = usePostDraft();
  const isRoute = draft.type === 'route';
  const hasSubject = (isRoute ? route : draft.place) !== null;

  return (
    <>
      <SegmentedControl
        label={t('composer.type')}
        options={POST_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={draft.type}
        onChange={(type) => updateDraft({ type, city: null })}
      />
      {isRoute ? (
        <PlanField planResult={planResult} error={errors.subject} />
      ) : (
        <PlaceField error={errors.subject} />
      )}
      {route && (
        <TextField
          label={t('composer.routeName')}
          value={route.overview.title}
          onChangeText={(title) => updateDraft({ title })}
          error={errors.title}
        />
      )}
      <TextField
        label={t(`composer.text.${draft.type}`)}
        placeholder={t(`composer.placeholder.${draft.type}`)}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        characterLimit={MAX_POST_LENGTH}
        error={errors.text}
        multiline
      />
      {!isRoute && <PhotoField />}
      {hasSubject && <CityField city={city} error={errors.city} />}
      {route && <RoutePreview route={route} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
});
