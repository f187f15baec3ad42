import { MAX_PLAN_TITLE_LENGTH, type PlanSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../components/PromptSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useEditPlan } from '../../hooks/useEditPlan';
import { usePlanTexts } from '../../hooks/usePlanTexts';

interface RenamePlanSheetProps extends SheetControlProps {
  plan: Pick<PlanSummary, 'id' | 'title'>;
}

export function RenamePlanSheet({ plan, ...sheetProps }: RenamePlanSheetProps) {
  const { t } = useTranslation('plans');
  const { validateTitle } = usePlanTexts();
  const editPlan = useEditPlan();

  return (
    <PromptSheet
      {...sheetProps}
      title={t('form.renameTitle')}
      label={t('form.title')}
      initialValue={plan.title}
      characterLimit={MAX_PLAN_TITLE_LENGTH}
      validateValue={validateTitle}
      onSubmit={(title) => editPlan(plan.id, { type: 'updatePlan', changes: { title } })}
    />
  );
}
