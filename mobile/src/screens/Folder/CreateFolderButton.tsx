import { INVITE_CODE_LENGTH, inviteCodeSchema } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { PromptSheet } from '../../components/PromptSheet';
import { useOnlineActions } from '../../hooks/useOnlineActions';
import { useRootNavigation } from '../../navigation/routes';
import { CreateFolderSheet } from './CreateFolderSheet';

export function CreateFolderButton() {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'create' | 'join' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = useOnlineActions([
    { label: t('folders.create'), icon: 'folder', onPress: () => setOpenSheet('create') },
    { label: t('folders.joinWithInvite'), icon: 'link', onPress: () => setOpenSheet('join') },
  ]);

  function validateInvite(text: string): string | null {
    const isValid = inviteCodeSchema.safeParse(text).data?.length === INVITE_CODE_LENGTH;
    return isValid ? null : t('join.inputInvalid', { length: INVITE_CODE_LENGTH });
  }

  return (
    <>
      <IconButton
        icon="folder-outline"
        label={t('folders.menuLabel')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('folders.title')}
        subtitle={t('folders.menuSubtitle')}
        actions={actions}
      />
      <CreateFolderSheet
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
        onCreated={(folder) => navigation.navigate('Folder', { folderId: folder.id })}
      />
      <PromptSheet
        isOpen={openSheet === 'join'}
        onClose={closeSheet}
        title={t('folders.joinWithInvite')}
        label={t('join.inputLabel')}
        placeholder={t('join.inputPlaceholder')}
        submitLabel={t('common:continue')}
        validateValue={validateInvite}
        onSubmit={(text) =>
          navigation.navigate('JoinFolder', { inviteCode: inviteCodeSchema.parse(text) })
        }
      />
    </>
  );
}
