import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

export interface InlinePickerProps extends Pick<DateTimePickerProps, 'mode'> {
  value: string;
  onChange: (value: string) => void;
}

interface DateTimePickerSheetProps extends DateTimePickerProps {
  InlinePicker: ComponentType<InlinePickerProps>;
}

/** Presents a picker that has no dialog of its own. */
export function DateTimePickerSheet({
  InlinePicker,
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerSheetProps) {
  const { t } = useTranslation('common');
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet isOpen hasVerticalGestures title={title} onClose={onCancel}>
      <InlinePicker mode={mode} value={value} onChange={setValue} />
      <Button label={t('done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
