import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** The sheet stays open until the caller closes it, so that it can show `error`. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation('common');

  return (
    <Sheet {...sheetProps}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: spacing.sm },
});
