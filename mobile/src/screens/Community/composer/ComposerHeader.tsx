import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useShowToast } from '../../../hooks/useShowToast';
import { useRootNavigation } from '../../../navigation/routes';
import { isDraftEmpty } from '../../../services/postDraft';
import { usePostDraft } from './usePostDraft';

export function ComposerHeader() {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const { draft, updateDraft, clearDraft } = usePostDraft();
  const hasDraft = !isDraftEmpty(draft);

  function closeComposer() {
    navigation.goBack();
    if (hasDraft) showToast({ message: t('composer.draftSaved') });
  }

  function discardDraft() {
    clearDraft();
    showToast({
      message: t('composer.draftDiscarded'),
      actions: [{ label: t('common:undo'), onPress: () => updateDraft(draft) }],
    });
  }

  return (
    <ScreenHeader
      title={t('composer.title')}
      backIcon="close"
      onBack={closeComposer}
      actions={
        hasDraft && (
          <IconButton icon="trash-outline" label={t('composer.discard')} onPress={discardDraft} />
        )
      }
    />
  );
}
