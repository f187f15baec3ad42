import { MAX_PLAN_TITLE_LENGTH, threadTitleSchema } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { IconButton } from '../../components/IconButton';
import { PromptSheet } from '../../components/PromptSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { deleteThread, updateThread } from '../../services/assistant.api';
import { cacheThreadDeletion, invalidateThreadMetadata } from '../../services/assistantQueries';

/** The menu of one thread: rename and delete. */
export function ThreadActions({ threadId, title }: { threadId: string; title: string }) {
  const { t } = useTranslation(['assistant', 'common']);
  const runtime = useRuntime();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function removeThread(): Promise<void> {
    await deleteThread(runtime.apiClient, threadId);
    runtime.chatStore.getState().removeChat(threadId);
    cacheThreadDeletion(runtime, threadId);
    showToast({ message: t('history.deleted') });
  }

  async function renameThread(newTitle: string): Promise<void> {
    await updateThread(runtime.apiClient, threadId, { title: newTitle });
    invalidateThreadMetadata(runtime, threadId);
  }

  function validateTitle(newTitle: string): string | null {
    if (threadTitleSchema.safeParse(newTitle).success) return null;
    return t('history.invalidName', { limit: MAX_PLAN_TITLE_LENGTH });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('history.options', { title })}
        variant="ghost"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        actions={[
          { label: t('history.rename'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
          {
            label: t('common:delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <PromptSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('history.renameTitle')}
        label={t('history.nameLabel')}
        initialValue={title}
        characterLimit={MAX_PLAN_TITLE_LENGTH}
        validateValue={validateTitle}
        onSubmit={renameThread}
      />
      {openSheet === 'delete' && (
        <ConfirmRequestSheet
          title={t('history.deleteTitle')}
          message={t('history.deleteMessage', { title })}
          confirmLabel={t('history.deleteConfirm')}
          sendRequest={removeThread}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
