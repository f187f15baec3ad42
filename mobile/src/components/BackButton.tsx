import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from './buttonVariants';
import { IconButton } from './IconButton';

export interface BackButtonProps {
  /** `chevron-down` and `close` suit a screen presented as a modal. */
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
  backVariant?: ButtonVariant;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

export function BackButton({ backIcon = 'chevron-back', backVariant, onBack }: BackButtonProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  return (
    <IconButton
      icon={backIcon}
      label={backIcon === 'chevron-back' ? t('back') : t('close')}
      variant={backVariant}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}
