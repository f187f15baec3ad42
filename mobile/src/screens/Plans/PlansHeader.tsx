import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/ScreenHeader';
import { CreateFolderButton } from '../Folder/CreateFolderButton';
import { CreatePlanSheet } from './CreatePlanSheet';

export function PlansHeader() {
  const { t } = useTranslation('plans');
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <LargeTitleHeader
        title={t('list.title')}
        actions={
          <>
            <CreateFolderButton />
            <IconButton
              icon="add"
              label={t('form.createTitle')}
              variant="solid"
              onPress={() => setIsCreating(true)}
            />
          </>
        }
      />
      <CreatePlanSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </>
  );
}
