import { MAX_FOLDER_NAME_LENGTH, type Folder } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { IconButton } from '../../components/IconButton';
import { PromptSheet } from '../../components/PromptSheet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOnlineActions } from '../../hooks/useOnlineActions';
import { useRootNavigation } from '../../navigation/routes';
import { useFolderActions } from './useFolderActions';
import { useFolderTexts } from './useFolderTexts';

export function FolderMenuButton({ folder }: { folder: Folder }) {
  const { t } = useTranslation('sync');
  const navigation = useRootNavigation();
  const { validateFolderName } = useFolderTexts();
  const { renameFolder, deleteFolder, leaveFolder } = useFolderActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'confirm' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const isOwner = useCurrentUser().id === folder.ownerId;
  const removalType = isOwner ? 'delete' : 'leave';
  const renameAction: SheetAction = {
    label: t('detail.rename'),
    icon: 'pencil',
    onPress: () => setOpenSheet('rename'),
  };
  const removalAction: SheetAction = {
    label: t(`${removalType}.action`),
    icon: isOwner ? 'trash' : 'exit',
    isDestructive: true,
    onPress: () => setOpenSheet('confirm'),
  };
  const actions = useOnlineActions(isOwner ? [renameAction, removalAction] : [removalAction]);

  async function removeFolder(): Promise<void> {
    await (isOwner ? deleteFolder(folder.id) : leaveFolder(folder.id));
    navigation.popTo('Tabs', { screen: 'Plans' });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.menuLabel')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={folder.name}
        actions={actions}
      />
      <PromptSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('detail.rename')}
        label={t('folders.nameLabel')}
        initialValue={folder.name}
        characterLimit={MAX_FOLDER_NAME_LENGTH}
        validateValue={validateFolderName}
        onSubmit={(name) => renameFolder({ id: folder.id, name })}
      />
      {openSheet === 'confirm' && (
        <ConfirmRequestSheet
          title={t(`${removalType}.title`, { name: folder.name })}
          message={t(`${removalType}.message`)}
          confirmLabel={t(`${removalType}.action`)}
          sendRequest={removeFolder}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
