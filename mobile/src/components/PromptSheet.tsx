import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { Sheet, type SheetControlProps } from './Sheet';
import { TextField } from './TextField';

interface PromptFormProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  characterLimit?: number;
  isMultiline?: boolean;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Receives the trimmed text. Returns the message to show, or null when the text is valid. */
  validateValue?: (value: string) => string | null;
  /** Receives the trimmed text. The sheet closes on success; a rejection shows at the field. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
}

interface PromptSheetProps extends SheetControlProps, PromptFormProps {
  title: string;
  subtitle?: string;
}

/** A sheet with one text field, for a name or a note. */
export function PromptSheet({ isOpen, ...promptProps }: PromptSheetProps) {
  return isOpen ? <OpenPromptSheet {...promptProps} /> : null;
}

function OpenPromptSheet({ title, subtitle, ...formProps }: Omit<PromptSheetProps, 'isOpen'>) {
  const [isEdited, setIsEdited] = useState(false);

  return (
    <Sheet
      isOpen
      onClose={formProps.onClose}
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={isEdited}
    >
      <PromptForm {...formProps} onEdit={() => setIsEdited(true)} />
    </Sheet>
  );
}

function PromptForm({
  initialValue = '',
  isMultiline = false,
  submitLabel,
  validateValue,
  onSubmit,
  onClose,
  onEdit,
  ...fieldProps
}: PromptFormProps & { onEdit: () => void }) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useMutation({
    mutationFn: (trimmedValue: string) => Promise.resolve(onSubmit(trimmedValue)),
    onSuccess: () => onClose(),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function handleChangeText(text: string) {
    setValue(text);
    setErrorMessage(null);
    onEdit();
  }

  function handleSubmit() {
    if (submission.isPending) return;
    const validationMessage = validateValue?.(value.trim()) ?? null;
    setErrorMessage(validationMessage);
    if (validationMessage === null) submission.mutate(value.trim());
  }

  return (
    <>
      <TextField
        {...fieldProps}
        value={value}
        error={errorMessage}
        autoFocus
        multiline={isMultiline}
        onChangeText={handleChangeText}
        onSubmitEditing={isMultiline ? undefined : handleSubmit}
      />
      <Button
        label={submitLabel ?? t('save')}
        isLoading={submission.isPending}
        onPress={handleSubmit}
      />
    </>
  );
}
