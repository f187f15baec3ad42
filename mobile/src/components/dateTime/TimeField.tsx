import type { LocalTime } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { PickerField } from './PickerField';

interface TimeFieldProps {
  label: string;
  value: LocalTime | null;
  /** Where the picker opens while `value` is null. */
  suggestedValue?: LocalTime;
  onChange: (value: LocalTime) => void;
  /** Makes the time optional. */
  onClear?: () => void;
}

export function TimeField({
  label,
  value,
  suggestedValue = '12:00',
  onChange,
  onClear,
}: TimeFieldProps) {
  const { t } = useTranslation('plans');

  return (
    <PickerField
      mode="time"
      label={label}
      text={value}
      placeholder={t('fields.addTime')}
      initialValue={value ?? suggestedValue}
      clearAction={
        value && onClear ? { label: t('fields.clearTime'), onPress: onClear } : undefined
      }
      onChange={onChange}
    />
  );
}
