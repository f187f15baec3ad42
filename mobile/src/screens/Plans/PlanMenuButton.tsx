import type { PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { ButtonVariant } from '../../components/buttonVariants';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useCanManagePlan } from '../../hooks/useFolders';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { useShareToCommunityAction } from '../Community/composer/useShareToCommunityAction';
import { MoveToFolderSheet } from '../Folder/MoveToFolderSheet';
import { RenamePlanSheet } from './RenamePlanSheet';
import { useDuplicatePlan } from './useDuplicatePlan';

interface PlanMenuButtonProps {
  plan: PlanSummary;
  variant: ButtonVariant;
  size?: number;
  /** Listed before the actions that every plan has. */
  leadingActions?: SheetAction[];
  onDelete?: () => void;
}

export function PlanMenuButton({
  plan,
  leadingActions = [],
  onDelete,
  ...buttonProps
}: PlanMenuButtonProps) {
  const { t } = useTranslation('plans');
  const { formatPlanSummary } = usePlanTexts();
  const editPlan = useEditPlan();
  const duplicatePlan = useDuplicatePlan();
  const shareAction = useShareToCommunityAction(plan.id);
  const canManagePlan = useCanManagePlan(plan);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'move' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const editorActions: SheetAction[] = [
    shareAction,
    { label: t('menu.rename'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
    { label: t('menu.duplicate'), icon: 'copy', onPress: () => duplicatePlan(plan.id) },
  ];
  const ownerActions: SheetAction[] = [
    { label: t('menu.moveToFolder'), icon: 'folder', onPress: () => setOpenSheet('move') },
    {
      label: t('menu.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  function deletePlan() {
    closeSheet();
    onDelete?.();
    editPlan(plan.id, { type: 'deletePlan' });
  }

  return (
    <>
      <IconButton
        {...buttonProps}
        icon="ellipsis-horizontal"
        label={t('menu.label', { title: plan.title })}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={plan.title}
        subtitle={formatPlanSummary(plan)}
        actions={[...leadingActions, ...editorActions, ...(canManagePlan ? ownerActions : [])]}
      />
      <RenamePlanSheet plan={plan} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <MoveToFolderSheet plan={plan} isOpen={openSheet === 'move'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('menu.deleteTitle', { title: plan.title })}
        message={t(plan.folderId ? 'menu.deleteSharedMessage' : 'menu.deleteMessage')}
        confirmLabel={t('menu.delete')}
        isDestructive
        onConfirm={deletePlan}
      />
    </>
  );
}
