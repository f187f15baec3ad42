import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useRootNavigation } from '../../navigation/routes';
import type { SheetControlProps } from '../Sheet';
import { PlanFormSheet, type PlanFormValues } from './PlanFormSheet';

interface CreatePlanSheetProps extends SheetControlProps {
  folderId?: string;
}

/** Opens the new plan once it is created. */
export function CreatePlanSheet({ folderId, isOpen, onClose }: CreatePlanSheetProps) {
  const { t } = useTranslation('plans');
  const navigation = useRootNavigation();
  const editPlan = useEditPlan();
  if (!isOpen) return null;

  function createPlan(values: PlanFormValues) {
    const planId = createUuid();
    if (!editPlan(planId, { type: 'createPlan', plan: { ...values, folderId } })) return;
    onClose();
    navigation.navigate('PlanDetail', { planId });
  }

  return (
    <PlanFormSheet
      title={t('form.createTitle')}
      initialValues={{ title: '', startDate: null, dayCount: 1 }}
      submitLabel={t('form.create')}
      onSubmit={createPlan}
      onClose={onClose}
    />
  );
}
