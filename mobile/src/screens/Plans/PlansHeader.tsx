import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { LargeTitleHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';
import { CreateFolderButton } from '../Folder/CreateFolderButton';
import { CreatePlanSheet } from './CreatePlanSheet';

export function PlansHeader() {
  const { t } = useTranslation('plans');
  const navigation = useRootNavigation();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <LargeTitleHeader
        title={t('list.title')}
        actions={
          <>
            <IconButton
              icon="settings-outline"
              label={t('list.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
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
