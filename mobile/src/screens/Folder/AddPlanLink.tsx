import type { Folder } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { CreatePlanSheet } from '../../components/plans/CreatePlanSheet';
import { TextLink } from '../../components/TextLink';
import { usePlanList } from '../../hooks/usePlanList';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { useMovePlan } from './useMovePlan';

/** Offers a new plan, and each plan that is in no folder. */
export function AddPlanLink({ folder }: { folder: Folder }) {
  const { t } = useTranslation('sync');
  const { formatPlanSummary } = usePlanTexts();
  const { plans } = usePlanList();
  const movePlan = useMovePlan();
  const [openSheet, setOpenSheet] = useState<'menu' | 'create' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const moveActions = plans
    .filter((plan) => plan.folderId === null)
    .map((plan): SheetAction => ({
      label: plan.title,
      subtitle: formatPlanSummary(plan),
      icon: 'map',
      onPress: () => movePlan(plan, folder),
    }));

  return (
    <>
      <TextLink label={t('detail.addPlan')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('detail.addPlan')}
        subtitle={t('detail.addPlanSubtitle')}
        actions={[
          { label: t('detail.newPlan'), icon: 'add', onPress: () => setOpenSheet('create') },
          ...moveActions,
        ]}
      />
      <CreatePlanSheet folderId={folder.id} isOpen={openSheet === 'create'} onClose={closeSheet} />
    </>
  );
}
