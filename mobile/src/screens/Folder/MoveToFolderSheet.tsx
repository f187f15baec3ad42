import type { Folder, PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFolders } from '../../hooks/useFolders';
import { useOnlineActions } from '../../hooks/useOnlineActions';
import { CreateFolderSheet } from './CreateFolderSheet';
import { useFolderTexts } from './useFolderTexts';
import { useMovePlan } from './useMovePlan';

interface MoveToFolderSheetProps extends SheetControlProps {
  plan: Pick<PlanSummary, 'id' | 'ownerId' | 'folderId'>;
}

export function MoveToFolderSheet({ plan, ...sheetProps }: MoveToFolderSheetProps) {
  const { t } = useTranslation('sync');
  const { formatMemberCount } = useFolderTexts();
  const folders = useFolders();
  const movePlan = useMovePlan();
  const isPlanOwner = useCurrentUser().id === plan.ownerId;
  const [isCreating, setIsCreating] = useState(false);

  const creationActions = useOnlineActions([
    { label: t('folders.create'), icon: 'add', onPress: () => setIsCreating(true) },
  ]);
  const noFolderAction: SheetAction = {
    label: t('move.noFolder'),
    subtitle: t(isPlanOwner ? 'move.privateToYou' : 'move.privateToOwner'),
    icon: 'lock-closed',
    isSelected: plan.folderId === null,
    onPress: () => movePlan(plan, null),
  };

  function createFolderAction(folder: Folder): SheetAction {
    const hasPlanOwner = folder.members.some((member) => member.id === plan.ownerId);
    return {
      label: folder.name,
      subtitle: hasPlanOwner ? formatMemberCount(folder) : t('move.ownerNotMember'),
      icon: 'folder',
      isSelected: plan.folderId === folder.id,
      isDisabled: !hasPlanOwner,
      onPress: () => movePlan(plan, folder),
    };
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('move.title')}
        subtitle={t('move.subtitle')}
        actions={[...creationActions, noFolderAction, ...folders.map(createFolderAction)]}
      />
      <CreateFolderSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={(folder) => movePlan(plan, folder)}
      />
    </>
  );
}
