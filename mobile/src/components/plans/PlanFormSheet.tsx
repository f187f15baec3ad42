import { MAX_PLAN_TITLE_LENGTH, type Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { Button } from '../Button';
import { createDateRange, findDateRangeIssue } from '../dateTime/dateRange';
import { NoticeBanner } from '../NoticeBanner';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { PlanPeriodFields, type PlanPeriod } from './PlanPeriodFields';

export type PlanFormValues = Pick<Plan, 'title' | 'startDate' | 'dayCount'>;

interface PlanFormProps {
  initialValues: PlanFormValues;
  submitLabel: string;
  /** Returns what saving with `dayCount` would do to the stops, or null. */
  getDayCountNotice?: (dayCount: number) => string | null;
  onSubmit: (values: PlanFormValues) => void;
}

interface PlanFormSheetProps extends PlanFormProps {
  title: string;
  onClose: () => void;
}

/** The name, dates and length of a plan. The sheet is open while mounted. */
export function PlanFormSheet({ title, onClose, ...formProps }: PlanFormSheetProps) {
  const [isEdited, setIsEdited] = useState(false);

  return (
    <Sheet isOpen onClose={onClose} title={title} hasUnsavedInput={isEdited}>
      <PlanForm {...formProps} onEdit={() => setIsEdited(true)} />
    </Sheet>
  );
}

function PlanForm({
  initialValues,
  submitLabel,
  getDayCountNotice,
  onSubmit,
  onEdit,
}: PlanFormProps & { onEdit: () => void }) {
  const { t } = useTranslation('plans');
  const { validateTitle } = usePlanTexts();
  const [title, setTitle] = useState(initialValues.title);
  const [period, setPeriod] = useState(() => createPeriod(initialValues));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const titleError = validateTitle(title);
  const notice = getDayCountNotice?.(period.dayCount);

  function handleChangeTitle(text: string) {
    setTitle(text);
    onEdit();
  }

  function handleChangePeriod(nextPeriod: PlanPeriod) {
    setPeriod(nextPeriod);
    onEdit();
  }

  function handleSubmit() {
    const { dateRange, dayCount } = period;
    setHasSubmitted(true);
    if (titleError || findDateRangeIssue(dateRange)) return;
    onSubmit({ title: title.trim(), startDate: dateRange?.startDate ?? null, dayCount });
  }

  return (
    <>
      <TextField
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        value={title}
        error={hasSubmitted ? titleError : null}
        characterLimit={MAX_PLAN_TITLE_LENGTH}
        autoFocus={initialValues.title === ''}
        returnKeyType="done"
        onChangeText={handleChangeTitle}
      />
      <PlanPeriodFields value={period} onChange={handleChangePeriod} />
      {notice ? <NoticeBanner message={notice} /> : null}
      <Button label={submitLabel} onPress={handleSubmit} />
    </>
  );
}

function createPeriod({ startDate, dayCount }: PlanFormValues): PlanPeriod {
  return { dateRange: startDate ? createDateRange(startDate, dayCount) : null, dayCount };
}
