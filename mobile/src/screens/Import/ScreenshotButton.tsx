import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ImportStarter } from './useStartImport';

interface ScreenshotButtonProps extends Pick<ButtonProps, 'variant'> {
  starter: ImportStarter;
}

export function ScreenshotButton({ starter, variant }: ScreenshotButtonProps) {
  const { t } = useTranslation('import');
  const isOnline = useIsOnline();

  return (
    <Button
      label={t('form.pickScreenshot')}
      icon="image"
      variant={variant}
      isLoading={starter.isSendingImage}
      isDisabled={!isOnline || starter.isSendingLink}
      onPress={starter.pickScreenshot}
    />
  );
}
