import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { CreatePlanSheet } from '../../components/plans/CreatePlanSheet';
import { LargeTitleHeader } from '../../components/ScreenHeader';
import { CreateFolderButton } from '../Folder/CreateFolderButton';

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
