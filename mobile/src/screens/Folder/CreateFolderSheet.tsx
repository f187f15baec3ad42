import { MAX_FOLDER_NAME_LENGTH, type Folder } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PromptSheet } from '../../components/PromptSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useFolderActions } from './useFolderActions';
import { useFolderTexts } from './useFolderTexts';

interface CreateFolderSheetProps extends SheetControlProps {
  onCreated: (folder: Folder) => void;
}

export function CreateFolderSheet({ isOpen, ...sheetProps }: CreateFolderSheetProps) {
  return isOpen ? <OpenCreateFolderSheet {...sheetProps} /> : null;
}

function OpenCreateFolderSheet({ onCreated, onClose }: Omit<CreateFolderSheetProps, 'isOpen'>) {
  const { t } = useTranslation('sync');
  const { validateFolderName } = useFolderTexts();
  const { createFolder } = useFolderActions();
  // One id per opening, so that a retry after a lost response creates no second folder.
  const [id] = useState(() => createUuid());

  return (
    <PromptSheet
      isOpen
      onClose={onClose}
      title={t('folders.create')}
      label={t('folders.nameLabel')}
      placeholder={t('folders.namePlaceholder')}
      submitLabel={t('folders.createSubmit')}
      characterLimit={MAX_FOLDER_NAME_LENGTH}
      validateValue={validateFolderName}
      onSubmit={(name) => createFolder({ id, name }).then(onCreated)}
    />
  );
}
