import { findPostLink, MAX_IMPORT_TEXT_LENGTH, newLinkImportSchema } from '@wayfinch/common';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { colors } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import type { ImportStarter } from './useStartImport';

/** Returns the key of the message to show, or null when `text` can be imported. */
export function findLinkError(text: string) {
  if (text.trim() === '') return 'form.linkRequired';
  if (!newLinkImportSchema.shape.url.safeParse(text).success) return 'form.linkTooLong';
  return findPostLink(text) ? null : 'errors:LINK_NOT_SUPPORTED';
}

interface LinkFormProps {
  /** Shown as already submitted. */
  sharedLink?: { id: string; text: string };
  starter: ImportStarter;
}

export function LinkForm({ sharedLink, starter }: LinkFormProps) {
  const { t } = useTranslation(['import', 'errors']);
  const isOnline = useIsOnline();
  const showErrorToast = useShowErrorToast();
  // The id changes only with the text, so submitting again after a lost response adds no job.
  const [request, setRequest] = useState(() => sharedLink ?? { id: createUuid(), text: '' });
  const [isSubmitted, setIsSubmitted] = useState(sharedLink !== undefined);
  const errorKey = isSubmitted ? findLinkError(request.text) : null;

  function changeText(text: string) {
    setRequest({ id: createUuid(), text });
    setIsSubmitted(false);
    if (starter.creation.isError) starter.creation.reset();
  }

  function pasteText() {
    getStringAsync().then(changeText).catch(showErrorToast);
  }

  function submitLink() {
    setIsSubmitted(true);
    if (!findLinkError(request.text)) starter.startImport(request);
  }

  return (
    <>
      <TextField
        label={t('form.linkLabel')}
        placeholder={t('form.linkPlaceholder')}
        hint={t('form.linkHint')}
        value={request.text}
        error={errorKey && t(errorKey, { maxLength: MAX_IMPORT_TEXT_LENGTH })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeText}
        onSubmitEditing={submitLink}
        trailing={
          request.text === '' ? (
            <TextLink label={t('form.paste')} onPress={pasteText} />
          ) : (
            <IconButton
              icon="close-circle"
              variant="ghost"
              iconColor={colors.textMuted}
              label={t('form.clear')}
              onPress={() => changeText('')}
            />
          )
        }
      />
      {errorKey === 'errors:LINK_NOT_SUPPORTED' && (
        <AppText variant="caption" color={colors.textMuted}>
          {t('form.supportedLinks')}
        </AppText>
      )}
      <Button
        label={t('form.submit')}
        icon="sparkles"
        isLoading={starter.isSendingLink}
        isDisabled={!isOnline || starter.isSendingImage}
        onPress={submitLink}
      />
    </>
  );
}
